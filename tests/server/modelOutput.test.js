import { parsePhotoOutput } from '../../server/modelOutput/parsePhotoOutput.js'
import { parseRecipeOutput } from '../../server/modelOutput/parseRecipeOutput.js'
import { buildRecipeContent, buildRecipeOutput } from '../support/modelOutputFixtures.js'

const parseRecipeWith = overrides => parseRecipeOutput(buildRecipeOutput(buildRecipeContent(overrides)))[0]

describe('parseRecipeOutput', () => {
  const recipe = buildRecipeContent()
  const output = buildRecipeOutput(recipe)

  test.each([
    ['plain JSON', output],
    ['a Markdown fence', `\`\`\`json\n${output}\n\`\`\``],
    ['a fenced array after prose', `Here you go:\n\`\`\`\n${JSON.stringify([recipe])}\n\`\`\``],
    ['JSON inside prose', `Sure! ${output} Enjoy.`],
    ['a single recipe', JSON.stringify(recipe)],
  ])('reads %s', (_, text) => {
    expect(parseRecipeOutput(text)).toEqual([recipe])
  })

  test.each([
    ['illustration', 'casserole', 'stew'],
    ['teaser', undefined, ''],
    ['dietTags', ['keto', 'vegan', 'vegan'], ['vegan']],
    ['baseServings', '4', 4],
    ['totalMinutes', 'a while', 0],
    ['difficulty', 5, 3],
    ['steps', ['Stir.'], [{ text: 'Stir.', minutes: null }]],
  ])('repairs %s %j', (field, value, expected) => {
    expect(parseRecipeWith({ [field]: value })[field]).toEqual(expected)
  })

  test.each([
    ['title', 80],
    ['teaser', 140],
  ])('truncates an over-long %s', (field, maxLength) => {
    expect(parseRecipeWith({ [field]: 'word '.repeat(40) })[field].length).toBeLessThanOrEqual(maxLength)
  })

  test.each([
    ['category', 'herbs', 'other'],
    ['quantity', 0, null],
    ['quantity', undefined, null],
    ['quantity', '1.5', 1.5],
    ['unit', null, ''],
  ])('repairs ingredient %s %j', (field, value, expected) => {
    expect(parseRecipeWith({ ingredients: [{ name: 'salt', [field]: value }] }).ingredients[0][field]).toBe(expected)
  })

  test.each([
    [0, null],
    [0.5, 1],
    [720, null],
  ])('turns %d step minutes into %j', (minutes, expected) => {
    expect(parseRecipeWith({ steps: [{ text: 'Wait.', minutes }] }).steps[0].minutes).toBe(expected)
  })

  test.each([
    ['a blank title', { title: ' ' }],
    ['no steps', { steps: [] }],
    ['no ingredients', { ingredients: [] }],
    ['a nameless ingredient', { ingredients: [{ name: 'salt' }, { quantity: 2 }] }],
    ['a negative quantity', { ingredients: [{ name: 'salt', quantity: -1 }] }],
    ['an unreadable quantity', { ingredients: [{ name: 'flour', quantity: 'some' }] }],
    ['an over-long step', { steps: [{ text: 'a'.repeat(401) }] }],
    ['no servings', { baseServings: undefined }],
  ])('drops a recipe with %s and keeps the others', (_, overrides) => {
    expect(parseRecipeOutput(buildRecipeOutput(buildRecipeContent(overrides), recipe))).toEqual([recipe])
  })

  test('ignores record fields that the model must not set', () => {
    expect(parseRecipeWith({ id: 'model-id', status: 'saved', rating: 5 })).toEqual(recipe)
  })

  test.each([
    ['', 'Model output is not valid JSON'],
    ['null', 'Model output is not valid JSON'],
    ['{"recipes":[{"title":"Sou', 'Model output is not valid JSON'],
    ['{"recipes":[]}', 'Model output has no valid recipe'],
  ])('rejects %j', (text, message) => {
    expect(() => parseRecipeOutput(text)).toThrow(message)
  })
})

describe('parsePhotoOutput', () => {
  test('drops blank and duplicate names', () => {
    expect(parsePhotoOutput('{"ingredients":[" egg ","Egg","","flour"]}')).toEqual(['egg', 'flour'])
  })

  test('returns at most 40 names', () => {
    const ingredients = Array.from({ length: 50 }, (_, index) => `spice ${index}`)

    expect(parsePhotoOutput(JSON.stringify({ ingredients }))).toHaveLength(40)
  })

  test.each(['{"items":["egg"]}', '{"ingredients":[{"name":"egg"}]}'])('rejects %s', text => {
    expect(() => parsePhotoOutput(text)).toThrow('Model output has no list of ingredient names')
  })
})
