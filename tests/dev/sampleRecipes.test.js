import { SAMPLE_RECIPES } from '../../dev/sampleRecipes/index.js'
import { MOODS, SASS_LEVELS } from '../../domain/enums.js'
import { getIngredientKey } from '../../domain/ingredientCatalog.js'
import { findConflicts } from '../../domain/restrictions.js'
import { recipeSchema } from '../../domain/schemas/recipe.js'
import { normalizeText } from '../../domain/text.js'
import { buildRecipeFixture } from '../support/recipeFixtures.js'

const UNITS = ['', 'g', 'ml', 'tsp', 'tbsp', 'clove', 'slice', 'sheet', 'stalk']
const MAX_SAMPLE_TEASER_LENGTH = 75
const CUT_SUFFIX = / (breast|thigh|fillet|tenderloin|bulb)$/
const DURATIONS_AND_TEMPERATURES = /\d+ (minutes?|hours?|°C)/g

const getMoodRecipes = mood => SAMPLE_RECIPES.filter(recipe => recipe.moodTags.includes(mood))
const getHeadNoun = name => getIngredientKey(name).replace(CUT_SUFFIX, '').split(' ').pop()
const getStepText = recipe => recipe.steps.map(step => step.text).join(' ')

/** Returns the titles of the `recipes` for which `isValid` is false, so that a failure names them. */
const findInvalidTitles = (isValid, recipes = SAMPLE_RECIPES) =>
  recipes.filter(recipe => !isValid(recipe)).map(recipe => recipe.title)

describe('SAMPLE_RECIPES', () => {
  test('has 64 distinct titles', () => {
    expect(new Set(SAMPLE_RECIPES.map(recipe => normalizeText(recipe.title))).size).toBe(64)
  })

  test.each(MOODS)('has at least 16 %s recipes', mood => {
    expect(getMoodRecipes(mood).length).toBeGreaterThanOrEqual(16)
  })

  test.each(MOODS)('has at least 4 %s recipes that are vegan and gluten-free', mood => {
    const recipes = getMoodRecipes(mood).filter(
      ({ dietTags }) => dietTags.includes('vegan') && dietTags.includes('gluten-free'),
    )
    expect(recipes.length).toBeGreaterThanOrEqual(4)
  })

  test('has exactly one recipe with peanuts', () => {
    expect(SAMPLE_RECIPES.filter(recipe => /peanut/i.test(JSON.stringify(recipe)))).toHaveLength(1)
  })

  test('has no tired recipe over 20 minutes', () => {
    expect(findInvalidTitles(recipe => recipe.totalMinutes <= 20, getMoodRecipes('tired'))).toEqual([])
  })
})

describe('every sample recipe', () => {
  test('completes to a valid Recipe record', () => {
    expect(findInvalidTitles(recipe => recipeSchema.safeParse(buildRecipeFixture(recipe)).success)).toEqual([])
  })

  test.each(SASS_LEVELS)('has a short teaser for sass level %s', sass => {
    expect(findInvalidTitles(({ teasers }) => teasers[sass]?.length <= MAX_SAMPLE_TEASER_LENGTH)).toEqual([])
  })

  test('has 6 to 10 ingredients', () => {
    expect(findInvalidTitles(({ ingredients }) => ingredients.length >= 6 && ingredients.length <= 10)).toEqual([])
  })

  test('has 4 to 7 steps', () => {
    expect(findInvalidTitles(({ steps }) => steps.length >= 4 && steps.length <= 7)).toEqual([])
  })

  test('uses canonical metric units', () => {
    expect(findInvalidTitles(({ ingredients }) => ingredients.every(({ unit }) => UNITS.includes(unit)))).toEqual([])
  })

  test('names every ingredient in a step', () => {
    const unusedIngredients = SAMPLE_RECIPES.flatMap(recipe => {
      const stepWords = getIngredientKey(getStepText(recipe)).split(' ')
      return recipe.ingredients
        .filter(({ name }) => !stepWords.includes(getHeadNoun(name)))
        .map(({ name }) => `${recipe.title}: ${name}`)
    })
    expect(unusedIngredients).toEqual([])
  })

  test('has no number in step text other than durations and temperatures', () => {
    const hasNoAmount = recipe => !/\d/.test(getStepText(recipe).replace(DURATIONS_AND_TEMPERATURES, ''))
    expect(findInvalidTitles(hasNoAmount)).toEqual([])
  })

  test('has minutes on exactly the steps that state a duration', () => {
    const isConsistent = ({ text, minutes }) => /\d+ (minute|hour)/.test(text) === (minutes !== null)
    expect(findInvalidTitles(({ steps }) => steps.every(isConsistent))).toEqual([])
  })

  test('has totalMinutes that cover its timed steps', () => {
    const sumMinutes = steps => steps.reduce((sum, step) => sum + (step.minutes ?? 0), 0)
    expect(findInvalidTitles(({ steps, totalMinutes }) => sumMinutes(steps) <= totalMinutes)).toEqual([])
  })

  test('states a safe internal temperature when it cooks meat or fish', () => {
    const recipes = SAMPLE_RECIPES.filter(recipe => recipe.ingredients.some(({ category }) => category === 'meat-fish'))
    expect(findInvalidTitles(recipe => /\b(63|71|74) °C/.test(getStepText(recipe)), recipes)).toEqual([])
  })

  test('has no ingredient that conflicts with its dietTags', () => {
    expect(SAMPLE_RECIPES.flatMap(recipe => findConflicts(recipe, { diets: recipe.dietTags }))).toEqual([])
  })
})
