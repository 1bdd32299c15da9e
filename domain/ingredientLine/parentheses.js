/** Reads the parenthesized or bracketed text at the start of `text`. Returns `{ content, rest }`, or `null`. */
export function readParenthetical(text) {
  if (!/^[([]/.test(text)) return null

  let depth = 0
  for (let index = 0; index < text.length; index++) {
    if ('(['.includes(text[index])) depth++
    if (')]'.includes(text[index])) depth--
    if (depth === 0) return { content: text.slice(1, index).trim(), rest: text.slice(index + 1).trim() }
  }
  return null
}
