import { StyleSheet, View } from 'react-native'
import { useAnnouncement } from '../../hooks/useAnnouncement.js'
import { useIsCompact } from '../../hooks/useIsCompact.js'
import { getImportFailureDescription } from '../../messages/fileFailures.js'
import { getSummaryTitle } from '../../messages/importSummary.js'
import { theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { Banner } from '../core/Banner.js'
import { DisplayTitle } from '../core/DisplayTitle.js'
import { IllustrationScene } from '../core/IllustrationScene.js'
import { Panel } from '../core/Panel.js'

function CountTile({ count, label, color }) {
  return (
    <Panel accessible role='group' aria-label={`${label}: ${count}`} style={styles.tile}>
      <AppText variant='step' isBold isCentered color={count > 0 ? color : theme.colors.textMuted}>
        {count}
      </AppText>
      <AppText variant='small' isMuted isCentered>
        {label}
      </AppText>
    </Panel>
  )
}

export function ImportSummaryHeader({ summary }) {
  const isCompact = useIsCompact()
  const title = getSummaryTitle(summary)
  useAnnouncement(title)

  return (
    <View style={styles.header}>
      <View style={styles.headline}>
        <IllustrationScene
          illustration='book'
          sideIllustrations={['noodles', 'sparkles', 'cake']}
          maxRingSize={isCompact ? 88 : 144}
          style={{ height: isCompact ? 124 : 196 }}
        />
        <DisplayTitle isCentered>{title}</DisplayTitle>
        <AppText variant='small' isMuted isCentered numberOfLines={2}>
          {summary.fileName}
        </AppText>
      </View>
      <View style={styles.tiles}>
        <CountTile count={summary.importedCount} label='Imported' color={theme.colors.success} />
        <CountTile count={summary.duplicateCount} label='Already there' color={theme.colors.text} />
        <CountTile count={summary.skippedEntries.length} label='Skipped' color={theme.colors.error} />
      </View>
      {summary.isCancelled && (
        <Banner
          icon='information-outline'
          title='The recipes so far are kept'
          description='Import the same file again for the rest. Nothing is added twice.'
        />
      )}
      {summary.failureCode && (
        <Banner
          icon='alert-circle-outline'
          color={theme.colors.error}
          title='The rest of the file was not read'
          description={getImportFailureDescription(summary.failureCode)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: theme.spacing.lg, paddingHorizontal: theme.spacing.lg },
  headline: { gap: theme.spacing.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  tile: {
    flexGrow: 1,
    gap: 0,
    minWidth: '30%',
    paddingHorizontal: theme.spacing.xs,
    paddingVertical: theme.spacing.md,
  },
})
