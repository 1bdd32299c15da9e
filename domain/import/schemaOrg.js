import { decode } from 'html-entities'
import { parse as parseIsoDuration } from 'tinyduration'
import { collapseWhitespace, parseLine } from '../recipeText/lines.js'
import { normalizeText } from '../text.js'
import { isImageDataUrl, isObject, toArray, toBase64, toText } from './values.js'

const MAX_NESTING_DEPTH = 12
const CONTAINER_KEYS = ['@graph', 'mainEntity', 'itemListElement', 'item', 'recipes']
const RECIPE_TYPE = /(?:^|[/:])Recipe$/im

// Only known tags are removed, so that "<5 minutes" and "<optional>" stay.
const BLOCK_TAGS = /<\/?(?:br|div|h[1-6]|li|ol|p|ul)(?:\s[^<>]{0,2000})?\/?>/gi
const INLINE_TAGS = /<\/?(?:a|b|em|i|img|small|span|strong|sub|sup|u)(?:\s[^<>]{0,2000})?\/?>/gi

/** Decodes twice, because publishing systems often escape text that is already escaped ("&amp;#39;"). */
function toPlainText(value) {
  const options = { scope: 'attribute' }
  return decode(decode(toText(value), options), options)
    .replace(BLOCK_TAGS, '\n')
    .replace(INLINE_TAGS, '')
    .trim()
}

/** Returns one line for each item, which may be text or an object such as a Person, Comment or PropertyValue. */
function formatItems(value) {
  const formatObject = item => toText(item.text) || [item.value, item.unitText, item.name].map(toText).join(' ').trim()
  return toPlainText(toArray(value).map(item => (isObject(item) ? formatObject(item) : toText(item))))
}

function listInstructions(value, depth = 0) {
  if (depth > MAX_NESTING_DEPTH) return []
  if (Array.isArray(value)) return value.flatMap(item => listInstructions(item, depth + 1))
  if (!isObject(value)) return [toPlainText(value)]

  const name = parseLine(collapseWhitespace(toPlainText(value.name))).content
  const paragraphs = [
    toPlainText(value.text ?? value.description),
    ...listInstructions(value.itemListElement, depth + 1),
  ].filter(Boolean)
  const isSection = toText(value['@type']).includes('HowToSection')
  if (paragraphs.length === 0 && !isSection) return [name]

  // A step's name is usually the start of its text.
  const isNameRepeated = !isSection && normalizeText(paragraphs[0]).includes(normalizeText(name))
  return !name || isNameRepeated ? paragraphs : [`# ${name.replace(/[.:]?$/, ':')}`, ...paragraphs]
}

/** Returns an ISO 8601 duration as "90 min", a zero duration as '', and other text unchanged. */
function formatDuration(value) {
  const text = toPlainText(value)
  try {
    const { days = 0, hours = 0, minutes = 0, seconds = 0 } = parseIsoDuration(text)
    const totalMinutes = Math.round((days * 24 + hours) * 60 + minutes + seconds / 60)
    return totalMinutes > 0 ? `${totalMinutes} min` : ''
  } catch {
    return text
  }
}

function formatNutrition(nutrition) {
  if (!isObject(nutrition)) return toPlainText(nutrition)
  const formatLabel = key => key.replace('Content', '').replace(/[A-Z]/g, ' $&').toLowerCase()
  return Object.entries(nutrition)
    .filter(([key, value]) => !key.startsWith('@') && toText(value))
    .map(([key, value]) => `${formatLabel(key)} ${toPlainText(value)}`)
    .join(', ')
}

/** Returns the schema.org Recipe objects in `json`: one recipe, an array, a `@graph` or a list that wraps them. */
export function findRecipes(json, depth = 0) {
  if (depth > MAX_NESTING_DEPTH) return []
  if (Array.isArray(json)) return json.flatMap(item => findRecipes(item, depth + 1))
  if (!isObject(json)) return []
  if (RECIPE_TYPE.test(toText(json['@type'])) || 'recipeIngredient' in json) return [json]
  return CONTAINER_KEYS.flatMap(key => findRecipes(json[key], depth + 1))
}

/** Maps a schema.org Recipe to a draft for `convertDraft`. An image given as a link is not fetched. */
export function createDraft(recipe) {
  const imageUrls = toArray(recipe.image).map(image => image?.url ?? image)
  const tools = formatItems(recipe.tool)
  return {
    title: toPlainText(recipe.name),
    ingredientText: formatItems(recipe.recipeIngredient ?? recipe.ingredients),
    stepText: listInstructions(recipe.recipeInstructions).join('\n\n'),
    yieldText: formatItems(recipe.recipeYield),
    prepTime: formatDuration(recipe.prepTime),
    cookTime: formatDuration(recipe.cookTime),
    totalTime: formatDuration(recipe.totalTime),
    description: toPlainText(recipe.description),
    notes: toText([formatItems(recipe.comment ?? recipe.notes), tools && `Equipment:\n${tools}`]),
    nutrition: formatNutrition(recipe.nutrition),
    categories: toText([recipe.recipeCategory, recipe.recipeCuisine, recipe.keywords].map(formatItems)),
    source: toText([recipe.author, recipe.creditText, recipe.url, recipe.isBasedOn].map(formatItems)),
    difficulty: '',
    rating: toText(recipe.aggregateRating?.ratingValue),
    photoBase64: toBase64(imageUrls.find(isImageDataUrl)),
  }
}
