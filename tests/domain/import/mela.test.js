import { parseRecipeFile } from '../../../domain/recipeImport.js'
import { encodeJson } from '../../support/importFixtures.js'
import { buildZip64Archive } from '../../support/zip64Fixtures.js'

const MELA_BYTES = encodeJson({
  title: 'Plum Tart',
  text: 'Sharp and sweet.',
  ingredients: '# Pastry\n200 g flour\n# Filling\n6 plums',
  instructions: '# Pastry\nRub and chill.\nServe with [Custard](mela://recipe/custard).',
  yield: '8 slices',
  totalTime: '1h 10m',
  link: 'https://example.com/tart',
  images: ['AAAA', 'BBBB'],
})

describe('Mela import', () => {
  const [{ recipe, photoBase64 }] = parseRecipeFile('Plum Tart.melarecipe', MELA_BYTES)

  test('maps the title, servings and time', () => {
    expect(recipe).toMatchObject({ title: 'Plum Tart', baseServings: 8, totalMinutes: 70 })
  })

  test('maps ingredient groups to section titles', () => {
    expect(recipe.ingredients).toMatchObject([
      { name: 'flour', sectionTitle: 'Pastry' },
      { name: 'plums', sectionTitle: 'Filling' },
    ])
  })

  test('maps instructions to steps without markup', () => {
    expect(recipe.steps.map(step => step.text)).toEqual(['Pastry: Rub and chill.', 'Serve with Custard.'])
  })

  test.each(['Sharp and sweet.', '8 slices', 'https://example.com/tart'])('keeps %j in the notes', text => {
    expect(recipe.notes).toContain(text)
  })

  test('returns the first image as the photo', () => {
    expect(photoBase64).toBe('AAAA')
  })

  test('reads a ZIP64 archive with data descriptors', () => {
    const archive = buildZip64Archive([{ path: 'Plum Tart.melarecipe', bytes: MELA_BYTES }])
    expect([...parseRecipeFile('Recipes.melarecipes', archive)]).toMatchObject([{ recipe: { id: recipe.id } }])
  })
})
