import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { Snackbar } from 'react-native-paper'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useAnnouncement } from '../../hooks/useAnnouncement.js'
import { theme } from '../../style/theme.js'

// Clears the tab bar and the buttons above it.
const MIN_BOTTOM_OFFSET = 134

export const AppSnackbar = observer(function AppSnackbar() {
  const { snackbarStore } = useAppStore()
  const { message } = snackbarStore
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0))
  useAnnouncement(message?.text)
  if (!message) return null

  return (
    <Snackbar
      key={message.id}
      visible
      duration={message.action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
      action={message.action && { ...message.action, contentStyle: styles.action }}
      onDismiss={() => snackbarStore.dismissMessage()}
      wrapperStyle={{ bottom: Math.max(MIN_BOTTOM_OFFSET, keyboardHeight) }}
      style={styles.snackbar}
    >
      {message.text}
    </Snackbar>
  )
})

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: theme.spacing.xl, borderColor: theme.colors.outline, borderWidth: 1 },
  action: { minHeight: theme.sizes.touchTarget },
})
