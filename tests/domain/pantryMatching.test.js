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
    ['rice', 'basmati rice'],
    ['onions', 'red onion'],
    ['eggs', 'egg yolks'],
    ['pasta', 'penne'],
  ])('lets %j cover %j, and not the reverse', (generalName, varietyName) => {
    expect(matchBothWays(generalName, varietyName)).toEqual([true, false])
  })

  test.each([
    ['rice flour', 'flour'],
    ['cream cheese', 'cheese'],
    ['spring onions', 'onions'],
    ['gluten-free penne', 'pasta'],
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
