import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useAnnouncement } from '../../hooks/useAnnouncement.js'
import { formatCount } from '../../messages/formatting.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { Banner } from '../core/Banner.js'

function Notice({ title, description, actionLabel, onAction }) {
  useAnnouncement(title)
  return (
    <Banner
      icon='alert-circle-outline'
      color={theme.colors.error}
      title={title}
      description={description}
      style={styles.notice}
    >
      <ActionButton label={actionLabel} variant='link' isSmall onPress={onAction} />
    </Banner>
  )
}

/** Reports a failed write, with a retry, and records that could not be read. */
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
  notice: { backgroundColor: theme.colors.surface },
})
