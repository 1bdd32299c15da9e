import { expect, test } from './support/fixtures.js'
import { OAT_MILK_BARCODE, openScanner, openTab, showBarcode, submitText } from './support/kitchenActions.js'

async function expectPantryNames(app, names) {
  await expect(app.getControl('Cook from what I have')).toBeVisible()
  await expect(app.getControl(/^Remove /)).toHaveText(names.map(name => new RegExp(`^${name}`)))
}

test('items that are typed and removed offline stay so after a restart', async ({ app, page }) => {
  await openTab(app, 'Pantry')
  await app.setOnline(false)

  await submitText(app, 'Add to your pantry', 'eggs, rice, Egg, lemons')
  await app.tapControl('Remove rice')
  await expect(app.getText('Removed rice')).toBeVisible()
  await page.reload()
  await app.tapControl('Pantry', 'tab')

  await expectPantryNames(app, ['lemons', 'eggs'])
})

test('the corrected ingredients of a photo reach the pantry', async ({ app, page }) => {
  await openScanner(app, 'photo', { permission: 'undetermined' })
  page.once('dialog', dialog => dialog.accept())
  await app.tapControl('Continue')
  await app.tapControl('Take photo')

  await app.tapControl('Remove tomato')
  await app.tapControl('Edit spinach')
  await submitText(app, 'New name for spinach', 'kale')
  await app.enterText('Add something I missed', 'rice')
  await app.tapControl('Add 7 to pantry')

  await expectPantryNames(app, ['garlic', 'kale', 'lemon', 'butter', 'egg', 'flour', 'rice'])
})

test('several products are scanned in one visit', async ({ app }) => {
  await openScanner(app, 'barcode')

  await app.tapControl('Sample barcode: Carton')
  await app.tapControl('Add to pantry')
  await app.tapControl('Sample barcode: Can')
  await app.tapControl('Add to pantry')
  await app.tapControl('Close')

  await expectPantryNames(app, ['Oat milk', 'Chickpeas'])
})

test('a repeated barcode makes one request', async ({ app, page }) => {
  const requestUrls = []
  page.on('request', request => requestUrls.push(request.url()))
  await openScanner(app, 'barcode')

  for (let count = 0; count < 5; count += 1) await showBarcode(app, OAT_MILK_BARCODE)

  await expect(app.getControl('Edit Oat milk')).toBeVisible()
  expect(requestUrls.filter(url => url.includes('/v1/barcode/'))).toHaveLength(1)
})

test('a rate-limited lookup succeeds on retry', async ({ app, backend }) => {
  backend.stubProducts.setMode('rate-limit')
  await openScanner(app, 'barcode')
  await showBarcode(app, OAT_MILK_BARCODE)
  await expect(app.getText('That scan didn’t work')).toBeVisible()

  backend.stubProducts.setMode('normal')
  await app.tapControl('Try again')

  await expect(app.getControl('Edit Oat milk')).toBeVisible()
})

test('the scanner offers manual entry while offline', async ({ app }) => {
  await openScanner(app, 'barcode')
  await app.setOnline(false)
  await expect(app.getText('Scanning needs internet')).toBeVisible()

  await app.tapControl('Type it in')
  await app.enterText('Type what you have', 'lemons, rice')
  await app.tapControl('Add 2 to pantry')

  await expectPantryNames(app, ['lemons', 'rice'])
})

test('manual entry works after the camera is refused', async ({ app, page }) => {
  await openScanner(app, 'photo', { permission: 'undetermined' })
  page.once('dialog', dialog => dialog.dismiss())
  await app.tapControl('Continue')
  await expect(app.getText('The camera is off')).toBeVisible()

  await submitText(app, 'Add to your pantry', 'rice')
  await app.tapControl('Close')

  await expectPantryNames(app, ['rice'])
})
