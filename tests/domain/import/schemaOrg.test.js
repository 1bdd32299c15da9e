import { strToU8, zipSync } from 'fflate'
import { parseRecipeFile } from '../../../domain/recipeImport.js'
import { encodeJson } from '../../support/importFixtures.js'

const RECIPE = {
  '@type': 'Recipe',
  name: 'Rice Pudding',
  recipeIngredient: ['100 g rice', '1 l milk'],
  recipeInstructions: ['Mix.', 'Bake.'],
}

const buildStep = (text, name) => ({ '@type': 'HowToStep', text, name })
const buildSection = (name, texts) => ({
  '@type': 'HowToSection',
  name,
  itemListElement: texts.map(text => buildStep(text)),
})
const importJson = json => [...parseRecipeFile('recipes.json', encodeJson(json))]
const importEntry = overrides => importJson({ ...RECIPE, ...overrides })[0]
const importStepTexts = recipeInstructions => importEntry({ recipeInstructions }).recipe.steps.map(step => step.text)

describe('schema.org import', () => {
  test.each([
    ['one recipe', RECIPE],
    ['an array', [RECIPE]],
    ['a @graph', { '@graph': [{ '@type': 'WebSite', name: 'Blog' }, RECIPE] }],
    ['a page', { '@type': 'WebPage', mainEntity: RECIPE }],
    ['a recipes list', { recipes: [RECIPE] }],
    [
      'an array of types',
      { '@type': ['Article', 'Recipe'], name: RECIPE.name, ingredients: 'rice', recipeInstructions: 'Mix.' },
    ],
  ])('finds the recipe in %s', (_form, json) => {
    expect(importJson(json)).toMatchObject([{ recipe: { title: 'Rice Pudding' } }])
  })

  test('reads JSON that starts with a byte order mark', () => {
    const [entry] = parseRecipeFile('RECIPE.JSON', strToU8(`\ufeff${JSON.stringify(RECIPE)}`))
    expect(entry.recipe.title).toBe('Rice Pudding')
  })

  test.each([
    ['a string', 'Mix.\nBake.'],
    ['HTML', '<ol><li class="step">Mix.</li><li><b>Bake</b>.</li></ol>'],
    ['strings', ['Mix.', 'Bake.']],
    ['HowToStep objects', [buildStep('Mix.'), buildStep('Bake.')]],
    ['steps whose name repeats the text or counts it', [buildStep('Mix.', 'Mix'), buildStep('Bake.', 'Step 2')]],
    ['steps that have only a description', [{ description: 'Mix.' }, { description: 'Bake.' }]],
    ['steps that have only a name', [buildStep(undefined, 'Mix.'), buildStep(undefined, 'Bake.')]],
  ])('reads instructions given as %s', (_form, instructions) => {
    expect(importStepTexts(instructions)).toEqual(['Mix.', 'Bake.'])
  })

  test('reads two sections of two steps as four steps', () => {
    const sections = [buildSection('Pudding', ['Mix.', 'Bake.']), buildSection('Jam', ['Warm.', 'Pour.'])]
    expect(importStepTexts(sections)).toEqual(['Pudding: Mix.', 'Bake.', 'Jam: Warm.', 'Pour.'])
  })

  test('reads the bracketed section text of RecipeSage as a heading', () => {
    expect(importStepTexts([{ '@type': 'HowToSection', text: '[Jam]' }, buildStep('Warm.')])).toEqual(['Jam: Warm.'])
  })

  test('keeps a step name that its text lacks', () => {
    expect(importStepTexts([buildStep('Soak the rice.', 'The night before')])).toEqual([
      'The night before: Soak the rice.',
    ])
  })

  test.each([[6], ['6 bowls'], [['6', '6 bowls']], [{ '@type': 'QuantitativeValue', value: 6 }]])(
    'reads the yield %j',
    recipeYield => {
      expect(importEntry({ recipeYield }).recipe.baseServings).toBe(6)
    },
  )

  test.each([
    ['PT1H30M', 90],
    ['P0DT0H45M0S', 45],
    ['PT0S', 0],
    ['40 minutes', 40],
  ])('reads the duration %j as %d minutes', (totalTime, expected) => {
    expect(importEntry({ totalTime }).recipe.totalMinutes).toBe(expected)
  })

  test.each([
    ['Cr&egrave;me &amp; Rice', 'Crème & Rice'],
    ['Nana&amp;#39;s Rice', "Nana's Rice"],
    ['Rice in &lt;30 minutes&gt;', 'Rice in <30 minutes>'],
  ])('decodes %j', (name, expected) => {
    expect(importEntry({ name }).recipe.title).toBe(expected)
  })

  test.each([
    [{ author: { '@type': 'Person', name: 'Nana' } }, 'Source: Nana'],
    [{ url: 'https://example.com/?id=1&copy=2' }, 'Source: https://example.com/?id=1&copy=2'],
    [{ comment: [{ '@type': 'Comment', name: 'Author Notes', text: 'Stir often.' }] }, 'Stir often.'],
    [{ tool: ['Deep dish'] }, 'Equipment:\nDeep dish'],
    [{ nutrition: { '@type': 'NutritionInformation', saturatedFatContent: '4 g' } }, 'Nutrition: saturated fat 4 g'],
  ])('keeps %j in the notes', (overrides, expected) => {
    expect(importEntry(overrides).recipe.notes).toBe(expected)
  })

  test.each([
    ['data:image/jpeg;base64,AAAA', 'AAAA'],
    ['https://example.com/rice.jpg', null],
  ])('maps the image %j to the photo %j', (image, expected) => {
    expect(importEntry({ image }).photoBase64).toBe(expected)
  })

  test('takes each photo of a Nextcloud archive from beside its recipe.json', () => {
    const archive = zipSync({
      Pudding: { 'thumb.jpg': strToU8('small'), 'recipe.json': encodeJson(RECIPE), 'full.jpg': strToU8('large') },
      Porridge: { 'recipe.json': encodeJson(RECIPE) },
    })
    expect([...parseRecipeFile('Recipes.zip', archive)].map(entry => entry.photoBase64)).toEqual([btoa('large'), null])
  })
})
