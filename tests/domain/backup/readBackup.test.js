import { readFileSync } from 'node:fs'
import { strToU8, zipSync } from 'fflate'
import { RECORDS_PATH } from '../../../domain/backup/format.js'
import { readBackup } from '../../../domain/backup/readBackup.js'
import { ImportError } from '../../../domain/importError.js'
import {
  LATER_TIME,
  buildBackupBytes,
  buildCookLog,
  buildPhotoBytes,
  buildRecords,
} from '../../support/backupFixtures.js'
import { encodeJson, matchImportError } from '../../support/importFixtures.js'

const PHOTO_PATH = 'photos/a.jpg'
const RECORDS_WITH_PHOTO = buildRecords({ cookLogs: [buildCookLog({ photoPath: PHOTO_PATH })] })

const buildArchive = (records, formatVersion = 1) =>
  zipSync({ [RECORDS_PATH]: encodeJson({ formatVersion, createdAt: LATER_TIME, records }) })

describe('readBackup with the format version 1 fixture', () => {
  const readFixture = () => readBackup(new Uint8Array(readFileSync('tests/fixtures/backup-v1.zip')))

  test('returns the date and counts for the preview', async () => {
    expect(await readFixture()).toMatchObject({
      createdAt: '2026-03-02T10:00:00.000Z',
      counts: { recipes: 1, cookLogs: 1, pantryItems: 1, shoppingItems: 1, photos: 1 },
    })
  })

  test('returns the records', async () => {
    expect((await readFixture()).records).toMatchObject({
      preferences: { allergies: 'sesame', diets: ['nut-free'], sass: 'spicy' },
      recipes: [{ title: 'Skillet Flatbread', ingredients: [{ name: 'flour', quantity: 200 }, { name: 'salt' }] }],
      cookLogs: [{ recipeId: 'recipe-1', photoPath: 'photos/flatbread.jpg' }],
      pantryItems: [{ name: 'rice' }],
      shoppingItems: [{ name: 'flour', recipeId: 'recipe-1' }],
    })
  })

  test('reads the JPEG photo', async () => {
    const photoBytes = (await readFixture()).readPhoto('photos/flatbread.jpg')
    expect([...photoBytes.subarray(0, 3)]).toEqual([0xff, 0xd8, 0xff])
  })
})

describe('readBackup refusals', () => {
  test.each([
    ['an empty file', 'truncated', new Uint8Array(0)],
    ['a text file', 'foreignFile', strToU8('Shopping list')],
    ['another ZIP', 'foreignFile', zipSync({ 'recipe.json': encodeJson({}) })],
    ['format version 2', 'newerFormat', buildArchive('another shape', 2)],
    ['invalid JSON', 'corrupt', zipSync({ [RECORDS_PATH]: strToU8('{') })],
    ['an invalid record', 'corrupt', buildArchive(buildRecords({ cookLogs: [buildCookLog({ rating: 9 })] }))],
    ['a repeated id', 'corrupt', buildArchive(buildRecords({ cookLogs: [buildCookLog(), buildCookLog()] }))],
    ['a missing photo', 'corrupt', buildArchive(RECORDS_WITH_PHOTO)],
  ])('refuses %s as %s', async (_content, code, bytes) => {
    await expect(readBackup(bytes)).rejects.toEqual(matchImportError(code))
  })

  test('refuses a photo path outside the photo directory', async () => {
    const bytes = buildArchive(buildRecords({ cookLogs: [buildCookLog({ photoPath: 'photos/../a.jpg' })] }))
    await expect(readBackup(bytes)).rejects.toThrow('records.cookLogs.0.photoPath')
  })

  test('refuses a backup that is cut off at any length', async () => {
    const bytes = await buildBackupBytes(RECORDS_WITH_PHOTO)
    for (let length = 4; length < bytes.length; length += 1) {
      await expect(readBackup(bytes.slice(0, length))).rejects.toEqual(matchImportError('truncated'))
    }
  })

  test('returns no altered data when any byte is changed', async () => {
    const bytes = await buildBackupBytes(RECORDS_WITH_PHOTO)
    for (const [index, byte] of bytes.entries()) {
      const result = await readBackup(bytes.with(index, byte ^ 0x55)).catch(error => error)
      if (result instanceof ImportError) continue
      expect([result.records, result.readPhoto(PHOTO_PATH)]).toEqual([RECORDS_WITH_PHOTO, buildPhotoBytes(PHOTO_PATH)])
    }
  })
})
