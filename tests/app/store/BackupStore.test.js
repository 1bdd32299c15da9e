import { strToU8, zipSync } from 'fflate'
import { yieldToEventLoop } from '../../../app/store/transfer/yieldToEventLoop.js'
import { RECORDS_PATH } from '../../../domain/backup/format.js'
import { openBackupBytes, restoreBackupBytes } from '../../support/backupActions.js'
import { buildBackupBytes, buildCookLog, buildRecords, LATER_TIME } from '../../support/backupFixtures.js'
import { encodeJson } from '../../support/importFixtures.js'
import { createSeededServices, launchAppStore } from '../../support/launchAppStore.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'

const BACKUP_RECORDS = buildRecords({
  recipes: [buildRecipeFixture({ photoPath: 'photos/cover.jpg' }), buildRecipeFixture({ status: 'rejected' })],
  cookLogs: [buildCookLog({ photoPath: 'photos/dinner.jpg' })],
})

let appStore, backupStore, services, backupBytes, initialData

async function readDeviceData() {
  await yieldToEventLoop()
  const { files, storage } = services
  return { entries: [...storage.values], documents: [...files.documents], temporaryFiles: [...files.temporaryFiles] }
}

function throwDiskFull() {
  throw new Error('The disk is full')
}

beforeEach(async () => {
  services = createSeededServices({ preferences: { allergies: 'peanut' } })
  appStore = await launchAppStore(services)
  backupStore = appStore.backupStore
  backupBytes = await buildBackupBytes(BACKUP_RECORDS)
  initialData = await readDeviceData()
})

describe('exportBackup', () => {
  test('shares one ZIP after a double tap', async () => {
    await Promise.all([backupStore.exportBackup(), backupStore.exportBackup()])
    expect(services.sharing.sharedFiles).toMatchObject([{ mimeType: 'application/zip' }])
  })

  test('stores the time of the export', async () => {
    await backupStore.exportBackup()
    expect(appStore.deviceStore.deviceState.lastExportAt).toEqual(expect.any(String))
  })

  test('shares and leaves nothing when cancelled', async () => {
    const pendingExport = backupStore.exportBackup()
    backupStore.cancelOperation()
    await pendingExport
    expect(services.sharing.sharedFiles).toEqual([])
    expect(await readDeviceData()).toEqual(initialData)
  })

  test('reports a failed write and leaves nothing', async () => {
    jest.spyOn(services.files, 'appendToFile').mockImplementation(throwDiskFull)
    await backupStore.exportBackup()
    expect(backupStore.failure).toEqual({ operation: 'export', code: 'writeFailed' })
    expect(await readDeviceData()).toEqual(initialData)
  })

  test('stores no export time after an erase', async () => {
    jest.spyOn(services.sharing, 'shareFile').mockImplementation(async () => appStore.eraseAllData())
    await backupStore.exportBackup()
    expect(appStore.deviceStore.deviceState.lastExportAt).toBeNull()
  })
})

describe('openBackup', () => {
  test('previews the counts without the rejected recipes', async () => {
    await openBackupBytes(appStore, backupBytes)
    expect(backupStore.openedBackup.counts).toMatchObject({ recipes: 1, cookLogs: 1, photos: 2 })
  })

  test('changes no data', async () => {
    await openBackupBytes(appStore, backupBytes)
    expect(await readDeviceData()).toEqual(initialData)
  })

  test.each([
    ['truncated', () => backupBytes.slice(0, -30)],
    ['foreignFile', () => strToU8('A letter')],
    ['newerFormat', () => zipSync({ [RECORDS_PATH]: encodeJson({ formatVersion: 2 }) })],
  ])('refuses a file as %s and changes nothing', async (code, buildBytes) => {
    await openBackupBytes(appStore, buildBytes())
    expect(backupStore.failure).toEqual({ operation: 'open', code })
    expect(await readDeviceData()).toEqual(initialData)
  })
})

describe('restoreBackup', () => {
  test('writes all records in one batch', async () => {
    const multiSet = jest.spyOn(services.storage, 'multiSet')
    await restoreBackupBytes(appStore, backupBytes)
    await appStore.database.writeQueue.flushChanges()
    expect(multiSet).toHaveBeenCalledTimes(1)
  })

  test('keeps an allergy that the backup lacks', async () => {
    const preferences = { ...BACKUP_RECORDS.preferences, allergies: 'kiwi', updatedAt: LATER_TIME }
    await restoreBackupBytes(appStore, await buildBackupBytes(buildRecords({ preferences })))
    expect(appStore.preferencesStore.preferences.allergies).toBe('peanut, kiwi')
  })

  test('changes nothing the second time, and says so', async () => {
    await restoreBackupBytes(appStore, backupBytes)
    const restoredData = await readDeviceData()
    await restoreBackupBytes(appStore, backupBytes)
    expect(await readDeviceData()).toEqual(restoredData)
    expect(appStore.snackbarStore.message.text).toBe('This phone already has everything in that backup.')
  })

  test('keeps no photo of a record that is newer on the phone', async () => {
    appStore.database.cookLogs.putRecord(buildCookLog({ updatedAt: LATER_TIME }))
    await restoreBackupBytes(appStore, backupBytes)
    const { documents } = await readDeviceData()
    expect(documents.map(([path]) => path)).toEqual(['photos/cover.jpg'])
  })

  test('changes nothing when cancelled', async () => {
    await openBackupBytes(appStore, backupBytes)
    const pendingRestore = backupStore.restoreBackup()
    backupStore.cancelOperation()
    await pendingRestore
    expect(await readDeviceData()).toEqual(initialData)
  })

  test('changes nothing when the second photo cannot be written', async () => {
    const { writeDocument } = services.files
    jest.spyOn(services.files, 'writeDocument').mockImplementationOnce(writeDocument).mockImplementation(throwDiskFull)
    await restoreBackupBytes(appStore, backupBytes)
    expect(backupStore.failure).toEqual({ operation: 'restore', code: 'writeFailed' })
    expect(await readDeviceData()).toEqual(initialData)
  })

  test('writes nothing after an erase', async () => {
    await openBackupBytes(appStore, backupBytes)
    const pendingRestore = backupStore.restoreBackup()
    appStore.eraseAllData()
    await pendingRestore
    expect(await readDeviceData()).toEqual({ entries: [['formatVersion', '1']], documents: [], temporaryFiles: [] })
  })
})
