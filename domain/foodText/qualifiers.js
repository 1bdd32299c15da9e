import { DIET_GROUPS } from '../catalog/groups.js'
import { removeGroups } from './foodMatching.js'
import { findPhrases, hasOverlap, selectLongestRanges } from './phrases.js'
import { createWordSet, getAdjacentWord } from './tokens.js'
import { DESCRIPTORS } from './wordClasses.js'

/** The groups that each qualifier rules out. */
const QUALIFIER_GROUPS = new Map(
  Object.entries({
    vegan: DIET_GROUPS.vegan,
    'plant based': DIET_GROUPS.vegan,
    vegetarian: DIET_GROUPS.vegetarian,
    meatless: ['meat'],
    'meat free': ['meat'],
    'fish free': ['fish'],
    'shellfish free': ['crustacean', 'mollusc'],
    'gelatin free': ['slaughter-byproduct'],
    'gluten free': ['gluten'],
    gf: ['gluten'],
    'wheat free': ['wheat'],
    'gluten and dairy free': ['gluten', 'dairy'],
    'dairy and gluten free': ['gluten', 'dairy'],
    'dairy free': ['dairy'],
    'milk free': ['dairy'],
    'non dairy': ['dairy'],
    nondairy: ['dairy'],
    // Lactose-free products keep their milk protein.
    'lactose free': [],
    'egg free': ['egg'],
    eggless: ['egg'],
    'nut free': DIET_GROUPS['nut-free'],
    'tree nut free': ['tree-nut'],
    'peanut free': ['peanut'],
    'soy free': ['soy'],
    'sesame free': ['sesame'],
    'celery free': ['celery'],
    'mustard free': ['mustard'],
    'sulphite free': ['sulphite'],
    'alcohol free': ['alcohol'],
    'non alcoholic': ['alcohol'],
  }),
)
const QUALIFIER_VOCABULARY = createWordSet([...QUALIFIER_GROUPS.keys()].join(' '))

const NEGATIONS = createWordSet('non not')

/** Words before which "free" is not a qualifier, as in "eggs free range". */
const FREE_COMPLEMENTS = createWordSet('range run of from')

/** Words besides DESCRIPTORS that may separate a qualifier from its food. */
const MODIFIERS = createWordSet(`
  style friendly certified flavored flavoured plain white brown red green dark light soft hard smoked dried thai italian
  greek old fashioned quick cooking instant steel cut short long crusty frozen store bought ready made rolled block
  baking
`)

const isModifier = word => DESCRIPTORS.has(word) || MODIFIERS.has(word) || /^\d/.test(word)

/** Returns the qualifiers in `tokens`, such as "gluten-free", as `{ startIndex, endIndex, removedGroups }`. */
export function findQualifiers(tokens) {
  return selectLongestRanges(findPhrases(tokens, QUALIFIER_GROUPS, QUALIFIER_VOCABULARY))
    .filter(({ endIndex }) => !FREE_COMPLEMENTS.has(getAdjacentWord(tokens, endIndex - 1, 1)))
    .filter(({ startIndex }) => !NEGATIONS.has(getAdjacentWord(tokens, startIndex, -1)))
    .map(range => ({ ...range, removedGroups: QUALIFIER_GROUPS.get(range.phrase) }))
}

/** Returns the exclusive end index of the noun phrase that follows `qualifier`. */
function findScopeEndIndex(qualifier, ranges, tokens) {
  let index = qualifier.endIndex
  while (getAdjacentWord(tokens, index - 1, 1)) {
    const range = ranges.find(({ startIndex }) => startIndex === index)
    if (!range && !isModifier(tokens[index].word)) break
    index = range?.endIndex ?? index + 1
  }
  return index
}

/**
 * Returns `matches` after `qualifiers`. A qualifier covers only the noun phrase that follows it, so the milk in
 * "vegan butter and milk" stays dairy. The "nut" in "nut-free" is not a food.
 */
export function applyQualifiers(matches, qualifiers, tokens) {
  return qualifiers.reduce((currentMatches, qualifier) => {
    const scope = {
      startIndex: qualifier.startIndex,
      endIndex: findScopeEndIndex(qualifier, [...qualifiers, ...matches], tokens),
    }
    return currentMatches
      .filter(match => !hasOverlap(match, qualifier) || match.endIndex > qualifier.endIndex)
      .map(match => (hasOverlap(match, scope) ? removeGroups(match, qualifier.removedGroups) : match))
  }, matches)
}
