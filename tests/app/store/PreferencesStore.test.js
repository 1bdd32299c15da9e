import { createFakeServices } from '../../../dev/fakes/createFakeServices.js'
import { mergePreferences } from '../../../domain/backup/mergePreferences.js'
import { DEFAULT_PREFERENCES } from '../../../domain/schemas/preferences.js'
import { launchAppStore } from '../../support/launchAppStore.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'

test('findConflicts follows a change of the allergies', async () => {
  const recipe = buildRecipeFixture({ ingredients: [{ name: 'double cream' }] })
  const { preferencesStore } = await launchAppStore()
  expect(preferencesStore.findConflicts(recipe)).toEqual([])

  preferencesStore.updatePreferences({ allergies: 'dairy' })

  expect(preferencesStore.findConflicts(recipe)).toEqual([{ food: 'double cream', restriction: 'dairy' }])
})

describe('merging an older backup', () => {
  const backup = { ...DEFAULT_PREFERENCES, sass: 'spicy', onboarded: true, updatedAt: '2020-01-01T00:00:00.000Z' }

  test.each([
    ['skipping onboarding', [{ onboarded: true }], 'spicy'],
    ['entering only an allergy', [{ allergies: 'sesame' }], 'spicy'],
    ['setting sass back to its default', [{ sass: 'off' }, { sass: 'mild' }], 'mild'],
  ])('after %s takes the last edited settings', async (_, updates, expectedSass) => {
    const { preferencesStore } = await launchAppStore(createFakeServices())

    updates.forEach(changes => preferencesStore.updatePreferences(changes))

    expect(mergePreferences(preferencesStore.preferences, backup).sass).toBe(expectedSass)
  })
})
