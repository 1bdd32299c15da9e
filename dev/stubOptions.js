import { z } from 'zod'
import { parseEnvironment } from '../server/environment.js'

const createModeSchema = modes => z.enum(modes, `must be one of ${modes.join(', ')}`).default('normal')

export const modelModeSchema = createModeSchema(['normal', 'peanuts', 'slow', 'error', 'malformed', 'unrecognized'])
export const productModeSchema = createModeSchema(['normal', 'slow', 'error', 'rate-limit'])

const environmentSchema = z.object({
  STUB_MODEL_MODE: modelModeSchema,
  STUB_MODEL_TOKENS_PER_SECOND: z.coerce.number('must be a positive number').positive().optional(),
  STUB_MODEL_FIRST_TOKEN_MS: z.coerce.number('must be a number of at least 0').nonnegative().optional(),
  STUB_PRODUCT_MODE: productModeSchema,
})

/** Returns the options of the two stub servers from the `STUB_` variables of `environment`. */
export function loadStubOptions(environment) {
  const variables = parseEnvironment(environmentSchema, environment)
  return {
    model: {
      mode: variables.STUB_MODEL_MODE,
      tokensPerSecond: variables.STUB_MODEL_TOKENS_PER_SECOND,
      firstTokenMs: variables.STUB_MODEL_FIRST_TOKEN_MS,
    },
    products: { mode: variables.STUB_PRODUCT_MODE },
  }
}
