import { BackendError } from '../../app/api/BackendError.js'
import { createRecipe } from '../../domain/createRecipe.js'
import { DECK_SIZE } from '../../domain/limits.js'
import { createTimestamp } from '../../domain/time.js'
import { SAMPLE_RECIPES } from '../sampleRecipes/index.js'

const PRODUCT_NAMES = { '036000291452': 'Oat milk' }

/** Converts an entry of `SAMPLE_RECIPES` to a Recipe record. */
export function createSampleRecipe({ teasers, ...content }, fields) {
  const options = { createId: () => crypto.randomUUID(), timestamp: createTimestamp() }
  return createRecipe({ ...content, teaser: teasers.mild, source: 'ai', status: 'suggested', ...fields }, options)
}

/** A `BackendClient` that answers from the sample recipes. A test replaces a method to get another answer. */
export function createFakeBackendClient() {
  return {
    isConfigured: true,
    async requestRecipes({ mood, avoidTitles }) {
      return SAMPLE_RECIPES.filter(({ moodTags, title }) => moodTags.includes(mood) && !avoidTitles.includes(title))
        .slice(0, DECK_SIZE)
        .map(sample => createSampleRecipe(sample))
    },
    async recognizeIngredients() {
      return ['broccoli', 'milk', 'egg']
    },
    async getProductName(barcode) {
      if (!PRODUCT_NAMES[barcode]) throw new BackendError('not-found')
      return PRODUCT_NAMES[barcode]
    },
    async getPlaylists(mood) {
      return [1, 2, 3].map(number => ({
        name: `Playlist ${number} for ${mood}`,
        externalId: `${mood}-${number}`,
        openUrl: `https://example.com/playlist/${mood}-${number}`,
        imageUrl: null,
      }))
    },
  }
}
