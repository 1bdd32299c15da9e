import { useState } from 'react'
import { parseAllergies } from '../../../domain/allergyText.js'
import { DIET_LABELS, SKILL_LABELS } from '../../messages/labels.js'
import { ActionButton } from '../core/ActionButton.js'
import { AppText } from '../core/AppText.js'
import { GlassSheet } from '../core/GlassSheet.js'
import { ListRow } from '../core/ListRow.js'
import { RowPanel } from '../core/Panel.js'
import { SegmentedControl } from '../core/SegmentedControl.js'
import { AllergyField } from '../preferences/AllergyField.js'
import { DietPicker } from '../preferences/DietPicker.js'
import { SkillPicker } from '../preferences/SkillPicker.js'

const UNIT_OPTIONS = [
  { value: null, label: 'As written' },
  { value: 'metric', label: 'Metric' },
  { value: 'us', label: 'US' },
]

/** A row that shows a setting's `value` and opens its control, `children`, in a sheet. */
function SheetRow({ label, icon, value, explanation, children }) {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow label={label} icon={icon} value={value} onPress={() => setIsOpen(true)} />
      <GlassSheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <AppText isMuted>{explanation}</AppText>
        {children}
        <ActionButton label='Done' onPress={() => setIsOpen(false)} />
      </GlassSheet>
    </>
  )
}

export function FoodSettings({ preferences, onChange }) {
  const { diets, allergies, skill, measurementSystem } = preferences
  const dietLabels = diets.map(diet => DIET_LABELS[diet])
  const allergyLabels = parseAllergies(allergies).map(({ label }) => label)

  return (
    <RowPanel>
      <SheetRow
        label='Diet'
        icon='leaf'
        value={dietLabels.join(', ') || 'Anything'}
        explanation='Suggestions that don’t fit are left out of your decks.'
      >
        <DietPicker diets={diets} onChange={value => onChange({ diets: value })} />
      </SheetRow>
      <SheetRow
        label='Allergies'
        icon='shield-check-outline'
        value={allergyLabels.join(', ') || 'None'}
        explanation='List them in your own words, in English.'
      >
        <AllergyField initialText={allergies} onChange={value => onChange({ allergies: value })} />
      </SheetRow>
      <SheetRow
        label='Skill'
        icon='chef-hat'
        value={SKILL_LABELS[skill]}
        explanation='Sets how much technique new recipes use, and how much they explain.'
      >
        <SkillPicker skill={skill} onChange={value => onChange({ skill: value })} />
      </SheetRow>
      <SheetRow
        label='Units'
        icon='scale'
        value={UNIT_OPTIONS.find(option => option.value === measurementSystem).label}
        explanation='Converts the weights, volumes and oven temperatures that you see. Your recipes stay as they were written.'
      >
        <SegmentedControl
          label='Units'
          options={UNIT_OPTIONS}
          value={measurementSystem}
          onChange={value => onChange({ measurementSystem: value })}
        />
      </SheetRow>
    </RowPanel>
  )
}
