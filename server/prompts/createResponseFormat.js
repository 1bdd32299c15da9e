import { z } from 'zod'

/**
 * Returns a strict `response_format` for a zod object `schema`. The schema must have no optional field, and no length
 * or range limit: some providers enforce `maxLength` by cutting the string.
 */
export function createResponseFormat(name, schema) {
  // Some providers reject keywords that they do not know, such as `$schema`.
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema)
  return { type: 'json_schema', json_schema: { name, strict: true, schema: jsonSchema } }
}
