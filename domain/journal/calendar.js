import { addDays } from 'date-fns/addDays'
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval'
import { endOfMonth } from 'date-fns/endOfMonth'
import { startOfDay } from 'date-fns/startOfDay'
import { startOfMonth } from 'date-fns/startOfMonth'

const DAYS_PER_WEEK = 7

/** Returns the start of the day of `date` in the device's time zone, in epoch milliseconds. */
export const getDayStart = date => startOfDay(date).getTime()

/** Returns the start of the month of `date` in the device's time zone, in epoch milliseconds. */
export const getMonthStart = date => startOfMonth(date).getTime()

/**
 * Returns the rows of a month's calendar. Each holds seven day starts, including days of the adjacent months.
 *
 * @param weekStartsOn The weekday of the first column, from 0 for Sunday.
 */
export function getCalendarWeeks(monthStart, weekStartsOn) {
  return eachWeekOfInterval({ start: monthStart, end: endOfMonth(monthStart) }, { weekStartsOn }).map(weekStart =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => getDayStart(addDays(weekStart, dayIndex))),
  )
}

/** Returns the `cookLogs` that were finished in the month of `monthStart`. */
export function selectMonthCookLogs(cookLogs, monthStart) {
  const firstTimestamp = new Date(monthStart).toISOString()
  const lastTimestamp = endOfMonth(monthStart).toISOString()
  return cookLogs.filter(({ finishedAt }) => finishedAt >= firstTimestamp && finishedAt <= lastTimestamp)
}
