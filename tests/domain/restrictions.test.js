import { findConflicts, getSupportedDietTags } from '../../domain/restrictions.js'

function buildRecipe({ title = 'Dinner', names = ['rice'], note = '', step = 'Serve.', dietTags }) {
  return { title, ingredients: names.map(name => ({ name, note })), steps: [{ text: step }], dietTags }
}

const findFoods = (fields, restrictions) => findConflicts(buildRecipe(fields), restrictions).map(({ food }) => food)

/** Expands `{ key: [a, b] }` to the rows `[key, a]` and `[key, b]`. */
const createRows = table => Object.entries(table).flatMap(([key, names]) => names.map(name => [key, name]))

describe('findConflicts with an allergy', () => {
  test.each(
    createRows({
      gluten: ['soy sauce', 'semolina', 'pearl barley', 'orecchiette', 'panko', 'lager', 'wheat-free bread'],
      coeliac: ['plain flour'],
      wheat: ['couscous', 'spelt'],
      dairy: ['ghee', 'lactose-free milk', 'Crème Fraîche', 'pesto', 'goat’s cheese', 'coconut ice cream'],
      'lactose intolerant': ['butter'],
      diary: ['cheddar'],
      egg: ['mayonnaise', 'EGGS', 'eggs free range', 'meringues'],
      peanut: ['peanuts', 'satay sauce', 'groundnut oil', 'mixed nuts'],
      nuts: ['pesto', 'marzipan', 'almond milk', 'peanut butter', 'vegan pesto'],
      'tree nuts': ['pesto', 'Nutella'],
      soy: ['tofu', 'soya milk', 'gluten-free soy sauce'],
      fish: ['Worcestershire sauce', 'anchovies', 'dashi', 'lionfish', 'skinless fillets'],
      shellfish: ['prawns', 'oyster sauce', 'Thai red curry paste'],
      crustaceans: ['crabmeat'],
      molluscs: ['calamari'],
      sesame: ['tahini', 'hummus', 'houmous', 'za’atar'],
      celery: ['celeriac', 'vegetable stock'],
      mustard: ['Dijon'],
      lupin: ['lupin flour'],
      sulfites: ['white wine'],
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
      'tree nuts': ['peanuts'],
      gluten: [
        'buckwheat',
        'gluten-free pasta',
        'pasta (gluten-free)',
        'brown rice flour',
        'chickpea penne',
        'ginger ale',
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
        'vegetable stock',
      ],
    }),
  )('%j allows %j', (diet, name) => {
    expect(findFoods({ names: [name] }, { diets: [diet] })).toEqual([])
  })
})

describe('findConflicts in an ingredient note', () => {
  test.each([
    ['oil', 'or butter', 'dairy', ['butter']],
    ['oat milk', 'or milk', 'dairy', ['milk']],
    ['pasta', 'certified gluten-free', 'gluten', []],
    ['pasta', 'gluten-free if needed', 'gluten', ['pasta']],
  ])('reads %j with the note %j for %s as %j', (name, note, allergies, expected) => {
    expect(findFoods({ names: [name], note }, { allergies })).toEqual(expected)
  })
})

describe('findConflicts in a title', () => {
  test.each([
    ['Peanut Noodles', 'rice', 'peanut', ['peanut']],
    ['Crab Cakes', 'potatoes', 'shellfish', ['crab']],
    ['Vegan Chili with Bacon', 'beans', 'meat', ['bacon']],
    ['Banana Pancakes', 'rice flour', 'gluten', []],
    ['Lemon Pasta', 'gluten-free penne', 'gluten', []],
    ['Vegan Mac and Cheese', 'cashews', 'dairy', []],
  ])('reads %j with %j listed for %s as %j', (title, name, allergies, expected) => {
    expect(findFoods({ title, names: [name] }, { allergies })).toEqual(expected)
  })
})

describe('findConflicts in a step', () => {
  test.each([
    ['Grease the tin with butter.', 'rice', 'dairy', 'butter'],
    ['Grease the tin with butter.', 'peanut butter', 'dairy', 'butter'],
    ['Butter the tin.', 'peanut butter', 'dairy', 'butter'],
    ['Fry in butter.', 'peanut butter', 'dairy', 'butter'],
    ['Melt the butter.', 'butter beans', 'dairy', 'butter'],
    ['Whip the cream.', 'cream of tartar', 'dairy', 'cream'],
    ['Add ordinary milk.', 'oat milk', 'dairy', 'milk'],
    ['Melt the vegan butter then add milk.', 'vegan butter', 'dairy', 'milk'],
    ['Serve with salad and toast.', 'rice', 'gluten', 'toast'],
    ['Serve with rolls.', 'rice', 'gluten', 'rolls'],
  ])('reports %j with %j listed for %s', (step, name, allergies, expectedFood) => {
    expect(findFoods({ names: [name], step }, { allergies })).toEqual([expectedFood])
  })

  test.each([
    ['Add the milk.', 'oat milk', 'dairy'],
    ['Pour in milk.', 'coconut milk', 'dairy'],
    ['Grease the tin with butter.', 'vegan butter', 'dairy'],
    ['Cream the butter and sugar.', 'vegan butter', 'dairy'],
    ['Drain the pasta.', 'gluten-free penne', 'gluten'],
    ['Add the soy.', 'gluten-free soy sauce', 'gluten'],
    ['Toast the cumin, then roll into balls.', 'rice', 'gluten'],
    ['Line a cake tin.', 'rice', 'gluten'],
    ['Rub until it resembles fine breadcrumbs.', 'rice flour', 'gluten'],
    ['Pack the rolls into a pan.', 'vine leaves', 'gluten'],
    ['Shape into walnut-sized balls.', 'rice', 'nuts'],
    ['Fish out the bay leaf.', 'rice', 'fish'],
  ])('allows %j with %j listed for %s', (step, name, allergies) => {
    expect(findFoods({ names: [name], step }, { allergies })).toEqual([])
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
