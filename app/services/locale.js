import { getCalendars, getLocales } from 'expo-localization'

const MONDAY_INDEX = 1

/** Returns the device's regional settings. `weekStartsOn` counts from 0 for Sunday, as `Date.getDay` does. */
export function getDeviceLocale() {
  const [{ languageTag, measurementSystem }] = getLocales()
  const [{ firstWeekday }] = getCalendars()
  return {
    languageTag,
    measurementSystem: measurementSystem === 'us' ? 'us' : 'metric',
    weekStartsOn: firstWeekday ? firstWeekday - 1 : MONDAY_INDEX,
  }
}
