import { buildPaprikaArchive, buildPaprikaRecipe } from '../support/importFixtures.js'
import { chooseFile, drawDishPhoto, openImportScreen } from './support/fileActions.js'
import { expect, test } from './support/fixtures.js'

const buildExportFile = recipes => ({ name: 'Export.paprikarecipes', bytes: buildPaprikaArchive(recipes) })

test('an imported recipe appears in the Cookbook with its photo', async ({ app }) => {
  await openImportScreen(app)
  const recipe = buildPaprikaRecipe({ photo_data: (await drawDishPhoto(app)).toString('base64') })

  await chooseFile(app, 'Choose a file', buildExportFile([recipe]))
  await app.tapControl('Done')

  await expect(app.getControl(/^Lentil Soup/).locator('img[src^="blob:"]')).toBeVisible()
})

test('the summary names a skipped recipe with its reason', async ({ app }) => {
  await openImportScreen(app)

  await chooseFile(app, 'Choose a file', buildExportFile([buildPaprikaRecipe({ name: 'Toast', directions: '' })]))

  await expect(app.getText('Toast')).toBeVisible()
  await expect(app.getText('It has no steps.')).toBeVisible()
})

test('a yield notice opens the recipe, whose notes keep the original yield', async ({ app }) => {
  await openImportScreen(app)
  await chooseFile(app, 'Choose a file', buildExportFile([buildPaprikaRecipe({ servings: '40 bowls' })]))

  await app.tapControl('Lentil Soup')

  await expect(app.getText(/Original yield: 40 bowls/)).toBeVisible()
})

test('a second import of a file adds nothing', async ({ app }) => {
  const file = buildExportFile([buildPaprikaRecipe()])
  await openImportScreen(app)
  await chooseFile(app, 'Choose a file', file)

  await chooseFile(app, 'Another file', file)

  await expect(app.getControl('Already there: 1', 'group')).toBeVisible()
  await expect(app.getControl('Imported: 0', 'group')).toBeVisible()
})
