import { gzipSync } from 'fflate'
import { parseRecipeFile } from '../../../domain/recipeImport.js'
import { buildPaprikaArchive, buildPaprikaRecipe, encodeJson } from '../../support/importFixtures.js'

function importEntry(overrides) {
  const [entry] = parseRecipeFile('Export.paprikarecipes', buildPaprikaArchive([buildPaprikaRecipe(overrides)]))
  return entry
}

describe('Paprika import', () => {
  test('maps the title, servings, ingredients and steps', () => {
    expect(importEntry({ servings: 'Serves 6' }).recipe).toMatchObject({
      title: 'Lentil Soup',
      baseServings: 6,
      ingredients: [
        { name: 'red lentils', quantity: 200, unit: 'g' },
        { name: 'onion', quantity: 1, note: 'chopped' },
      ],
      steps: [
        { text: 'Soften the onion.', minutes: null },
        { text: 'Add the lentils and simmer for 20 minutes.', minutes: 20 },
      ],
    })
  })

  test.each([
    [{ rating: 5 }, { rating: 5 }],
    [{ rating: 9 }, { rating: 0 }],
    [{ difficulty: 'Medium' }, { difficulty: 2 }],
    [{ prep_time: '15 mins', cook_time: '1 hr' }, { totalMinutes: 75 }],
    [{ prep_time: '15 mins', total_time: '2 hours' }, { totalMinutes: 120 }],
  ])('maps %j to %j', (overrides, expected) => {
    expect(importEntry(overrides).recipe).toMatchObject(expected)
  })

  test('keeps the description, notes, yield and source in the notes', () => {
    const { recipe } = importEntry({
      description: 'A winter staple.',
      notes: 'Freezes well.',
      servings: '4 bowls',
      source: 'Nana',
      source_url: 'https://example.com/soup',
    })
    expect(recipe.notes).toBe(
      'A winter staple.\n\nFreezes well.\n\nOriginal yield: 4 bowls\nSource: Nana, https://example.com/soup',
    )
  })

  test('returns the photo', () => {
    expect(importEntry({ photo_data: '/9j/4AAQ' }).photoBase64).toBe('/9j/4AAQ')
  })

  test.each([null, '', 'not base64!'])('returns no photo for %j', photoData => {
    expect(importEntry({ photo_data: photoData }).photoBase64).toBeNull()
  })

  test('removes the markup of photo and recipe references', () => {
    const { recipe } = importEntry({ directions: '[photo:1]\nServe with [recipe:Flatbread].' })
    expect(recipe.steps).toMatchObject([{ text: 'Serve with Flatbread.' }])
  })

  test('reads a single .paprikarecipe file', () => {
    const [entry] = parseRecipeFile('Soup.paprikarecipe', gzipSync(encodeJson(buildPaprikaRecipe())))
    expect(entry.recipe.title).toBe('Lentil Soup')
  })
})
