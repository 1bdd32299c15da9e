import { strFromU8 } from 'fflate'
import { IMPORT_ERROR_CODES, ImportError } from '../importError.js'

/** @throws {ImportError} `corrupt` if `bytes` is not JSON in UTF-8. */
export function parseJsonBytes(bytes) {
  try {
    return JSON.parse(strFromU8(bytes))
  } catch (cause) {
    throw new ImportError(IMPORT_ERROR_CODES.corrupt, `bytes must be JSON in UTF-8: ${cause.message}`, { cause })
  }
}
