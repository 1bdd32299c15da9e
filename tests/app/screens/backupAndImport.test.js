import { screen } from '@testing-library/react-native'
import { TAB_ROLE } from '../../../app/navigation/FloatingTabBar.js'
import { DEFAULT_PREFERENCES } from '../../../domain/schemas/preferences.js'
import { buildBackupBytes, buildRecords } from '../../support/backupFixtures.js'
import { buildPaprikaArchive, buildPaprikaRecipe } from '../../support/importFixtures.js'
import { createSeededServices } from '../../support/launchAppStore.js'
import { pressControl, renderApp } from '../../support/renderApp.js'

async function buildBackupFile() {
  const records = buildRecords({ preferences: { ...DEFAULT_PREFERENCES, onboarded: true } })
  return { name: 'backup.zip', bytes: await buildBackupBytes(records) }
}

async function importFile(file) {
  const { documentPicker } = await renderApp()
  documentPicker.setNextFile(file)
  await pressControl('Cookbook', 'tab')
  await pressControl('More ways to add')
  await pressControl('Import a file')
  await pressControl('Choose a file')
}

test('a restore from onboarding opens the tabs with a confirmation', async () => {
  const { documentPicker } = await renderApp(createSeededServices({ preferences: { onboarded: false } }))
  documentPicker.setNextFile(await buildBackupFile())

  await pressControl('Restore a backup')
  await pressControl('Choose a backup')
  await pressControl('Restore')

  expect(screen.getByText('Backup restored.')).toBeOnTheScreen()
  expect(screen.getByRole(TAB_ROLE, { name: 'Journal' })).toBeOnTheScreen()
})

test('an export shows its date', async () => {
  await renderApp()
  await pressControl('Settings')
  await pressControl('Back up and restore')

  await pressControl('Export a backup')

  expect(screen.getByText(/^Last exported on/)).toBeOnTheScreen()
})

test('the import summary lists the entries that need attention', async () => {
  const recipes = [buildPaprikaRecipe({ servings: '' }), buildPaprikaRecipe({ name: 'Toast', directions: '' })]

  await importFile({ name: 'Export.paprikarecipes', bytes: buildPaprikaArchive(recipes) })

  expect(screen.getByText('It has no steps.')).toBeOnTheScreen()
  expect(screen.getByText('No servings were given. Set to serve 4.')).toBeOnTheScreen()
})

test('a backup given to the import leads to the restore', async () => {
  await importFile(await buildBackupFile())

  await pressControl('Go to Back up and restore')

  expect(screen.getByRole('button', { name: 'Restore a backup' })).toBeOnTheScreen()
})
