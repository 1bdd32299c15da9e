import { gzipSync, strToU8, zipSync } from 'fflate'

export const encodeJson = value => strToU8(JSON.stringify(value))

/** Matches an ImportError that has `code`. */
export const matchImportError = code => expect.objectContaining({ name: 'ImportError', code })

export function buildPaprikaRecipe(overrides = {}) {
  return {
    name: 'Lentil Soup',
    ingredients: '200 g red lentils\n1 onion, chopped',
    directions: 'Soften the onion.\n\nAdd the lentils and simmer for 20 minutes.',
    servings: '4',
    photo_data: null,
    ...overrides,
  }
}

/** Returns a `.paprikarecipes` archive of `recipes`. `otherEntries` maps further paths to their bytes. */
export function buildPaprikaArchive(recipes, otherEntries = {}) {
  const entries = recipes.map((recipe, index) => [`Entry ${index}.paprikarecipe`, gzipSync(encodeJson(recipe))])
  return zipSync({ ...otherEntries, ...Object.fromEntries(entries) })
}
