const DATA_URL_PREFIX = /^data:image\/[\w.+-]+;base64,/
const NON_BASE64_CHARACTER = /[^A-Za-z0-9+/=]/

/** Returns `value` if it is an array, an empty array if it is nullish, and otherwise an array of `value`. */
export function toArray(value) {
  return Array.isArray(value) ? value : [value ?? []].flat()
}

export function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value)
}

/** Returns a JSON string or number as text, an array of them as lines, and any other value as ''. */
export function toText(value) {
  return toArray(value)
    .filter(item => typeof item === 'string' || typeof item === 'number')
    .join('\n')
    .trim()
}

export function isImageDataUrl(value) {
  return typeof value === 'string' && DATA_URL_PREFIX.test(value)
}

/** Returns base64 text or an image data URL as base64 without line breaks, and any other value as `null`. */
export function toBase64(value) {
  if (typeof value !== 'string') return null
  const base64 = value.replace(DATA_URL_PREFIX, '').replaceAll('\r', '').replaceAll('\n', '')
  return base64 === '' || NON_BASE64_CHARACTER.test(base64) ? null : base64
}
