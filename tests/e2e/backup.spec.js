import { readFile } from 'node:fs/promises'
import { buildShoppingItem } from '../support/backupFixtures.js'
import { PANTRY_ITEMS } from './support/deckActions.js'
import { addLibraryPhoto, chooseFile, drawDishPhoto, openBackupScreen } from './support/fileActions.js'
import { expect, test } from './support/fixtures.js'
import { buildJournalSeed, openBurgersEntry } from './support/journalActions.js'

function readDeviceData(page) {
  return page.evaluate(() => ({
    records: Object.fromEntries(Object.entries(localStorage).map(([key, value]) => [key, JSON.parse(value)])),
    photos: [...globalThis.previewServices.files.documents].map(([path, bytes]) => [path, bytes.join()]),
  }))
}

async function exportBackup(app) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tapControl('Export a backup')])
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) }
}

test('backup, erase and restore from onboarding gives equal records and photos', async ({ app, page }) => {
  await openBurgersEntry(app, {
    ...buildJournalSeed(),
    preferences: { allergies: 'kiwi', sass: 'spicy' },
    pantryItems: PANTRY_ITEMS,
    shoppingItems: [buildShoppingItem()],
  })
  await addLibraryPhoto(app, await drawDishPhoto(app))
  await app.tapControl('Back')
  await app.tapControl('Mood', 'tab')
  const expectedData = await readDeviceData(page)

  await openBackupScreen(app)
  const backupFile = await exportBackup(app)
  await app.tapControl('Back')
  await app.tapControl('Erase all data')
  await app.tapControl('Erase everything')
  await app.tapControl('Restore a backup')
  expect(await readDeviceData(page)).toEqual({ records: { formatVersion: 1 }, photos: [] })
  await chooseFile(app, 'Choose a backup', backupFile)
  await app.tapControl('Restore')

  await expect(app.getText('Backup restored.')).toBeVisible()
  await expect(app.getControl('Journal', 'tab')).toBeVisible()
  expect(await readDeviceData(page)).toEqual(expectedData)
})

test('the date of the last export survives a reload', async ({ app, page }) => {
  await app.openSeeded()
  await openBackupScreen(app)
  await exportBackup(app)

  await page.reload()
  await openBackupScreen(app)

  await expect(app.getText(/^Last exported on/)).toBeVisible()
})

test('a foreign file is refused with its cause', async ({ app }) => {
  await app.openSeeded()
  await openBackupScreen(app)

  await chooseFile(app, 'Restore a backup', { name: 'letter.txt', bytes: Buffer.from('Dear chef') })

  await expect(app.getText(/^This is not a Simmer Down backup/)).toBeVisible()
})
