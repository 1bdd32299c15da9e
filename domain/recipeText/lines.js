import { IMPORT_ERROR_CODES, ImportError } from '../importError.js'

export const MAX_RECIPE_TEXT_LENGTH = 50_000

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/
const INVISIBLE_CHARACTERS = /[\0\u00ad\u200b\ufeff]/g
const BULLET = /^(?:[-*+–—](?: |$)(?:\[[ x]\] )?|[-*](?=[\p{L}\p{N}])|[•·‣◦▪●○■□▢☐✓✔]\ufe0f? ?)/u
const ORDINAL = /^(?:step ?\d{1,3}(?: ?[.:)–—-])?(?: |$)|\(?\d{1,3}[.)](?: |$|(?=\p{L}))|\d\ufe0f?\u20e3 ?)/iu
/** The time and sender that a messaging app copies with each message: "[12/03, 18:22] Mum: ". */
const MESSAGE_PREFIX = /^\[(?=[^\]]{0,14}\d:\d\d)[\d/.,: apm-]{5,30}\] [^:]{1,40}: /i
const HORIZONTAL_RULE = /^[-=_*~—]{3,}$/
const HEADING_PATTERNS = [
  /^#{1,6}(?: |(?=\p{L}))(.+)$/u,
  /^\*\*([^*]{1,80})\*\*:?$/,
  /^\[([^\]]{1,80})\]$/,
  /^[-=]{2,20} ?([^-=].{0,80}?) ?[-=]{2,20}$/,
]

const removeBoldMarkup = text => text.replaceAll('**', '').trim()

/**
 * Returns `{ text, content, marker, startsBlock }` for one line.
 *
 * `text` is the line without bold markup, and `content` is `text` without its marker. `marker` is 'heading',
 * 'bullet', 'ordinal' or `null`. `startsBlock` is true for the first line and after a blank line.
 */
export function parseLine(sourceText, startsBlock = false) {
  const text = removeBoldMarkup(sourceText)
  if (ORDINAL.test(text)) return { text, content: text.replace(ORDINAL, ''), marker: 'ordinal', startsBlock }

  const headingMatch = HEADING_PATTERNS.map(pattern => pattern.exec(sourceText)).find(Boolean)
  if (headingMatch) {
    const content = removeBoldMarkup(headingMatch[1])
    return ORDINAL.test(content) ? parseLine(content, startsBlock) : { text, content, marker: 'heading', startsBlock }
  }

  if (BULLET.test(text)) return { text, content: text.replace(BULLET, ''), marker: 'bullet', startsBlock }
  return { text, content: text, marker: null, startsBlock }
}

/** Returns `text` on one line, with single spaces. */
export function collapseWhitespace(text) {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim()
}

/**
 * Returns the non-blank lines of `text`, each as `parseLine` describes it.
 *
 * @throws {ImportError} `textTooLong` if `text` is longer than `MAX_RECIPE_TEXT_LENGTH`.
 */
export function parseLines(text) {
  if (text.length > MAX_RECIPE_TEXT_LENGTH) {
    throw new ImportError(
      IMPORT_ERROR_CODES.textTooLong,
      `text must have at most ${MAX_RECIPE_TEXT_LENGTH} characters, received ${text.length}`,
    )
  }
  const sourceLines = text
    .split(LINE_BREAK)
    .map(line => collapseWhitespace(line).replace(MESSAGE_PREFIX, '').replace(HORIZONTAL_RULE, ''))
  return sourceLines.flatMap((line, index) => (line ? [parseLine(line, !sourceLines[index - 1])] : []))
}

export function countWords(text) {
  return text.split(' ').length
}

export function startsWithNumber(text) {
  return /^[.~]?\p{N}/u.test(text)
}
