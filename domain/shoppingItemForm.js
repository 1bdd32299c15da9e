import { z } from 'zod'
import { formatQuantityInput, parseQuantity } from './quantityParser.js'
import { categorySchema } from './schemas/fields.js'
import { roundItemQuantity } from './shoppingList.js'
import { formatUnit, normalizeUnit } from './units.js'

const formSchema = z.object({
  name: z.string().trim().min(1),
  quantity: z
    .string()
    .refine(text => parseQuantity(text) !== null)
    .transform(text => parseQuantity(text))
    .transform(({ quantity, maxQuantity }) => maxQuantity ?? quantity),
  unit: z.string().transform(text => normalizeUnit(text)),
  category: categorySchema,
  haveIt: z.boolean(),
})

/** Returns the initial values of the form that edits the ShoppingItem `item`. */
export function createItemForm(item) {
  const { name, unit, category, haveIt } = item
  const quantity = roundItemQuantity(item)
  return { name, quantity: formatQuantityInput({ quantity, unit }), unit: formatUnit(unit, quantity), category, haveIt }
}

/** Returns `{ changes, invalidFields }`. `changes` holds ShoppingItem fields, or is `null` if any field is invalid. */
export function parseItemForm(form) {
  const result = formSchema.safeParse(form)
  if (result.success) return { changes: result.data, invalidFields: [] }
  return { changes: null, invalidFields: result.error.issues.map(issue => issue.path[0]) }
}
