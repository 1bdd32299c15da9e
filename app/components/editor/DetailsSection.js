import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'
import { createOptions, DIFFICULTY_LABELS } from '../../messages/labels.js'
import { SegmentedControl } from '../core/SegmentedControl.js'
import { FieldError, TextField } from '../core/TextField.js'
import { getFieldProps } from './fieldProps.js'
import { FormSection } from './FormSection.js'
import { MinutesField } from './MinutesField.js'
import { ScrollAnchor } from './ScrollAnchor.js'
import { WrappingField } from './WrappingField.js'

const DIFFICULTY_OPTIONS = createOptions(DIFFICULTY_LABELS)

/** The total time, difficulty, teaser and notes. */
export const DetailsSection = observer(function DetailsSection({ form }) {
  const { error: totalMinutesError, ...totalMinutesProps } = getFieldProps(form, 'totalMinutesText')
  const totalMinutesField = (
    <MinutesField
      {...totalMinutesProps}
      label='Total time in minutes'
      icon='clock-outline'
      isInvalid={Boolean(totalMinutesError)}
    />
  )

  return (
    <>
      <ScrollAnchor name='totalMinutesText'>
        <FormSection label='Total time' accessory={totalMinutesField}>
          <FieldError message={totalMinutesError} />
        </FormSection>
      </ScrollAnchor>
      <FormSection label='Difficulty'>
        <SegmentedControl
          label='Difficulty'
          options={DIFFICULTY_OPTIONS}
          value={String(form.draft.difficulty)}
          onChange={difficulty => form.updateDraft({ difficulty: Number(difficulty) })}
        />
      </FormSection>
      <FormSection label='Tagline'>
        <ScrollAnchor name='teaser'>
          <WrappingField
            {...getFieldProps(form, 'teaser')}
            label='Tagline'
            placeholder='One line to go under the title'
          />
        </ScrollAnchor>
      </FormSection>
      <FormSection label='Notes'>
        <TextField
          {...getFieldProps(form, 'notes')}
          label='Notes'
          placeholder='Swaps, tips, where it came from…'
          multiline
          inputStyle={styles.notesInput}
        />
      </FormSection>
    </>
  )
})

const styles = StyleSheet.create({
  notesInput: { minHeight: 104 },
})
