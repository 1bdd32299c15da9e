import { getImportFailureDescription } from '../../../app/messages/fileFailures.js'
import { DEVICE_FAILURE_CODES } from '../../../app/store/transfer/failureCodes.js'
import { IMPORT_ERROR_CODES } from '../../../domain/importError.js'

test.each(Object.values({ ...IMPORT_ERROR_CODES, ...DEVICE_FAILURE_CODES }))('code %s has a description', code => {
  expect(getImportFailureDescription(code)).toEqual(expect.any(String))
})
