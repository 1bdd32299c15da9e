import { Zip, ZipDeflate, ZipPassThrough, strToU8 } from 'fflate'
import { MAX_ENTRY_BYTES, MAX_ENTRY_COUNT, MAX_FILE_BYTES, assertWithinLimit } from '../archive/limits.js'
import { IMPORT_ERROR_CODES } from '../importError.js'
import { BACKUP_FORMAT_VERSION, RECORDS_PATH, backupSchema, listPhotoPaths } from './format.js'

const { expandedTooLarge, fileTooLarge, tooManyEntries } = IMPORT_ERROR_CODES

/** The records are compressed in slices of this size, with a progress report after each. */
const RECORDS_SLICE_BYTES = 65_536

/** Adapts fflate's synchronous output to a `writeChunk` that may be asynchronous. */
function createZipOutput(writeChunk) {
  const pendingChunks = []
  let fileSize = 0
  const zip = new Zip((error, chunk) => {
    if (error) throw error
    pendingChunks.push(chunk)
  })
  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) {
      fileSize += chunk.length
      assertWithinLimit({ name: 'fileSize', value: fileSize, limit: MAX_FILE_BYTES, code: fileTooLarge })
      if (chunk.length > 0) await writeChunk(chunk)
    }
  }
  return { zip, flushChunks }
}

function clearPhotoPaths(records, photoPaths) {
  const clearPhotoPath = record => (photoPaths.has(record.photoPath) ? { ...record, photoPath: null } : record)
  return { ...records, recipes: records.recipes.map(clearPhotoPath), cookLogs: records.cookLogs.map(clearPhotoPath) }
}

/**
 * Streams a backup ZIP to `writeChunk`, holding one photo in memory at a time.
 *
 * Each callback may return a promise, which is awaited. To keep the screen responsive, resolve that of `onProgress`
 * from a timer; to cancel, reject it. After any rejection the chunks written so far are not a backup, so delete them.
 *
 * @param records `{ preferences, recipes, cookLogs, pantryItems, shoppingItems }`: one record and four arrays. They are
 *   copied at the start, so later edits do not affect the backup.
 * @param options.createdAt The current time as an ISO string.
 * @param options.readPhoto Receives a `photoPath` and returns its Uint8Array, or `null` if the file is missing. A record
 *   whose photo is missing is written with `photoPath: null`.
 * @param options.writeChunk Receives each Uint8Array to append to the file.
 * @param options.onProgress Receives the completed fraction, from 0 to 1.
 * @throws {ImportError} `fileTooLarge`, `expandedTooLarge` or `tooManyEntries` if `readBackup` would refuse the result.
 * @throws {ZodError} If a record is invalid.
 */
export async function writeBackup(records, { createdAt, readPhoto, writeChunk, onProgress }) {
  const backup = backupSchema.parse({ formatVersion: BACKUP_FORMAT_VERSION, createdAt, records })
  const photoPaths = listPhotoPaths(backup.records)
  const entryCount = photoPaths.length + 1
  assertWithinLimit({ name: 'entryCount', value: entryCount, limit: MAX_ENTRY_COUNT, code: tooManyEntries })
  const { zip, flushChunks } = createZipOutput(writeChunk)

  const missingPhotoPaths = new Set()
  for (const [index, photoPath] of photoPaths.entries()) {
    const photoBytes = await readPhoto(photoPath)
    if (photoBytes) {
      const photoEntry = new ZipPassThrough(photoPath)
      zip.add(photoEntry)
      photoEntry.push(photoBytes, true)
      await flushChunks()
    } else {
      missingPhotoPaths.add(photoPath)
    }
    await onProgress?.((index + 1) / entryCount)
  }

  const json = strToU8(JSON.stringify({ ...backup, records: clearPhotoPaths(backup.records, missingPhotoPaths) }))
  assertWithinLimit({ name: 'json.length', value: json.length, limit: MAX_ENTRY_BYTES, code: expandedTooLarge })
  const recordsEntry = new ZipDeflate(RECORDS_PATH, { level: 1 })
  zip.add(recordsEntry)
  for (let offset = 0; offset < json.length; offset += RECORDS_SLICE_BYTES) {
    const end = Math.min(offset + RECORDS_SLICE_BYTES, json.length)
    recordsEntry.push(json.subarray(offset, end), end === json.length)
    await flushChunks()
    await onProgress?.((photoPaths.length + end / json.length) / entryCount)
  }

  zip.end()
  await flushChunks()
}
