import { buildRecipeFixture } from '../../support/recipeFixtures.js'
import { buildStorageEntries } from '../../support/storageFixtures.js'
import { buildAngryDeckSeed, PANTRY_ITEMS, selectMood } from '../support/deckActions.js'

async function openRestrictionsPanel(app) {
  await app.openFresh()
  await app.tapControl('Go on, then')
}

export const STATES = {
  'onboarding-welcome': app => app.openFresh(),
  'onboarding-restrictions': async app => {
    await openRestrictionsPanel(app)
    await app.tapControl('Gluten-free', 'checkbox')
    await app.enterText('Allergies', 'shellfish and kiwi')
  },
  'onboarding-unknown-allergy': async app => {
    await openRestrictionsPanel(app)
    await app.enterText('Allergies', 'dairy, tree nuts, sesame, snozzberries')
  },
  'onboarding-style': async app => {
    await openRestrictionsPanel(app)
    await app.tapControl('Next')
  },
  'mood-picker': async app => {
    await app.openSeeded({ pantryItems: PANTRY_ITEMS })
    await selectMood(app, 'stressed')
    await app.enterText('Note for the chef', 'Three meetings, no lunch')
    await app.tapControl('Use my pantry', 'switch')
  },
  'mood-picker-first-launch': app => app.openSeeded(),
  'mood-picker-offline': async app => {
    await app.openSeeded({ recipes: [buildRecipeFixture()] })
    await selectMood(app, 'tired')
    await app.setOnline(false)
  },
  'mood-picker-resume': app => app.openSeeded(buildAngryDeckSeed()),
  'mood-picker-no-server': app => app.openSeeded({}, { backendUrl: '' }),
  'render-error': async app => {
    await app.openSeeded({ recipes: [buildRecipeFixture({ photoPath: 'photos/cover.jpg' })] })
    await app.page.evaluate(() => delete globalThis.previewServices.files.getDocumentUri)
    await app.tapControl('Cookbook', 'tab')
  },
  'storage-newer-format': app => app.openFresh({ memoryStorage: { entries: [['formatVersion', '2']] } }),
  'storage-read-failed': app => app.openFresh({ memoryStorage: { shouldFailReads: true } }),
  'storage-write-failed': app => app.openFresh({ memoryStorage: { shouldFailWrites: true } }),
  'storage-invalid-record': app =>
    app.openFresh({ memoryStorage: { entries: [...buildStorageEntries(), ['recipe:broken', '{']] } }),
}
