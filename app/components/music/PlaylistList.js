import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useAnnouncement } from '../../hooks/useAnnouncement.js'
import { PlaylistStore } from '../../store/PlaylistStore.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { Panel } from '../core/Panel.js'
import { StateMessage } from '../core/StateMessage.js'
import { FieldError } from '../core/TextField.js'
import { getPlaylistAppearance } from './playlistAppearance.js'
import { PlaylistRow, PlaylistSkeleton } from './PlaylistRow.js'

function ErrorCard({ title, description }) {
  useAnnouncement(title)
  return (
    <Panel style={styles.errorCard}>
      <StateMessage
        illustration='headphones'
        sideIllustrations={['guitar', 'drum']}
        title={title}
        description={description}
      />
    </Panel>
  )
}

/** Loads and shows the playlists of `mood`. It loads again when the connection returns. */
export const PlaylistList = observer(function PlaylistList({ mood, sessionId }) {
  const appStore = useAppStore()
  const [playlistStore] = useState(() => new PlaylistStore(appStore))
  const { status, playlists, unopenedPlaylist } = playlistStore
  const { isOnline } = appStore.deviceStore

  useEffect(() => {
    if (!isOnline) return
    playlistStore.loadPlaylists(mood, sessionId)
    return () => playlistStore.cancelRequest()
  }, [isOnline, mood, sessionId, playlistStore])

  if (!isOnline) {
    return (
      <ErrorCard title='Music needs internet' description='Your playlists appear as soon as you are back online.' />
    )
  }
  if (status === 'failed') {
    return (
      <>
        <ErrorCard title='The playlists did not load' description='The kitchen could not be reached just now.' />
        <ActionButton label='Try again' icon='refresh' onPress={() => playlistStore.loadPlaylists(mood, sessionId)} />
      </>
    )
  }
  if (status === 'loading') {
    return (
      <View accessible role='progressbar' aria-label='Loading playlists' style={styles.skeletons}>
        <PlaylistSkeleton />
        <PlaylistSkeleton />
        <PlaylistSkeleton />
      </View>
    )
  }
  return (
    <>
      {unopenedPlaylist && (
        <FieldError message={`That link would not open. Search for “${unopenedPlaylist.name}” in your music app.`} />
      )}
      {playlists.map((playlist, index) => (
        <PlaylistRow
          key={playlist.externalId}
          playlist={playlist}
          {...getPlaylistAppearance(mood, index)}
          onPress={() => playlistStore.openPlaylist(playlist)}
        />
      ))}
    </>
  )
})

const styles = StyleSheet.create({
  errorCard: { paddingVertical: theme.spacing.sm },
  skeletons: { gap: theme.spacing.md },
})
