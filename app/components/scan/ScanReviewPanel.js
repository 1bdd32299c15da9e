import { observer } from 'mobx-react-lite'
import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { getReviewMessages } from '../../messages/pantryScan.js'
import { theme } from '../../style/theme.js'
import { FieldButton } from '../core/QuickAddField.js'
import { TextField } from '../core/TextField.js'
import { ProductCredit } from './ProductCredit.js'
import { ReviewChip } from './ReviewChip.js'
import { ScanPanel } from './ScanPanel.js'

/** Shows the entries of `review`, a `ScanReview`, as editable chips. */
export const ScanReviewPanel = observer(function ScanReviewPanel({ review, onConfirm, onDiscard }) {
  const inputRef = useRef(null)
  const { source, entries, editedEntry, draftText } = review
  const { title, description, fieldLabel, discardLabel } = getReviewMessages(source, entries.length)
  const confirmedCount = review.entriesWithDraft.length
  const isAdding = !editedEntry && draftText.trim() !== ''

  function editEntry(entry) {
    review.editEntry(entry)
    inputRef.current.focus()
  }

  const field = (
    <TextField
      ref={inputRef}
      label={editedEntry ? `New name for ${editedEntry.name}` : fieldLabel}
      placeholder={editedEntry ? 'What is it really?' : fieldLabel}
      icon={editedEntry ? 'pencil-outline' : 'plus'}
      value={draftText}
      autoFocus={source === 'manual'}
      autoCapitalize='none'
      enterKeyHint='done'
      onChangeText={text => review.setDraftText(text)}
      onSubmitEditing={() => review.commitDraft()}
    >
      {(isAdding || editedEntry) && (
        <FieldButton label={editedEntry ? 'Done' : 'Add'} onPress={() => review.commitDraft()} />
      )}
    </TextField>
  )

  return (
    <ScanPanel
      title={title}
      description={description}
      field={field}
      secondaryAction={{ label: discardLabel, onPress: onDiscard }}
      primaryAction={{
        label: confirmedCount > 1 ? `Add ${confirmedCount} to pantry` : 'Add to pantry',
        disabled: confirmedCount === 0,
        onPress: onConfirm,
      }}
    >
      {entries.length > 0 && (
        <View style={styles.chips}>
          {entries.map(entry => (
            <ReviewChip
              key={entry.name}
              name={entry.name}
              isEdited={entry === editedEntry}
              onEdit={() => editEntry(entry)}
              onRemove={() => review.removeEntry(entry)}
            />
          ))}
        </View>
      )}
      {source === 'barcode' && <ProductCredit />}
    </ScanPanel>
  )
})

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', marginRight: -theme.spacing.sm },
})
