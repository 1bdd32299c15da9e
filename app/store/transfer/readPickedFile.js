import { assertWithinLimit, MAX_DOCUMENT_BYTES, MAX_FILE_BYTES } from '../../../domain/archive/limits.js'
import { IMPORT_ERROR_CODES } from '../../../domain/importError.js'

const ARCHIVE_FILE_NAME = /\.(zip|paprikarecipes|melarecipes)$/i

/**
 * Resolves to the bytes of a file from `documentPicker.pickFile`, and deletes the picker's copy in every case.
 *
 * @throws {ImportError} `fileTooLarge`, before anything is read.
 */
export async function readPickedFile(files, { uri, name, size }) {
  try {
    const limit = ARCHIVE_FILE_NAME.test(name) ? MAX_FILE_BYTES : MAX_DOCUMENT_BYTES
    assertWithinLimit({ name: 'size', value: size, limit, code: IMPORT_ERROR_CODES.fileTooLarge })
    return await files.readFile(uri)
  } finally {
    files.deleteFile(uri)
  }
}
