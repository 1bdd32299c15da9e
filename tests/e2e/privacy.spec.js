import { expect, test } from './support/fixtures.js'
import { OAT_MILK_BARCODE, showBarcode } from './support/kitchenActions.js'

const NOTE = 'argument with the landlord'
const ALLERGY = 'kiwi'

test.use({ backendEnvironment: { LOG_LEVEL: 'info' } })

/** Uses every feature that needs the network, and cooks a recipe. */
async function runFullJourney(app) {
  app.page.on('dialog', dialog => dialog.accept())
  await app.openFresh()
  await app.tapControl('Go on, then')
  await app.enterText('Allergies', ALLERGY)
  await app.tapControl('Skip')

  await app.page.evaluate(() => globalThis.previewServices.camera.requestPermission())
  await app.tapControl('Pantry', 'tab')
  await app.tapControl('Snap a shelf')
  await app.tapControl('Take photo')
  await app.tapControl(/^Add \d+ to pantry/)
  await app.tapControl('Scan a barcode')
  await app.getControl('Sample barcode: Carton').waitFor()
  await showBarcode(app, OAT_MILK_BARCODE)
  await app.tapControl('Add to pantry')
  await app.tapControl('Close')

  await app.tapControl('Mood', 'tab')
  await app.enterText('Note for the chef', NOTE)
  await app.tapControl('Find food')
  await app.tapControl('Cook')
  await app.tapControl('On to the steps')
  await app.tapControl('Vibe Tunes')
  await app.getText('Peaceful Guitar').waitFor()
}

test('a full journey contacts only the backend', async ({ app, backend, baseURL, page }) => {
  const origins = new Set()
  page.on('request', request => origins.add(new URL(request.url()).origin))

  await runFullJourney(app)

  // `baseURL` serves the bundle and its assets, which a phone has installed.
  expect(origins).toEqual(new Set([baseURL, backend.url]))
})

test('the logs of a full journey hold no note, allergy, barcode, address or key', async ({ app, backend }) => {
  // The startup line names the server's own address.
  backend.logLines.length = 0

  await runFullJourney(app)

  const logText = backend.logLines.join('')
  expect(logText).toContain('/v1/recipes')
  expect([NOTE, ALLERGY, OAT_MILK_BARCODE, '127.0.0.1', 'stub-key'].filter(secret => logText.includes(secret))).toEqual(
    [],
  )
})
