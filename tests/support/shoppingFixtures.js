import { getTypedAddition, mergeShoppingItems } from '../../domain/shoppingList.js'
import { createTimestamp } from '../../domain/time.js'

/** Returns the ShoppingItem record for typed `text`, such as "2 lemons". */
export function buildShoppingItemFixture(text, overrides) {
  const options = { createId: () => crypto.randomUUID(), timestamp: createTimestamp() }
  const [item] = mergeShoppingItems([], [getTypedAddition(text)], options)
  return { ...item, ...overrides }
}
