import { buildRecipeCookLog } from '../support/journalFixtures.js'
import { buildRecipeFixture } from '../support/recipeFixtures.js'
import { addLibraryPhoto, drawDishPhoto } from './support/fileActions.js'
import { expect, test } from './support/fixtures.js'
import { finishCooking, openBurgersEntry, openJournal } from './support/journalActions.js'

/** Returns `jpeg` with an EXIF (APP1) segment that holds `text`. */
function insertExifSegment(jpeg, text) {
  const payload = Buffer.from(`Exif\0\0${text}`)
  const header = Buffer.from([0xff, 0xe1, 0, payload.length + 2])
  return Buffer.concat([jpeg.subarray(0, 2), header, payload, jpeg.subarray(2)])
}

function describeStoredPhotos(page) {
  return page.evaluate(() => {
    async function describePhoto(bytes) {
      const { width, height } = await createImageBitmap(new Blob([bytes]))
      return { width, height, hasExif: new TextDecoder('latin1').decode(bytes).includes('Exif') }
    }
    return Promise.all([...globalThis.previewServices.files.documents.values()].map(describePhoto))
  })
}

test('a rating and note survive a reload, and the note returns at the next cook', async ({ app, page }) => {
  await finishCooking(app)
  await app.tapControl('4 stars', 'radio')
  await app.getControl('A note for next time', 'textbox').pressSequentially('Hotter pan')
  await app.tapControl('Done')

  await page.reload()
  await app.tapControl('Journal', 'tab')
  await app.tapControl(/^Double Smash Burgers,.*4 stars$/)
  await app.tapControl('Cook again')

  await expect(app.getControl(/^Your note from .*: Hotter pan$/)).toBeVisible()
})

test('a photo is stored resized and without EXIF', async ({ app, page }) => {
  await openBurgersEntry(app)

  await addLibraryPhoto(app, insertExifSegment(await drawDishPhoto(app), 'GPS 51.5 N'))

  expect(await describeStoredPhotos(page)).toEqual([{ width: 1280, height: 960, hasExif: false }])
})

test('deleting an entry removes its row and its photo file', async ({ app, page }) => {
  await openBurgersEntry(app)
  await addLibraryPhoto(app, await drawDishPhoto(app))

  await app.tapControl('Delete this entry')
  await app.tapControl('Delete entry')

  await expect(app.getControl(/^Blanket Pasta Bake,/)).toBeVisible()
  await expect(app.getControl(/^Double Smash Burgers,/)).toHaveCount(0)
  expect(await describeStoredPhotos(page)).toEqual([])
})

test('a month of 1,000 entries renders only the rows near the screen', async ({ app }) => {
  const recipe = buildRecipeFixture()
  const cookLogs = Array.from({ length: 1000 }, () => buildRecipeCookLog(recipe, '2026-02-19T19:00'))

  await openJournal(app, { recipes: [recipe], cookLogs })

  const rows = app.getControl(/^Skillet Flatbread,/)
  await expect(rows.first()).toBeVisible()
  expect(await rows.count()).toBeLessThan(30)
})
