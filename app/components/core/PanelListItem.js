import { StyleSheet, View } from 'react-native'
import { theme } from '../../style/theme.js'
import { Divider } from './Panel.js'

/** One row of a virtualized list, drawn so that the rows from `isFirst` to `isLast` look like a `RowPanel`. */
export function PanelListItem({ isFirst, isLast, children }) {
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  item: {
    marginHorizontal: theme.spacing.lg,
    paddingHorizontal: theme.spacing.lg,
    backgroundColor: theme.colors.glassFill,
    borderColor: theme.colors.glassBorder,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstItem: { borderTopWidth: 1, borderTopLeftRadius: theme.radius.panel, borderTopRightRadius: theme.radius.panel },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: theme.radius.panel,
    borderBottomRightRadius: theme.radius.panel,
  },
})
