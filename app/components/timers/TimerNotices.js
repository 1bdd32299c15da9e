import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { TIMER_LIMIT_REACHED } from '../../messages/timers.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { Footnote } from '../core/Footnote.js'
import { FieldError } from '../core/TextField.js'

/** Says why the timer with `timerId` did not start or resume. Renders nothing otherwise. */
export const TimerLimitError = observer(function TimerLimitError({ timerId }) {
  const { timerStore } = useAppStore()
  return <FieldError message={timerStore.refusedTimerId === timerId ? TIMER_LIMIT_REACHED : null} />
})

/** Renders nothing while notifications work. */
export const InAppOnlyNotice = observer(function InAppOnlyNotice() {
  const { canAlertInBackground, permissions } = useAppStore().timerStore
  if (canAlertInBackground) return null

  const isRequestable = permissions.canRequestNotifications
  return (
    <View role='status' style={styles.notice}>
      <View style={styles.text}>
        <Footnote icon='bell-off-outline'>Timers ring only while the app is open.</Footnote>
      </View>
      <ActionButton
        label={isRequestable ? 'Turn on' : 'Settings'}
        aria-label={isRequestable ? 'Turn on notifications' : 'Open system settings'}
        variant='link'
        isSmall
        onPress={() => permissions.requestNotifications()}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  text: { flex: 1 },
})
