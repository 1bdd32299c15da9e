import { NavigationContainer } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { ErrorBoundary } from 'react-error-boundary'
import { useAppStore } from '../../context/AppStoreContext.js'
import { OverlayProvider } from '../../context/OverlayContext.js'
import { RootNavigator } from '../../navigation/RootNavigator.js'
import { NAVIGATION_THEME } from '../../style/navigationTheme.js'
import { TimerOverlay } from '../timers/TimerOverlay.js'
import { useTimerAlarm } from '../timers/useTimerAlarm.js'
import { AppSnackbar } from './AppSnackbar.js'
import { RecoveryView } from './RecoveryView.js'
import { StorageNotice } from './StorageNotice.js'

function RenderErrorView({ resetErrorBoundary }) {
  return (
    <RecoveryView
      illustration='fire'
      title='Something boiled over'
      description='This screen stopped working. Your recipes, lists and timers are all still here.'
      actionLabel='Back to the kitchen'
      onAction={() => resetErrorBoundary()}
    />
  )
}

/** It is outside the error boundary, so that a timer still rings on the recovery screen. */
const TimerAlarm = observer(function TimerAlarm() {
  useTimerAlarm()
  return null
})

/** Shows the navigator with the overlays that belong to no screen, or the reason why the data did not load. */
export const AppShell = observer(function AppShell() {
  const appStore = useAppStore()

  if (appStore.loadStatus === 'newer-format') {
    return (
      <RecoveryView
        illustration='package'
        title='Update Simmer Down'
        description='Your cookbook was saved by a newer version of the app. It is untouched, and opens again once you update.'
      />
    )
  }
  if (appStore.loadStatus === 'failed') {
    return (
      <RecoveryView
        illustration='book'
        title='Your cookbook would not open'
        description='This phone’s storage could not be read. Nothing was deleted.'
        actionLabel='Try again'
        onAction={() => appStore.loadData()}
      />
    )
  }
  return (
    <>
      <TimerAlarm />
      <StorageNotice />
      <ErrorBoundary FallbackComponent={RenderErrorView}>
        <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
          <OverlayProvider>
            <RootNavigator />
          </OverlayProvider>
          <TimerOverlay />
          <AppSnackbar />
        </NavigationContainer>
      </ErrorBoundary>
    </>
  )
})
