import { MINUTE_MS } from '../../../domain/time.js'
import { buildCookingSeed, buildCookingSessionFixture, buildTimerFixture } from '../../support/cookingFixtures.js'
import { buildLongestRecipe, buildSampleRecipe } from '../../support/recipeFixtures.js'

const BURGERS = buildSampleRecipe('Double Smash Burgers')
const PASTA = buildSampleRecipe('Blanket Pasta Bake')
const DUMPLINGS = buildSampleRecipe('Slow-Folded Dumplings')
const LONGEST = buildLongestRecipe()
const PLAYLISTS_PATTERN = '**/v1/playlists/*'

function buildTimerSeed(remainingSec, timerOverrides) {
  return buildCookingSeed(BURGERS, 3, { timers: [buildTimerFixture(BURGERS, 3, remainingSec, timerOverrides)] })
}

function buildLongestSeed(remainingSec = 36_000) {
  return buildCookingSeed(LONGEST, 17, { timers: [buildTimerFixture(LONGEST, 17, remainingSec)] })
}

/** Returns a seed with three dishes and five running timers. */
function buildManyDishesSeed() {
  return {
    recipes: [BURGERS, PASTA, DUMPLINGS],
    cookingSessions: [
      buildCookingSessionFixture(BURGERS, 4),
      buildCookingSessionFixture(PASTA, 2),
      buildCookingSessionFixture(DUMPLINGS, 0),
    ],
    timers: [
      buildTimerFixture(BURGERS, 1, 100),
      buildTimerFixture(BURGERS, 3, 118),
      buildTimerFixture(PASTA, 2, 1500),
      buildTimerFixture(PASTA, 3, 800),
      buildTimerFixture(DUMPLINGS, 0, 500),
    ],
  }
}

async function resumeCooking(app, seed = buildCookingSeed(BURGERS, 3)) {
  await app.openSeeded(seed)
  await app.tapControl(/^Resume ./)
}

async function openCookbook(app, seed) {
  await app.openSeeded(seed)
  await app.tapControl('Cookbook', 'tab')
}

async function openDishes(app, seed) {
  await app.openSeeded(seed)
  await app.tapControl(/^Show dishes and timers/)
}

/** `notificationFields` are assigned to the fake notifications service before the timer starts. */
async function startFirstTimer(app, notificationFields) {
  await resumeCooking(app)
  await app.page.evaluate(fields => {
    Object.assign(globalThis.previewServices.notifications, fields)
  }, notificationFields)
  await app.tapControl('Start 2 min timer')
}

async function openTunes(app, seed) {
  await resumeCooking(app, seed)
  await app.tapControl('Vibe Tunes')
}

export const STATES = {
  'cooking-ingredients': app => {
    const checkedIngredientIds = BURGERS.ingredients.slice(0, 3).map(({ id }) => id)
    const cookingSessions = [buildCookingSessionFixture(BURGERS, null, { checkedIngredientIds })]
    return resumeCooking(app, { recipes: [BURGERS], cookingSessions })
  },
  'cooking-ingredients-longest': app =>
    resumeCooking(app, buildCookingSeed(LONGEST, null, { preferences: { allergies: 'fish' } })),
  'cooking-stop': async app => {
    await resumeCooking(app, buildCookingSeed(BURGERS, null))
    await app.tapControl(/^Stop cooking/)
  },
  'cooking-step': app => resumeCooking(app, buildCookingSeed(BURGERS, 2)),
  'cooking-step-conflict': app =>
    resumeCooking(app, buildCookingSeed(BURGERS, 4, { preferences: { allergies: 'dairy' } })),
  'cooking-step-longest': app => resumeCooking(app, buildLongestSeed()),
  'cooking-step-sass': async app => {
    const recipe = { ...BURGERS, steps: BURGERS.steps.map(step => ({ ...step, minutes: 1 })) }
    const timers = [buildTimerFixture(recipe, 2, 420)]
    await app.page.clock.install()
    await resumeCooking(app, buildCookingSeed(recipe, 2, { timers, preferences: { sass: 'spicy' } }))
    await app.getControl('Pause timer').waitFor()
    await app.page.clock.runFor(2 * MINUTE_MS)
    await app.page.getByTestId('sass-line').waitFor()
  },
  'cooking-keep-timers': async app => {
    await resumeCooking(app, buildCookingSeed(BURGERS, 5, { timers: [buildTimerFixture(BURGERS, 4, 110)] }))
    await app.tapControl('Finish')
  },
  'cooking-bar': app => openCookbook(app, { ...buildTimerSeed(110), recipes: [BURGERS, PASTA, DUMPLINGS] }),
  'cooking-bar-longest': app => app.openSeeded(buildCookingSeed(LONGEST, null)),
  'cooking-bar-many': app => openCookbook(app, buildManyDishesSeed()),
  'cooking-dishes': app => openDishes(app, buildManyDishesSeed()),
  'cooking-dishes-kept-timer': app => openDishes(app, { ...buildLongestSeed(), cookingSessions: [] }),

  'timer-ready': app => resumeCooking(app),
  'timer-running': app => resumeCooking(app, buildTimerSeed(95)),
  'timer-paused': app => resumeCooking(app, buildTimerSeed(82, { state: 'paused' })),
  'timer-done': async app => {
    await app.openSeeded(buildTimerSeed(-200))
    await app.tapControl('Show step')
  },
  'timer-custom': async app => {
    await resumeCooking(app)
    await app.tapControl('Set a different time')
  },
  'timer-limit': async app => {
    await openDishes(app, buildManyDishesSeed())
    await app.tapControl(`Resume ${BURGERS.title}`)
    await app.tapControl('Start 2 min timer')
  },
  'timer-banner': app => app.openSeeded(buildTimerSeed(-1)),
  'timer-banner-longest': app => {
    const timers = [buildTimerFixture(LONGEST, 17, -5400), buildTimerFixture(LONGEST, 18, -600)]
    return app.openSeeded(buildCookingSeed(LONGEST, 17, { timers }))
  },
  'timer-floating': async app => {
    await openCookbook(app, { ...buildTimerSeed(110), recipes: [BURGERS, PASTA] })
    await app.tapControl(new RegExp(PASTA.title))
  },
  'timer-notifications-explanation': app => startFirstTimer(app, { permissionStatus: 'undetermined' }),
  'timer-notifications-blocked': app => startFirstTimer(app, { permissionStatus: 'blocked' }),
  'timer-exact-alarms-explanation': app => startFirstTimer(app, { isExactAlarmDeniedByDefault: true }),
  'timer-settings-denied': async app => {
    await startFirstTimer(app, { permissionStatus: 'blocked', hasExactAlarmSetting: true })
    await app.tapControl('Minimise Cooking Mode')
    await app.tapControl('Settings')
    await app.getControl('Erase all data').scrollIntoViewIfNeeded()
  },

  'tunes-ready': async app => {
    await openTunes(app)
    await app.getControl('Kickass Metal', 'link').waitFor()
  },
  'tunes-loading': async app => {
    await app.page.route(PLAYLISTS_PATTERN, () => {})
    await openTunes(app)
  },
  'tunes-offline': async app => {
    await openTunes(app)
    await app.setOnline(false)
  },
  'tunes-failed': async app => {
    await app.page.route(PLAYLISTS_PATTERN, route => route.abort())
    await openTunes(app)
    await app.getControl('Try again').waitFor()
  },
  'tunes-link-failed': async app => {
    await openTunes(app)
    await app.page.evaluate(() => {
      globalThis.previewServices.links.openUrl = url => Promise.reject(new Error(`No app can open ${url}`))
    })
    await app.tapControl('Kickass Metal', 'link')
  },
  'tunes-mood-choice': app => openTunes(app, buildCookingSeed({ ...PASTA, moodTags: [] }, 0)),
  'tunes-mood-chosen': async app => {
    await STATES['tunes-mood-choice'](app)
    await app.tapControl('Elated', 'radio')
    await app.getControl('Dance Party', 'link').waitFor()
  },
}
