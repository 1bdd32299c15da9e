import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { ActionButton } from '../core/ActionButton.js'
import { AppText } from '../core/AppText.js'
import { GlassSheet } from '../core/GlassSheet.js'
import { IllustrationScene } from '../core/IllustrationScene.js'

const ExplanationSheet = observer(function ExplanationSheet({
  permission,
  title,
  illustration,
  description,
  acceptLabel,
  onAccept,
}) {
  const { permissions, runningTimers } = useAppStore().timerStore
  const isOpen = runningTimers.length > 0 && permissions.unexplainedPermission === permission
  const closeSheet = () => permissions.markExplained(permission)

  return (
    <GlassSheet isOpen={isOpen} title={title} onClose={closeSheet}>
      <IllustrationScene illustration={illustration} sideIllustrations={['stew', 'sparkles']} style={styles.scene} />
      <AppText isMuted>{description}</AppText>
      <ActionButton label={acceptLabel} onPress={onAccept} />
      <ActionButton label='Not now' variant='secondary' onPress={closeSheet} />
    </GlassSheet>
  )
})

/** Explains each permission once, at the first running timer, before the system asks for it. */
export function TimerPermissionSheets() {
  const { permissions } = useAppStore().timerStore
  return (
    <>
      <ExplanationSheet
        permission='notifications'
        title='Hear it from the next room'
        illustration='bell'
        description='Your timer is running. Allow notifications and it also rings when your phone is locked or you are in another app. Timers are all we ever send.'
        acceptLabel='Allow notifications'
        onAccept={() => permissions.requestNotifications()}
      />
      <ExplanationSheet
        permission='exactAlarms'
        title='Ring on the second'
        illustration='alarm-clock'
        description='Android can hold a timer back for up to an hour to save battery. Allow “Alarms & reminders” on the next screen and it rings on time.'
        acceptLabel='Open alarm settings'
        onAccept={() => permissions.requestExactAlarms()}
      />
    </>
  )
}

const styles = StyleSheet.create({
  scene: { height: 148 },
})
