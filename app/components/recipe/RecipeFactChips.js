import { formatMinutes } from '../../messages/formatting.js'
import { DIFFICULTY_LABELS } from '../../messages/labels.js'
import { Chip } from '../core/Chip.js'

/** The time and difficulty of a recipe, as children for a `ChipGroup`. */
export function RecipeFactChips({ recipe }) {
  return (
    <>
      {recipe.totalMinutes > 0 && <Chip icon='clock-outline' label={formatMinutes(recipe.totalMinutes)} />}
      <Chip icon='chef-hat' label={DIFFICULTY_LABELS[recipe.difficulty]} />
    </>
  )
}
