import { hash } from 'node:crypto'
import { normalizeText } from '../domain/text.js'
import { SAMPLE_RECIPES } from './sampleRecipes/index.js'

const containsPeanuts = recipe => recipe.ingredients.some(ingredient => /peanut/i.test(ingredient.name))

function shuffleRecipes(seed) {
  return SAMPLE_RECIPES.map(recipe => ({ recipe, sortKey: hash('sha1', seed + recipe.title) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ recipe }) => recipe)
}

/** Returns the `recipes` that `request` allows, those of its mood first. */
function rankAllowedRecipes(recipes, { mood, diets, avoidTitles, likedTitles }) {
  const excludedTitles = new Set([...avoidTitles, ...likedTitles].map(normalizeText))
  const allowedRecipes = recipes.filter(
    recipe => diets.every(diet => recipe.dietTags.includes(diet)) && !excludedTitles.has(normalizeText(recipe.title)),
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
  const shuffledRecipes = shuffleRecipes(hash('sha1', JSON.stringify(hints)))
  let deck = rankAllowedRecipes(shuffledRecipes, request)
  if (includePeanuts) {
    const peanutRecipe = deck.find(containsPeanuts) ?? shuffledRecipes.find(containsPeanuts)
    deck = [peanutRecipe, ...deck.filter(recipe => !containsPeanuts(recipe))]
  }
  return deck
    .filter((_, index) => assignedIndexes.includes(index))
    .map(({ teasers, moodTags, ...content }) => ({ ...content, teaser: teasers[request.sass] }))
}
