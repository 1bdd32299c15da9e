export const DIET_LABELS = {
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
  'gluten-free': 'Gluten-free',
  'dairy-free': 'Dairy-free',
  'nut-free': 'Nut-free',
}

export const SKILL_LABELS = { beginner: 'Beginner', cook: 'Cook', pro: 'Pro' }

export const SASS_LABELS = { off: 'Off', mild: 'Mild', spicy: 'Spicy' }

export const DIFFICULTY_LABELS = { 1: 'Easy', 2: 'Medium', 3: 'Ambitious' }

/** Converts a table of labels to the `options` of a `SegmentedControl`. */
export function createOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }))
}
