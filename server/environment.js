import { existsSync } from 'node:fs'
import { z } from 'zod'

const MAX_PORT = 65_535

export const portSchema = z.coerce.number(`must be an integer from 0 to ${MAX_PORT}`).int().min(0).max(MAX_PORT)

/** Adds the variables in the working directory's `.env`, if any, to `process.env` without overwriting. */
export function loadEnvironmentFile() {
  if (existsSync('.env')) process.loadEnvFile('.env')
}

/** `NAME=` in an environment file counts as unset. */
export function omitEmptyVariables(environment) {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== undefined && value !== ''))
}

/** Parses `environment` with a zod object `schema`. Throws an error with one line per missing or invalid variable. */
export function parseEnvironment(schema, environment) {
  const variables = omitEmptyVariables(environment)
  const result = schema.safeParse(variables)
  if (result.success) return result.data

  const lines = result.error.issues.map(({ path: [name], message }) =>
    name in variables ? `${name} ${message}, received ${variables[name]}` : `${name} is required`,
  )
  throw new Error([...new Set(lines)].join('\n'))
}
