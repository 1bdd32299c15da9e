import { findConflicts, getSupportedDietTags } from '../../domain/restrictions.js'
import { buildRecipe, findFoods } from '../support/restrictionFixtures.js'

/** Expands `{ key: [a, b] }` to the rows `[key, a]` and `[key, b]`. */
const createRows = table => Object.entries(table).flatMap(([key, names]) => names.map(name => [key, name]))

describe('findConflicts with an allergy', () => {
  test.each(
    createRows({
      gluten: ['soy sauce', 'semolina', 'pearl barley', 'orecchiette', 'panko', 'lager', 'wheat-free bread'],
      coeliac: ['plain flour', 'pork sausages', 'chicken stock cube', 'vegan mince', 'tabbouleh'],
      wheat: ['couscous', 'spelt'],
      dairy: ['ghee', 'lactose-free milk', 'Crème Fraîche', 'pesto', 'goat’s cheese', 'coconut ice cream'],
      'lactose intolerant': ['butter'],
      diary: ['cheddar', 'cheesy nachos'],
      egg: ['mayonnaise', 'EGGS', 'eggs free range', 'meringues', 'fresh fettuccine'],
      peanut: ['peanuts', 'satay sauce', 'groundnut oil', 'mixed nuts', 'PB'],
      nuts: ['pesto', 'marzipan', 'almond milk', 'peanut butter', 'vegan pesto'],
      'tree nuts': ['pesto', 'Nutella', 'vegan cheese', 'Waldorf salad'],
      soy: ['tofu', 'soya milk', 'gluten-free soy sauce'],
      fish: ['Worcestershire sauce', 'anchovies', 'dashi', 'lionfish', 'skinless fillets'],
      shellfish: ['prawns', 'oyster sauce', 'Thai red curry paste'],
      crustaceans: ['crabmeat', 'laksa'],
      molluscs: ['calamari'],
      sesame: ['tahini', 'hummus', 'houmous', 'seeded bread', 'za’atar'],
      celery: ['celeriac', 'ketchup', 'vegetable stock'],
      mustard: ['Dijon', 'mayonnaise'],
      lupin: ['lupin flour'],
      sulfites: ['white wine', 'glacé cherries', 'dried figs'],
      seeds: ['tahini'],
      cheese: ['pesto'],
      kiwi: ['kiwifruit'],
      cilantro: ['fresh coriander'],
      coriander: ['cilantro'],
      mushrooms: ['dried porcini'],
      tomato: ['ketchup', 'passata'],
      almonds: ['marzipan', 'chopped nuts'],
      pork: ['pancetta'],
      citrus: ['clementines'],
      quandong: ['dried quandongs'],
    }),
  )('%j excludes %j', (allergies, name) => {
    expect(findFoods({ names: [name] }, { allergies })).toEqual([name])
  })

  test.each(
    createRows({
      egg: ['eggplant', 'vegan mayonnaise', 'flax eggs', 'egg-free tagliatelle'],
      nuts: ['nutmeg', 'butternut squash', 'coconut milk', 'water chestnuts', 'chestnut mushrooms', 'nut-free pesto'],
      peanut: ['pecan nuts'],
      'tree nuts': ['peanuts', 'nut-free vegan cheese'],
      gluten: [
        'buckwheat',
        'gluten-free pasta',
        'pasta (gluten-free)',
        'brown rice flour',
        'chickpea penne',
        'ginger ale',
        'tamari (not soy sauce)',
        'gluten-free 1:1 baking flour',
        'gluten-free old-fashioned oats',
        'chorizo sausage',
      ],
      wheat: ['barley'],
      dairy: [
        'coconut milk',
        'almond milk',
        'macadamia milk',
        'cream of tartar',
        'vegan butter',
        'butter beans',
        'peanut butter',
        'non-dairy cream cheese',
        'dairy-free 70% dark chocolate',
        'plant butter',
        'oat-based cream',
      ],
      shellfish: ['oyster mushrooms', 'oyster or shiitake mushrooms', 'crab apples'],
      oysters: ['oyster mushrooms'],
      potato: ['sweet potatoes'],
      almonds: ['walnuts'],
      'I am allergic to, and ; a': ['salt and pepper, to taste'],
    }),
  )('%j allows %j', (allergies, name) => {
    expect(findFoods({ names: [name] }, { allergies })).toEqual([])
  })

  test.each([
    'butter or vegan butter',
    'vegan butter or butter',
    'vegan butter and milk',
    'non-vegan butter',
    'whole or oat milk',
    'coconut, milk',
    'milk (dairy/non-dairy)',
    'butter (vegan: oil)',
    'butter or drained beans',
  ])('reports the dairy beside a substitute in %j', name => {
    expect(findFoods({ names: [name] }, { allergies: 'dairy' })).toEqual([name])
  })
})

describe('findConflicts with a diet', () => {
  test.each(
    createRows({
      vegetarian: ['gelatin', 'fish sauce', 'chicken stock', 'stock', 'lardons', 'parmesan', 'bones', 'bierwurst'],
      vegan: ['honey', 'eggs', 'ghee', 'squid', 'vegetarian parmesan'],
      'gluten-free': ['soy sauce', 'rolled oats'],
      'dairy-free': ['paneer'],
      'nut-free': ['peanuts', 'pine nuts'],
    }),
  )('%j excludes %j', (diet, name) => {
    expect(findFoods({ names: [name] }, { diets: [diet] })).toEqual([name])
  })

  test.each(
    createRows({
      vegetarian: ['honey', 'duck eggs', 'goat cheese', 'vegetarian sausages', 'vegetarian parmesan'],
      vegan: [
        'kidney beans',
        'beef tomatoes',
        'celery ribs',
        'cauliflower steaks',
        'kale, ribs removed',
        'dark roast coffee',
        'tempeh bacon',
        'cashew parmesan',
        'aquafaba mayo',
        'vegetable stock',
      ],
    }),
  )('%j allows %j', (diet, name) => {
    expect(findFoods({ names: [name] }, { diets: [diet] })).toEqual([])
  })
})

describe('findConflicts result', () => {
  test('names the food and each restriction that excludes it', () => {
    expect(
      findConflicts(buildRecipe({ names: ['pesto'] }), { allergies: 'dairy, tree nuts', diets: ['vegan'] }),
    ).toEqual([
      { food: 'pesto', restriction: 'dairy' },
      { food: 'pesto', restriction: 'tree nuts' },
      { food: 'pesto', restriction: 'vegan' },
    ])
  })

  test('reports a food once when the title and a step repeat it', () => {
    const fields = { title: 'Peanut Rice', names: ['roasted peanuts'], step: 'Chop the peanuts.' }
    expect(findFoods(fields, { allergies: 'peanut' })).toEqual(['roasted peanuts'])
  })

  test('is empty without restrictions', () => {
    expect(findFoods({ names: ['pesto'] }, { allergies: '', diets: [] })).toEqual([])
  })
})

describe('getSupportedDietTags', () => {
  test('removes the tags that an ingredient contradicts', () => {
    const recipe = buildRecipe({
      names: ['honey', 'couscous'],
      dietTags: ['vegan', 'vegetarian', 'gluten-free', 'nut-free'],
    })
    expect(getSupportedDietTags(recipe)).toEqual(['vegetarian', 'nut-free'])
  })

  test('adds no tag to a recipe without dietTags', () => {
    expect(getSupportedDietTags(buildRecipe({}))).toEqual([])
  })
})
