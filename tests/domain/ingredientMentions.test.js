import { findIngredientMentions } from '../../domain/ingredientMentions.js'

function describeMentions(stepText, names) {
  const ingredients = names.map(name => ({ name }))
  return findIngredientMentions(stepText, ingredients).map(
    ({ start, end, ingredient }) => `${stepText.slice(start, end)}: ${ingredient.name}`,
  )
}

describe('findIngredientMentions', () => {
  test.each([
    ['Brown the beef and onions.', ['white onion', 'minced beef'], ['beef: minced beef', 'onions: white onion']],
    ['Season with pepper.', ['red bell pepper', 'black pepper'], ['pepper: black pepper']],
    ['Add the salt and pepper.', ['red bell pepper', 'black pepper'], ['pepper: black pepper']],
    ['Add the peppers.', ['black pepper', 'red bell pepper'], ['peppers: red bell pepper']],
    ['Slice the pepper.', ['black pepper', 'red bell pepper'], ['pepper: red bell pepper']],
    ['Fry the onion and pepper.', ['red bell pepper'], ['pepper: red bell pepper']],
    ['Sear the chicken.', ['chicken stock', 'chicken thighs'], ['chicken: chicken thighs']],
    ['Add the sesame oil.', ['olive oil', 'sesame oil'], ['sesame oil: sesame oil']],
    ['Melt the butter.', ['peanut butter', 'unsalted butter'], ['butter: unsalted butter']],
    ['Drain the pasta.', ['penne'], ['pasta: penne']],
    ['Top with cilantro.', ['fresh coriander'], ['cilantro: fresh coriander']],
    ['🔥 Sauté the JALAPEÑOS!', ['jalapeno'], ['JALAPEÑOS: jalapeno']],
  ])('resolves %j with %j', (stepText, names, expected) => {
    expect(describeMentions(stepText, names)).toEqual(expected)
  })

  test.each([
    ['Season with salt and pepper.', 'red bell pepper'],
    ['Stir in the peanut butter.', 'butter'],
    ['Toast the cumin.', 'toast'],
    ['Slice thinly.', 'lemon slices'],
    ['Roast the eggplant.', 'egg'],
    ['', 'egg'],
  ])('finds no mention in %j of %j', (stepText, name) => {
    expect(describeMentions(stepText, [name])).toEqual([])
  })
})
