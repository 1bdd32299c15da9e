import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useAnnouncement } from '../../hooks/useAnnouncement.js'
import { formatCount } from '../../messages/formatting.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { Banner } from '../core/Banner.js'

function Notice({ title, description, actionLabel, onAction }) {
  const insets = useSafeAreaInsets()
  useAnnouncement(title)
  // The negative margin overlaps the top inset of the screen below, which no longer touches the status bar.
  return (
    <View style={[styles.notice, { paddingTop: insets.top + theme.spacing.sm, marginBottom: -insets.top }]}>
      <Banner icon='alert-circle-outline' color={theme.colors.error} title={title} description={description}>
        <ActionButton label={actionLabel} variant='link' isSmall onPress={onAction} />
      </Banner>
    </View>
  )
}

/** Reports a failed write, with a retry, and records that could not be read. It covers no control. */
export const StorageNotice = observer(function StorageNotice() {
  const appStore = useAppStore()
  const { writeQueue } = appStore.database

  if (writeQueue.hasFailed) {
    return (
      <Notice
        title='Your latest changes are not saved'
        description='This phone may be out of space. Keep the app open, free some, and retry.'
        actionLabel='Retry'
        onAction={() => writeQueue.flushChanges()}
      />
    )
  }
  if (appStore.invalidRecordCount > 0) {
    return (
      <Notice
        title={`${formatCount(appStore.invalidRecordCount, 'saved item')} could not be read`}
        description='Nothing was deleted, and everything else is here.'
        actionLabel='OK'
        onAction={() => appStore.dismissInvalidRecordNotice()}
      />
    )
  }
  return null
})

const styles = StyleSheet.create({
  notice: {
    zIndex: 1,
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: theme.spacing.sm,
    backgroundColor: theme.colors.background,
  },
})
