import { MAX_PASTED_LINE_COUNT, validateDraft, validatePastedText } from '../../../domain/recipeDraft/validateDraft.js'
import { MAX_RECIPE_TEXT_LENGTH } from '../../../domain/recipeText.js'
import { buildDraftFixture, buildDraftRow } from '../../support/draftFixtures.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'

const getErrorCodes = overrides =>
  validateDraft(buildDraftFixture(buildRecipeFixture(), overrides)).map(({ code }) => code)

describe('validateDraft', () => {
  test('reports the title, ingredients and steps of a blank draft at their fields, in order', () => {
    const draft = buildDraftFixture()

    expect(validateDraft(draft)).toEqual([
      { rowId: null, field: 'title', code: 'titleMissing' },
      { rowId: draft.ingredientRows[0].id, field: 'name', code: 'ingredientsMissing' },
      { rowId: draft.stepRows[0].id, field: 'text', code: 'stepsMissing' },
    ])
  })

  test.each([
    ['titleMissing', { title: '   ' }],
    ['titleTooLong', { title: 'a'.repeat(81) }],
    ['teaserTooLong', { teaser: 'a'.repeat(141) }],
    ['totalMinutesInvalid', { totalMinutesText: '-5' }],
    ['totalMinutesInvalid', { totalMinutesText: '9'.repeat(20) }],
    ['nameMissing', { ingredientRows: [buildDraftRow('ingredient', { quantityText: '2' })] }],
    ['stepTextMissing', { stepRows: [buildDraftRow('step', { minutesText: '5' })] }],
    ['stepTooLong', { stepRows: [buildDraftRow('step', { text: 'a'.repeat(401) })] }],
    [
      'sectionEmpty',
      { ingredientRows: [buildDraftRow('ingredient', { name: 'egg' }), buildDraftRow('heading', { title: 'Sauce' })] },
    ],
  ])('reports %s', (code, overrides) => {
    expect(getErrorCodes(overrides)).toEqual([code])
  })

  test('accepts the longest title and step', () => {
    const stepRows = [buildDraftRow('step', { text: 'a'.repeat(400) })]

    expect(getErrorCodes({ title: 'a'.repeat(80), stepRows })).toEqual([])
  })

  test('ignores a blank row beside a filled one', () => {
    expect(getErrorCodes({ stepRows: [buildDraftRow('step'), buildDraftRow('step', { text: 'Stir.' })] })).toEqual([])
  })

  test.each(['', '1,5', '1.5', '3/4', '1½', '2-3'])('accepts the quantity "%s"', quantityText => {
    expect(getErrorCodes({ ingredientRows: [buildDraftRow('ingredient', { name: 'egg', quantityText })] })).toEqual([])
  })

  test.each(['0', '-1', 'some', '1/0', '3-2'])('rejects the quantity "%s"', quantityText => {
    const ingredientRows = [buildDraftRow('ingredient', { name: 'egg', quantityText })]

    expect(getErrorCodes({ ingredientRows })).toEqual(['quantityInvalid'])
  })

  test.each(['', '1', '600'])('accepts the step minutes "%s"', minutesText => {
    expect(getErrorCodes({ stepRows: [buildDraftRow('step', { text: 'Stir.', minutesText })] })).toEqual([])
  })

  test.each(['0', '601', '1.5', '1e2', 'ten'])('rejects the step minutes "%s"', minutesText => {
    const stepRows = [buildDraftRow('step', { text: 'Stir.', minutesText })]

    expect(getErrorCodes({ stepRows })).toEqual(['stepMinutesInvalid'])
  })
})

test.each([
  ['pastedTextMissing', ' \n'],
  ['pastedTextTooLong', 'a'.repeat(MAX_RECIPE_TEXT_LENGTH + 1)],
  ['pastedTextTooLong', 'egg\n'.repeat(MAX_PASTED_LINE_COUNT + 1)],
  [null, 'egg\n\n'.repeat(MAX_PASTED_LINE_COUNT)],
])('validatePastedText returns %s', (expectedCode, text) => {
  expect(validatePastedText(text)).toBe(expectedCode)
})
