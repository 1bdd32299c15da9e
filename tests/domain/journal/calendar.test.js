import { getCalendarWeeks, getMonthStart, selectMonthCookLogs } from '../../../domain/journal/calendar.js'
import { buildCookLog } from '../../support/backupFixtures.js'

const MARCH_START = getMonthStart(new Date('2026-03-15T12:00'))
const getDayNumber = dayStart => new Date(dayStart).getDate()

describe('getCalendarWeeks', () => {
  test.each([
    [0, [1, 2, 3, 4, 5, 6, 7]],
    [1, [23, 24, 25, 26, 27, 28, 1]],
    [6, [28, 1, 2, 3, 4, 5, 6]],
  ])('starts the first week on weekday %i', (weekStartsOn, expectedDayNumbers) => {
    expect(getCalendarWeeks(MARCH_START, weekStartsOn)[0].map(getDayNumber)).toEqual(expectedDayNumbers)
  })

  test('holds each day of the month once', () => {
    const dayStarts = getCalendarWeeks(MARCH_START, 1).flat()
    const dayNumbers = dayStarts.filter(dayStart => getMonthStart(dayStart) === MARCH_START).map(getDayNumber)
    expect(dayNumbers).toEqual(Array.from({ length: 31 }, (_, index) => index + 1))
  })
})

test.each([
  ['2026-02-28T23:59', 0],
  ['2026-03-01T00:00', 1],
  ['2026-03-31T23:59', 1],
  ['2026-04-01T00:00', 0],
])('selectMonthCookLogs bounds March in local time: %s gives %i', (localTime, expectedCount) => {
  const cookLog = buildCookLog({ finishedAt: new Date(localTime).toISOString() })
  expect(selectMonthCookLogs([cookLog], MARCH_START)).toHaveLength(expectedCount)
})
