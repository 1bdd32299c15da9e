import { useEffect } from 'react'
import { isWithinAlarmPeriod } from '../../../domain/timers.js'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useServices } from '../../context/ServicesContext.js'
import { CLOCK_POLL_INTERVAL_MS } from './useClockValue.js'

const ALARM_REPEAT_INTERVAL_MS = 3000

/** In the foreground, completes timers as they elapse and repeats the alarm. The caller must be an `observer`. */
export function useTimerAlarm() {
  const { deviceStore, preferencesStore, timerStore } = useAppStore()
  const { alarmSound, haptics } = useServices()
  const { isForeground } = deviceStore
  const hasRunningTimers = timerStore.runningTimers.length > 0
  const newestAlertingTimer = timerStore.alertingTimers.at(-1)

  useEffect(() => {
    if (!isForeground || !hasRunningTimers) return
    const intervalId = setInterval(() => timerStore.completeElapsedTimers(), CLOCK_POLL_INTERVAL_MS)
    return () => clearInterval(intervalId)
  }, [isForeground, hasRunningTimers, timerStore])

  useEffect(() => {
    if (!isForeground || !newestAlertingTimer) return

    function playAlarm() {
      if (!isWithinAlarmPeriod(newestAlertingTimer, Date.now())) return
      haptics.playWarning()
      if (preferencesStore.preferences.timerSoundEnabled) alarmSound.playChime()
    }

    playAlarm()
    const intervalId = setInterval(playAlarm, ALARM_REPEAT_INTERVAL_MS)
    return () => clearInterval(intervalId)
  }, [isForeground, newestAlertingTimer, alarmSound, haptics, preferencesStore])
}
