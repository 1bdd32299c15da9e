import { ScrollView, StyleSheet } from 'react-native'
import { theme } from '../../style/theme.js'

/** One line of chips that scrolls from edge to edge of the screen. */
export function ChipRow({ style, ...scrollViewProps }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps='handled'
      showsHorizontalScrollIndicator={false}
      style={[styles.row, style]}
      contentContainerStyle={styles.chips}
      {...scrollViewProps}
    />
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  // The vertical padding holds the chips' hit slop, which a scroll view clips.
  chips: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.xs },
})
