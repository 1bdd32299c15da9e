import { StyleSheet, View } from 'react-native'
import { useServices } from '../../context/ServicesContext.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { AppText } from '../core/AppText.js'
import { GlassSheet } from '../core/GlassSheet.js'
import { Illustration } from '../core/Illustration.js'

const EXPLANATION =
  'Your phone will ask to let Simmer Down use the camera. The photo goes in your journal without its location, and is never sent to our server.'
const BLOCKED_EXPLANATION = 'Allow the camera in your phone’s settings, or choose a photo that you already have.'

/** Explains the camera permission before the system prompt or, with `isBlocked`, once the prompt cannot appear. */
export function CameraPermissionSheet({ isOpen, isBlocked, onRequestPermission, onChooseFromLibrary, onClose }) {
  const { links } = useServices()

  function openSettings() {
    onClose()
    links.openSystemSettings()
  }

  return (
    <GlassSheet
      isOpen={isOpen}
      title={isBlocked ? 'The camera is turned off' : 'Photograph your dish'}
      onClose={onClose}
    >
      <View style={styles.explanation}>
        <Illustration name='camera' size={56} />
        <AppText isMuted style={styles.text}>
          {isBlocked ? BLOCKED_EXPLANATION : EXPLANATION}
        </AppText>
      </View>
      {isBlocked ? (
        <ActionButton label='Open settings' onPress={openSettings} />
      ) : (
        <ActionButton label='Continue' onPress={onRequestPermission} />
      )}
      <ActionButton label='Choose a photo instead' variant='secondary' onPress={onChooseFromLibrary} />
    </GlassSheet>
  )
}

const styles = StyleSheet.create({
  explanation: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.lg, marginBottom: theme.spacing.xs },
  text: { flex: 1 },
})
