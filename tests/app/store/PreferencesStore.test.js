import { launchAppStore } from '../../support/launchAppStore.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'

test('findConflicts follows a change of the allergies', async () => {
  const recipe = buildRecipeFixture({ ingredients: [{ name: 'double cream' }] })
  const { preferencesStore } = await launchAppStore()
  expect(preferencesStore.findConflicts(recipe)).toEqual([])

  preferencesStore.updatePreferences({ allergies: 'dairy' })

  expect(preferencesStore.findConflicts(recipe)).toEqual([{ food: 'double cream', restriction: 'dairy' }])
})
