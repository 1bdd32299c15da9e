import { observer } from 'mobx-react-lite'
import { useAppStore } from '../../context/AppStoreContext.js'
import { Chip } from '../core/Chip.js'

/** Returns "5 of 7": how many of the recipe's ingredients the pantry holds. Returns `null` for an empty pantry. */
export function formatPantryCoverage({ ingredients }, { names, hasIngredient }) {
  if (names.length === 0) return null
  return `${ingredients.filter(({ name }) => hasIngredient(name)).length} of ${ingredients.length}`
}

export const PantryCoverageChip = observer(function PantryCoverageChip({ recipe }) {
  const pantryCoverage = formatPantryCoverage(recipe, useAppStore().pantryStore)
  return pantryCoverage && <Chip icon='fridge-outline' label={`Have ${pantryCoverage}`} />
})
