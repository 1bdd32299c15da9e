import { crc32, deflateRawSync } from 'node:zlib'

const PLACEHOLDER_16 = 0xffff
const PLACEHOLDER_32 = 0xffffffff
const ZIP64_VERSION = 45
const DATA_DESCRIPTOR_FLAG = 8
const DEFLATE_METHOD = 8

const encodeUint16 = (...values) => Buffer.from(Uint16Array.from(values).buffer)
const encodeUint32 = (...values) => Buffer.from(Uint32Array.from(values).buffer)
const encodeUint64 = (...values) => Buffer.from(BigUint64Array.from(values, BigInt).buffer)

function encodeEntry({ path, bytes, declaredSize = bytes.length }, localOffset) {
  const name = Buffer.from(path)
  const data = deflateRawSync(bytes)
  const commonFields = encodeUint16(ZIP64_VERSION, DATA_DESCRIPTOR_FLAG, DEFLATE_METHOD, 0, 0)
  const localRecord = Buffer.concat([
    encodeUint32(0x04034b50),
    commonFields,
    encodeUint32(0, PLACEHOLDER_32, PLACEHOLDER_32),
    encodeUint16(name.length, 20),
    name,
    encodeUint16(1, 16),
    encodeUint64(0, 0),
    data,
    encodeUint32(0x08074b50, crc32(bytes)),
    encodeUint64(data.length, declaredSize),
  ])
  const directoryHeader = Buffer.concat([
    encodeUint32(0x02014b50),
    encodeUint16(ZIP64_VERSION),
    commonFields,
    encodeUint32(crc32(bytes), PLACEHOLDER_32, PLACEHOLDER_32),
    encodeUint16(name.length, 28, 0, 0, 0),
    encodeUint32(0, PLACEHOLDER_32),
    name,
    encodeUint16(1, 24),
    encodeUint64(declaredSize, data.length, localOffset),
  ])
  return { localRecord, directoryHeader }
}

/**
 * Returns a ZIP64 archive with data descriptors, which fflate does not write for small files.
 *
 * @param entries An array of `{ path, bytes, declaredSize }`. `declaredSize` defaults to the true size.
 */
export function buildZip64Archive(entries) {
  let body = Buffer.alloc(0)
  let directory = Buffer.alloc(0)
  for (const entry of entries) {
    const { localRecord, directoryHeader } = encodeEntry(entry, body.length)
    body = Buffer.concat([body, localRecord])
    directory = Buffer.concat([directory, directoryHeader])
  }
  const zip64EndRecord = [
    encodeUint32(0x06064b50),
    encodeUint64(44),
    encodeUint16(ZIP64_VERSION, ZIP64_VERSION),
    encodeUint32(0, 0),
    encodeUint64(entries.length, entries.length, directory.length, body.length),
  ]
  const locator = [encodeUint32(0x07064b50, 0), encodeUint64(body.length + directory.length), encodeUint32(1)]
  const endRecord = [
    encodeUint32(0x06054b50),
    encodeUint16(0, 0, PLACEHOLDER_16, PLACEHOLDER_16),
    encodeUint32(PLACEHOLDER_32, PLACEHOLDER_32),
    encodeUint16(0),
  ]
  return new Uint8Array(Buffer.concat([body, directory, ...zip64EndRecord, ...locator, ...endRecord]))
}
