import { z } from 'zod'
import { MAX_PANTRY_NAME_LENGTH } from '../limits.js'
import { idSchema, timestampSchema } from './fields.js'

export const pantryItemSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_PANTRY_NAME_LENGTH),
  source: z.enum(['photo', 'barcode', 'manual']),
  barcode: z.string().nullable(),
  addedAt: timestampSchema,
  updatedAt: timestampSchema,
})
