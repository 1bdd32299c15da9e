import { StyleSheet, View } from 'react-native'
import { theme } from '../../style/theme.js'
import { AppText } from './AppText.js'
import { Icon } from './Icon.js'

/** Small explanatory text beside an icon. */
export function Footnote({ icon, iconColor = theme.colors.textMuted, children }) {
  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={18} color={iconColor} />
      <AppText variant='small' isMuted style={styles.text}>
        {children}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', gap: theme.spacing.sm },
  text: { flex: 1 },
})
