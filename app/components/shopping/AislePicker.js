import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { CATEGORIES } from '../../../domain/enums.js'
import { CATEGORY_LABELS } from '../../messages/shopping.js'
import { theme } from '../../style/theme.js'
import { Chip, ChipGroup } from '../core/Chip.js'
import { ListRow } from '../core/ListRow.js'
import { CATEGORY_ILLUSTRATIONS } from './categoryIllustrations.js'

/** A row that shows the aisle of `category`, and expands to offer the others. */
export function AislePicker({ category, onChange }) {
  const [isExpanded, setIsExpanded] = useState(false)

  function selectCategory(option) {
    setIsExpanded(false)
    onChange(option)
  }

  return (
    <>
      <ListRow
        label='Aisle'
        icon='storefront-outline'
        value={CATEGORY_LABELS[category]}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <ChipGroup role='radiogroup' aria-label='Aisle' style={styles.options}>
          {CATEGORIES.map(option => (
            <Chip
              key={option}
              role='radio'
              label={CATEGORY_LABELS[option]}
              illustration={CATEGORY_ILLUSTRATIONS[option]}
              isSelected={option === category}
              onPress={() => selectCategory(option)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  options: { paddingBottom: theme.spacing.md },
})
