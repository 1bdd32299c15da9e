import { getDayStart } from '../../../domain/journal/calendar.js'
import { createTimestamp } from '../../../domain/time.js'
import { buildRecipeCookLog } from '../../support/journalFixtures.js'
import { createSeededServices, launchAppStore } from '../../support/launchAppStore.js'
import { buildRecipeFixture } from '../../support/recipeFixtures.js'

const recipe = buildRecipeFixture()
const LOCAL_TIMES_BY_ID = {
  january: '2026-01-31T23:30',
  snack: '2026-02-01T00:30',
  lunch: '2026-02-19T12:00',
  dinner: '2026-02-19T19:00',
}
const cookLogs = Object.entries(LOCAL_TIMES_BY_ID).map(([id, localTime]) =>
  buildRecipeCookLog(recipe, localTime, { id }),
)

let journalStore, calendar

const getListedIds = () => calendar.listedCookLogs.map(cookLog => cookLog.id)

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2026-03-10T12:00') })
  journalStore = (await launchAppStore(createSeededServices({ recipes: [recipe], cookLogs }))).journalStore
  calendar = journalStore.calendar
})

test('lists the month of the newest CookLog, newest first', () => {
  expect(getListedIds()).toEqual(['dinner', 'lunch', 'snack'])
})

test('goes back as far as the month of the oldest CookLog', () => {
  expect(calendar.hasPreviousMonth).toBe(true)
  calendar.shiftMonth(-1)
  expect(getListedIds()).toEqual(['january'])
  expect(calendar.hasPreviousMonth).toBe(false)
})

test('goes forward as far as the current month', () => {
  expect(calendar.hasNextMonth).toBe(true)
  calendar.shiftMonth(1)
  expect(calendar.hasNextMonth).toBe(false)
})

test('lists only the selected day', () => {
  calendar.toggleDay(getDayStart(LOCAL_TIMES_BY_ID.lunch))
  expect(getListedIds()).toEqual(['dinner', 'lunch'])
})

test('lists the month again when the selected day loses its last CookLog', () => {
  calendar.toggleDay(getDayStart(LOCAL_TIMES_BY_ID.snack))
  journalStore.deleteCookLog('snack')
  expect(getListedIds()).toEqual(['dinner', 'lunch'])
})

test('shows a new CookLog whichever month was selected', () => {
  calendar.shiftMonth(-1)
  const cookLog = journalStore.addCookLog({ recipe, servings: 2, mood: 'calm', startedAt: createTimestamp() })
  expect(getListedIds()).toEqual([cookLog.id])
})
