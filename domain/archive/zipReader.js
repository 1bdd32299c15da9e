// fflate has no random access: unzipSync walks the whole directory on each call, and its streaming reader guesses
// where an entry with a data descriptor ends. This module reads the central directory once (PKWARE APPNOTE, 4.3).
import { strFromU8 } from 'fflate'
import { IMPORT_ERROR_CODES, ImportError } from '../importError.js'
import { computeChecksum } from './checksum.js'
import { expandDeflate } from './decompression.js'
import { MAX_ENTRY_BYTES, MAX_ENTRY_COUNT, MAX_EXPANDED_BYTES, MAX_FILE_BYTES, assertWithinLimit } from './limits.js'

const { corrupt, expandedTooLarge, fileTooLarge, tooManyEntries, truncated } = IMPORT_ERROR_CODES

// Each record's signature, fixed length and field offsets.
const LOCAL_HEADER = { signature: 0x04034b50, length: 30, nameLength: 26, extraLength: 28 }
const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  length: 46,
  method: 10,
  checksum: 16,
  compressedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localOffset: 42,
}
const END_RECORD = { signature: 0x06054b50, length: 22, entryCount: 10, directoryOffset: 16 }
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20, recordOffset: 8 }
const ZIP64_END_RECORD = { signature: 0x06064b50, entryCount: 32, directoryOffset: 48 }

const MAX_COMMENT_BYTES = 0xffff
const ZIP64_EXTRA_ID = 1
const ZIP64_PLACEHOLDER = 0xffffffff
const STORED_METHOD = 0

/** Returns little-endian accessors over `bytes` that throw `corrupt` when a read is out of bounds. */
function createReader(bytes) {
  const readBytes = (offset, length) => {
    if (offset + length > bytes.length) throw new ImportError(corrupt, `ZIP offset ${offset} is out of bounds`)
    return bytes.subarray(offset, offset + length)
  }
  const readInteger = (offset, length) => readBytes(offset, length).reduceRight((value, byte) => value * 256 + byte, 0)
  const hasRecord = (record, offset) =>
    bytes[offset] === (record.signature & 0xff) && readInteger(offset, 4) === record.signature
  const assertRecord = (record, offset) => {
    if (!hasRecord(record, offset)) throw new ImportError(corrupt, `ZIP signature is missing at offset ${offset}`)
  }
  return { length: bytes.length, readBytes, readInteger, hasRecord, assertRecord }
}

function findEndRecord(reader) {
  const lastOffset = reader.length - END_RECORD.length
  for (let offset = lastOffset; offset >= Math.max(lastOffset - MAX_COMMENT_BYTES, 0); offset -= 1) {
    if (reader.hasRecord(END_RECORD, offset)) return offset
  }
  throw new ImportError(truncated, 'ZIP end of central directory record is missing')
}

function locateDirectory(reader) {
  const endOffset = findEndRecord(reader)
  const locatorOffset = endOffset - ZIP64_LOCATOR.length
  if (!reader.hasRecord(ZIP64_LOCATOR, locatorOffset)) {
    return {
      entryCount: reader.readInteger(endOffset + END_RECORD.entryCount, 2),
      directoryOffset: reader.readInteger(endOffset + END_RECORD.directoryOffset, 4),
    }
  }
  const recordOffset = reader.readInteger(locatorOffset + ZIP64_LOCATOR.recordOffset, 8)
  reader.assertRecord(ZIP64_END_RECORD, recordOffset)
  return {
    entryCount: reader.readInteger(recordOffset + ZIP64_END_RECORD.entryCount, 8),
    directoryOffset: reader.readInteger(recordOffset + ZIP64_END_RECORD.directoryOffset, 8),
  }
}

/** Replaces each placeholder in `values` with the next 64-bit value of the ZIP64 extra field. */
function resolveZip64Values(reader, values, extraStart, extraEnd) {
  for (let offset = extraStart; offset + 4 <= extraEnd; offset += 4 + reader.readInteger(offset + 2, 2)) {
    if (reader.readInteger(offset, 2) !== ZIP64_EXTRA_ID) continue
    let valueIndex = 0
    const readNextValue = () => reader.readInteger(offset + 4 + 8 * valueIndex++, 8)
    return values.map(value => (value === ZIP64_PLACEHOLDER ? readNextValue() : value))
  }
  return values
}

function readDirectoryHeader(reader, offset) {
  reader.assertRecord(DIRECTORY_HEADER, offset)
  const readField = (name, length) => reader.readInteger(offset + DIRECTORY_HEADER[name], length)
  const nameBytes = reader.readBytes(offset + DIRECTORY_HEADER.length, readField('nameLength', 2))
  const extraStart = offset + DIRECTORY_HEADER.length + nameBytes.length
  const extraEnd = extraStart + readField('extraLength', 2)
  const values = [readField('size', 4), readField('compressedSize', 4), readField('localOffset', 4)]
  const [size, compressedSize, localOffset] = resolveZip64Values(reader, values, extraStart, extraEnd)
  return {
    path: strFromU8(nameBytes).replaceAll('\\', '/'),
    method: readField('method', 2),
    checksum: readField('checksum', 4),
    size,
    compressedSize,
    localOffset,
    nextOffset: extraEnd + readField('commentLength', 2),
  }
}

function readEntry(reader, { path, method, checksum, size, compressedSize, localOffset }) {
  assertWithinLimit({ name: `Size of ${path}`, value: size, limit: MAX_ENTRY_BYTES, code: expandedTooLarge })
  reader.assertRecord(LOCAL_HEADER, localOffset)
  const nameLength = reader.readInteger(localOffset + LOCAL_HEADER.nameLength, 2)
  const extraLength = reader.readInteger(localOffset + LOCAL_HEADER.extraLength, 2)
  const data = reader.readBytes(localOffset + LOCAL_HEADER.length + nameLength + extraLength, compressedSize)
  const content = method === STORED_METHOD ? data.slice(0, size) : expandDeflate(data, size)
  if (computeChecksum(content) !== checksum) throw new ImportError(corrupt, `CRC-32 of ${path} does not match`)
  return content
}

/** Returns whether `bytes` starts with "PK" and the type byte of a local header or an end record. */
export function isZip(bytes) {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 0x03 || bytes[2] === 0x05)
}

/**
 * Lists the entries of the ZIP archive `bytes` without expanding any.
 *
 * @returns An array of `{ path, size, readBytes }`. `readBytes()` expands that entry and verifies its checksum, or
 *   throws an ImportError with code `corrupt` or `expandedTooLarge`.
 * @throws {ImportError} `fileTooLarge`, `truncated`, `corrupt`, `tooManyEntries` or `expandedTooLarge`.
 */
export function listZipEntries(bytes) {
  assertWithinLimit({ name: 'bytes.length', value: bytes.length, limit: MAX_FILE_BYTES, code: fileTooLarge })
  const reader = createReader(bytes)
  const { entryCount, directoryOffset } = locateDirectory(reader)
  assertWithinLimit({ name: 'entryCount', value: entryCount, limit: MAX_ENTRY_COUNT, code: tooManyEntries })

  const entries = []
  let offset = directoryOffset
  let expandedSize = 0
  while (entries.length < entryCount) {
    const header = readDirectoryHeader(reader, offset)
    entries.push({ path: header.path, size: header.size, readBytes: () => readEntry(reader, header) })
    offset = header.nextOffset
    expandedSize += header.size
  }
  assertWithinLimit({ name: 'expandedSize', value: expandedSize, limit: MAX_EXPANDED_BYTES, code: expandedTooLarge })
  return entries
}
