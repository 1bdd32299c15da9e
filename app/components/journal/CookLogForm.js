import { StyleSheet, View } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { Panel } from '../core/Panel.js'
import { TextField } from '../core/TextField.js'
import { CookLogPhotoButton } from './CookLogPhotoButton.js'
import { RatingPicker } from './RatingStars.js'

/** Edits the rating, note and photo of `cookLog`. Each change is stored at once, so leaving the screen loses nothing. */
export function CookLogForm({ cookLog, children }) {
  const { journalStore } = useAppStore()

  return (
    <Panel style={styles.panel}>
      <AppText role='heading' isBold isCentered>
        How was it?
      </AppText>
      <RatingPicker rating={cookLog.rating} onChange={rating => journalStore.setRating(cookLog.id, rating)} />
      <View style={styles.noteRow}>
        <TextField
          label='A note for next time'
          placeholder='A note for next time'
          multiline
          value={cookLog.note}
          onChangeText={note => journalStore.setNote(cookLog.id, note)}
          style={styles.noteField}
          inputStyle={styles.noteInput}
        />
        <CookLogPhotoButton cookLog={cookLog} />
      </View>
      {children}
    </Panel>
  )
}

const styles = StyleSheet.create({
  panel: { gap: theme.spacing.sm },
  noteRow: { flexDirection: 'row', gap: theme.spacing.sm, marginTop: theme.spacing.xs },
  noteField: { flex: 1 },
  // A longer note scrolls, so that the field fits above the keyboard.
  noteInput: { maxHeight: 160 },
})
