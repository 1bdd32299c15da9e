import { observer } from 'mobx-react-lite'
import { MOODS } from '../../../domain/enums.js'
import { formatDietTagWarning } from '../../messages/recipeEditor.js'
import { ChipGroup } from '../core/Chip.js'
import { FieldError } from '../core/TextField.js'
import { DietPicker } from '../preferences/DietPicker.js'
import { MoodChip } from '../recipe/MoodChip.js'
import { FormSection } from './FormSection.js'

export const TagsSection = observer(function TagsSection({ form }) {
  const { moodTags, dietTags } = form.draft
  const { dietTagConflicts } = form

  function toggleMood(mood) {
    form.updateDraft({ moodTags: moodTags.includes(mood) ? moodTags.filter(tag => tag !== mood) : [...moodTags, mood] })
  }

  return (
    <>
      <FormSection label='Good when I’m'>
        <ChipGroup role='group' aria-label='Moods'>
          {MOODS.map(mood => (
            <MoodChip
              key={mood}
              role='checkbox'
              mood={mood}
              isSelected={moodTags.includes(mood)}
              onPress={() => toggleMood(mood)}
            />
          ))}
        </ChipGroup>
      </FormSection>
      <FormSection label='Diet'>
        <DietPicker diets={dietTags} onChange={diets => form.updateDraft({ dietTags: diets })} />
        {dietTagConflicts.length > 0 && <FieldError message={formatDietTagWarning(dietTagConflicts)} />}
      </FormSection>
    </>
  )
})
