import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { getIngredientIllustration } from '../../../domain/ingredientCatalog.js'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useServices } from '../../context/ServicesContext.js'
import { PANTRY_SECTION_LABELS } from '../../messages/pantry.js'
import { theme } from '../../style/theme.js'
import { Chip, ChipGroup } from '../core/Chip.js'
import { SectionLabel } from '../core/SectionLabel.js'

const PantryChip = memo(function PantryChip({ item }) {
  const { pantryStore } = useAppStore()
  const { haptics } = useServices()

  function removeItem() {
    haptics.playSelection()
    pantryStore.removeItem(item.id)
  }

  return (
    <Chip
      label={item.name}
      aria-label={`Remove ${item.name}`}
      illustration={getIngredientIllustration(item.name)}
      trailingIcon='close'
      onPress={removeItem}
      style={styles.chip}
    />
  )
})

/** One of the `groups` of `PantryStore`. */
export function PantrySection({ section, items }) {
  return (
    <View style={styles.section}>
      <SectionLabel>{PANTRY_SECTION_LABELS[section]}</SectionLabel>
      <ChipGroup>
        {items.map(item => (
          <PantryChip key={item.id} item={item} />
        ))}
      </ChipGroup>
    </View>
  )
}

const styles = StyleSheet.create({
  chip: { gap: theme.spacing.xs, paddingHorizontal: 10 },
  section: { gap: theme.spacing.sm, marginTop: theme.spacing.xs },
})
