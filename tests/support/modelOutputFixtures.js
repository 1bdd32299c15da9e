/** Returns one valid recipe as a model writes it. */
export function buildRecipeContent(overrides = {}) {
  return {
    title: 'Smashed Potatoes',
    teaser: 'Crisp edges, soft middles.',
    illustration: 'potato',
    baseServings: 2,
    ingredients: [{ name: 'potatoes', quantity: 500, unit: 'g', note: 'scrubbed', category: 'produce' }],
    steps: [{ text: 'Boil, smash and roast the potatoes.', minutes: 40 }],
    totalMinutes: 45,
    difficulty: 1,
    dietTags: ['vegan'],
    ...overrides,
  }
}

export const buildRecipeOutput = (...recipes) => JSON.stringify({ recipes })
