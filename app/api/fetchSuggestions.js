import { getCatalogIndex } from '../../domain/foodText/catalogIndex.js'
import { DECK_SIZE, MAX_ALLERGIES_LENGTH, MAX_REQUEST_LIST_LENGTH, MIN_DECK_SIZE } from '../../domain/limits.js'
import { selectSuggestions } from '../../domain/suggestions.js'
import { BackendError } from './BackendError.js'

/** Cuts `request` to the backend's limits. Its lists are ordered newest first. */
function limitRequest(request) {
  return {
    ...request,
    allergies: request.allergies.slice(0, MAX_ALLERGIES_LENGTH),
    pantryNames: request.pantryNames.slice(0, MAX_REQUEST_LIST_LENGTH),
    avoidTitles: request.avoidTitles.slice(0, MAX_REQUEST_LIST_LENGTH),
    likedTitles: request.likedTitles.slice(0, MAX_REQUEST_LIST_LENGTH),
  }
}

async function fetchBatch(backendClient, request, { signal, savedTitles }) {
  try {
    const response = backendClient.requestRecipes(limitRequest(request), { signal })
    // The first use builds the index, which is better done during the wait than when the deck arrives.
    getCatalogIndex()
    const candidates = await response
    const avoidTitles = [...request.avoidTitles, ...savedTitles]
    return { ...selectSuggestions(candidates, { ...request, avoidTitles }), failureCode: null }
  } catch (error) {
    if (!(error instanceof BackendError)) throw error
    return { recipes: [], exclusions: [], failureCode: error.code }
  }
}

/**
 * Requests a deck and filters it against the whole of `request`. If fewer than `MIN_DECK_SIZE` recipes remain, it
 * requests once more and merges the two.
 *
 * @param options.savedTitles The cookbook's titles. They are filtered out here, and never sent.
 * @returns `{ recipes, exclusions, failureCode }`, where `failureCode` is a `BackendError` code or `null`.
 */
export async function fetchSuggestions(backendClient, request, options) {
  const first = await fetchBatch(backendClient, request, options)
  if (first.failureCode || first.recipes.length >= MIN_DECK_SIZE) return first

  const receivedTitles = [...first.recipes, ...first.exclusions].map(({ title }) => title)
  const avoidTitles = [...receivedTitles, ...request.avoidTitles]
  const second = await fetchBatch(backendClient, { ...request, avoidTitles }, options)
  return {
    recipes: [...first.recipes, ...second.recipes].slice(0, DECK_SIZE),
    exclusions: [...first.exclusions, ...second.exclusions],
    failureCode: second.failureCode,
  }
}
