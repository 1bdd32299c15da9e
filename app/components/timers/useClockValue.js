import { useSyncExternalStore } from 'react'

export const CLOCK_POLL_INTERVAL_MS = 250

function subscribeToClock(listener) {
  const intervalId = setInterval(listener, CLOCK_POLL_INTERVAL_MS)
  return () => clearInterval(intervalId)
}

/** Returns `getValue(now)`, which must be a primitive, and re-renders the calling component only when that changes. */
export function useClockValue(getValue) {
  return useSyncExternalStore(subscribeToClock, () => getValue(Date.now()))
}
