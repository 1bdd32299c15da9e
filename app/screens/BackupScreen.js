import { observer } from 'mobx-react-lite'
import { useEffect } from 'react'
import {
  BackupFailure,
  BackupOverview,
  BackupProgress,
  RestoreIntro,
  RestorePreview,
} from '../components/backup/BackupStates.js'
import { Screen } from '../components/core/Screen.js'
import { ScreenHeader } from '../components/core/ScreenHeader.js'
import { useAppStore } from '../context/AppStoreContext.js'

export const BackupScreen = observer(function BackupScreen() {
  const { backupStore, preferencesStore } = useAppStore()
  const { operation, failure, openedBackup } = backupStore
  const { onboarded } = preferencesStore.preferences

  // Leaving also releases the opened backup, which holds its whole file in memory.
  useEffect(() => () => backupStore.cancelOperation(), [backupStore])

  function renderState() {
    if (operation) return <BackupProgress operation={operation} />
    if (failure) return <BackupFailure failure={failure} />
    if (openedBackup) return <RestorePreview backup={openedBackup} />
    return onboarded ? <BackupOverview /> : <RestoreIntro />
  }

  return (
    <Screen>
      <ScreenHeader title={onboarded ? 'Back up and restore' : 'Restore a backup'} />
      {renderState()}
    </Screen>
  )
})
