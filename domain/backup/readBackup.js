import { parseJsonBytes } from '../archive/json.js'
import { isZip, listZipEntries } from '../archive/zipReader.js'
import { IMPORT_ERROR_CODES, ImportError } from '../importError.js'
import { countRecords } from './countRecords.js'
import { BACKUP_FORMAT_VERSION, RECORDS_PATH, backupSchema, listPhotoPaths, versionSchema } from './format.js'

const { corrupt, foreignFile, newerFormat, truncated } = IMPORT_ERROR_CODES

function validateJson(schema, json) {
  const result = schema.safeParse(json)
  if (result.success) return result.data
  const [{ path, message }] = result.error.issues
  throw new ImportError(corrupt, `${RECORDS_PATH} is invalid at "${path.join('.')}": ${message}`)
}

function parseRecordsEntry(entry) {
  const json = parseJsonBytes(entry.readBytes())
  const { formatVersion } = validateJson(versionSchema, json)
  if (formatVersion > BACKUP_FORMAT_VERSION) {
    throw new ImportError(
      newerFormat,
      `formatVersion must be at most ${BACKUP_FORMAT_VERSION}, received ${formatVersion}`,
    )
  }
  return validateJson(backupSchema, json)
}

/**
 * Opens a backup and validates every record and every photo's checksum, so that a restore cannot fail halfway on the
 * file's account. It keeps no photo in memory beyond `bytes`.
 *
 * @param bytes The file as a Uint8Array. It must stay unchanged while the result is in use.
 * @param options.onProgress Receives the completed fraction, from 0 to 1, and is awaited. To keep the screen
 *   responsive, return a promise that a timer resolves; to cancel, reject it.
 * @returns `{ createdAt, records, counts, readPhoto }`. `records` is the input of `mergeBackup`, and `counts` is from
 *   `countRecords`. `readPhoto(photoPath)` synchronously returns the Uint8Array of any `photoPath` in `records`.
 * @throws {ImportError} `foreignFile`, `truncated`, `corrupt`, `newerFormat`, `fileTooLarge`, `expandedTooLarge` or
 *   `tooManyEntries`.
 */
export async function readBackup(bytes, { onProgress } = {}) {
  if (bytes.length === 0) throw new ImportError(truncated, 'bytes is empty')
  if (!isZip(bytes)) throw new ImportError(foreignFile, 'bytes is not a ZIP archive')
  const entriesByPath = new Map(listZipEntries(bytes).map(entry => [entry.path, entry]))
  if (!entriesByPath.has(RECORDS_PATH)) throw new ImportError(foreignFile, `ZIP entry ${RECORDS_PATH} is missing`)

  const { createdAt, records } = parseRecordsEntry(entriesByPath.get(RECORDS_PATH))

  function readPhoto(photoPath) {
    if (!entriesByPath.has(photoPath)) throw new ImportError(corrupt, `ZIP entry ${photoPath} is missing`)
    return entriesByPath.get(photoPath).readBytes()
  }
  const photoPaths = listPhotoPaths(records)
  for (const [index, photoPath] of photoPaths.entries()) {
    await onProgress?.(index / photoPaths.length)
    readPhoto(photoPath)
  }
  await onProgress?.(1)

  return { createdAt, records, counts: countRecords(records), readPhoto }
}
