import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'
import { Screen } from '../components/core/Screen.js'
import { CameraPermissionView } from '../components/scan/CameraPermissionView.js'
import { Scanner } from '../components/scan/Scanner.js'
import { useAppStore } from '../context/AppStoreContext.js'
import { useGoBackWhen } from '../hooks/useGoBackWhen.js'

export const PantryScanScreen = observer(function PantryScanScreen({ navigation, route }) {
  const { deviceStore, pantryScanStore } = useAppStore()
  const { isForeground } = deviceStore
  const { permission } = pantryScanStore
  const initialMode = route.params.mode
  const [isDone, setIsDone] = useState(false)
  // In an effect, because `DiscardGuard` blocks navigation until it has rendered as disabled.
  useGoBackWhen(isDone)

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
        <Scanner onClose={() => navigation.goBack()} onDone={() => setIsDone(true)} />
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
