import { unzipSync } from 'fflate'
import { MAX_ENTRY_COUNT } from '../../../domain/archive/limits.js'
import { readBackup } from '../../../domain/backup/readBackup.js'
import { buildBackupBytes, buildCookLog, buildPhotoBytes, buildRecords } from '../../support/backupFixtures.js'
import { matchImportError } from '../../support/importFixtures.js'

const buildRecordsWithPhotos = photoNames =>
  buildRecords({ cookLogs: photoNames.map(name => buildCookLog({ id: name, photoPath: `photos/${name}.jpg` })) })

describe('writeBackup', () => {
  const records = buildRecordsWithPhotos(['a', 'b'])

  test('writes a ZIP of the photos and the records', async () => {
    const paths = Object.keys(unzipSync(await buildBackupBytes(records)))
    expect(paths).toEqual(['photos/a.jpg', 'photos/b.jpg', 'simmer-down-backup.json'])
  })

  test('writes each photo before it reads the next', async () => {
    let callLog = ''
    await buildBackupBytes(records, {
      readPhoto: photoPath => {
        callLog += 'read '
        return buildPhotoBytes(photoPath)
      },
      writeChunk: async () => {
        await Promise.resolve()
        callLog += 'write '
      },
    })
    expect(callLog).toMatch(/^read (write )+read (write )+$/)
  })

  test('keeps a record whose photo file is missing', async () => {
    const backup = await readBackup(await buildBackupBytes(records, { readPhoto: () => null }))
    expect(backup.records.cookLogs).toMatchObject([{ photoPath: null }, { photoPath: null }])
  })

  test('reports progress up to 1', async () => {
    const onProgress = jest.fn()
    await buildBackupBytes(records, { onProgress })
    expect(onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1])
  })

  test('rejects when a write fails', async () => {
    const writeChunk = () => Promise.reject(new Error('Disk is full'))
    await expect(buildBackupBytes(records, { writeChunk })).rejects.toThrow('Disk is full')
  })

  test('refuses to write more entries than a restore accepts', async () => {
    const photoNames = Array.from({ length: MAX_ENTRY_COUNT }, (_, index) => String(index))
    await expect(buildBackupBytes(buildRecordsWithPhotos(photoNames))).rejects.toEqual(
      matchImportError('tooManyEntries'),
    )
  })
})
