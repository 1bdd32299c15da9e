import { memoizeByText } from './memoizeByText.js'
import { normalizeText } from './text.js'

const getNameKey = memoizeByText(normalizeText)

/**
 * Returns a copy of `records` in alphabetical order of `name`. `id` breaks ties, so the order is the same after a
 * restart. `localeCompare` is avoided because Hermes makes a platform call for each comparison.
 */
export function sortByName(records) {
  return records
    .map(record => ({ record, sortKey: `${getNameKey(record.name)}\t${record.id}` }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ record }) => record)
}
