import { HttpError } from '../HttpError.js'

const FENCED_BLOCK = /```(?:json)?(.*)```/is

function tryParseJson(text) {
  try {
    return JSON.parse(text)
  } catch {
    return null
  }
}

/** Parses the JSON in `text`. A model that ignores `response_format` may add a Markdown fence or prose around it. */
export function parseModelJson(text) {
  const value =
    tryParseJson(text) ??
    tryParseJson(text.match(FENCED_BLOCK)?.[1]) ??
    tryParseJson(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1))
  if (value === null) throw new HttpError(502, 'Model output is not valid JSON')
  return value
}
