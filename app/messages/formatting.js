import pluralize from 'pluralize'

/** Returns "1 recipe" or "3 recipes". */
export function formatCount(count, singularNoun) {
  return pluralize(singularNoun, count, true)
}

/** Returns "25 min", "2 h" or "1 h 30 min", and an empty string for 0. */
export function formatMinutes(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60)
  const minutes = totalMinutes % 60
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ')
}

/** Returns what precedes the item at `index` in a list such as "eggs, milk and kiwi". */
export function getListSeparator(index, itemCount) {
  if (index === 0) return ''
  return index === itemCount - 1 ? ' and ' : ', '
}

/** Returns "eggs, milk and kiwi", without repeats. Hermes has no `Intl.ListFormat`. */
export function formatList(items) {
  const uniqueItems = [...new Set(items)]
  return uniqueItems.map((item, index) => getListSeparator(index, uniqueItems.length) + item).join('')
}

/** Returns "25 min · Easy", skipping falsy parts. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ')
}
