import { memoizeByText } from '../memoizeByText.js'
import { findFoods, removeGroups } from './foodMatching.js'
import { isUsedAsFood } from './homographs.js'
import { analyzeIngredientName } from './ingredientName.js'
import { applyQualifiers, findQualifiers } from './qualifiers.js'
import { createShortReferencePredicate, getReferencePhrases, isDefinite } from './shortReferences.js'
import { createWordSet, tokenizeText } from './tokens.js'
import { CONJUNCTIONS, PREPOSITIONS } from './wordClasses.js'

/** Dishes that a recipe makes from its ingredients. "Pancakes" in a title says nothing about wheat, milk or egg. */
const DISH_WORDS = createWordSet(`
  bread flatbread loaf cornbread bun roll wrap sandwich toast toastie bruschetta crostini quesadilla pizza calzone cake
  cheesecake cupcake muffin brownie blondie cookie biscuit shortbread flapjack scone pancake crepe waffle doughnut pie
  galette quiche tarte torte crumble cobbler pudding custard mousse fudge porridge granola fritter croquette latke
  falafel dumpling gyoza empanada samosa tempura katsu schnitzel burger meatball meatloaf kofta kebab shawarma gyro
  carnitas steak bolognese ragu chowder bisque minestrone gravy latte milkshake soup broth focaccia souvlaki ravioli
  gnocchi
`)

/** Catalog names that in a sentence usually mean a mixture in progress, a part of a listed food, or no food at all. */
const WORDS_IGNORED_IN_SENTENCES = createWordSet(`
  dough batter crust crumb patty roux curd caramel icing frosting sponge stuffing dripping brittle wafer breaded
  battered heart rib leg wing breast thigh shoulder neck cheek belly shin knuckle tongue brain chop cutlet chuck game
  horse squirrel buffalo smelt perch frank brat uni stout ramp fillet bone roast joint fat dab elbow teal
`)

/** What a cook makes from the ingredients. "The rolls" in a step are not a further food, but "serve with rolls" is. */
const RESULT_WORDS = createWordSet(`
  roll wrap sandwich toast loaf flatbread cake pancake cookie fritter dumpling burger meatball steak broth gravy custard
  vinaigrette
`)

/** Words that may accompany a qualifier in a clause of its own, as in "certified gluten-free". */
const LABEL_WORDS = createWordSet('and certified labelled labeled use a must be brand version')

function analyzeSentences(tokens) {
  const matches = applyQualifiers(findFoods(tokens), findQualifiers(tokens), tokens).filter(
    match => !WORDS_IGNORED_IN_SENTENCES.has(match.phrase) && isUsedAsFood(match, tokens),
  )
  return { tokens, matches }
}

const analyzeNote = memoizeByText(note => analyzeSentences(tokenizeText(note)))

/** Returns the groups that clauses such as "(gluten-free)" rule out. "Gluten-free if needed" rules out none. */
function findLabelGroups(tokens) {
  const qualifiers = findQualifiers(tokens)
  if (qualifiers.length === 0) return []
  const isLabelToken = (token, index) =>
    LABEL_WORDS.has(token.word) ||
    qualifiers.some(({ startIndex, endIndex }) => index >= startIndex && index < endIndex)
  const isLabelClause = clauseIndex =>
    tokens.every((token, index) => token.clauseIndex !== clauseIndex || isLabelToken(token, index))
  return qualifiers
    .filter(({ startIndex }) => isLabelClause(tokens[startIndex].clauseIndex))
    .flatMap(qualifier => qualifier.removedGroups)
}

/** Returns the passages of one ingredient: its name and its note. See `analyzeRecipe`. */
export function analyzeIngredient({ name, note }) {
  const { tokens, matches } = analyzeIngredientName(name)
  const { tokens: noteTokens, matches: noteMatches } = analyzeNote(note ?? '')
  // In "butter or margarine (vegan)" the label may apply to one food only.
  const hasSeveralFoods = matches.length > 1 && tokens.some(token => CONJUNCTIONS.has(token.word))
  const labelGroups = hasSeveralFoods ? [] : [...findLabelGroups(tokens), ...findLabelGroups(noteTokens)]
  const isOwnReference = match => isDefinite(match, noteTokens) && getReferencePhrases(name).has(match.phrase)
  return [
    { text: name, isIngredientName: true, tokens, matches: matches.map(match => removeGroups(match, labelGroups)) },
    { text: note, tokens: noteTokens, matches: noteMatches.filter(match => !isOwnReference(match)) },
  ]
}

/** Returns `tokens` with each of `words` replaced by a word that names no food. */
function maskWords(tokens, words) {
  return words.size > 0 ? tokens.map(token => (words.has(token.word) ? { ...token, word: 'dish' } : token)) : tokens
}

/** Analyzes a title or step, leaving out `dishWords` and the matches that `isListed` accepts. */
function analyzeText(text, dishWords, isListed) {
  const tokens = maskWords(tokenizeText(text), dishWords)
  const matches = analyzeSentences(tokens).matches.filter(match => !isListed(match, tokens))
  return { text, tokens, matches }
}

/** A qualifier that opens a title covers the whole main dish: "Vegan mac and cheese", but not "… with bacon". */
function analyzeTitle(title, isListed) {
  const { tokens, matches } = analyzeText(title, DISH_WORDS, isListed)
  const removedGroups = findQualifiers(tokens).find(({ startIndex }) => startIndex === 0)?.removedGroups ?? []
  const isInMainDish = match => !tokens.slice(0, match.startIndex).some(token => PREPOSITIONS.has(token.word))
  return {
    text: title,
    tokens,
    matches: matches.map(match => (isInMainDish(match) ? removeGroups(match, removedGroups) : match)),
  }
}

/**
 * Returns a `{ text, tokens, matches, isIngredientName }` passage for each ingredient name, ingredient note, title and
 * step of `recipe`. `matches` holds the foods that the passage adds to the recipe.
 */
export function analyzeRecipe({ title = '', ingredients = [], steps = [] }) {
  const isListed = createShortReferencePredicate(ingredients.map(ingredient => ingredient.name))
  const titlePassage = analyzeTitle(title, isListed)
  const titleDishWords = new Set(
    tokenizeText(title)
      .map(token => token.word)
      .filter(word => DISH_WORDS.has(word)),
  )
  const isResult = ({ phrase }) =>
    RESULT_WORDS.has(phrase) || titlePassage.matches.some(match => match.phrase === phrase)
  const stepPassages = steps.map(step => {
    const { text, tokens, matches } = analyzeText(step.text, titleDishWords, isListed)
    return {
      text,
      tokens,
      matches: matches.filter(match => !(isResult(match) && isDefinite(match, tokens))),
    }
  })
  return [...ingredients.flatMap(analyzeIngredient), titlePassage, ...stepPassages]
}
