/** An in-memory AsyncStorage. Writes reject while `shouldFailWrites` is true, and reads while `shouldFailReads` is. */
export function createFakeStorage(entries = []) {
  const values = new Map(entries)

  function assertWritable() {
    if (storage.shouldFailWrites) throw new Error('Fake storage write failed because shouldFailWrites is true')
  }

  const storage = {
    values,
    shouldFailReads: false,
    shouldFailWrites: false,
    async getAllKeys() {
      if (storage.shouldFailReads) throw new Error('Fake storage read failed because shouldFailReads is true')
      return [...values.keys()]
    },
    async multiGet(keys) {
      return keys.map(key => [key, values.get(key) ?? null])
    },
    async multiSet(newEntries) {
      assertWritable()
      newEntries.forEach(([key, value]) => values.set(key, value))
    },
    async multiRemove(keys) {
      assertWritable()
      keys.forEach(key => values.delete(key))
    },
  }
  return storage
}
