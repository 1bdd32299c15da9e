import { analyzeIngredientName } from './foodText/ingredientName.js'
import { containsPhrase, createWordSet, joinWords, tokenizeText } from './foodText/tokens.js'
import { CUT_WORDS, DESCRIPTORS, PORTION_WORDS } from './foodText/wordClasses.js'
import { NEUTRAL_ILLUSTRATION } from './illustrations.js'
import { memoizeByText } from './memoizeByText.js'

/** Catalog names and kinds that are produce when fresh and spices when dried. */
const AROMATICS = createWordSet('herb chili ginger garlic onion turmeric galangal fennel')

const UNKNOWN_FOOD = { category: 'other' }

/** A food without an illustration of its own is drawn as the unlabelled container that it is sold in. */
const JAR_CATEGORIES = ['spices', 'condiments']

const isAromatic = food => AROMATICS.has(food.name) || AROMATICS.has(food.kind)
const isPerishable = food => ['produce', 'meat-fish', 'frozen'].includes(food.category) || food === UNKNOWN_FOOD

/** The first rule with one of its `words` in the name and an `appliesTo` that accepts the food sets the aisle. */
const AISLE_RULES = [
  { words: ['fresh'], category: 'meat-fish', appliesTo: food => food.kind === 'fish' },
  {
    words: ['fresh', 'sprig', 'bunch'],
    category: 'produce',
    appliesTo: food =>
      isAromatic(food) || ['pea', 'tomato'].includes(food.kind) || food.category === 'produce' || food === UNKNOWN_FOOD,
  },
  {
    words: ['fresh', 'squeezed'],
    category: 'produce',
    appliesTo: food => ['juice', 'orange juice'].includes(food.name),
  },
  { words: ['frozen'], category: 'frozen', appliesTo: () => true },
  {
    words: ['canned', 'tinned', 'can', 'tin', 'jarred', 'jar'],
    category: 'canned',
    appliesTo: food => isPerishable(food) || food.kind === 'lentil',
  },
  { words: ['pickled', 'preserved'], category: 'condiments', appliesTo: isPerishable },
  { words: ['candied', 'crystallized', 'crystallised', 'glace'], category: 'baking', appliesTo: isPerishable },
  { words: ['dried', 'dry', 'ground', 'powdered', 'flake', 'rubbed'], category: 'spices', appliesTo: isAromatic },
  { words: ['dried'], category: 'dry-goods', appliesTo: food => isPerishable(food) || food.category === 'canned' },
  { words: ['dry'], category: 'dry-goods', appliesTo: food => food.kind === 'bean' },
  { words: ['ground'], category: 'spices', appliesTo: food => food === UNKNOWN_FOOD },
  { words: ['fillet', 'boneless', 'roast'], category: 'meat-fish', appliesTo: food => food === UNKNOWN_FOOD },
  { words: ['leaf', 'root', 'shoot', 'flower', 'ripe'], category: 'produce', appliesTo: food => food === UNKNOWN_FOOD },
]

/** Returns a key that is equal for names that differ only in case, accents, punctuation, plurals or spelling. */
export const getIngredientKey = memoizeByText(name => joinWords(tokenizeText(name)) || name.trim())

/** Returns the aisle of `name`, one of CATEGORIES. Words such as "canned", "frozen" and "dried" change it. */
export const getIngredientCategory = memoizeByText(name => {
  const { tokens, mainMatch } = analyzeIngredientName(name)
  const food = mainMatch?.food ?? UNKNOWN_FOOD
  // A word within the catalog name, as in "sun-dried tomato", is already reflected in the food's category.
  const modifiers = tokens.map(token => token.word).filter(word => !containsPhrase(mainMatch?.phrase ?? '', word))
  const rule = AISLE_RULES.find(
    ({ words, appliesTo }) => modifiers.some(word => words.includes(word)) && appliesTo(food),
  )
  return (rule ?? food).category
})

/** Returns the FOOD_ILLUSTRATIONS name that depicts `name`, or a neutral one if none depicts that very food. */
export const getIngredientIllustration = memoizeByText(name => {
  const { tokens, mainTokens, mainMatch } = analyzeIngredientName(name)
  if (!mainMatch?.food.illustration) {
    return JAR_CATEGORIES.includes(mainMatch?.food.category) ? 'jar' : NEUTRAL_ILLUSTRATION
  }
  // An unknown word after the food may name a different product, as in "lemon posset".
  const isSameFood = mainTokens
    .filter(token => token.start > tokens[mainMatch.endIndex - 1].start)
    .every(({ word }) => DESCRIPTORS.has(word) || PORTION_WORDS.has(word) || CUT_WORDS.has(word))
  return isSameFood ? mainMatch.food.illustration : NEUTRAL_ILLUSTRATION
})
