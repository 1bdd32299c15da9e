import { createHash } from 'node:crypto'
import { normalizeText } from '../domain/text.js'
import { SAMPLE_RECIPES } from './sampleRecipes/index.js'

const NORMALIZED_TITLES = new Map(SAMPLE_RECIPES.map(recipe => [recipe, normalizeText(recipe.title)]))

const containsPeanuts = recipe => recipe.ingredients.some(ingredient => /peanut/i.test(ingredient.name))

/** Returns SAMPLE_RECIPES in a pseudorandom order that depends only on the string `seed`. */
function shuffleRecipes(seed) {
  const randomBytes = createHash('shake128', { outputLength: 2 * SAMPLE_RECIPES.length })
    .update(seed)
    .digest()
  const remainingRecipes = [...SAMPLE_RECIPES]
  return SAMPLE_RECIPES.flatMap((_, index) =>
    remainingRecipes.splice(randomBytes.readUInt16BE(2 * index) % remainingRecipes.length, 1),
  )
}

/** Returns the `recipes` that `request` allows, those of its mood first. */
function rankAllowedRecipes(recipes, { mood, diets, avoidTitles, likedTitles }) {
  const excludedTitles = new Set([...avoidTitles, ...likedTitles].map(normalizeText))
  const allowedRecipes = recipes.filter(
    recipe => diets.every(diet => recipe.dietTags.includes(diet)) && !excludedTitles.has(NORMALIZED_TITLES.get(recipe)),
  )
  return [
    ...allowedRecipes.filter(recipe => recipe.moodTags.includes(mood)),
    ...allowedRecipes.filter(recipe => !recipe.moodTags.includes(mood)),
  ]
}

/**
 * Returns the recipes for one model call, given the JSON input of its prompt.
 *
 * All calls of a deck carry the same random `hints`. With those as the shuffle seed, each call computes the same order
 * and takes its `assignedIndexes` from it, so the calls get distinct recipes without shared state.
 *
 * @param options.includePeanuts Puts exactly one peanut recipe in the deck, even if `request` allows none.
 */
export function selectSampleRecipes({ request, hints, assignedIndexes }, { includePeanuts }) {
  const shuffledRecipes = shuffleRecipes(JSON.stringify(hints))
  let deck = rankAllowedRecipes(shuffledRecipes, request)
  if (includePeanuts) {
    const peanutRecipe = deck.find(containsPeanuts) ?? shuffledRecipes.find(containsPeanuts)
    deck = [peanutRecipe, ...deck.filter(recipe => !containsPeanuts(recipe))]
  }
  return deck
    .filter((_, index) => assignedIndexes.includes(index))
    .map(({ teasers, moodTags, ...content }) => ({ ...content, teaser: teasers[request.sass] }))
}
