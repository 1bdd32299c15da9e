import { randomUUID } from 'node:crypto'
import { createRecipe } from '../domain/createRecipe.js'
import { DECK_SIZE } from '../domain/limits.js'
import { normalizeText } from '../domain/text.js'
import { createTimestamp } from '../domain/time.js'
import { HttpError } from './HttpError.js'
import { parseRecipeOutput } from './modelOutput/parseRecipeOutput.js'
import { drawDeckHints } from './prompts/drawDeckHints.js'
import { buildRecipePrompt } from './prompts/recipePrompt.js'

/** Once this many recipes have arrived, the remaining calls have GRACE_PERIOD_MS to finish. */
const SUFFICIENT_RECIPE_COUNT = 6
const GRACE_PERIOD_MS = 3000

function groupDeckIndexes(groupSize) {
  return Array.from({ length: DECK_SIZE / groupSize }, (_, groupIndex) =>
    Array.from({ length: groupSize }, (_, offset) => groupIndex * groupSize + offset),
  )
}

function createSuggestion(content, mood) {
  return createRecipe(
    { ...content, source: 'ai', status: 'suggested', moodTags: [mood] },
    { createId: randomUUID, timestamp: createTimestamp() },
  )
}

/**
 * Returns up to DECK_SIZE Recipe records with distinct titles, written by parallel model calls. A failed call costs
 * only its own recipes. If every call fails, throws the error of the first.
 *
 * @param request A validated body of `POST /v1/recipes`.
 * @param options.controller Aborting it ends the pending calls, and the recipes that have arrived are returned.
 */
export async function generateDeck(request, { modelClient, recipesPerModelCall, controller, log }) {
  const indexGroups = groupDeckIndexes(recipesPerModelCall)
  modelClient.reserveCalls(indexGroups.length)

  const hints = drawDeckHints(request.mood)
  const recipesByTitle = new Map()
  let graceTimer

  function endGracePeriod() {
    controller.abort(new HttpError(504, `Model call exceeded the grace period of ${GRACE_PERIOD_MS} ms`))
  }

  async function collectRecipes(assignedIndexes) {
    const prompt = buildRecipePrompt({ request, hints, assignedIndexes })
    const output = await modelClient.completeTextPrompt(prompt, controller.signal)
    for (const content of parseRecipeOutput(output).slice(0, assignedIndexes.length)) {
      recipesByTitle.set(normalizeText(content.title), createSuggestion(content, request.mood))
    }
    if (recipesByTitle.size >= SUFFICIENT_RECIPE_COUNT) graceTimer ??= setTimeout(endGracePeriod, GRACE_PERIOD_MS)
  }

  const results = await Promise.allSettled(indexGroups.map(collectRecipes))
  clearTimeout(graceTimer)

  const errors = results.filter(result => result.status === 'rejected').map(result => result.reason)
  const unexpectedError = errors.find(error => !(error instanceof HttpError))
  if (unexpectedError) throw unexpectedError
  if (recipesByTitle.size === 0) throw errors[0]
  if (recipesByTitle.size < DECK_SIZE) {
    log.warn({ recipeCount: recipesByTitle.size, causes: errors.map(error => error.message) }, 'Deck is incomplete')
  }
  return [...recipesByTitle.values()]
}
