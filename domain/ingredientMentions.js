import { tokenizeText } from './foodTokens.js'

/** Returns a `{ start, end, ingredient }` for each reference in `stepText` to one of `ingredients`, in text order. */
export function findIngredientMentions(stepText, ingredients) {
  return tokenizeText(stepText).flatMap(({ word, start, end }) => {
    const ingredient = ingredients.find(({ name }) => tokenizeText(name).pop()?.word === word)
    return ingredient ? [{ start, end, ingredient }] : []
  })
}
