import { MAX_PANTRY_NAME_LENGTH } from '../../domain/limits.js'
import { normalizeText, truncateText } from '../../domain/text.js'
import { HttpError } from '../HttpError.js'
import { MAX_PHOTO_INGREDIENT_COUNT } from '../prompts/photoPrompt.js'
import { parseModelJson } from './parseModelJson.js'

/**
 * Returns the distinct ingredient names in the model's output `text`. An empty list means that the model recognized
 * nothing, so output of any other shape throws a 502 instead.
 */
export function parsePhotoOutput(text) {
  const output = parseModelJson(text)
  const names = output.ingredients ?? output
  if (!Array.isArray(names) || names.some(name => typeof name !== 'string')) {
    throw new HttpError(502, 'Model output has no list of ingredient names')
  }

  const namesByKey = new Map()
  for (const name of names) {
    const key = normalizeText(name)
    if (key && !namesByKey.has(key)) namesByKey.set(key, truncateText(name.trim(), MAX_PANTRY_NAME_LENGTH))
  }
  return [...namesByKey.values()].slice(0, MAX_PHOTO_INGREDIENT_COUNT)
}
