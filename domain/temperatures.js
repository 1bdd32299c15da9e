const NUMBER = '\\d{1,3}(?:[.,]\\d)?'
const DEGREE_MARKER = ' ?[°º˚] ?| ?[Dd]eg(?:rees?|\\.)? '
const SCALE = '[Cc]elsius|[Cc]entigrade|[Ff]ahrenheit|[CFcf℃℉]'
const TEMPERATURE = new RegExp(
  `(\\B[-−])?\\b(${NUMBER})(?:( ?[-–] ?| to | and )(${NUMBER}))?(${DEGREE_MARKER}| ?)(${SCALE})(?![A-Za-zÀ-ÿ])`,
  'g',
)

/** Below this value, a number with a bare letter is not read as a temperature: "2 C flour" is two cups. */
const MIN_UNMARKED_DEGREES = 40

/** The largest distance, in characters, between the two scales of one temperature: "200C/180C fan/gas 6/400F". */
const MAX_EQUIVALENT_DISTANCE = 40

/** The largest difference between the two scales of one temperature. A fan oven is set 20 °C below the other value. */
const OVEN_TOLERANCE_CELSIUS = 30
const THERMOMETER_TOLERANCE_CELSIUS = 3
const BOILING_POINT_CELSIUS = 100

const getCelsius = fahrenheit => ((fahrenheit - 32) * 5) / 9
const roundToMultiple = (value, step) => Math.round(value / step) * step

function convertToFahrenheit(celsius) {
  const isOvenSetting = celsius >= 120 && celsius % 5 === 0
  return roundToMultiple((celsius * 9) / 5 + 32, isOvenSetting ? 25 : 1)
}

function convertToCelsius(fahrenheit) {
  const isOvenSetting = fahrenheit >= 225 && fahrenheit % 25 === 0
  if (isOvenSetting) return roundToMultiple(getCelsius(fahrenheit), 10)
  // A core temperature rounds up, beyond the half degree to which the Fahrenheit value is itself rounded.
  return Math.ceil(getCelsius(fahrenheit - 0.5))
}

const TARGET_SCALES = {
  metric: { symbol: '°C', convertDegrees: convertToCelsius },
  us: { symbol: '°F', convertDegrees: convertToFahrenheit },
}

function parseTemperature(match) {
  const [text, minusSign, firstNumber, rangeSeparator, secondNumber, marker, scale] = match
  const values = [firstNumber, secondNumber].filter(Boolean).map(number => Number(number.replace(',', '.')))
  if (minusSign) values[0] *= -1

  const isUnmarked = marker.trim() === '' && /^[CF]$/i.test(scale)
  if (isUnmarked && values[0] < MIN_UNMARKED_DEGREES) return null

  const system = /^[c℃]/i.test(scale) ? 'metric' : 'us'
  const celsius = system === 'metric' ? values[0] : getCelsius(values[0])
  return { values, rangeSeparator, system, celsius, startIndex: match.index, endIndex: match.index + text.length }
}

function areEquivalent(first, second) {
  const tolerance = first.celsius > BOILING_POINT_CELSIUS ? OVEN_TOLERANCE_CELSIUS : THERMOMETER_TOLERANCE_CELSIUS
  return (
    first.system !== second.system &&
    Math.abs(first.startIndex - second.startIndex) <= MAX_EQUIVALENT_DISTANCE &&
    Math.abs(first.celsius - second.celsius) <= tolerance
  )
}

/**
 * Returns `stepText` with its temperatures in `measurementSystem`, or unchanged if that is `null`. An oven setting goes
 * to the nearest mark on the dial (180 °C is 350 °F), and any other temperature is exact to the degree (74 °C is
 * 165 °F). A temperature that the text gives in both scales is left as written.
 */
export function convertTemperatures(stepText, measurementSystem) {
  if (!measurementSystem) return stepText

  const { symbol, convertDegrees } = TARGET_SCALES[measurementSystem]
  const temperatures = Array.from(stepText.matchAll(TEMPERATURE), parseTemperature).filter(Boolean)
  const needsConversion = temperature =>
    temperature.system !== measurementSystem && !temperatures.some(other => areEquivalent(temperature, other))

  // Replacing from the end keeps the earlier indexes valid.
  return temperatures.filter(needsConversion).reduceRight((text, { values, rangeSeparator, startIndex, endIndex }) => {
    const degrees = values.map(convertDegrees).join(rangeSeparator)
    return `${text.slice(0, startIndex)}${degrees} ${symbol}${text.slice(endIndex)}`
  }, stepText)
}
