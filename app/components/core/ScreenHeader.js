import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { theme } from '../../style/theme.js'
import { AppText } from './AppText.js'
import { DisplayTitle } from './DisplayTitle.js'
import { IconButton } from './IconButton.js'

const HEADER_HEIGHT = theme.spacing.sm + theme.sizes.touchTarget + theme.spacing.md

/** The large title of a tab. `children` are the buttons on the right. */
export function TabHeader({ title, children }) {
  return (
    <View style={styles.header}>
      <DisplayTitle numberOfLines={1} adjustsFontSizeToFit style={styles.tabTitle}>
        {title}
      </DisplayTitle>
      {children}
    </View>
  )
}

/** The header of a pushed screen, with a button that goes back. `children` are the buttons on the right. */
export function ScreenHeader({ title, subtitle, backIcon = 'arrow-left', backLabel = 'Back', children }) {
  const navigation = useNavigation()
  return (
    <View style={styles.header}>
      <IconButton label={backLabel} icon={backIcon} onPress={() => navigation.goBack()} />
      <View style={styles.titles}>
        {Boolean(title) && (
          <AppText role='heading' variant='subtitle' numberOfLines={2}>
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText variant='small' isMuted>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.sm,
    paddingBottom: theme.spacing.md,
  },
  titles: { flex: 1 },
  // The padding keeps the overhang of a serif "J" inside the clipped line.
  tabTitle: { flex: 1, marginLeft: -theme.spacing.xs, paddingLeft: theme.spacing.xs },
})
