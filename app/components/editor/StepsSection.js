import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { isValidStepMinutes } from '../../../domain/recipeDraft/validateDraft.js'
import { detectStepMinutes } from '../../../domain/recipeText/durations.js'
import { formatMinutes } from '../../messages/formatting.js'
import { theme } from '../../style/theme.js'
import { Chip } from '../core/Chip.js'
import { MenuSheet } from '../core/MenuSheet.js'
import { StepDisc } from '../core/StepDisc.js'
import { FieldError } from '../core/TextField.js'
import { EditorRow, EditorRowPanel } from './EditorRow.js'
import { getRowFieldProps } from './fieldProps.js'
import { FormSection } from './FormSection.js'
import { MinutesField } from './MinutesField.js'
import { useRowMenu } from './useRowMenu.js'
import { WrappingField } from './WrappingField.js'

/** A chip that becomes a field when pressed, and stays one while its text is invalid. */
const StepMinutesField = observer(function StepMinutesField({ form, row, number }) {
  const [isEditing, setIsEditing] = useState(false)
  const { error, ...fieldProps } = getRowFieldProps(form, row, 'minutesText')
  const hasTimer = isValidStepMinutes(row.minutesText)

  function startEditing() {
    if (!hasTimer) form.updateRow(row, { minutesText: String(detectStepMinutes(row.text) ?? '') })
    setIsEditing(true)
  }

  if (isEditing || (!hasTimer && row.minutesText !== '')) {
    return (
      <>
        <MinutesField
          {...fieldProps}
          label={`Step ${number} minutes`}
          icon='timer-outline'
          autoFocus={isEditing}
          isInvalid={Boolean(error)}
          onFocus={() => setIsEditing(true)}
          onBlur={() => setIsEditing(false)}
        />
        <FieldError message={error} />
      </>
    )
  }

  const label = hasTimer ? formatMinutes(Number(row.minutesText)) : 'Add timer'
  return (
    <Chip
      label={label}
      aria-label={hasTimer ? `${label} timer for step ${number}` : `${label} to step ${number}`}
      icon='timer-outline'
      isSelected={hasTimer}
      onPress={startEditing}
      style={styles.timerChip}
    />
  )
})

const StepFields = observer(function StepFields({ form, row, number, autoFocus, onOpenMenu }) {
  const disc = <StepDisc number={number} style={styles.disc} />
  return (
    <EditorRow row={row} number={number} leading={disc} onOpenMenu={onOpenMenu}>
      <WrappingField
        {...getRowFieldProps(form, row, 'text')}
        label={`Step ${number}`}
        placeholder={number === 1 ? 'What comes first?' : 'And then?'}
        autoFocus={autoFocus}
      />
      <StepMinutesField form={form} row={row} number={number} />
    </EditorRow>
  )
})

export const StepsSection = observer(function StepsSection({ form }) {
  const { openMenu, menuProps } = useRowMenu(form)
  const [addedRowId, setAddedRowId] = useState(null)

  return (
    <FormSection label='Steps'>
      <EditorRowPanel addLabel='Add step' onAdd={() => setAddedRowId(form.addRow('step').id)}>
        {form.draft.stepRows.map((row, index) => (
          <StepFields
            key={row.id}
            form={form}
            row={row}
            number={index + 1}
            autoFocus={row.id === addedRowId}
            onOpenMenu={openMenu}
          />
        ))}
      </EditorRowPanel>
      <MenuSheet {...menuProps} />
    </FormSection>
  )
})

const styles = StyleSheet.create({
  disc: { marginTop: theme.spacing.md, marginRight: theme.spacing.sm },
  // The margin holds the chip's hit slop, which does not extend past its parent.
  timerChip: { alignSelf: 'flex-start', marginBottom: theme.spacing.xs },
})
