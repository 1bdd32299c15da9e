import { strFromU8, strToU8, zipSync } from 'fflate'
import { MAX_ENTRY_BYTES, MAX_ENTRY_COUNT, MAX_EXPANDED_BYTES, MAX_FILE_BYTES } from '../../../domain/archive/limits.js'
import { listZipEntries } from '../../../domain/archive/zipReader.js'
import { matchImportError } from '../../support/importFixtures.js'
import { buildZip64Archive } from '../../support/zip64Fixtures.js'

const readTexts = archive => listZipEntries(archive).map(entry => [entry.path, strFromU8(entry.readBytes())])

const buildArchiveDeclaring = declaredSize =>
  buildZip64Archive([{ path: 'a.txt', bytes: new Uint8Array(1000), declaredSize }])

describe('listZipEntries', () => {
  test.each([0, 6])('reads entries of compression level %d', level => {
    expect(readTexts(zipSync({ 'crème.txt': strToU8('one'), 'b.txt': strToU8('') }, { level }))).toEqual([
      ['crème.txt', 'one'],
      ['b.txt', ''],
    ])
  })

  test('reads ZIP64 with data descriptors', () => {
    const archive = buildZip64Archive(['one', 'two'].map(text => ({ path: `${text}.txt`, bytes: strToU8(text) })))
    expect(readTexts(archive)).toEqual([
      ['one.txt', 'one'],
      ['two.txt', 'two'],
    ])
  })

  test('reads an entry that spans several input chunks', () => {
    const text = Array.from({ length: 100_000 }, (_, index) => index * index).join()
    expect(readTexts(zipSync({ 'a.txt': strToU8(text) }))).toEqual([['a.txt', text]])
  })

  test('refuses an archive without its end', () => {
    expect(() => listZipEntries(buildArchiveDeclaring(1000).slice(0, -1))).toThrow(matchImportError('truncated'))
  })

  test('refuses a file larger than MAX_FILE_BYTES', () => {
    expect(() => listZipEntries(new Uint8Array(MAX_FILE_BYTES + 1))).toThrow(matchImportError('fileTooLarge'))
  })

  test('refuses more than MAX_ENTRY_COUNT entries', () => {
    const entries = Array.from({ length: MAX_ENTRY_COUNT + 1 }, (_, index) => [`${index}.txt`, new Uint8Array(0)])
    const archive = zipSync(Object.fromEntries(entries), { level: 0 })
    expect(() => listZipEntries(archive)).toThrow(matchImportError('tooManyEntries'))
  })

  test('refuses an archive that declares more than MAX_EXPANDED_BYTES', () => {
    const archive = buildArchiveDeclaring(MAX_EXPANDED_BYTES + 1)
    expect(() => listZipEntries(archive)).toThrow(matchImportError('expandedTooLarge'))
  })
})

describe('readBytes', () => {
  test('refuses an entry that declares more than MAX_ENTRY_BYTES', () => {
    const [entry] = listZipEntries(buildArchiveDeclaring(MAX_ENTRY_BYTES + 1))
    expect(entry.readBytes).toThrow(matchImportError('expandedTooLarge'))
  })

  test.each([10, 2000])('refuses 1,000 bytes declared as %d', declaredSize => {
    const [entry] = listZipEntries(buildArchiveDeclaring(declaredSize))
    expect(entry.readBytes).toThrow(matchImportError('corrupt'))
  })

  test('refuses an entry whose checksum does not match', () => {
    const archive = zipSync({ 'a.txt': strToU8('content') }, { level: 0 })
    archive[Buffer.from(archive).indexOf('content')] ^= 1
    expect(listZipEntries(archive)[0].readBytes).toThrow(matchImportError('corrupt'))
  })
})
