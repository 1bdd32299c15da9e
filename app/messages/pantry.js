import { formatCount } from './formatting.js'
import { CATEGORY_LABELS } from './shopping.js'

export const PANTRY_SECTION_LABELS = { ...CATEGORY_LABELS, frozen: 'Freezer', cupboard: 'Cupboard' }

export const EMPTY_PANTRY_REMARKS = {
  off: null,
  mild: 'Surely there’s an onion somewhere.',
  spicy: 'I can hear an echo in here.',
}

export function formatPantryAddition(addedCount) {
  return addedCount > 0 ? `${formatCount(addedCount, 'thing')} added to your pantry` : 'Already in your pantry'
}
