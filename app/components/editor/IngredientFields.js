import { observer } from 'mobx-react-lite'
import { useRef } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { theme } from '../../style/theme.js'
import { MAX_FONT_SCALE } from '../core/AppText.js'
import { FieldError, TextField } from '../core/TextField.js'
import { EditorRow, FIELD_GAP } from './EditorRow.js'
import { getRowFieldProps } from './fieldProps.js'
import { WrappingField } from './WrappingField.js'

/** The width of a digit at a font scale of 1. */
const CHARACTER_WIDTH = 9.5
const INPUT_PADDING = 10
const MIN_AMOUNT_LENGTH = 4
const MIN_NAME_LENGTH = 7

const AMOUNT_FIELD_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
}

export const IngredientFields = observer(function IngredientFields({ form, row, number, autoFocus, onOpenMenu }) {
  const { fontScale } = useWindowDimensions()
  const unitRef = useRef(null)
  const nameRef = useRef(null)
  // The fields are too narrow for their messages, which go under the row.
  const { error: quantityError, ...quantityProps } = getRowFieldProps(form, row, 'quantityText')
  const { error: nameError, ...nameProps } = getRowFieldProps(form, row, 'name')

  function getWidthStyle(characterCount) {
    const textWidth = characterCount * CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE)
    return { width: textWidth + 2 * INPUT_PADDING, maxWidth: '100%' }
  }

  return (
    <EditorRow row={row} number={number} onOpenMenu={onOpenMenu}>
      <View style={styles.line}>
        <TextField
          {...AMOUNT_FIELD_PROPS}
          {...quantityProps}
          label={`Ingredient ${number} quantity`}
          placeholder='Qty'
          // The numeric keypads lack the slash, hyphen and space. Android shows its full keyboard for this type.
          keyboardType='numbers-and-punctuation'
          autoFocus={autoFocus}
          isInvalid={Boolean(quantityError)}
          onSubmitEditing={() => unitRef.current.focus()}
          style={getWidthStyle(Math.max(row.quantityText.length, MIN_AMOUNT_LENGTH))}
          inputStyle={styles.input}
        />
        <TextField
          {...AMOUNT_FIELD_PROPS}
          {...getRowFieldProps(form, row, 'unit')}
          ref={unitRef}
          label={`Ingredient ${number} unit`}
          placeholder='Unit'
          onSubmitEditing={() => nameRef.current.focus()}
          style={getWidthStyle(Math.max(row.unit.length, MIN_AMOUNT_LENGTH))}
          inputStyle={styles.input}
        />
        <WrappingField
          {...nameProps}
          ref={nameRef}
          label={`Ingredient ${number} name`}
          placeholder='Ingredient'
          autoCapitalize='none'
          isInvalid={Boolean(nameError)}
          style={[getWidthStyle(MIN_NAME_LENGTH), styles.name]}
          inputStyle={styles.input}
        />
      </View>
      <FieldError message={quantityError} />
      <FieldError message={nameError} />
      {row.note !== null && (
        <WrappingField
          {...getRowFieldProps(form, row, 'note')}
          label={`Ingredient ${number} note`}
          placeholder='Chopped, softened…'
          icon='subdirectory-arrow-right'
          autoCapitalize='none'
          inputStyle={styles.noteInput}
        />
      )}
    </EditorRow>
  )
})

export const HeadingField = observer(function HeadingField({ form, row, number, onOpenMenu }) {
  return (
    <EditorRow row={row} number={number} onOpenMenu={onOpenMenu}>
      <WrappingField
        {...getRowFieldProps(form, row, 'title')}
        label={`Heading ${number}`}
        placeholder='Heading'
        inputStyle={styles.headingInput}
      />
    </EditorRow>
  )
})

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: FIELD_GAP },
  name: { flexGrow: 1 },
  input: { paddingHorizontal: INPUT_PADDING },
  noteInput: { color: theme.colors.textMuted },
  headingInput: { fontFamily: theme.fonts.title, fontSize: theme.typography.subtitle.fontSize, paddingVertical: 11 },
})
