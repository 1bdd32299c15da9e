import { BAKERY } from './bakery.js'
import { BAKING } from './baking.js'
import { CANNED_GOODS } from './cannedGoods.js'
import { CONDIMENTS } from './condiments.js'
import { DAIRY_AND_EGGS } from './dairyAndEggs.js'
import { DISHES } from './dishes.js'
import { DRINKS } from './drinks.js'
import { FRUIT } from './fruit.js'
import { GRAINS_AND_PULSES } from './grainsAndPulses.js'
import { MEAT } from './meat.js'
import { NON_FOODS } from './nonFoods.js'
import { SEAFOOD } from './seafood.js'
import { SNACKS } from './snacks.js'
import { SPICES } from './spices.js'
import { VEGETABLES } from './vegetables.js'

/**
 * Each section maps an aisle from CATEGORIES to entries with these fields:
 * - `names`: foods separated by commas, with " = " between synonyms. Lowercase, singular, no accents or punctuation.
 * - `contains`: the FOOD_GROUPS that the usual product contains. Optional.
 * - `illustration`: the FOOD_ILLUSTRATIONS name that depicts these foods. Optional.
 * - `kind`: the catalog name of the general food, such as "cheese" for cheddar. Optional.
 */
export const CATALOG_SECTIONS = [
  VEGETABLES,
  FRUIT,
  MEAT,
  SEAFOOD,
  DAIRY_AND_EGGS,
  BAKERY,
  GRAINS_AND_PULSES,
  CANNED_GOODS,
  BAKING,
  SPICES,
  CONDIMENTS,
  SNACKS,
  DRINKS,
  DISHES,
  NON_FOODS,
]
