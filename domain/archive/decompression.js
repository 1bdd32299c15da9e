import { Gunzip, Inflate } from 'fflate'
import { IMPORT_ERROR_CODES, ImportError } from '../importError.js'
import { MAX_ENTRY_BYTES, assertWithinLimit } from './limits.js'

const MAX_DEFLATE_RATIO = 1032

/** One chunk expands to at most 17 MB before the output size is checked again. */
const INPUT_CHUNK_BYTES = 16_384
const MIN_GZIP_BYTES = 18

/** Streams `bytes`, because fflate's one-call functions cut off data that exceeds its declared size without an error. */
function decompressBytes(Decompressor, bytes, declaredSize) {
  const code = IMPORT_ERROR_CODES.expandedTooLarge
  assertWithinLimit({ name: 'declaredSize', value: declaredSize, limit: MAX_ENTRY_BYTES, code })

  const output = new Uint8Array(declaredSize)
  let outputSize = 0
  const stream = new Decompressor(chunk => {
    // Throws a RangeError as soon as the output exceeds declaredSize.
    output.set(chunk, outputSize)
    outputSize += chunk.length
  })
  try {
    for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_BYTES) {
      const end = offset + INPUT_CHUNK_BYTES
      stream.push(bytes.subarray(offset, end), end >= bytes.length)
    }
  } catch (cause) {
    throw new ImportError(IMPORT_ERROR_CODES.corrupt, `Decompression failed: ${cause.message}`, { cause })
  }
  if (outputSize !== declaredSize) {
    throw new ImportError(IMPORT_ERROR_CODES.corrupt, `Expected ${declaredSize} bytes, decompressed ${outputSize}`)
  }
  return output
}

/** @throws {ImportError} `expandedTooLarge`, or `corrupt` unless `bytes` expands to exactly `declaredSize`. */
export function expandDeflate(bytes, declaredSize) {
  return decompressBytes(Inflate, bytes, declaredSize)
}

export function isGzip(bytes) {
  return bytes.length >= MIN_GZIP_BYTES && bytes[0] === 0x1f && bytes[1] === 0x8b
}

/**
 * Returns the expanded size that the gzip trailer declares.
 *
 * @throws {ImportError} `corrupt` if `bytes` cannot expand that far, as when its end is cut off.
 */
export function getGzipSize(bytes) {
  const size = new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint32(bytes.length - 4, true)
  if (size > bytes.length * MAX_DEFLATE_RATIO) {
    throw new ImportError(IMPORT_ERROR_CODES.corrupt, `${bytes.length} gzip bytes cannot expand to ${size}`)
  }
  return size
}

/** @throws {ImportError} `expandedTooLarge`, or `corrupt` unless `bytes` expands to exactly its declared size. */
export function expandGzip(bytes) {
  return decompressBytes(Gunzip, bytes, getGzipSize(bytes))
}
