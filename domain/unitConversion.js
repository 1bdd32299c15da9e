import { findUnit } from './units.js'

/**
 * The graduations of scales, jugs, cups and spoons, from coarsest to finest. Each is used from `minimum` upward, in
 * multiples of `step`. `tolerance` is the relative rounding error above which a finer graduation is tried.
 */
const TARGET_SYSTEMS = {
  metric: {
    tolerance: 0.02,
    mass: [
      { unit: 'kg', step: 0.05, minimum: 1 },
      { unit: 'g', step: 25, minimum: 100 },
      { unit: 'g', step: 5, minimum: 10 },
      { unit: 'g', step: 1, minimum: 1 },
    ],
    volume: [
      { unit: 'l', step: 0.05, minimum: 1 },
      { unit: 'ml', step: 10, minimum: 10 },
      { unit: 'ml', step: 5, minimum: 5 },
      { unit: 'ml', step: 1, minimum: 1 },
    ],
  },
  us: {
    tolerance: 0.06,
    mass: [
      { unit: 'lb', step: 1 / 4, minimum: 1 },
      { unit: 'oz', step: 1, minimum: 1 },
      { unit: 'oz', step: 1 / 2, minimum: 1 / 2 },
      { unit: 'oz', step: 1 / 4, minimum: 1 / 4 },
      { unit: 'oz', step: 1 / 8, minimum: 1 / 4 },
    ],
    volume: [
      { unit: 'cup', step: 1 / 4, minimum: 1 / 4 },
      { unit: 'cup', step: 1 / 3, minimum: 1 / 3 },
      { unit: 'fl oz', step: 1, minimum: 3 },
      { unit: 'fl oz', step: 1 / 2, minimum: 3 },
      { unit: 'tbsp', step: 1 / 2, minimum: 1 },
      { unit: 'tsp', step: 1 / 4, minimum: 1 / 4 },
      { unit: 'tsp', step: 1 / 8, minimum: 1 / 8 },
    ],
  },
}

function roundToGraduation(baseValues, { unit, step, minimum }) {
  const exactValues = baseValues.map(value => value / findUnit(unit).size)
  const values = exactValues.map(value => Math.round(value / step) * step)
  const relativeError = Math.max(...values.map((value, index) => Math.abs(value / exactValues[index] - 1)))
  return { values, unit, relativeError, isMeasurable: values[0] >= minimum }
}

/**
 * Converts a mass or volume to amounts that a cook can measure in `measurementSystem`.
 *
 * @param values One quantity, or the ascending bounds of a range, in `unit`.
 * @returns `{ values, unit }`, or `null` if the amount needs no conversion or is too small to measure after one.
 */
export function convertAmount(values, unit, measurementSystem) {
  const source = findUnit(unit)
  if (!measurementSystem || !source?.system || source.system === measurementSystem) return null

  const target = TARGET_SYSTEMS[measurementSystem]
  const baseValues = values.map(value => value * source.size)
  const candidates = target[source.kind]
    .map(graduation => roundToGraduation(baseValues, graduation))
    .filter(candidate => candidate.isMeasurable)
  const result = candidates.find(candidate => candidate.relativeError <= target.tolerance) ?? candidates.pop()
  return result ? { values: result.values, unit: result.unit } : null
}
