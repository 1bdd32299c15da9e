import { getDishIllustration } from '../../domain/dishIllustration.js'
import { DEFAULT_DISH_ILLUSTRATION } from '../../domain/illustrations.js'

describe('getDishIllustration', () => {
  test.each([
    ['Fish Tacos with Slaw', 'taco'],
    ['Chicken Tikka Masala', 'curry'],
    ['Pasta Salad', 'salad'],
    ['Roast Chicken with Bread Sauce', 'chicken'],
    ['Salmon and Broccoli', 'fish'],
    ['Chicken Noodle Soup', 'noodles'],
    ['Crème Brûlée', 'custard'],
    ['Baked Sweet Potatoes', 'sweet-potato'],
    ['Loaded Fries', 'fries'],
    ['Tofu with Noodles', 'noodles'],
  ])('depicts %j as %s', (title, expected) => {
    expect(getDishIllustration(title)).toBe(expected)
  })

  test.each(['Grandma’s Special', ''])('returns the default for %j', title => {
    expect(getDishIllustration(title)).toBe(DEFAULT_DISH_ILLUSTRATION)
  })
})
