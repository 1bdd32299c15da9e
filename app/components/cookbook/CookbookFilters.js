import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { MOODS } from '../../../domain/enums.js'
import { useAppStore } from '../../context/AppStoreContext.js'
import { formatCount } from '../../messages/formatting.js'
import { DIET_LABELS } from '../../messages/labels.js'
import { ActionButton } from '../core/ActionButton.js'
import { Chip } from '../core/Chip.js'
import { ChipRow } from '../core/ChipRow.js'
import { GlassSheet } from '../core/GlassSheet.js'
import { DietPicker } from '../preferences/DietPicker.js'
import { MoodChip } from '../recipe/MoodChip.js'

function formatDietFilter(diets) {
  if (diets.length === 0) return 'Diet'
  return diets.length === 1 ? DIET_LABELS[diets[0]] : formatCount(diets.length, 'diet')
}

export const CookbookFilters = observer(function CookbookFilters() {
  const { cookbookStore } = useAppStore()
  const { filters, matchingRecipes } = cookbookStore
  const [isDietSheetOpen, setIsDietSheetOpen] = useState(false)
  const closeDietSheet = () => setIsDietSheetOpen(false)

  return (
    <>
      <ChipRow role='group' aria-label='Filters'>
        <Chip
          role='checkbox'
          label='All'
          isSelected={filters.mood === null && filters.diets.length === 0}
          onPress={() => cookbookStore.updateFilters({ mood: null, diets: [] })}
        />
        <Chip
          label={formatDietFilter(filters.diets)}
          accessibilityHint='Filters by diet'
          trailingIcon='chevron-down'
          isSelected={filters.diets.length > 0}
          onPress={() => setIsDietSheetOpen(true)}
        />
        {MOODS.map(mood => (
          <MoodChip
            key={mood}
            role='checkbox'
            mood={mood}
            isSelected={mood === filters.mood}
            onPress={() => cookbookStore.updateFilters({ mood: mood === filters.mood ? null : mood })}
          />
        ))}
      </ChipRow>
      <GlassSheet isOpen={isDietSheetOpen} title='Filter by diet' onClose={closeDietSheet}>
        <DietPicker diets={filters.diets} onChange={diets => cookbookStore.updateFilters({ diets })} />
        <ActionButton label={`Show ${formatCount(matchingRecipes.length, 'recipe')}`} onPress={closeDietSheet} />
      </GlassSheet>
    </>
  )
})
