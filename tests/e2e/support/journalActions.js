import { buildLastStepSeed, buildRecipeCookLog } from '../../support/journalFixtures.js'
import { buildSampleRecipe } from '../../support/recipeFixtures.js'

const COOKS = [
  { day: '19', title: 'Double Smash Burgers', rating: 4, note: 'Hotter pan, and open a window first.' },
  { day: '17', title: 'Blanket Pasta Bake', rating: 5 },
  { day: '14', title: 'Strawberry Cloud Cake', rating: 3 },
  { day: '14', title: 'Khao Soi with Crispy Noodles', rating: 4 },
  { day: '10', title: 'Ten-Minute Egg Fried Rice', rating: 4 },
  { day: '07', title: 'Slow-Folded Dumplings', rating: 5 },
  { day: '06', title: 'Sunshine Gazpacho', mood: null },
  { day: '04', title: 'One-Pan Shakshuka', mood: 'tired' },
  { day: '02', title: 'Turkish Eggs with Chili Butter', mood: 'tired' },
]

/** Returns a seed with nine CookLogs in February 2026. The newest is of the burgers. */
export function buildJournalSeed() {
  const recipes = COOKS.map(({ title, rating = 0 }) => buildSampleRecipe(title, { rating }))
  const cookLogs = COOKS.map(({ day, title, ...fields }, index) =>
    buildRecipeCookLog(recipes[index], `2026-02-${day}T19:00`, fields),
  )
  return { recipes, cookLogs }
}

export async function openJournal(app, seed = buildJournalSeed()) {
  await app.openSeeded(seed)
  await app.tapControl('Journal', 'tab')
}

export async function openBurgersEntry(app, seed) {
  await openJournal(app, seed)
  await app.tapControl(/^Double Smash Burgers,/)
}

export async function finishCooking(app, preferences) {
  await app.openSeeded({ ...buildLastStepSeed(buildSampleRecipe('Double Smash Burgers')), preferences })
  await app.tapControl(/^Resume Double Smash Burgers/)
  await app.tapControl('Finish')
  await app.getText('How was it?').waitFor()
}
