/** Returns `compute`, a pure function of one immutable record, with a cache that lives as long as each record. */
export function memoizeByRecord(compute) {
  const cache = new WeakMap()
  return record => {
    let result = cache.get(record)
    if (result === undefined) {
      result = compute(record)
      cache.set(record, result)
    }
    return result
  }
}
