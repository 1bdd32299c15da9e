import { detectStepMinutes, parseTimeField } from '../../../domain/recipeText/durations.js'

describe('detectStepMinutes', () => {
  test.each([
    ['Simmer for 20 minutes.', 20],
    ['Bake at 350°F for 30 min. or until hot.', 30],
    ['Cook 2 more minutes.', 2],
    ['Rest for ten minutes.', 10],
    ['Give it a 15-minute rest.', 15],
    ['Braise for 1 hour and 45 minutes.', 105],
    ['Braise for 1 1/2 hours.', 90],
    ['Braise for 1-1/2 hours.', 90],
    ['Braise for 1½ hours.', 90],
    ['Braise for 1,5 hours.', 90],
    ['Braise for an hour and a half.', 90],
    ['Chill for half an hour.', 30],
    ['Chill for an hour.', 60],
    ['Blend for 120 seconds.', 2],
  ])('reads %j as %d', (text, expected) => {
    expect(detectStepMinutes(text)).toBe(expected)
  })

  test.each(['Bake 20 - 25 minutes.', 'Bake 20–25 mins.', 'Bake for 20 to 25 minutes.'])(
    'takes the lower bound of %j',
    text => {
      expect(detectStepMinutes(text)).toBe(20)
    },
  )

  test('takes the cooking time and not the interval', () => {
    expect(detectStepMinutes('Bake, basting every fifteen minutes, for 1 hour.')).toBe(60)
  })

  test.each(['Add 2 minced shallots.', 'Add 3 handfuls.', 'Fry for 30 seconds.', 'Steep for 12 hours.'])(
    'finds no timer in %j',
    text => {
      expect(detectStepMinutes(text)).toBeNull()
    },
  )
})

describe('parseTimeField', () => {
  test.each([
    ['1 hr, 30 min', 90],
    ['1h 30m', 90],
    ['1 hour hr 30 minutes mins', 90],
    ['1h30', 90],
    ['1:30', 90],
    ['22m', 22],
    ['45', 45],
    ['12 hours', 720],
    ['overnight', 0],
    ['', 0],
  ])('reads %j as %d', (text, expected) => {
    expect(parseTimeField(text)).toBe(expected)
  })
})
