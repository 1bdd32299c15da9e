import { mergePreferences } from '../../../domain/backup/mergePreferences.js'
import { DEFAULT_PREFERENCES } from '../../../domain/schemas/preferences.js'
import { EARLIER_TIME, LATER_TIME } from '../../support/backupFixtures.js'

const buildOlder = overrides => ({ ...DEFAULT_PREFERENCES, onboarded: true, updatedAt: EARLIER_TIME, ...overrides })
const buildNewer = overrides => buildOlder({ updatedAt: LATER_TIME, ...overrides })

describe('mergePreferences', () => {
  test('takes the settings of a newer backup', () => {
    expect(mergePreferences(buildOlder({ sass: 'off' }), buildNewer({ sass: 'spicy' })).sass).toBe('spicy')
  })

  test('returns null when the phone has newer settings', () => {
    expect(mergePreferences(buildNewer({ sass: 'off' }), buildOlder({ sass: 'spicy' }))).toBeNull()
  })

  test('keeps newer settings that equal the defaults', () => {
    expect(mergePreferences(buildNewer(), buildOlder({ sass: 'spicy' }))).toBeNull()
  })

  test('gives an older backup to a phone that only skipped onboarding', () => {
    const choices = { sass: 'off', skill: 'pro', allergies: 'sesame', diets: ['vegan'] }
    expect(mergePreferences({ ...DEFAULT_PREFERENCES, onboarded: true }, buildOlder(choices))).toMatchObject(choices)
  })

  test('keeps an allergy that a newer backup lacks', () => {
    expect(mergePreferences(buildOlder({ allergies: 'peanut' }), buildNewer()).allergies).toBe('peanut')
  })

  test('keeps a diet that a newer backup lacks', () => {
    const merged = mergePreferences(buildOlder({ diets: ['nut-free'] }), buildNewer({ diets: ['vegan'] }))
    expect(merged.diets).toEqual(['nut-free', 'vegan'])
  })

  test.each([
    ['Peanut, kiwi', 'sesame; peanut', 'Peanut, kiwi, sesame'],
    ['coconut', 'nut', 'coconut, nut'],
    ['soy milk', 'milk', 'soy milk, milk'],
  ])('joins the allergies %j with those of an older backup, %j', (localAllergies, backupAllergies, expected) => {
    const local = buildNewer({ sass: 'off', allergies: localAllergies })
    expect(mergePreferences(local, buildOlder({ allergies: backupAllergies })).allergies).toBe(expected)
  })

  test('does not send the phone back to onboarding', () => {
    expect(mergePreferences(buildOlder(), buildNewer({ onboarded: false })).onboarded).toBe(true)
  })
})
