import { MAX_ENTRY_COUNT } from '../../../domain/archive/limits.js'
import { buildBackupBytes, buildRecords } from '../../support/backupFixtures.js'
import { buildPaprikaArchive, buildPaprikaRecipe, encodeJson } from '../../support/importFixtures.js'
import { buildLongestRecipe } from '../../support/recipeFixtures.js'
import { PANTRY_ITEMS } from '../support/deckActions.js'
import { chooseFile, openBackupScreen, openImportScreen } from '../support/fileActions.js'
import { buildJournalSeed } from '../support/journalActions.js'

const SEED = { ...buildJournalSeed(), pantryItems: PANTRY_ITEMS }
const BACKUP_BYTES = await buildBackupBytes(buildRecords(SEED))
const LONGEST_TITLE = buildLongestRecipe().title

async function openOverview(app) {
  await app.openSeeded(SEED)
  await openBackupScreen(app)
}

async function chooseBackup(app, bytes, expectedText) {
  await chooseFile(app, 'Restore a backup', { name: 'backup.zip', bytes })
  await app.getText(expectedText).waitFor()
}

async function chooseExport(app, bytes, expectedText) {
  await chooseFile(app, 'Choose a file', { name: 'My Recipes.paprikarecipes', bytes })
  await app.getText(expectedText).waitFor()
}

const createImportState = (bytes, expectedText) => async app => {
  await openImportScreen(app)
  await chooseExport(app, bytes, expectedText)
}

/** Starts an import that waits on the photo of its 13th recipe until the page calls `rejectResize`. */
async function startBlockedImport(app) {
  await openImportScreen(app)
  await app.page.evaluate(() => {
    globalThis.previewServices.images.resizePhoto = () => new Promise((_, reject) => (globalThis.rejectResize = reject))
  })
  const recipes = Array.from({ length: 30 }, (_, index) =>
    buildPaprikaRecipe({ notes: `Variation ${index}`, photo_data: index === 12 ? btoa('pixels') : null }),
  )
  await chooseExport(app, buildPaprikaArchive(recipes), '12 of 30')
}

export const STATES = {
  'backup-overview': openOverview,
  'backup-onboarding': async app => {
    await app.openFresh()
    await app.tapControl('Restore a backup')
  },
  'backup-progress': async app => {
    await openOverview(app)
    await app.page.evaluate(() => {
      globalThis.previewServices.sharing.shareFile = () => new Promise(() => {})
    })
    await app.tapControl('Export a backup')
  },
  'backup-export-failed': async app => {
    await openOverview(app)
    await app.page.evaluate(() => {
      globalThis.previewServices.files.appendToFile = () => Promise.reject(new Error('The disk is full'))
    })
    await app.tapControl('Export a backup')
  },
  'backup-preview': async app => {
    await openOverview(app)
    await chooseBackup(app, BACKUP_BYTES, /^Backup from/)
  },
  'backup-refused': async app => {
    await openOverview(app)
    await chooseBackup(app, BACKUP_BYTES.slice(0, -30), 'Nothing was restored')
  },

  'import-intro': openImportScreen,
  'import-progress': startBlockedImport,
  'import-cancelled': async app => {
    await startBlockedImport(app)
    await app.tapControl('Cancel')
    await app.page.evaluate(() => globalThis.rejectResize(new Error('Decoding failed')))
    await app.getText('Import stopped').waitFor()
  },
  'import-summary': createImportState(
    buildPaprikaArchive([buildPaprikaRecipe(), buildPaprikaRecipe({ name: 'Weeknight Dal' })]),
    '2 recipes moved in',
  ),
  'import-summary-longest': createImportState(
    buildPaprikaArchive([
      buildPaprikaRecipe({ servings: '' }),
      buildPaprikaRecipe({ servings: '' }),
      buildPaprikaRecipe({ name: LONGEST_TITLE, servings: '40' }),
      buildPaprikaRecipe({ name: LONGEST_TITLE, directions: '' }),
    ]),
    '2 recipes moved in',
  ),
  'import-failed-partway': createImportState(
    buildPaprikaArchive([], {
      'first.paprikarecipe': encodeJson(buildPaprikaRecipe()),
      'rest.json': encodeJson(Array(MAX_ENTRY_COUNT).fill({ '@type': 'Recipe' })),
    }),
    'Import stopped',
  ),
  'import-refused': createImportState(BACKUP_BYTES, 'Nothing was imported'),
}
