import { buildRecipeCookLog } from '../../support/journalFixtures.js'
import { buildLongestRecipe } from '../../support/recipeFixtures.js'
import { addLibraryPhoto, drawDishPhoto } from '../support/fileActions.js'
import { buildJournalSeed, finishCooking, openBurgersEntry, openJournal } from '../support/journalActions.js'

const LONG_NOTE = 'Start the pastry the night before, double the shallots, and do not trust the oven dial. '.repeat(5)

function buildLongestSeed() {
  const recipe = buildLongestRecipe({ rating: 5 })
  const fields = { mood: 'adventurous', rating: 5, servings: 12, note: LONG_NOTE }
  const cookLogs = Array.from({ length: 12 }, () => buildRecipeCookLog(recipe, '2026-09-30T19:00', fields))
  return { recipes: [recipe], cookLogs, preferences: { diets: ['gluten-free'] } }
}

async function openLongestEntry(app) {
  await openJournal(app, buildLongestSeed())
  await app
    .getControl(/^Grandmother/)
    .first()
    .tap()
}

const scrollToTop = locator => locator.evaluate(element => element.scrollIntoView())

const createHistoryState = openEntry => async app => {
  await openEntry(app)
  await app.tapControl('Open the recipe')
  await scrollToTop(app.getText('Your history'))
}

const createCameraState = permission => async app => {
  await finishCooking(app)
  await app.page.evaluate(value => {
    globalThis.previewServices.imagePicker.getCameraPermission = async () => value
  }, permission)
  await app.tapControl('Add a photo')
  await app.tapControl('Take a photo')
}

export const STATES = {
  'finish-rated': async app => {
    await finishCooking(app)
    await app.tapControl('4 stars', 'radio')
  },
  'finish-sass-off': app => finishCooking(app, { sass: 'off' }),
  'finish-photo-longest': async app => {
    await finishCooking(app, { sass: 'spicy' })
    await app.enterText('A note for next time', LONG_NOTE)
    await addLibraryPhoto(app, await drawDishPhoto(app))
  },
  'finish-photo-menu': async app => {
    await finishCooking(app)
    await app.tapControl('Add a photo')
  },
  'finish-camera-explanation': createCameraState('undetermined'),
  'finish-camera-blocked': createCameraState('blocked'),

  'journal-empty': app => openJournal(app, {}),
  'journal-month': openJournal,
  'journal-day': async app => {
    await openJournal(app)
    await app.tapControl(/^Saturday 14 February/, 'checkbox')
  },
  'journal-empty-month': async app => {
    await openJournal(app)
    await app.tapControl('Next month')
  },
  'journal-longest': async app => {
    await openJournal(app, buildLongestSeed())
    await scrollToTop(app.getText(/^12 cooks/))
  },
  'journal-entry': openBurgersEntry,
  'journal-entry-photo': async app => {
    await openBurgersEntry(app)
    await addLibraryPhoto(app, await drawDishPhoto(app))
  },
  'journal-entry-longest': openLongestEntry,
  'journal-entry-deleted-recipe': app => openBurgersEntry(app, { ...buildJournalSeed(), recipes: [] }),
  'journal-entry-mood': async app => {
    await openBurgersEntry(app)
    await app.tapControl('Mood, Angry')
  },
  'journal-entry-delete': async app => {
    await openBurgersEntry(app)
    await app.tapControl('Delete this entry')
  },
  'journal-recipe-history': createHistoryState(openBurgersEntry),
  'journal-recipe-history-longest': createHistoryState(openLongestEntry),
  'journal-last-note': async app => {
    await openBurgersEntry(app)
    await app.tapControl('Cook again')
  },
}
