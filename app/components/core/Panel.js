import { Children, Fragment } from 'react'
import { StyleSheet, View } from 'react-native'
import { glassStyle, theme } from '../../style/theme.js'

/** A frosted container. */
export function Panel({ style, ...viewProps }) {
  return <View style={[styles.panel, style]} {...viewProps} />
}

export function Divider() {
  return <View style={styles.divider} />
}

/** Draws a divider between its children. */
export function DividedList({ children }) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ))
}

/** A `Panel` of divided rows. */
export function RowPanel({ style, children }) {
  return (
    <Panel style={[styles.rowPanel, style]}>
      <DividedList>{children}</DividedList>
    </Panel>
  )
}

const styles = StyleSheet.create({
  panel: { ...glassStyle, gap: theme.spacing.md, padding: theme.spacing.lg, borderRadius: theme.radius.panel },
  rowPanel: { gap: 0, paddingVertical: 2 },
  divider: { height: 1, backgroundColor: theme.colors.glassFill },
})
