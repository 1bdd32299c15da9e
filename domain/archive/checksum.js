import { ZipPassThrough } from 'fflate'

/** Returns the unsigned CRC-32 of `bytes`. fflate offers its implementation only as the `crc` of a ZIP stream. */
export function computeChecksum(bytes) {
  const stream = new ZipPassThrough('')
  stream.ondata = () => {}
  stream.push(bytes, true)
  return stream.crc >>> 0
}
