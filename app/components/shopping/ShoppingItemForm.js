import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { createItemForm, parseItemForm } from '../../../domain/shoppingItemForm.js'
import { ITEM_FIELD_ERRORS } from '../../messages/shopping.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { RowPanel } from '../core/Panel.js'
import { SectionLabel } from '../core/SectionLabel.js'
import { SwitchRow } from '../core/SwitchRow.js'
import { FieldError, TextField } from '../core/TextField.js'
import { AislePicker } from './AislePicker.js'

function LabelledField({ style, ...fieldProps }) {
  return (
    <View style={[styles.field, style]}>
      <SectionLabel aria-hidden>{fieldProps.label}</SectionLabel>
      <TextField autoCapitalize='none' enterKeyHint='done' {...fieldProps} />
    </View>
  )
}

/** Edits a copy of `item`. `onChange` receives the form after each edit, and `onSave` is called only if it is valid. */
export function ShoppingItemForm({ item, onChange, onSave, onRemove }) {
  const [form, setForm] = useState(() => createItemForm(item))
  const [wasSubmitted, setWasSubmitted] = useState(false)
  const { invalidFields } = parseItemForm(form, item)

  const getError = field => (wasSubmitted && invalidFields.includes(field) ? ITEM_FIELD_ERRORS[field] : null)
  const getInputProps = field => ({ value: form[field], onChangeText: text => setField(field, text) })

  function setField(field, value) {
    const editedForm = { ...form, [field]: value }
    setForm(editedForm)
    onChange(editedForm)
  }

  function submitForm() {
    setWasSubmitted(true)
    if (invalidFields.length === 0) onSave()
  }

  return (
    <>
      <LabelledField label='Name' error={getError('name')} {...getInputProps('name')} />
      <View style={styles.field}>
        <View style={styles.row}>
          <LabelledField
            label='Amount'
            placeholder='Any'
            keyboardType='numbers-and-punctuation'
            isInvalid={Boolean(getError('quantity'))}
            style={styles.column}
            {...getInputProps('quantity')}
          />
          <LabelledField
            label='Unit'
            placeholder='g, cups, cans'
            autoCorrect={false}
            style={styles.column}
            {...getInputProps('unit')}
          />
        </View>
        <FieldError message={getError('quantity')} />
      </View>
      <RowPanel>
        <AislePicker category={form.category} onChange={category => setField('category', category)} />
        <SwitchRow
          label='Have it'
          icon='fridge-outline'
          isOn={form.haveIt}
          onChange={isOn => setField('haveIt', isOn)}
        />
      </RowPanel>
      <View style={styles.row}>
        <ActionButton
          label='Remove'
          icon='trash-can-outline'
          variant='secondary'
          onPress={onRemove}
          style={styles.removeButton}
        />
        <ActionButton label='Save' onPress={submitForm} style={styles.saveButton} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  column: { flex: 1 },
  removeButton: { flexGrow: 1 },
  saveButton: { flexGrow: 8 },
})
