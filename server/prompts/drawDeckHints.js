import { randomInt } from 'node:crypto'
import { DECK_SIZE } from '../../domain/limits.js'
import { MOOD_PROFILES } from './moodProfiles.js'

const COMMON_CUISINES = [
  'American',
  'British',
  'Caribbean',
  'Chinese',
  'French',
  'Greek',
  'Indian',
  'Italian',
  'Japanese',
  'Korean',
  'Lebanese',
  'Mexican',
  'Moroccan',
  'Spanish',
  'Thai',
  'Turkish',
  'Vietnamese',
]

const ADVENTUROUS_CUISINES = [
  'Afghan',
  'Brazilian',
  'Burmese',
  'Ethiopian',
  'Filipino',
  'Georgian',
  'Indonesian',
  'Nepali',
  'Nigerian',
  'Oaxacan',
  'Persian',
  'Peruvian',
  'Senegalese',
  'Sichuan',
  'Sri Lankan',
  'Tunisian',
  'Uzbek',
]

function sampleWithoutReplacement(items, count) {
  const remainingItems = [...items]
  return Array.from({ length: count }, () => remainingItems.splice(randomInt(remainingItems.length), 1)[0])
}

/** Returns one random `{ index, dishType, cuisine }` per recipe of a deck. No dish type or cuisine repeats. */
export function drawDeckHints(mood) {
  const dishTypes = sampleWithoutReplacement(MOOD_PROFILES[mood].dishTypes, DECK_SIZE)
  const cuisines = sampleWithoutReplacement(mood === 'adventurous' ? ADVENTUROUS_CUISINES : COMMON_CUISINES, DECK_SIZE)
  return dishTypes.map((dishType, index) => ({ index, dishType, cuisine: cuisines[index] }))
}
