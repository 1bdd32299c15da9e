import { DIETS } from '../../../domain/enums.js'
import { DIET_LABELS } from '../../messages/labels.js'
import { Chip, ChipGroup } from '../core/Chip.js'

export function DietPicker({ diets, onChange }) {
  function toggleDiet(diet) {
    onChange(diets.includes(diet) ? diets.filter(other => other !== diet) : [...diets, diet])
  }

  return (
    <ChipGroup role='group' aria-label='Diets'>
      {DIETS.map(diet => (
        <Chip
          key={diet}
          role='checkbox'
          label={DIET_LABELS[diet]}
          icon={diets.includes(diet) ? 'check' : undefined}
          isSelected={diets.includes(diet)}
          onPress={() => toggleDiet(diet)}
        />
      ))}
    </ChipGroup>
  )
}
