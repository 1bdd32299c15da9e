export const MOODS = ['angry', 'sad', 'stressed', 'tired', 'calm', 'happy', 'elated', 'adventurous']

export const DIETS = ['vegetarian', 'vegan', 'gluten-free', 'dairy-free', 'nut-free']

export const SKILL_LEVELS = ['beginner', 'cook', 'pro']

export const SASS_LEVELS = ['off', 'mild', 'spicy']

export const MEASUREMENT_SYSTEMS = ['metric', 'us']

export const RECIPE_STATUSES = ['suggested', 'liked', 'rejected', 'saved']

/** Ingredient categories, in the order of the shopping list's aisles. */
export const CATEGORIES = [
  'produce',
  'meat-fish',
  'dairy-eggs',
  'bakery',
  'dry-goods',
  'canned',
  'baking',
  'spices',
  'condiments',
  'snacks',
  'frozen',
  'drinks',
  'other',
]
