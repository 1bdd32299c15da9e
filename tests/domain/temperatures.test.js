import { convertTemperatures } from '../../domain/temperatures.js'

describe('convertTemperatures', () => {
  test.each([
    ['Heat the oven to 180 °C.', 'us', 'Heat the oven to 350 °F.'],
    ['Bake at 200C', 'us', 'Bake at 400 °F'],
    ['Bake at 220 degrees Celsius', 'us', 'Bake at 425 °F'],
    ['Bake at 180–200℃', 'us', 'Bake at 350–400 °F'],
    ['Bake at 350°F', 'metric', 'Bake at 180 °C'],
    ['Bake at 425 degrees F.', 'metric', 'Bake at 220 °C.'],
  ])('rounds the oven setting in %j to the %s dial', (text, measurementSystem, expected) => {
    expect(convertTemperatures(text, measurementSystem)).toBe(expected)
  })

  test.each([
    ['74 °C', 'us', '165 °F'],
    ['71 °C', 'us', '160 °F'],
    ['63 °C', 'us', '145 °F'],
    ['118 °C', 'us', '244 °F'],
    ['-18 °C', 'us', '0 °F'],
    ['165 °F', 'metric', '74 °C'],
    ['160 °F', 'metric', '71 °C'],
    ['155 °F', 'metric', '69 °C'],
    ['145 °F', 'metric', '63 °C'],
  ])('converts the thermometer reading %j to the %s degree', (text, measurementSystem, expected) => {
    expect(convertTemperatures(text, measurementSystem)).toBe(expected)
  })

  test('converts every temperature in the text', () => {
    expect(convertTemperatures('Roast at 220 °C to 74 °C inside.', 'us')).toBe('Roast at 425 °F to 165 °F inside.')
  })

  test('converts a single temperature beside one that is given in both scales', () => {
    expect(convertTemperatures('Roast at 200 °C (400 °F) to 74 °C.', 'us')).toBe('Roast at 200 °C (400 °F) to 165 °F.')
  })

  test.each([
    ['Bake at 180 °C.', null],
    ['Bake at 180°C.', 'metric'],
    ['Bake at 180 °C (350 °F).', 'us'],
    ['Bake at 180 °C (350 °F).', 'metric'],
    ['Bake at 200C/180C fan/400F/gas 6.', 'us'],
    ['Cook to 165°F or 74°C.', 'us'],
    ['Add 2 C flour and 100 cherries.', 'us'],
    ['Rotate the tin 180 degrees for even color.', 'metric'],
  ])('leaves %j unchanged for the system %p', (text, measurementSystem) => {
    expect(convertTemperatures(text, measurementSystem)).toBe(text)
  })
})
