import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useAnnouncement } from '../../hooks/useAnnouncement.js'
import { theme } from '../../style/theme.js'

export const AppSnackbar = observer(function AppSnackbar() {
  const { snackbarStore } = useAppStore()
  const { message } = snackbarStore
  useAnnouncement(message?.text)
  if (!message) return null

  return (
    <Snackbar
      key={message.id}
      visible
      duration={message.action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
      action={message.action && { ...message.action, contentStyle: styles.action }}
      onDismiss={() => snackbarStore.dismissMessage()}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {message.text}
    </Snackbar>
  )
})

const styles = StyleSheet.create({
  // Clears the tab bar and a row of footer buttons.
  wrapper: { bottom: 72 },
  snackbar: { marginHorizontal: theme.spacing.lg },
  action: { minHeight: theme.sizes.touchTarget },
})
