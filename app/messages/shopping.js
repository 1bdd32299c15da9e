import { formatAmount } from '../../domain/amounts.js'
import { joinDetails } from './formatting.js'

export const CATEGORY_LABELS = {
  produce: 'Produce',
  'meat-fish': 'Meat & fish',
  'dairy-eggs': 'Dairy & eggs',
  bakery: 'Bakery',
  'dry-goods': 'Dry goods',
  canned: 'Cans & jars',
  baking: 'Baking',
  spices: 'Spices',
  condiments: 'Oils & sauces',
  snacks: 'Snacks',
  frozen: 'Frozen',
  drinks: 'Drinks',
  other: 'Other',
}

export const EMPTY_LIST_REMARKS = {
  off: null,
  mild: 'Suspiciously organised of you.',
  spicy: 'So it’s toast again, is it?',
}

export const ITEM_FIELD_ERRORS = {
  name: 'Give the item a name.',
  quantity: 'Use an amount above zero, like 2 or 1.5.',
}

/** Returns an empty string for a typed item without an amount, since bin bags are not bought "to taste". */
export function formatItemAmount(item, amountOptions) {
  if (item.quantity === null && item.sourceRecipeTitles.length === 0) return item.unit
  return formatAmount(item, { ...amountOptions, isScaled: item.isScaled })
}

/** `item` is the result of `ShoppingStore.addTypedItem`. */
export function formatTypedAddition(item) {
  return item ? `Added to ${CATEGORY_LABELS[item.category]}` : 'Already on your list'
}

export function formatListSummary({ toBuyCount, checkedCount }) {
  return joinDetails([
    toBuyCount > 0 ? `${toBuyCount} to buy` : 'All done',
    checkedCount > 0 && `${checkedCount} in the basket`,
  ])
}

function formatItemLine(item, amountOptions) {
  const amount = formatItemAmount(item, amountOptions)
  const description = amount ? `${item.name}: ${amount}` : item.name
  return `${item.checked ? '[x]' : '[ ]'} ${description}${item.haveIt ? ' (have it)' : ''}`
}

/** Returns the shared text for `groups`, a result of `groupItemsByCategory`. */
export function formatShoppingListText(groups, amountOptions) {
  const paragraphs = groups.map(({ category, items }) =>
    [CATEGORY_LABELS[category], ...items.map(item => formatItemLine(item, amountOptions))].join('\n'),
  )
  return `${['Shopping list', ...paragraphs].join('\n\n')}\n`
}
