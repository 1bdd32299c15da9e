import { StyleSheet, View } from 'react-native'
import { glassStyle, theme } from '../../style/theme.js'
import { AppText } from './AppText.js'
import { Icon } from './Icon.js'

/** An inline notice. `color` tints the icon and the border. `children` are buttons on the right. */
export function Banner({ icon, title, description, color, style, children }) {
  return (
    <View role='status' style={[styles.banner, color && { borderColor: color }, style]}>
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        <AppText variant={description ? 'small' : 'body'} isBold>
          {title}
        </AppText>
        {Boolean(description) && (
          <AppText variant='small' isMuted>
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    ...glassStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radius.control,
  },
  texts: { flex: 1, paddingVertical: theme.spacing.md },
})
