import { NEUTRAL_ILLUSTRATION } from '../../domain/illustrations.js'
import { getIngredientCategory, getIngredientIllustration, getIngredientKey } from '../../domain/ingredientCatalog.js'

describe('getIngredientCategory', () => {
  test.each([
    ['Jalapeños', 'produce'],
    ['peppers', 'produce'],
    ['garlic cloves', 'produce'],
    ['juice of 1 lemon', 'produce'],
    ['fresh oregano', 'produce'],
    ['celery ribs', 'produce'],
    ['ground beef', 'meat-fish'],
    ['bone-in, skin-on chicken thighs', 'meat-fish'],
    ['fresh tuna', 'meat-fish'],
    ['crème fraîche', 'dairy-eggs'],
    ['feta crumbles', 'dairy-eggs'],
    ['sourdough bread', 'bakery'],
    ['dried chickpeas', 'dry-goods'],
    ['tinned peaches', 'canned'],
    ['tuna in olive oil', 'canned'],
    ['chicken or vegetable stock', 'canned'],
    ['almond extract', 'baking'],
    ['cream of tartar', 'baking'],
    ['pepper', 'spices'],
    ['dried thyme', 'spices'],
    ['ground ginger', 'spices'],
    ['walnut oil', 'condiments'],
    ['pickled onions', 'condiments'],
    ['salt and vinegar crisps', 'snacks'],
    ['frozen spinach', 'frozen'],
    ['dry white wine', 'drinks'],
    ['orange squash', 'drinks'],
    ['energy drinks', 'drinks'],
    ['chewing gum', 'snacks'],
    ['diced green chiles', 'canned'],
    ['coffee filters', 'other'],
    ['chicken cat food', 'other'],
    ['toilet roll', 'other'],
    ['constructor', 'other'],
    ['', 'other'],
  ])('assigns %j to %s', (name, expected) => {
    expect(getIngredientCategory(name)).toBe(expected)
  })
})

describe('getIngredientIllustration', () => {
  test.each([
    ['Lemons', 'lemon'],
    ['lemon wedges, to serve', 'lemon'],
    ['salmon steaks', 'fish'],
    ['cheddar cheese', 'cheese'],
    ['sweet potatoes', 'sweet-potato'],
    ['aubergine', 'eggplant'],
  ])('depicts %j as %s', (name, expected) => {
    expect(getIngredientIllustration(name)).toBe(expected)
  })

  test.each(['black pepper', 'Dijon mustard'])('depicts %j as an unlabelled jar', name => {
    expect(getIngredientIllustration(name)).toBe('jar')
  })

  test.each(['lime', 'courgette', 'raspberries', 'chicken stock', 'lemon myrtle', ''])(
    'depicts no other food for %j',
    name => {
      expect(getIngredientIllustration(name)).toBe(NEUTRAL_ILLUSTRATION)
    },
  )
})

describe('getIngredientKey', () => {
  test.each([
    ['Limes', 'lime'],
    ['Crème-Fraîche', 'creme fraiche'],
    ['bay leaves', 'bay leaf'],
    ['tomatoes', 'tomato'],
    ['chillies', 'chile'],
    ['brownies', 'brownie'],
    ['quandongs', 'quandong'],
  ])('is equal for %j and %j', (nameA, nameB) => {
    expect(getIngredientKey(nameA)).toBe(getIngredientKey(nameB))
  })

  test.each([
    ['red onion', 'onion'],
    ['豆腐', '花生'],
    ['🍋', '🥕'],
  ])('differs for %j and %j', (nameA, nameB) => {
    expect(getIngredientKey(nameA)).not.toBe(getIngredientKey(nameB))
  })
})
