import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useAnnouncement } from '../../hooks/useAnnouncement.js'
import { formatDate } from '../../messages/dates.js'
import { getBackupFailureMessages } from '../../messages/fileFailures.js'
import { ActionButton } from '../core/ActionButton.js'
import { AppText } from '../core/AppText.js'
import { Footnote } from '../core/Footnote.js'
import { ProgressState } from '../core/ProgressState.js'
import { ScreenBody, ScreenFooter } from '../core/Screen.js'
import { StateMessage } from '../core/StateMessage.js'
import { RecordCounts } from './RecordCounts.js'

const PACKAGE_SCENE = { illustration: 'package', sideIllustrations: ['book', 'camera', 'notebook'] }
const PROGRESS_TITLES = {
  export: 'Packing your kitchen',
  open: 'Checking the backup',
  restore: 'Unpacking your kitchen',
}

export const BackupOverview = observer(function BackupOverview() {
  const { backupStore, deviceStore } = useAppStore()
  const { lastExportAt } = deviceStore.deviceState

  return (
    <>
      <ScreenBody>
        <StateMessage
          {...PACKAGE_SCENE}
          title='Your kitchen in one file'
          description={
            lastExportAt ? `Last exported on ${formatDate(lastExportAt)}` : 'Not exported from this phone yet'
          }
        />
        <RecordCounts counts={backupStore.localCounts} />
        <Footnote icon='lock-open-outline'>
          The file also holds your settings and allergies, and has no password. Keep it somewhere private, off this
          phone.
        </Footnote>
      </ScreenBody>
      <ScreenFooter>
        <ActionButton label='Export a backup' icon='export-variant' onPress={() => backupStore.exportBackup()} />
        <ActionButton
          label='Restore a backup'
          icon='backup-restore'
          variant='secondary'
          onPress={() => backupStore.openBackup()}
        />
      </ScreenFooter>
    </>
  )
})

/** Replaces `BackupOverview` during onboarding, when there is nothing to export. */
export function RestoreIntro() {
  const { backupStore } = useAppStore()
  return (
    <>
      <ScreenBody>
        <StateMessage
          {...PACKAGE_SCENE}
          title='Welcome back'
          description='Choose the ZIP file that you exported from Simmer Down. You will see what is in it before anything is restored.'
        />
      </ScreenBody>
      <ScreenFooter>
        <ActionButton label='Choose a backup' icon='folder-open-outline' onPress={() => backupStore.openBackup()} />
      </ScreenFooter>
    </>
  )
}

export function RestorePreview({ backup }) {
  const { backupStore } = useAppStore()
  const title = `Backup from ${formatDate(backup.createdAt)}`
  useAnnouncement(title)

  return (
    <>
      <ScreenBody>
        <StateMessage {...PACKAGE_SCENE} title={title} />
        <RecordCounts counts={backup.counts} />
        <Footnote icon='call-merge'>
          It is merged with what is on this phone. The newer edit wins, and nothing is deleted.
        </Footnote>
        <Footnote icon='shield-check-outline'>
          Its settings come too. Allergies and diets on this phone always stay.
        </Footnote>
      </ScreenBody>
      <ScreenFooter isRow>
        <ActionButton
          label='Cancel'
          variant='secondary'
          onPress={() => backupStore.cancelOperation()}
          style={styles.cancelButton}
        />
        <ActionButton label='Restore' onPress={() => backupStore.restoreBackup()} style={styles.restoreButton} />
      </ScreenFooter>
    </>
  )
}

export const BackupProgress = observer(function BackupProgress({ operation }) {
  const { backupStore } = useAppStore()
  return (
    <ProgressState
      title={PROGRESS_TITLES[operation]}
      value={Math.round(backupStore.progress * 100)}
      maxValue={100}
      onCancel={() => backupStore.cancelOperation()}
    >
      <AppText isMuted isCentered>
        Keep this screen open.
      </AppText>
    </ProgressState>
  )
})

export function BackupFailure({ failure }) {
  const { backupStore } = useAppStore()
  const { title, description } = getBackupFailureMessages(failure)
  useAnnouncement(`${title}. ${description}`)

  return (
    <>
      <ScreenBody>
        <StateMessage illustration='monocle' sideIllustrations={['package']} title={title} description={description} />
      </ScreenBody>
      <ScreenFooter>
        {failure.operation === 'export' ? (
          <ActionButton label='Try again' onPress={() => backupStore.exportBackup()} />
        ) : (
          <ActionButton label='Choose a backup' icon='folder-open-outline' onPress={() => backupStore.openBackup()} />
        )}
        <ActionButton label='Not now' variant='secondary' onPress={() => backupStore.cancelOperation()} />
      </ScreenFooter>
    </>
  )
}

const styles = StyleSheet.create({
  cancelButton: { flexGrow: 1 },
  restoreButton: { flexGrow: 4 },
})
