import { createPantryMatcher } from '../../domain/pantryMatching.js'

const matchBothWays = (nameA, nameB) => [createPantryMatcher([nameA])(nameB), createPantryMatcher([nameB])(nameA)]

describe('createPantryMatcher', () => {
  test.each([
    ['Eggs', 'egg'],
    ['Eggs', 'large eggs'],
    ['cilantro', 'fresh coriander'],
    ['garlic', 'garlic cloves, minced'],
    ['garlic', 'cloves garlic'],
    ['olive oil', 'extra-virgin olive oil'],
    ['cheddar', 'grated cheddar cheese'],
    ['cumin', 'ground cumin'],
    ['chickpeas', 'canned garbanzo beans'],
    ['basil', 'basil leaves'],
    ['Quandong', 'ripe quandongs'],
  ])('matches %j and %j', (nameA, nameB) => {
    expect(matchBothWays(nameA, nameB)).toEqual([true, true])
  })

  test.each([
    ['oat milk', 'milk'],
    ['peanut butter', 'butter'],
    ['vegan butter', 'butter'],
    ['gluten-free pasta', 'pasta'],
    ['sweet potato', 'potato'],
    ['chicken stock', 'chicken'],
    ['chicken thighs', 'chicken breasts'],
    ['ground coriander', 'fresh coriander'],
    ['egg whites', 'egg yolks'],
    ['large', 'small'],
  ])('does not match %j and %j', (nameA, nameB) => {
    expect(matchBothWays(nameA, nameB)).toEqual([false, false])
  })
})
