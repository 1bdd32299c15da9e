import { COOKING_SASS_LINES } from '../../../app/messages/cookingSass.js'
import { MINUTE_MS } from '../../../domain/time.js'
import { buildCookingSessionFixture, buildTimedRecipe, editRecipe } from '../../support/cookingFixtures.js'
import { createSeededServices, launchAppStore, restartAppStore } from '../../support/launchAppStore.js'
import { buildDeckSeed } from '../../support/recordFixtures.js'

const recipe = buildTimedRecipe(3, { status: 'suggested' })
const [firstStep, secondStep, thirdStep] = recipe.steps

let appStore
let cookingStore

/** Launches on `seed` and opens the first step of its first recipe. */
async function startCooking(seed = { recipes: [recipe] }, options) {
  const [{ id, steps }] = seed.recipes
  appStore = await launchAppStore(createSeededServices(seed))
  cookingStore = appStore.cookingStore
  cookingStore.startSession(id, options)
  cookingStore.selectStep(id, steps[0].id)
}

describe('startSession', () => {
  test('makes a suggestion liked', async () => {
    await startCooking()

    expect(appStore.recipeStore.getRecipe(recipe.id).status).toBe('liked')
  })

  test('resumes an existing session at its step and servings', async () => {
    await startCooking({ recipes: [recipe] }, { servings: 5 })
    cookingStore.selectStep(recipe.id, thirdStep.id)

    cookingStore.startSession(recipe.id)

    expect(cookingStore.getSession(recipe.id)).toMatchObject({ servings: 5, stepId: thirdStep.id })
  })

  test('ignores options.servings for an existing session', async () => {
    await startCooking({ recipes: [recipe] }, { servings: 5 })

    cookingStore.startSession(recipe.id, { servings: 2 })

    expect(cookingStore.getSession(recipe.id).servings).toBe(5)
  })

  test.each([
    { mood: 'happy', ageHours: 11, expected: 'happy' },
    { mood: null, ageHours: 11, expected: 'tired' },
    { mood: null, ageHours: 13, expected: 'angry' },
  ])(
    'uses $expected for options.mood $mood, $ageHours hours after a tired MoodSession',
    async ({ mood, ageHours, expected }) => {
      const getPastTimestamp = hours => new Date(Date.now() - hours * 60 * MINUTE_MS).toISOString()
      const oldDeck = buildDeckSeed([recipe], { mood: 'angry', createdAt: getPastTimestamp(48) })
      const currentDeck = buildDeckSeed([], { mood: 'tired', createdAt: getPastTimestamp(ageHours) })

      await startCooking({ ...oldDeck, moodSessions: [...oldDeck.moodSessions, ...currentDeck.moodSessions] }, { mood })

      expect(cookingStore.getSession(recipe.id).mood).toBe(expected)
    },
  )
})

test('each dish keeps its own progress across a restart', async () => {
  const otherRecipe = buildTimedRecipe(2)
  const [ingredient] = otherRecipe.ingredients
  await startCooking({ recipes: [recipe, otherRecipe] })
  cookingStore.selectStep(recipe.id, secondStep.id)
  cookingStore.startSession(otherRecipe.id)
  cookingStore.setIngredientChecked(otherRecipe.id, ingredient.id, true)

  cookingStore = (await restartAppStore(appStore)).cookingStore

  expect(cookingStore.getSession(recipe.id)).toMatchObject({ stepId: secondStep.id, checkedIngredientIds: [] })
  expect(cookingStore.getSession(otherRecipe.id)).toMatchObject({ stepId: null, checkedIngredientIds: [ingredient.id] })
})

describe('finishSession', () => {
  test('writes one CookLog with the title and the mood of the MoodSession when called twice', async () => {
    await startCooking(buildDeckSeed([recipe], { mood: 'angry' }), { servings: 3 })

    cookingStore.finishSession(recipe.id)
    cookingStore.finishSession(recipe.id)

    expect(appStore.database.cookLogs.records).toMatchObject([{ recipeTitle: 'Roti', mood: 'angry', servings: 3 }])
  })

  test.each([
    [true, 1],
    [false, 0],
  ])('with shouldKeepTimers %s leaves %i timers', async (shouldKeepTimers, expectedCount) => {
    await startCooking()
    appStore.timerStore.startTimer(recipe.id, firstStep.id, 60)

    cookingStore.finishSession(recipe.id, { shouldKeepTimers })

    expect(appStore.timerStore.runningTimers).toHaveLength(expectedCount)
  })

  test('is completed at launch if the CookLog was stored and the removal of the session failed', async () => {
    const startedAt = new Date(Date.now() - MINUTE_MS).toISOString()
    await startCooking({ recipes: [recipe], cookingSessions: [buildCookingSessionFixture(recipe, 0, { startedAt })] })
    appStore.services.storage.multiRemove = () => Promise.reject(new Error('multiRemove failed'))
    cookingStore.finishSession(recipe.id)

    const restartedStore = await restartAppStore(appStore)

    expect(restartedStore.cookingStore.dishes).toEqual([])
  })
})

describe('repairReferences', () => {
  test.each([
    ['moves the current step', [secondStep, firstStep], secondStep, 0],
    ['removes the current step', [firstStep, thirdStep], thirdStep, 1],
    ['removes every later step', [firstStep], firstStep, 0],
  ])('selects a valid step after an edit that %s', async (_, steps, expectedStep, expectedIndex) => {
    await startCooking()
    cookingStore.selectStep(recipe.id, secondStep.id)

    editRecipe(appStore, recipe, { steps })

    expect(cookingStore.getSession(recipe.id)).toMatchObject({ stepId: expectedStep.id, stepIndex: expectedIndex })
  })

  test('unchecks a removed ingredient', async () => {
    const [flour] = recipe.ingredients
    await startCooking()
    recipe.ingredients.forEach(({ id }) => cookingStore.setIngredientChecked(recipe.id, id, true))

    editRecipe(appStore, recipe, { ingredients: [flour] })

    expect(cookingStore.getSession(recipe.id).checkedIngredientIds).toEqual([flour.id])
  })

  test('deletes the session of a deleted recipe', async () => {
    await startCooking()

    appStore.deleteRecipe(recipe.id)

    expect(cookingStore.dishes).toEqual([])
  })
})

describe('sass line', () => {
  function readLineAfter(durationMs, cookedRecipe = recipe) {
    cookingStore.addVisibleTime(cookedRecipe.id, durationMs)
    return cookingStore.getSassLine(cookedRecipe)
  }

  test.each([
    [4, 8],
    [null, 5],
  ])('appears on a step with minutes %s after more than %i minutes', async (minutes, expectedMinutes) => {
    await startCooking({ recipes: [{ ...recipe, steps: [{ ...firstStep, minutes }] }] })

    expect(readLineAfter(expectedMinutes * MINUTE_MS)).toBeUndefined()
    expect(COOKING_SASS_LINES.mild).toContain(readLineAfter(1))
  })

  test('appears once per step', async () => {
    await startCooking()
    readLineAfter(3 * MINUTE_MS)

    cookingStore.selectStep(recipe.id, secondStep.id)
    cookingStore.selectStep(recipe.id, firstStep.id)

    expect(readLineAfter(3 * MINUTE_MS)).toBeUndefined()
  })

  test.each(['mild', 'spicy'])('has at least 20 %s lines and repeats none in a session', async sass => {
    const longRecipe = buildTimedRecipe(30)
    await startCooking({ recipes: [longRecipe], preferences: { sass } })

    const lines = longRecipe.steps.flatMap(step => {
      cookingStore.selectStep(longRecipe.id, step.id)
      return readLineAfter(3 * MINUTE_MS, longRecipe) ?? []
    })

    expect(lines.length).toBeGreaterThanOrEqual(20)
    expect(new Set(lines).size).toBe(lines.length)
  })

  test('is mild for the sad mood', async () => {
    await startCooking({ ...buildDeckSeed([recipe], { mood: 'sad' }), preferences: { sass: 'spicy' } })

    expect(COOKING_SASS_LINES.mild).toContain(readLineAfter(3 * MINUTE_MS))
  })

  test('does not appear after a sensitive note', async () => {
    await startCooking(buildDeckSeed([recipe], { note: 'I want to hurt myself' }))

    expect(readLineAfter(3 * MINUTE_MS)).toBeUndefined()
  })
})
