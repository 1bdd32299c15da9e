/** Returns a Map from each result of `getKey` to its `cookLogs`, in their original order. */
export function groupCookLogs(cookLogs, getKey) {
  const groups = new Map()
  for (const cookLog of cookLogs) {
    const key = getKey(cookLog)
    if (!groups.has(key)) groups.set(key, [])
    groups.get(key).push(cookLog)
  }
  return groups
}
