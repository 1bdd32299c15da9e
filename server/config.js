import { z } from 'zod'
import { DECK_SIZE } from '../domain/limits.js'
import { parseEnvironment, portSchema } from './environment.js'

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' })
const addressRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])

const isAddressRange = text => addressRangeSchema.safeParse(text).success
const isOrigin = text => text === '*' || URL.parse(text)?.origin === text
const splitList = text => text.split(',').map(item => item.trim())
const createCountSchema = minimum => z.coerce.number(`must be an integer of at least ${minimum}`).int().min(minimum)

const trustProxySchema = z
  .union([z.stringbool({ truthy: ['true'], falsy: ['false'] }), z.string().transform(splitList)])
  .refine(
    value => typeof value === 'boolean' || value.every(isAddressRange),
    'must be true, false or a comma-separated list of IP addresses and CIDR ranges',
  )

const corsOriginSchema = z
  .string()
  .transform(splitList)
  .refine(origins => origins.every(isOrigin), 'must be * or a comma-separated list of origins without a path')

const environmentSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(3000),
  MODEL_BASE_URL: httpUrlSchema,
  MODEL_API_KEY: z.string(),
  MODEL_NAME: z.string(),
  MODEL_VISION_NAME: z.string().optional(),
  MODEL_STRUCTURED_OUTPUT: z.stringbool('must be true or false').default(true),
  RECIPES_PER_MODEL_CALL: z.enum(['1', '2', '4', '8'], 'must be 1, 2, 4 or 8').transform(Number).default(1),
  MAX_MODEL_CALLS_PER_DAY: createCountSchema(DECK_SIZE).default(4000),
  PRODUCT_API_URL: httpUrlSchema.default('https://world.openfoodfacts.org'),
  PRODUCT_LOOKUPS_PER_MINUTE: createCountSchema(1).default(14),
  CONTACT_EMAIL: z.email('must be an email address').optional(),
  RATE_LIMIT_PER_MINUTE: createCountSchema(1).default(20),
  TRUST_PROXY: trustProxySchema.default(false),
  CORS_ORIGIN: corsOriginSchema.default([]),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent').default('info'),
})

/** Returns the server configuration. Throws an error that names every missing or invalid variable of `environment`. */
export function loadConfig(environment) {
  const variables = parseEnvironment(environmentSchema, environment)
  return {
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustProxy: variables.TRUST_PROXY,
    corsOrigins: variables.CORS_ORIGIN,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    recipesPerModelCall: variables.RECIPES_PER_MODEL_CALL,
    model: {
      baseUrl: variables.MODEL_BASE_URL,
      apiKey: variables.MODEL_API_KEY,
      name: variables.MODEL_NAME,
      visionName: variables.MODEL_VISION_NAME ?? variables.MODEL_NAME,
      structuredOutput: variables.MODEL_STRUCTURED_OUTPUT,
      maxCallsPerDay: variables.MAX_MODEL_CALLS_PER_DAY,
    },
    products: {
      baseUrl: variables.PRODUCT_API_URL,
      lookupsPerMinute: variables.PRODUCT_LOOKUPS_PER_MINUTE,
      contactEmail: variables.CONTACT_EMAIL,
    },
  }
}
