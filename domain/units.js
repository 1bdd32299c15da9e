import pluralize from 'pluralize'

/**
 * Units of mass and volume. `size` is in grams or milliliters. Spoons have no `system`, because both systems use them.
 * A unit without `plural` is a symbol and does not inflect.
 */
const MEASURE_UNITS = [
  { name: 'mg', kind: 'mass', system: 'metric', size: 0.001, aliases: ['milligram'] },
  { name: 'g', kind: 'mass', system: 'metric', size: 1, aliases: ['gram', 'gramme', 'gr', 'gm'] },
  { name: 'kg', kind: 'mass', system: 'metric', size: 1000, aliases: ['kilogram', 'kilogramme', 'kilo'] },
  { name: 'oz', kind: 'mass', system: 'us', size: 28.35, aliases: ['ounce'] },
  { name: 'lb', kind: 'mass', system: 'us', size: 453.6, aliases: ['pound'] },
  { name: 'ml', kind: 'volume', system: 'metric', size: 1, aliases: ['milliliter', 'millilitre', 'cc'] },
  { name: 'cl', kind: 'volume', system: 'metric', size: 10, aliases: ['centiliter', 'centilitre'] },
  { name: 'dl', kind: 'volume', system: 'metric', size: 100, aliases: ['deciliter', 'decilitre'] },
  { name: 'l', kind: 'volume', system: 'metric', size: 1000, aliases: ['liter', 'litre', 'ltr', 'lt'] },
  { name: 'tsp', kind: 'volume', size: 5, aliases: ['teaspoon', 'teaspoonful', 'tspn', 't'] },
  { name: 'dessertspoon', plural: 'dessertspoons', kind: 'volume', size: 10, aliases: ['dsp'] },
  { name: 'tbsp', kind: 'volume', size: 15, aliases: ['tablespoon', 'tablespoonful', 'tblsp', 'tbl', 'tb'] },
  { name: 'fl oz', kind: 'volume', system: 'us', size: 30, aliases: ['fluid ounce', 'fluid oz', 'fl ounce', 'floz'] },
  { name: 'cup', plural: 'cups', kind: 'volume', system: 'us', size: 240, aliases: ['c', 'cupful'] },
  { name: 'pint', plural: 'pints', kind: 'volume', system: 'us', size: 473, aliases: ['pt'] },
  { name: 'quart', plural: 'quarts', kind: 'volume', system: 'us', size: 946, aliases: ['qt'] },
  { name: 'gallon', plural: 'gallons', kind: 'volume', system: 'us', size: 3785, aliases: ['gal'] },
]

const LENGTH_UNITS = [
  { name: 'mm', kind: 'length', aliases: ['millimeter', 'millimetre'] },
  { name: 'cm', kind: 'length', aliases: ['centimeter', 'centimetre'] },
  { name: 'inch', plural: 'inches', kind: 'length', aliases: [] },
]

/** Each entry is a unit name followed by its aliases, separated by slashes. */
const defineWordUnits = (kind, entries) =>
  entries.split(/\s+/).map(entry => {
    const [name, ...aliases] = entry.split('/')
    return { name, plural: pluralize.plural(name), kind, aliases }
  })

const COUNT_UNITS = defineWordUnits(
  'count',
  `bag ball bar block bottle box bulb bunch bundle can carton clove container cube drop ear envelope fillet glass head
   jar leaf link loaf mug pack/pk package/pkg packet/pkt piece/pc pot pouch punnet rack rasher rib sachet scoop sheet
   shot slab slice sprig square stalk stick strip tin tub tube wedge`,
)

const APPROXIMATE_UNITS = defineWordUnits('approximate', 'dash dollop glug handful knob pinch splash spoonful')

const UNITS = [...MEASURE_UNITS, ...LENGTH_UNITS, ...COUNT_UNITS, ...APPROXIMATE_UNITS]

const getSpellings = ({ name, plural = `${name}s`, aliases }) => [
  name,
  plural,
  ...aliases.flatMap(alias => [alias, `${alias}s`]),
]

const UNITS_BY_SPELLING = new Map(UNITS.flatMap(unit => getSpellings(unit).map(spelling => [spelling, unit])))

/** The canonical name of every unit. */
export const UNIT_NAMES = UNITS.map(unit => unit.name)

/** Returns the unit table's entry for any spelling of a unit ("Tbsp.", "grams"), or `undefined`. */
export function findUnit(text) {
  const spelling = text.replace(/[.\s]+/g, ' ').trim()
  // Recipes distinguish "T" (tablespoon) from "t" (teaspoon) by case alone.
  return UNITS_BY_SPELLING.get(spelling === 'T' ? 'tbsp' : spelling.toLowerCase())
}

/** Returns the canonical singular name of a unit: "Teaspoons" becomes "tsp". Unknown text is only trimmed. */
export function normalizeUnit(text) {
  return findUnit(text)?.name ?? text.trim()
}

export function isMetricUnit(unit) {
  return findUnit(unit)?.system === 'metric'
}

/** Returns whether `unit` is an amount without a number, as "pinch" and "bunch" are and "g" is not. */
export function isPortionUnit(unit) {
  const kind = findUnit(unit)?.kind
  return kind === 'count' || kind === 'approximate'
}

/** Returns `unit` in the grammatical number of `quantity`. An unknown unit is only trimmed. */
export function formatUnit(unit, quantity) {
  const definition = findUnit(unit)
  if (!definition) return unit.trim()
  return quantity > 1 && definition.plural ? definition.plural : definition.name
}
