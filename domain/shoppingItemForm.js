import { z } from 'zod'
import { roundScaledValue } from './amounts.js'
import { formatQuantityInput, parseQuantity } from './quantityParser.js'
import { categorySchema } from './schemas/fields.js'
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
  const quantity = item.isScaled && item.quantity !== null ? roundScaledValue(item.quantity, unit) : item.quantity
  return { name, quantity: formatQuantityInput({ quantity, unit }), unit: formatUnit(unit, quantity), category, haveIt }
}

/** Returns `{ changes, invalidFields }`. `changes` holds the new fields of `item`, or is `null` if any is invalid. */
export function parseItemForm(form, item) {
  const result = formSchema.safeParse(form)
  if (!result.success) return { changes: null, invalidFields: result.error.issues.map(issue => issue.path[0]) }

  // The initial text is rounded for display, so it must not replace the stored quantity.
  const { quantity, ...otherFields } = result.data
  const isQuantityEdited = form.quantity !== createItemForm(item).quantity
  return { changes: isQuantityEdited ? { ...otherFields, quantity, isScaled: false } : otherFields, invalidFields: [] }
}
