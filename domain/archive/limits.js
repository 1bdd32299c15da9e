import { ImportError } from '../importError.js'

const MEGABYTE = 1_000_000

/** Applies to an archive. Check it against the picked file's size, before reading the file into memory. */
export const MAX_FILE_BYTES = 1000 * MEGABYTE

/** Applies to a file that is not an archive. It is lower because such a file is decoded in one piece. */
export const MAX_DOCUMENT_BYTES = 200 * MEGABYTE

/** Applies to all entries of an archive together, after both ZIP and gzip expansion. */
export const MAX_EXPANDED_BYTES = 2000 * MEGABYTE

export const MAX_ENTRY_BYTES = 64 * MEGABYTE
export const MAX_ENTRY_COUNT = 20_000

/** Throws an ImportError with `code` if `value` exceeds `limit`. `name` identifies the value in the message. */
export function assertWithinLimit({ name, value, limit, code }) {
  if (value > limit) throw new ImportError(code, `${name} must be at most ${limit}, received ${value}`)
}
