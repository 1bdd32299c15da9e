import { observer } from 'mobx-react-lite'
import { createContext, use, useEffect, useState } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useAppStore } from './AppStoreContext.js'

const MotionContext = createContext(null)

export const MotionProvider = observer(function MotionProvider({ children }) {
  const { preferencesStore } = useAppStore()
  // Reanimated reads the system setting once, at launch.
  const [isReducedBySystem, setIsReducedBySystem] = useState(useReducedMotion())

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReducedBySystem)
    return () => subscription.remove()
  }, [])

  return (
    <MotionContext value={isReducedBySystem || preferencesStore.preferences.reduceMotion}>{children}</MotionContext>
  )
})

/** Returns whether motion is reduced, in Settings or in the operating system. */
export function useIsMotionReduced() {
  const isMotionReduced = use(MotionContext)
  if (isMotionReduced === null) throw new Error('useIsMotionReduced requires a MotionProvider')
  return isMotionReduced
}
