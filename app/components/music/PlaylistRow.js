import { StyleSheet, View } from 'react-native'
import { useIsCompact } from '../../hooks/useIsCompact.js'
import { createGlow, glassStyle, theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { Icon } from '../core/Icon.js'
import { PressableScale } from '../core/PressableScale.js'
import { Thumbnail } from '../core/Thumbnail.js'

const THUMBNAIL_SIZE = 60
const OPEN_HINT = 'Opens in your music app'

export function PlaylistRow({ playlist, illustration, color, onPress }) {
  const isCompact = useIsCompact()
  return (
    <PressableScale
      role='link'
      aria-label={playlist.name}
      accessibilityHint={OPEN_HINT}
      onPress={onPress}
      style={styles.row}
    >
      <Thumbnail illustration={illustration} photoUri={playlist.imageUrl} color={color} size={THUMBNAIL_SIZE} />
      <View style={styles.texts}>
        <AppText variant='subtitle'>{playlist.name}</AppText>
        <AppText variant={isCompact ? 'caption' : 'small'} isMuted>
          {OPEN_HINT}
        </AppText>
      </View>
      <View style={[styles.playDisc, { backgroundColor: color }, createGlow(color)]}>
        <Icon name='play' color={theme.colors.textOnAccent} />
      </View>
    </PressableScale>
  )
}

/** Has the size of a `PlaylistRow`, so that the sheet keeps its height when the playlists arrive. */
export function PlaylistSkeleton() {
  return (
    <View style={styles.row}>
      <View style={[styles.skeleton, styles.skeletonThumbnail]}>
        <Icon name='music-note' color={theme.colors.outline} />
      </View>
      <View style={styles.texts}>
        <View style={[styles.skeleton, styles.skeletonTitle]} />
        <View style={[styles.skeleton, styles.skeletonHint]} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    ...glassStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    padding: theme.spacing.md,
    borderRadius: theme.radius.panel,
  },
  texts: { flex: 1 },
  playDisc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: theme.sizes.touchTarget,
    height: theme.sizes.touchTarget,
    borderRadius: theme.radius.round,
  },
  skeleton: { backgroundColor: theme.colors.glassFill, borderRadius: theme.radius.control },
  skeletonThumbnail: { alignItems: 'center', justifyContent: 'center', width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  skeletonTitle: { width: '55%', height: 16 },
  skeletonHint: { width: '75%', height: 12, marginTop: theme.spacing.sm },
})
