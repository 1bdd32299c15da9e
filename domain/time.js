export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const DAY_MS = 24 * 60 * MINUTE_MS

/** Returns the current time as an ISO string. */
export function createTimestamp() {
  return new Date().toISOString()
}

/** Returns a copy of `records`, ordered by the ISO timestamp in `fieldName`, newest first. */
export function sortByNewest(records, fieldName) {
  return [...records].sort((first, second) => {
    if (first[fieldName] === second[fieldName]) return 0
    return first[fieldName] < second[fieldName] ? 1 : -1
  })
}
