import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useServices } from '../../context/ServicesContext.js'
import { ROUTES } from '../../navigation/routeNames.js'
import { FloatingTimer } from './FloatingTimer.js'
import { TimerBanner } from './TimerBanner.js'
import { useOpenTimerStep } from './useOpenTimerStep.js'
import { useRootRouteName } from './useRootRouteName.js'

const ROUTES_WITH_OWN_TIMERS = [ROUTES.mainTabs, ROUTES.cooking]

/** The parts of timers that belong to no screen: the alarm's banner, notification taps and the floating timer. */
export const TimerOverlay = observer(function TimerOverlay() {
  const { recipeStore, timerStore } = useAppStore()
  const { notifications } = useServices()
  const openTimerStep = useOpenTimerStep()
  const routeName = useRootRouteName()
  const isNavigatorReady = routeName !== undefined
  const [alertingTimer, ...queuedTimers] = timerStore.alertingTimers
  const [nextTimer, ...otherTimers] = timerStore.activeTimers

  useEffect(() => {
    if (isNavigatorReady) return notifications.watchTaps(openTimerStep)
  }, [isNavigatorReady, notifications, openTimerStep])

  return (
    <>
      {nextTimer && isNavigatorReady && !ROUTES_WITH_OWN_TIMERS.includes(routeName) && (
        <FloatingTimer
          timer={nextTimer}
          recipe={recipeStore.getRecipe(nextTimer.recipeId)}
          otherTimerCount={otherTimers.length}
        />
      )}
      {alertingTimer && (
        <TimerBanner
          timer={alertingTimer}
          recipe={recipeStore.getRecipe(alertingTimer.recipeId)}
          queuedCount={queuedTimers.length}
        />
      )}
    </>
  )
})
