import { memoizeByText } from '../memoizeByText.js'
import { findFoods } from './foodMatching.js'
import { removeNegatedFoods } from './negation.js'
import { applyQualifiers, findQualifiers } from './qualifiers.js'
import { createWordSet, tokenizeText } from './tokens.js'
import { PREPOSITIONS } from './wordClasses.js'

/** Catalog names that only give the form of a preceding food, as in "feta crumbles". */
const FORM_NAMES = createWordSet('mix crumble granule zest')

/** Adds the groups that an imitation is usually made of: cashews in vegan cheese, soy and wheat in vegan mince. */
function addImitationGroups(match) {
  const { food, groups } = match
  if (food.kind === 'cheese' && !groups.includes('dairy')) return { ...match, groups: ['tree-nut', 'soy'] }
  const isImitationMeat = food.category === 'meat-fish' && !groups.includes(food.contains[0])
  return isImitationMeat ? { ...match, groups: [...groups, 'soy', 'wheat'] } : match
}

function findNameFoods(tokens) {
  const foods = findFoods(tokens)
  // The first food is the product itself, and a "butter substitute" may contain milk.
  const matches = [...foods.slice(0, 1), ...removeNegatedFoods(foods.slice(1), tokens)]
  const qualifiers = findQualifiers(tokens)
  const qualifiedMatches = applyQualifiers(matches, qualifiers, tokens)
  // A second food names the base, as in "vegan tofu ricotta". The second pass is for "nut-free vegan cheese".
  if (qualifiers.length === 0 || qualifiedMatches.length > 1) return qualifiedMatches
  return applyQualifiers(qualifiedMatches.map(addImitationGroups), qualifiers, tokens)
}

/** Returns the range of the noun phrase around `tokens[index]`: "tuna" in "tuna in olive oil, drained". */
function findNounPhrase(tokens, index) {
  const isInPhrase = token =>
    token?.clauseIndex === tokens[index].clauseIndex && token.word !== 'or' && !PREPOSITIONS.has(token.word)
  let startIndex = index
  let endIndex = index + 1
  while (isInPhrase(tokens[startIndex - 1])) startIndex -= 1
  while (isInPhrase(tokens[endIndex])) endIndex += 1
  return { startIndex, endIndex }
}

/**
 * Returns the `tokens` and food `matches` of an ingredient name, with `mainTokens`, the noun phrase that names the
 * product, and `mainMatch`, the last food in that phrase: the oil in "walnut oil for frying".
 */
export const analyzeIngredientName = memoizeByText(name => {
  const tokens = tokenizeText(name)
  if (tokens.length === 0) return { tokens, matches: [], mainTokens: [], mainMatch: undefined }
  const matches = findNameFoods(tokens)
  const { startIndex, endIndex } = findNounPhrase(tokens, matches[0]?.startIndex ?? 0)
  const mainMatch = matches.filter(match => match.startIndex < endIndex && !FORM_NAMES.has(match.phrase)).pop()
  return { tokens, matches, mainTokens: tokens.slice(startIndex, endIndex), mainMatch: mainMatch ?? matches[0] }
})
