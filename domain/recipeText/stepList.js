import { MAX_STEP_LENGTH, MAX_STEP_MINUTES } from '../limits.js'
import { detectStepMinutes } from './durations.js'
import { collapseWhitespace, countWords, parseLine, startsWithNumber } from './lines.js'

const MAX_HEADING_WORD_COUNT = 6
const MIN_WRAPPED_LINE_LENGTH = 50

const TIMER_SUFFIX = / \(timer: ([1-9]\d{0,2}) min\)$/
const INLINE_ORDINAL = /(?<=[.!]) (?=\d{1,2}[.)] \p{Lu})/u
const UNPUNCTUATED_ORDINAL = /^(\d{1,2})(?:$| ?[:–-] | (?=\p{Lu}))/u
const FINAL_PUNCTUATION = /[.!?:。]["”)]?$/

/** Where to split a long step, in order of preference: after a sentence, after a clause, after a word. */
const SPLIT_POINTS = [
  /(?<!\b(?:approx|Dr|Mrs?|No|St|e\.g|i\.e))[.!?]["”’)]? (?=[^\p{Ll}])|[。！？]/gu,
  /(?<!\b(?:approx|tb?sp|oz|lbs?|min|hrs?|e\.g|i\.e))[.!?;] /g,
  /[,:] /g,
  / /g,
]

/** Returns the suffix that carries a step's timer through shared text. */
export function formatTimerSuffix(minutes) {
  return ` (timer: ${minutes} min)`
}

function findSplitIndex(text) {
  const head = text.slice(0, MAX_STEP_LENGTH + 2)
  for (const pattern of SPLIT_POINTS) {
    const indexes = [...head.matchAll(pattern)].map(match => match.index + match[0].trimEnd().length)
    const splitIndex = indexes.findLast(index => index <= MAX_STEP_LENGTH)
    if (splitIndex > 0) return splitIndex
  }
  const splitsSurrogatePair = text.codePointAt(MAX_STEP_LENGTH - 1) > 0xffff
  return splitsSurrogatePair ? MAX_STEP_LENGTH - 1 : MAX_STEP_LENGTH
}

function splitLongText(text) {
  const parts = []
  let remainder = text
  while (remainder.length > MAX_STEP_LENGTH) {
    const splitIndex = findSplitIndex(remainder)
    parts.push(remainder.slice(0, splitIndex))
    remainder = remainder.slice(splitIndex).trimStart()
  }
  return [...parts, remainder]
}

/** Splits a list written on a single line: "1. Mix. 2. Bake." */
function splitInlineList(lines) {
  if (lines.length !== 1 || lines[0].marker !== 'ordinal') return lines
  return lines[0].text.split(INLINE_ORDINAL).map(text => parseLine(text))
}

/** Marks "1 Mix" and "2 Bake" as ordinals. Only the sequence tells them from a line that starts with a quantity. */
function markUnpunctuatedOrdinals(lines) {
  if (!UNPUNCTUATED_ORDINAL.test(lines.find(line => !isHeading(line))?.content ?? '')) return lines
  let expectedNumber = 1
  return lines.map(line => {
    const match = line.marker === null && UNPUNCTUATED_ORDINAL.exec(line.content)
    if (!match || Number(match[1]) !== expectedNumber) return line
    expectedNumber += 1
    return { ...line, marker: 'ordinal', content: line.content.slice(match[0].length) }
  })
}

function isHeading({ marker, content }) {
  if (marker === 'heading') return !/[.!?]$/.test(content)
  if (marker !== null || countWords(content) > MAX_HEADING_WORD_COUNT) return false
  return content.endsWith(':') || /^for the [^.,!]+$/i.test(content)
}

/** Returns whether `line` is an item of an ingredient list that `paragraph` introduces ("Mix these:"). */
function isEmbeddedIngredient(line, paragraph) {
  const isListOpen = paragraph?.hasOpenList || paragraph?.lastLineText.endsWith(':')
  return isListOpen && line.marker !== 'ordinal' && startsWithNumber(line.content) && !/[.!]$/.test(line.content)
}

/** Returns whether `line` is the wrapped remainder of `paragraph`. */
function isContinuation(line, paragraph) {
  if (!paragraph || line.marker !== null || line.startsBlock || isHeading(line)) return false
  if (paragraph.marker === 'ordinal') return true
  const { text, lastLineText } = paragraph
  const isUnfinished = lastLineText.length >= MIN_WRAPPED_LINE_LENGTH && !FINAL_PUNCTUATION.test(lastLineText)
  return isUnfinished && /^\p{Lu}/u.test(text) && !/^\p{Lu}/u.test(line.content)
}

function joinParagraphs(lines) {
  const paragraphs = []
  let isAfterHeading = false
  for (const line of lines) {
    const text = isHeading(line) ? line.content.replace(/:?$/, ':') : line.content
    const paragraph = paragraphs.at(-1)
    const isListItem = isEmbeddedIngredient(line, paragraph)
    if (isAfterHeading || isListItem || isContinuation(line, paragraph)) {
      paragraph.text += `${isListItem && paragraph.hasOpenList ? ',' : ''} ${text}`
      paragraph.lastLineText = text
      paragraph.marker = line.marker ?? paragraph.marker
      paragraph.hasOpenList = isListItem
    } else {
      paragraphs.push({ text, lastLineText: text, marker: line.marker, hasOpenList: false })
    }
    if (text) isAfterHeading = isHeading(line)
  }
  return paragraphs.map(paragraph => collapseWhitespace(paragraph.text)).filter(Boolean)
}

function createSteps(paragraph) {
  const timerMatch = TIMER_SUFFIX.exec(paragraph)
  const timerMinutes = timerMatch && Math.min(Number(timerMatch[1]), MAX_STEP_MINUTES)
  return splitLongText(paragraph.replace(TIMER_SUFFIX, '').trim()).map(text => ({
    text,
    minutes: timerMinutes ?? detectStepMinutes(text),
  }))
}

/**
 * Returns `{ text, minutes }` for each step in the result of `parseLines`.
 *
 * A heading is kept as a prefix of the step below it, and a step longer than `MAX_STEP_LENGTH` becomes several.
 */
export function parseStepLines(lines) {
  return joinParagraphs(markUnpunctuatedOrdinals(splitInlineList(lines))).flatMap(createSteps)
}
