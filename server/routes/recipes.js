import { RECIPE_REQUEST_TIMEOUT_MS } from '../../domain/limits.js'
import { recipeRequestSchema } from '../../domain/schemas/recipeRequest.js'
import { createUpstreamController } from '../createUpstreamController.js'
import { generateDeck } from '../generateDeck.js'

/** Leaves time for a partial deck to reach the app before the app's own timeout. */
const DECK_TIMEOUT_MS = RECIPE_REQUEST_TIMEOUT_MS - 3000

export async function registerRecipesRoute(server, { modelClient, recipesPerModelCall, rateLimit }) {
  server.post(
    '/v1/recipes',
    { config: { rateLimit }, schema: { body: recipeRequestSchema } },
    async (request, reply) => {
      const controller = createUpstreamController(reply.raw, DECK_TIMEOUT_MS)
      const recipes = await generateDeck(request.body, {
        modelClient,
        recipesPerModelCall,
        controller,
        log: request.log,
      })
      return { recipes }
    },
  )
}
