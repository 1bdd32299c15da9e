import { useEffect } from 'react'
import { useServices } from '../../context/ServicesContext.js'

/** Keeps the screen on while `isEnabled`. */
export function useWakeLock(isEnabled) {
  const { keepAwake } = useServices()

  useEffect(() => {
    if (!isEnabled) return
    keepAwake.preventSleep()
    return () => {
      keepAwake.allowSleep()
    }
  }, [isEnabled, keepAwake])
}
