/** The user-facing sentence for each reason that an entry is not imported. */
export const SKIP_REASONS = {
  noIngredients: 'It has no ingredients.',
  noSteps: 'It has no steps.',
  noContent: 'It has no ingredients or steps.',
  notRecipe: 'It is not a recipe.',
  unreadable: 'It is damaged and could not be read.',
  tooLarge: 'It is too large to import.',
}
