import { DERIVED_FOODS, LOOKALIKE_FOODS, UNSPECIFIC_FOODS } from '../catalog/families.js'
import { isWithinGroups } from '../catalog/groups.js'
import { getFood, splitList } from './catalogIndex.js'
import { containsPhrase } from './tokens.js'

function createNamePredicate(food) {
  const lookalikeNames = splitList(LOOKALIKE_FOODS[food.name])
  return ({ phrase, food: candidate }) => {
    if (candidate === food || candidate.kind === food.name) return true
    if (!food.synonyms.some(name => containsPhrase(phrase, name) || containsPhrase(candidate.name, name))) return false
    // An oyster mushroom has none of an oyster's groups, so it only shares the word.
    const hasSharedGroup =
      food.contains.length === 0 || candidate.contains.some(group => isWithinGroups(group, food.contains))
    return hasSharedGroup && !lookalikeNames.includes(candidate.name)
  }
}

function getUnspecificNames(food) {
  return Object.entries(UNSPECIFIC_FOODS)
    .filter(([group]) => food.contains.length === 1 && isWithinGroups(food.contains[0], [group]))
    .flatMap(([, names]) => splitList(names))
}

/**
 * Returns a predicate that tells whether a match from findFoods is one of the catalog foods `names`, a variety of it,
 * made from it, or too unspecific to rule it out.
 */
export function createRelatedFoodPredicate(names) {
  const foods = names.map(getFood)
  const derivedFoods = foods.flatMap(food => splitList(DERIVED_FOODS[food.name])).map(getFood)
  const predicates = [...foods, ...derivedFoods].map(createNamePredicate)
  const unspecificNames = foods.flatMap(getUnspecificNames)
  return match => unspecificNames.includes(match.food.name) || predicates.some(predicate => predicate(match))
}
