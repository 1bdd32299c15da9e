import { format } from 'date-fns/format'
import { isThisYear } from 'date-fns/isThisYear'

const formatWithOtherYear = (date, pattern) => format(date, isThisYear(date) ? pattern : `${pattern} yyyy`)

/** Returns "February", with the year unless it is the current one. */
export const formatMonth = date => formatWithOtherYear(date, 'MMMM')

/** Returns "19 February", with the year unless it is the current one. */
export const formatDate = date => formatWithOtherYear(date, 'd MMMM')

/** Returns "Friday 19 February", with the year unless it is the current one. */
export const formatLongDate = date => formatWithOtherYear(date, 'EEEE d MMMM')

/** Returns "Fri 19". */
export const formatShortDate = date => format(date, 'EEE d')

/** Returns "F" for a Friday. */
export const formatWeekdayInitial = date => format(date, 'EEEEE')
