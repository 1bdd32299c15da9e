import { observer } from 'mobx-react-lite'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useServices } from '../../context/ServicesContext.js'
import { ListRow } from '../core/ListRow.js'
import { DividedList } from '../core/Panel.js'

/** The rows of a `RowPanel` that lead to the permissions of timers. */
export const TimerPermissionRows = observer(function TimerPermissionRows() {
  const { permissions } = useAppStore().timerStore
  const { notifications } = useServices()
  const isGranted = permissions.notificationStatus === 'granted'

  return (
    <DividedList>
      <ListRow
        label='Timer notifications'
        icon='message-badge-outline'
        description={isGranted ? undefined : 'Timers ring only while the app is open.'}
        value={isGranted ? 'On' : 'Off'}
        onPress={() => permissions.requestNotifications()}
      />
      {notifications.hasExactAlarmSetting && (
        <ListRow
          label='Alarms & reminders'
          icon='alarm-check'
          description='Allow this, or Android may ring timers late.'
          onPress={() => permissions.requestExactAlarms()}
        />
      )}
    </DividedList>
  )
})
