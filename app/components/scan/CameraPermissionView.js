import { StyleSheet } from 'react-native'
import { CAMERA_PERMISSION_MESSAGES } from '../../messages/pantryScan.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { ScreenBody, ScreenFooter } from '../core/Screen.js'
import { ScreenHeader } from '../core/ScreenHeader.js'
import { StateMessage } from '../core/StateMessage.js'
import { PantryEntryField } from '../pantry/PantryEntryField.js'

/** Explains the camera before the system prompt and after a refusal, and offers manual entry. */
export function CameraPermissionView({ permission, onRequest }) {
  const { title, description, actionLabel } = CAMERA_PERMISSION_MESSAGES[permission]

  return (
    <>
      <ScreenHeader title='Pantry scan' backIcon='close' backLabel='Close' />
      <ScreenBody>
        <StateMessage
          illustration='camera'
          sideIllustrations={['broccoli', 'egg', permission === 'undetermined' ? 'can' : 'lock']}
          title={title}
          description={description}
        >
          <PantryEntryField style={styles.field} />
        </StateMessage>
      </ScreenBody>
      <ScreenFooter>
        <ActionButton label={actionLabel} onPress={onRequest} />
      </ScreenFooter>
    </>
  )
}

const styles = StyleSheet.create({
  field: { marginTop: theme.spacing.md },
})
