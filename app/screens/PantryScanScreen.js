import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'
import { Screen } from '../components/core/Screen.js'
import { CameraPermissionView } from '../components/scan/CameraPermissionView.js'
import { Scanner } from '../components/scan/Scanner.js'
import { useAppStore } from '../context/AppStoreContext.js'

export const PantryScanScreen = observer(function PantryScanScreen({ navigation, route }) {
  const { deviceStore, pantryScanStore } = useAppStore()
  const { isForeground } = deviceStore
  const { permission } = pantryScanStore
  const initialMode = route.params.mode

  useEffect(() => {
    pantryScanStore.setMode(initialMode)
    return () => pantryScanStore.closeScanner()
  }, [initialMode, pantryScanStore])

  // The user may return from the system settings with a different permission.
  useEffect(() => {
    if (isForeground) pantryScanStore.refreshPermission()
  }, [isForeground, pantryScanStore])

  if (permission === 'granted') {
    return (
      <Screen isEdgeToEdge>
        <Scanner onClose={() => navigation.goBack()} />
      </Screen>
    )
  }
  return (
    <Screen>
      {permission && (
        <CameraPermissionView permission={permission} onRequest={() => pantryScanStore.requestPermission()} />
      )}
    </Screen>
  )
})
