/** A food in the group on the left is also in the group on the right. */
export const PARENT_GROUPS = {
  wheat: 'gluten',
  beef: 'red-meat',
  pork: 'red-meat',
  lamb: 'red-meat',
  'red-meat': 'meat',
  poultry: 'meat',
}

const NON_VEGETARIAN_GROUPS = ['meat', 'fish', 'crustacean', 'mollusc', 'slaughter-byproduct', 'animal-rennet']

/** The groups that each of DIETS excludes. */
export const DIET_GROUPS = {
  vegetarian: NON_VEGETARIAN_GROUPS,
  vegan: [...NON_VEGETARIAN_GROUPS, 'dairy', 'egg', 'insect-product'],
  'gluten-free': ['gluten'],
  'dairy-free': ['dairy'],
  'nut-free': ['tree-nut', 'peanut'],
}

/** The valid values of a catalog entry's `contains`. */
export const FOOD_GROUPS = [
  ...new Set([...Object.keys(PARENT_GROUPS), ...Object.values(DIET_GROUPS).flat()]),
  'soy',
  'sesame',
  'celery',
  'mustard',
  'lupin',
  'sulphite',
  'alcohol',
]

/** Returns whether `group` or one of its ancestors is in `groups`. */
export function isWithinGroups(group, groups) {
  return groups.includes(group) || (group in PARENT_GROUPS && isWithinGroups(PARENT_GROUPS[group], groups))
}
