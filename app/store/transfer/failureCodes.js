import { ImportError } from '../../../domain/importError.js'

/** The failures of the device, as opposed to the refusals in `IMPORT_ERROR_CODES`. */
export const DEVICE_FAILURE_CODES = { readFailed: 'readFailed', writeFailed: 'writeFailed' }

/** Returns the `code` of an ImportError, and `deviceFailureCode` for any other `error`. */
export function getFailureCode(error, deviceFailureCode) {
  return error instanceof ImportError ? error.code : deviceFailureCode
}
