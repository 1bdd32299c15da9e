import { gzipSync } from 'node:zlib'
import * as fc from 'fast-check'
import { strToU8, zipSync } from 'fflate'
import {
  MAX_DOCUMENT_BYTES,
  MAX_ENTRY_BYTES,
  MAX_ENTRY_COUNT,
  MAX_EXPANDED_BYTES,
} from '../../domain/archive/limits.js'
import { SKIP_REASONS } from '../../domain/import/skipReasons.js'
import { ImportError } from '../../domain/importError.js'
import { parseRecipeFile } from '../../domain/recipeImport.js'
import { MAX_RECIPE_TEXT_LENGTH } from '../../domain/recipeText.js'
import { recipeSchema } from '../../domain/schemas/recipe.js'
import { buildBackupBytes, buildRecords } from '../support/backupFixtures.js'
import { buildPaprikaArchive, buildPaprikaRecipe, encodeJson, matchImportError } from '../support/importFixtures.js'
import { buildZip64Archive } from '../support/zip64Fixtures.js'

const importArchive = archive => [...parseRecipeFile('Export.paprikarecipes', archive)]
const importRecipes = (...overrides) => importArchive(buildPaprikaArchive(overrides.map(buildPaprikaRecipe)))
const importBesideRecipe = otherEntries => importArchive(buildPaprikaArchive([buildPaprikaRecipe()], otherEntries))
const buildGzipBomb = () => gzipSync(Buffer.alloc(MAX_ENTRY_BYTES + 1))

const IMPORTED_ENTRY = { recipe: { title: 'Lentil Soup' } }

describe('parseRecipeFile records', () => {
  test('gives a valid saved recipe of the user', () => {
    const [{ recipe }] = importRecipes({})
    expect(recipeSchema.parse(recipe)).toEqual({ ...recipe, source: 'user', status: 'saved' })
  })

  test('gives the same id each time a recipe is imported', () => {
    expect(importRecipes({})[0].recipe.id).toBe(importRecipes({})[0].recipe.id)
  })

  test.each(['ingredients', 'directions', 'notes'])('gives two ids to recipes that differ only in %s', key => {
    const [first, second] = importRecipes({}, { [key]: 'water' })
    expect(first.recipe.id).not.toBe(second.recipe.id)
  })

  test.each([
    ['', 4, 'missing'],
    ['0', 4, 'missing'],
    ['60 cookies', 12, 'oversized'],
  ])('keeps quantities as written for the yield %j', (servings, baseServings, yieldNotice) => {
    expect(importRecipes({ servings, ingredients: '200 g flour' })).toMatchObject([
      { yieldNotice, recipe: { baseServings, ingredients: [{ quantity: 200 }] } },
    ])
  })

  test('keeps a title that is too long in the notes', () => {
    const name = `${'Very '.repeat(20)}Good Soup`
    expect(importRecipes({ name })[0].recipe.notes).toContain(name)
  })

  test('names a recipe without a title after its file', () => {
    expect(importRecipes({ name: ' ' })[0].recipe.title).toBe('Entry 0')
  })

  test('numbers imported and skipped entries alike', () => {
    expect(importRecipes({ ingredients: '' }, {})).toMatchObject([
      { entryIndex: 0, entryCount: 2 },
      { entryIndex: 1, entryCount: 2 },
    ])
  })

  test('does not expand an entry before it is requested', () => {
    const archive = buildPaprikaArchive([buildPaprikaRecipe(), buildPaprikaRecipe()])
    const entries = parseRecipeFile('Export.paprikarecipes', archive)
    entries.next()
    archive.fill(0)
    expect(entries.next().value.skipReason).toBe(SKIP_REASONS.unreadable)
  })
})

describe('parseRecipeFile skipped entries', () => {
  test.each([
    ['noIngredients', { ingredients: 'For the sauce:' }],
    ['noSteps', { directions: null }],
    ['noContent', { ingredients: '', directions: '' }],
    ['tooLarge', { directions: 'a'.repeat(MAX_RECIPE_TEXT_LENGTH + 1) }],
  ])('lists a recipe as %s and imports the rest', (reasonKey, overrides) => {
    expect(importRecipes({ name: 'Mystery', ...overrides }, {})).toMatchObject([
      { title: 'Mystery', skipReason: SKIP_REASONS[reasonKey] },
      IMPORTED_ENTRY,
    ])
  })

  test.each([
    ['invalid JSON', gzipSync('{"name":'), 'unreadable'],
    ['cut-off gzip', gzipSync(encodeJson(buildPaprikaRecipe())).subarray(0, 60), 'unreadable'],
    ['other JSON', gzipSync('42'), 'notRecipe'],
  ])('lists an entry of %s by its file name and imports the rest', (_content, bytes, reasonKey) => {
    expect(importBesideRecipe({ 'Stew.paprikarecipe': bytes })).toMatchObject([
      { title: 'Stew', skipReason: SKIP_REASONS[reasonKey] },
      IMPORTED_ENTRY,
    ])
  })

  test('ignores macOS metadata', () => {
    expect(importBesideRecipe({ '__MACOSX/._Soup.paprikarecipe': strToU8('x') })).toMatchObject([IMPORTED_ENTRY])
  })

  test('skips a gzip entry that expands past MAX_ENTRY_BYTES', () => {
    expect(importBesideRecipe({ 'Bomb.paprikarecipe': buildGzipBomb() })[0].skipReason).toBe(SKIP_REASONS.tooLarge)
  })

  test('skips a gzip entry that understates its size', () => {
    const bomb = buildGzipBomb()
    bomb.writeUint32LE(100, bomb.length - 4)
    expect(importBesideRecipe({ 'Bomb.paprikarecipe': bomb })[0].skipReason).toBe(SKIP_REASONS.unreadable)
  })
})

describe('parseRecipeFile refusals', () => {
  test.each([
    ['menu.pdf', 'foreignFile', strToU8('%PDF-1.7')],
    ['photos.zip', 'foreignFile', zipSync({ 'cat.jpg': strToU8('cat') })],
    ['settings.json', 'foreignFile', encodeJson({ theme: 'dark' })],
    ['broken.json', 'corrupt', strToU8('{"name":')],
    ['cut.paprikarecipes', 'truncated', buildPaprikaArchive([buildPaprikaRecipe()]).slice(0, 100)],
    ['huge.json', 'fileTooLarge', new Uint8Array(MAX_DOCUMENT_BYTES + 1)],
    ['many.json', 'tooManyEntries', encodeJson(Array(MAX_ENTRY_COUNT + 1).fill({ '@type': 'Recipe' }))],
  ])('refuses %s as %s before any entry', (fileName, code, bytes) => {
    expect(() => parseRecipeFile(fileName, bytes).next()).toThrow(matchImportError(code))
  })

  test('refuses gzip entries that together expand past MAX_EXPANDED_BYTES', () => {
    const bytes = buildGzipBomb()
    const length = Math.ceil(MAX_EXPANDED_BYTES / MAX_ENTRY_BYTES)
    const archive = buildZip64Archive(Array.from({ length }, (_, index) => ({ path: `${index}.paprikarecipe`, bytes })))
    expect(() => importArchive(archive)).toThrow(matchImportError('expandedTooLarge'))
  })

  test('recognizes a backup', async () => {
    const bytes = await buildBackupBytes(buildRecords())
    expect(() => importArchive(bytes)).toThrow(matchImportError('backupFile'))
  })
})

describe('parseRecipeFile gives valid entries or an ImportError', () => {
  function isHandled(fileName, bytes) {
    try {
      return [...parseRecipeFile(fileName, bytes)].every(({ recipe, title, skipReason }) =>
        recipe ? recipeSchema.safeParse(recipe).success : Boolean(title && skipReason),
      )
    } catch (error) {
      if (error instanceof ImportError) return true
      throw error
    }
  }

  const gzipBytes = gzipSync(encodeJson(buildPaprikaRecipe()))

  test.each([
    ['a.paprikarecipe', gzipBytes],
    ['a.paprikarecipes', buildPaprikaArchive([buildPaprikaRecipe(), buildPaprikaRecipe()])],
    ['zip64.paprikarecipes', buildZip64Archive([{ path: 'a.paprikarecipe', bytes: gzipBytes }])],
  ])('for %s with any bytes changed', (fileName, originalBytes) => {
    const mutation = fc.record({ index: fc.nat(originalBytes.length - 1), value: fc.nat(255) })
    const property = fc.property(fc.array(mutation, { minLength: 1, maxLength: 4 }), mutations => {
      const bytes = Uint8Array.from(originalBytes)
      for (const { index, value } of mutations) bytes[index] = value
      return isHandled(fileName, bytes)
    })
    fc.assert(property, { seed: 7, numRuns: 1000 })
  })

  test.each([
    ['a.paprikarecipe', 'name ingredients directions servings total_time rating difficulty categories photos'],
    ['a.melarecipe', 'title ingredients instructions yield prepTime text link images'],
    ['a.json', 'name recipeIngredient recipeInstructions recipeYield totalTime image author nutrition aggregateRating'],
  ])('for %s with any field values', (fileName, keyList) => {
    const fragment = fc.constantFrom(
      '\n',
      ' ',
      '0',
      '1/0',
      '9999',
      '-',
      '**',
      '# ',
      ':',
      'PT',
      'H',
      ' min',
      '&#0;',
      'egg',
    )
    const text = fc.string({ unit: fragment })
    const value = fc.oneof(text, fc.string({ unit: 'binary' }), fc.jsonValue(), fc.record({ name: text, text }))
    const recipe = fc.record(Object.fromEntries(keyList.split(' ').map(key => [key, value])))
    const property = fc.property(recipe, json => isHandled(fileName, encodeJson(json)))
    fc.assert(property, { seed: 7, numRuns: 1000 })
  })
})
