import { StyleSheet, View } from 'react-native'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { IconButton } from '../core/IconButton.js'
import { Panel } from '../core/Panel.js'
import { ScrollAnchor } from './ScrollAnchor.js'

export const FIELD_GAP = 6

/** The panel around `EditorRow`s, with the button that adds one. */
export function EditorRowPanel({ addLabel, onAdd, children }) {
  return (
    <Panel style={styles.panel}>
      {children}
      <ActionButton label={addLabel} icon='plus' variant='link' onPress={onAdd} style={styles.addButton} />
    </Panel>
  )
}

/** The fields of `row`, with the button of its menu. `number` counts the rows of the same kind, from 1. */
export function EditorRow({ row, number, leading, onOpenMenu, children }) {
  return (
    <ScrollAnchor name={row.id} style={styles.row}>
      {leading}
      <View style={styles.fields}>{children}</View>
      <IconButton
        label={`Options for ${row.kind} ${number}`}
        icon='dots-vertical'
        variant='plain'
        onPress={() => onOpenMenu(row, number)}
        style={styles.menuButton}
      />
    </ScrollAnchor>
  )
}

const styles = StyleSheet.create({
  panel: { paddingTop: theme.spacing.md, paddingRight: 0, paddingBottom: 6, paddingLeft: theme.spacing.md },
  addButton: { minHeight: theme.sizes.touchTarget, marginTop: -6, marginRight: theme.spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  fields: { flex: 1, gap: FIELD_GAP },
  menuButton: { marginTop: 3 },
})
