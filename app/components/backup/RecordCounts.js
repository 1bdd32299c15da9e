import { StyleSheet, View } from 'react-native'
import { theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { Illustration } from '../core/Illustration.js'
import { RowPanel } from '../core/Panel.js'

const ROWS = [
  { countName: 'recipes', label: 'Saved and liked recipes', illustration: 'book' },
  { countName: 'cookLogs', label: 'Journal entries', illustration: 'notebook' },
  { countName: 'photos', label: 'Photos', illustration: 'camera' },
  { countName: 'pantryItems', label: 'Pantry items', illustration: 'can' },
  { countName: 'shoppingItems', label: 'Shopping items', illustration: 'basket' },
]

/** `counts` is a result of `countRecords`. */
export function RecordCounts({ counts }) {
  return (
    <RowPanel>
      {ROWS.map(({ countName, label, illustration }) => (
        <View key={countName} accessible style={styles.row}>
          <Illustration name={illustration} size={28} />
          <AppText style={styles.label}>{label}</AppText>
          <AppText isMuted>{counts[countName]}</AppText>
        </View>
      ))}
    </RowPanel>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md, paddingVertical: theme.spacing.sm },
  label: { flex: 1 },
})
