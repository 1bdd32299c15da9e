const MAX_CACHE_SIZE = 5000

/** Returns `compute`, a pure function of one string, with a cache that is cleared at MAX_CACHE_SIZE entries. */
export function memoizeByText(compute) {
  const cache = new Map()
  return text => {
    let result = cache.get(text)
    if (result === undefined) {
      if (cache.size >= MAX_CACHE_SIZE) cache.clear()
      result = compute(text)
      cache.set(text, result)
    }
    return result
  }
}
