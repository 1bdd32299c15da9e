import { findConflicts } from '../../domain/restrictions.js'
import { findFoods } from '../support/restrictionFixtures.js'

describe('findConflicts in an ingredient note', () => {
  test.each([
    ['oil', 'or butter', 'dairy', ['butter']],
    ['oat milk', 'or milk', 'dairy', ['milk']],
    ['butter', 'or margarine (vegan)', 'dairy', ['butter', 'margarine']],
    ['butter', 'vegan, if you prefer', 'dairy', ['butter']],
    ['pasta', 'regular/gluten-free', 'gluten', ['pasta']],
    ['cream', 'or a cashew alternative', 'nuts', ['cashew']],
    ['pesto', 'check it is nut-free', 'nuts', []],
    ['oil', 'instead of butter', 'dairy', []],
    ['aquafaba', 'replaces the egg whites', 'egg', []],
    ['coconut aminos', 'a soy sauce alternative', 'gluten', []],
    ['vegan kimchi', 'no shrimp paste or fish sauce', 'seafood', []],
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
    ['Soup with Crusty Bread', 'leeks', 'gluten', ['bread']],
    ['Beans on Toast', 'gluten-free bread', 'gluten', []],
    ['Lazy Vegan Mac and Cheese', 'cashews', 'dairy', []],
    ['Mushroom Carbonara (Vegan)', 'mushrooms', 'egg', []],
    ['Chickpea Omelette', 'gram flour', 'egg', []],
    ['Zucchini Lasagna', 'zucchini', 'gluten', []],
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
    ['Melt the butter.', 'peanut butter', 'dairy', 'butter'],
    ['Top with a fried egg.', 'flax eggs', 'egg', 'egg'],
    ['Drizzle with caramel.', 'apples', 'dairy', 'caramel'],
    ['Serve with or without cheese.', 'rice', 'dairy', 'cheese'],
    ['It is not the same without parmesan.', 'rice', 'dairy', 'parmesan'],
    ['Why not butter it?', 'rice', 'dairy', 'butter'],
    ['Instead of oil use butter.', 'rice', 'dairy', 'butter'],
    ['Use water instead of wine, or milk.', 'rice', 'dairy', 'milk'],
    ['Add beef or tofu and tomatoes.', 'rice', 'meat', 'beef'],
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
    ['Use tamari, not soy sauce.', 'tamari', 'gluten'],
    ['It thickens without any cream.', 'rice', 'dairy'],
    ['Cream butter and sugar.', 'vegan butter', 'dairy'],
    ['Pour in hot broth.', 'vegetable stock', 'meat'],
    ['Mash until it looks like scrambled eggs.', 'tofu', 'egg'],
    ['Bake until brittle.', 'kale', 'nuts'],
    ['Scrape into spaghetti-like strands.', 'squash', 'gluten'],
    ['Roll up like a burrito.', 'rice paper', 'gluten'],
    ['Simmer the ragu.', 'lentils', 'meat'],
    ['Line a cake tin.', 'rice', 'gluten'],
    ['Rub until it resembles fine breadcrumbs.', 'rice flour', 'gluten'],
    ['Pack the rolls into a pan.', 'vine leaves', 'gluten'],
    ['Shape into walnut-sized balls.', 'rice', 'nuts'],
    ['Fish out the bay leaf.', 'rice', 'fish'],
  ])('allows %j with %j listed for %s', (step, name, allergies) => {
    expect(findFoods({ names: [name], step }, { allergies })).toEqual([])
  })
})

describe('findConflicts in a step that repeats the title', () => {
  test.each([
    ['Toss with pesto.', []],
    ['Toss with regular pesto.', ['pesto']],
  ])('reads %j under "Nut-Free Pesto" as %j', (step, expected) => {
    expect(findFoods({ title: 'Nut-Free Pesto', names: ['basil'], step }, { allergies: 'nuts' })).toEqual(expected)
  })
})

test.each([
  [{ name: 'shop-bought', unit: 'jar', sectionTitle: 'Peanut sauce' }, 'peanuts'],
  [{ name: 'beaten', unit: 'eggs' }, 'eggs'],
  [{ name: 'plant-based milk' }, 'tree nuts'],
])('findConflicts finds that the ingredient %j has %s', (ingredient, allergies) => {
  expect(findConflicts({ ingredients: [ingredient] }, { allergies })).toMatchObject([{ restriction: allergies }])
})
