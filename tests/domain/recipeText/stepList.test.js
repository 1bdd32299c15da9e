import * as fc from 'fast-check'
import { MAX_STEP_LENGTH } from '../../../domain/limits.js'
import { parseLines } from '../../../domain/recipeText/lines.js'
import { parseStepLines } from '../../../domain/recipeText/stepList.js'

const parseSteps = text => parseStepLines(parseLines(text))
const parseTexts = text => parseSteps(text).map(step => step.text)

const LONG_SENTENCE = `Stir ${'slowly and '.repeat(25)}gently.`

describe('parseStepLines', () => {
  test.each([
    'Mix well.\nBake it.',
    'Mix well.\n\n\nBake it.',
    '1. Mix well.\n2. Bake it.',
    '1) Mix well.\n2) Bake it.',
    '1.Mix well.\n2.Bake it.',
    '1 Mix well.\n2 Bake it.',
    '1\nMix well.\n2\nBake it.',
    '1️⃣ Mix well.\n2️⃣ Bake it.',
    '- Mix well.\n- Bake it.',
    'Step 1: Mix well.\nStep 2: Bake it.',
    'STEP 1\n\nMix well.\n\nSTEP 2\n\nBake it.',
    '**Step 1**\nMix **well**.\n## Step 2\nBake it.',
    '1. Mix well. 2. Bake it.',
    '1. Mix\n   well.\n2. Bake\n   it.',
  ])('reads %j as two steps', text => {
    expect(parseTexts(text)).toEqual(['Mix well.', 'Bake it.'])
  })

  test('joins a sentence that is wrapped over two lines', () => {
    const firstLine = 'Melt the butter in a wide pan over a low heat and add the'
    expect(parseTexts(`${firstLine}\nonions.`)).toEqual([`${firstLine} onions.`])
  })

  test('keeps a heading as the prefix of the step below it', () => {
    expect(parseTexts('# Dough\nKnead.\nFor the sauce:\n1. Whisk.')).toEqual(['Dough: Knead.', 'For the sauce: Whisk.'])
  })

  test('keeps an ingredient list inside a step in that step', () => {
    expect(parseTexts('Heat the oven.\nMix these:\n1 Tbsp sugar\n2 eggs\nBake it.')).toEqual([
      'Heat the oven.',
      'Mix these: 1 Tbsp sugar, 2 eggs',
      'Bake it.',
    ])
  })

  test('splits a long step at a sentence end', () => {
    expect(parseTexts(`${LONG_SENTENCE} ${LONG_SENTENCE}`)).toEqual([LONG_SENTENCE, LONG_SENTENCE])
  })

  test('does not split a long step after an abbreviation', () => {
    const sentence = `Add approx. 2 tbsp. oil ${'drop by drop, '.repeat(10)}whisking.`
    expect(parseTexts(`${LONG_SENTENCE} ${sentence}`)).toEqual([LONG_SENTENCE, sentence])
  })

  test('gives the timer to the part of a long step that names the duration', () => {
    const steps = parseSteps(`${LONG_SENTENCE} Bake for 20 minutes, ${'turning and '.repeat(12)}basting.`)
    expect(steps.map(step => step.minutes)).toEqual([null, 20])
  })

  test('does not split an emoji in a step without spaces', () => {
    expect(parseTexts(`${'a'.repeat(MAX_STEP_LENGTH - 1)}🍋`)[1]).toBe('🍋')
  })

  test('loses no character when it splits a step', () => {
    const word = fc.constantFrom('Stir', 'the', 'pot,', 'well.', '(Really!)', '1.5', '煮る。', 'x'.repeat(450))
    const removeSpaces = text => text.replaceAll(' ', '')
    const property = fc.property(fc.array(word, { maxLength: 300, size: 'max' }), words => {
      const text = ['Now', ...words].join(' ')
      expect(removeSpaces(parseTexts(text).join(''))).toBe(removeSpaces(text))
    })
    fc.assert(property, { seed: 7 })
  })
})
