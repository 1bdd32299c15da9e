import { memoizeByText } from '../memoizeByText.js'
import { UNIT_NAMES } from '../units.js'
import { getFood, splitList } from './catalogIndex.js'
import { findFoods, removeGroups } from './foodMatching.js'
import { isUsedAsFood } from './homographs.js'
import { analyzeIngredientName } from './ingredientName.js'
import { findLabelGroups } from './labels.js'
import { removeNegatedFoods } from './negation.js'
import { applyQualifiers, findQualifiers } from './qualifiers.js'
import { createShortReferencePredicate, getReferencePhrases, isContrasted, isDefinite } from './shortReferences.js'
import { createWordSet, getAdjacentWord, tokenizeText } from './tokens.js'
import { CONJUNCTIONS, PREPOSITIONS } from './wordClasses.js'

/** Dishes that a recipe makes from its ingredients. "Pancakes" in a title says nothing about wheat, milk or egg. */
const DISH_WORDS = createWordSet(`
  bread flatbread loaf cornbread bun roll wrap sandwich toast toastie bruschetta crostini quesadilla pizza calzone cake
  cheesecake cupcake muffin brownie blondie cookie biscuit shortbread flapjack scone pancake crepe waffle doughnut pie
  galette quiche tarte torte crumble cobbler pudding custard mousse fudge porridge granola fritter croquette latke
  falafel dumpling gyoza empanada samosa tempura katsu schnitzel burger meatball meatloaf kofta kebab shawarma gyro
  carnitas steak bolognese ragu chowder bisque minestrone gravy latte milkshake soup broth focaccia souvlaki ravioli
  gnocchi risotto gratin tabbouleh fattoush panzanella shakshuka colcannon lasagne burrito enchilada moussaka paella
  gumbo jambalaya ceviche
`)

/** Catalog names that in a sentence usually mean a mixture in progress, a part of a listed food, or no food at all. */
const WORDS_IGNORED_IN_SENTENCES = createWordSet(`
  dough batter crust crumb patty roux curd icing frosting sponge breaded battered heart leg breast thigh shoulder neck
  cheek belly shin knuckle tongue brain chop cutlet chuck game horse squirrel buffalo smelt perch frank brat uni stout
  ramp fillet bone roast joint fat dab elbow teal cheesy milky eggy breading florentine
`)

/** Catalog names that in a sentence are a food only after "with": "top with brittle", but not "bake until brittle". */
const ACCOMPANIMENT_WORDS = createWordSet('caramel stuffing dripping brittle wafer rib wing soldier')

function isIgnoredInSentence({ phrase, startIndex }, tokens) {
  if (!ACCOMPANIMENT_WORDS.has(phrase)) return WORDS_IGNORED_IN_SENTENCES.has(phrase)
  const offset = getAdjacentWord(tokens, startIndex, -1) === 'a' ? -2 : -1
  return getAdjacentWord(tokens, startIndex, offset) !== 'with'
}

/** What a cook makes from the ingredients. "The rolls" in a step are not a further food, but "serve with rolls" is. */
const RESULT_PHRASES = new Set(
  splitList(`roll, wrap, sandwich, toast, loaf, flatbread, cake, pancake, cookie, fritter, dumpling, burger, meatball,
    steak, broth, gravy, custard, vinaigrette, cheese sauce, white sauce, bechamel, risotto, gratin, onion ring, ragu,
    ganache`),
)

function analyzeSentences(tokens, foods = findFoods(tokens)) {
  const matches = applyQualifiers(removeNegatedFoods(foods, tokens), findQualifiers(tokens), tokens).filter(
    match => !isIgnoredInSentence(match, tokens) && isUsedAsFood(match, tokens),
  )
  return { tokens, matches }
}

const analyzeNote = memoizeByText(note => analyzeSentences(tokenizeText(note)))

/** Returns the passages of one ingredient: its name and its note. See `analyzeRecipe`. */
export function analyzeIngredient({ name, note }) {
  const { tokens, matches } = analyzeIngredientName(name)
  const { tokens: noteTokens, matches: noteMatches } = analyzeNote(note ?? '')
  const isOwnReference = match => isDefinite(match, noteTokens) && getReferencePhrases(name).has(match.phrase)
  const otherMatches = noteMatches.filter(match => !isOwnReference(match))
  // In "butter or margarine (vegan)" and "honey (vegan: maple syrup)" the label may apply to the other food only.
  const hasSeveralFoods =
    matches.length > 1 &&
    (tokens.some(token => CONJUNCTIONS.has(token.word)) || tokens[matches.at(-1).startIndex].clauseIndex > 0)
  const noteLabelGroups = otherMatches.length > 0 ? [] : findLabelGroups(noteTokens)
  const labelGroups = hasSeveralFoods ? [] : [...findLabelGroups(tokens), ...noteLabelGroups]
  return [
    { text: name, isIngredientName: true, tokens, matches: matches.map(match => removeGroups(match, labelGroups)) },
    { text: note, tokens: noteTokens, matches: otherMatches },
  ]
}

/** Returns `tokens` with each of `words` replaced by a word that names no food. */
function maskWords(tokens, words) {
  return words.size > 0 ? tokens.map(token => (words.has(token.word) ? { ...token, word: 'dish' } : token)) : tokens
}

/** Analyzes a title or step, leaving out `dishWords` and the matches that `isListed` accepts. */
function analyzeText(text, dishWords, isListed) {
  const tokens = maskWords(tokenizeText(text), dishWords)
  const foods = findFoods(tokens)
  const isUnlisted = match => !isListed(match, tokens)
  // Most steps name only listed foods, and need no further analysis.
  const matches = foods.some(isUnlisted) ? analyzeSentences(tokens, foods).matches.filter(isUnlisted) : []
  return { text, tokens, matches }
}

/** Returns whether the title's token at `index` precedes any side dish, which a word such as "with" introduces. */
function isInMainDish(tokens, index) {
  return !tokens.slice(0, index).some(token => PREPOSITIONS.has(token.word))
}

/** Returns the Set of DISH_WORDS in `title` that the recipe makes. Bread on the side is bought. */
function findDishWords(title) {
  const tokens = tokenizeText(title)
  const isMade = (word, index) => getFood(word)?.kind !== 'bread' || isInMainDish(tokens, index)
  return new Set(tokens.map(token => token.word).filter((word, index) => DISH_WORDS.has(word) && isMade(word, index)))
}

/** A qualifier covers the rest of the main dish: "Lazy vegan mac and cheese", but not "… with bacon". */
function analyzeTitle(title, dishWords, isListed) {
  const { tokens, matches } = analyzeText(title, dishWords, isListed)
  const qualifiers = findQualifiers(tokens)
  const applyTitleQualifiers = match => {
    if (qualifiers.length === 0 || !isInMainDish(tokens, match.startIndex)) return match
    const precedingQualifiers = qualifiers.filter(({ startIndex }) => startIndex < match.startIndex)
    return removeGroups(match, [
      ...precedingQualifiers.flatMap(qualifier => qualifier.removedGroups),
      ...findLabelGroups(tokens),
    ])
  }
  return { text: title, tokens, matches: matches.map(applyTitleQualifiers) }
}

/** Returns the section titles and unknown units, which can be the only mention of a food: "Peanut sauce: 1 jar". */
function listCaptions(ingredients) {
  const captions = new Set()
  for (const { sectionTitle, unit } of ingredients) {
    if (sectionTitle) captions.add(sectionTitle)
    if (unit && !UNIT_NAMES.includes(unit)) captions.add(unit)
  }
  return [...captions]
}

/**
 * Returns a `{ text, tokens, matches, isIngredientName }` passage for each ingredient name, ingredient note, title,
 * caption and step of `recipe`. `matches` holds the foods that the passage adds to the recipe.
 */
export function analyzeRecipe({ title = '', ingredients = [], steps = [] }) {
  const isListed = createShortReferencePredicate(ingredients.map(ingredient => ingredient.name))
  const titleDishWords = findDishWords(title)
  const titlePassage = analyzeTitle(title, titleDishWords, isListed)
  const titlePhrases = new Set(titlePassage.matches.map(match => match.phrase))
  const isResult = (match, tokens) =>
    titlePhrases.has(match.phrase)
      ? !isContrasted(match, tokens)
      : RESULT_PHRASES.has(match.phrase) && isDefinite(match, tokens)
  const stepPassages = steps.map(step => {
    const { text, tokens, matches } = analyzeText(step.text, titleDishWords, isListed)
    return {
      text,
      tokens,
      matches: matches.filter(match => !isResult(match, tokens)),
    }
  })
  const captionPassages = listCaptions(ingredients).map(text => analyzeTitle(text, findDishWords(text), isListed))
  return [...ingredients.flatMap(analyzeIngredient), titlePassage, ...captionPassages, ...stepPassages]
}
