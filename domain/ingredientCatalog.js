import { findFoods } from './foodMatching.js'
import { joinWords, tokenizeText } from './foodTokens.js'
import { NEUTRAL_ILLUSTRATION } from './illustrations.js'
import { memoizeByText } from './memoizeByText.js'

const findMainFood = name => findFoods(tokenizeText(name)).pop()?.food

/** Returns a key that is equal for names that differ only in case, accents, punctuation and plurals. */
export const getIngredientKey = memoizeByText(name => joinWords(tokenizeText(name)) || name.trim())

/** Returns the aisle of `name`, one of CATEGORIES. */
export const getIngredientCategory = memoizeByText(name => findMainFood(name)?.category ?? 'other')

/** Returns the FOOD_ILLUSTRATIONS name that depicts `name`, or NEUTRAL_ILLUSTRATION. */
export const getIngredientIllustration = memoizeByText(name => findMainFood(name)?.illustration ?? NEUTRAL_ILLUSTRATION)
