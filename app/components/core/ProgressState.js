import { StyleSheet, View } from 'react-native'
import { useAnnouncement } from '../../hooks/useAnnouncement.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from './ActionButton.js'
import { ProgressBar } from './ProgressBar.js'
import { ScreenBody, ScreenFooter } from './Screen.js'
import { StateMessage } from './StateMessage.js'

/** The body and footer of a screen during a long operation. `children` appear under the progress bar. */
export function ProgressState({ title, value, maxValue, onCancel, children }) {
  useAnnouncement(title)
  return (
    <>
      <ScreenBody>
        <StateMessage illustration='package' sideIllustrations={['noodles', 'cake', 'taco']} title={title}>
          <View style={styles.progress}>
            <ProgressBar label={title} value={value} maxValue={maxValue} />
            {children}
          </View>
        </StateMessage>
      </ScreenBody>
      <ScreenFooter>
        <ActionButton label='Cancel' variant='secondary' onPress={onCancel} />
      </ScreenFooter>
    </>
  )
}

const styles = StyleSheet.create({
  progress: { gap: theme.spacing.md, marginTop: theme.spacing.md, marginHorizontal: theme.spacing.xl },
})
