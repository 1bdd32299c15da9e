import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { formatConflicts, formatRestriction } from '../../messages/conflicts.js'
import { formatCount, formatList } from '../../messages/formatting.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { AppText } from '../core/AppText.js'
import { Chip } from '../core/Chip.js'
import { Footnote } from '../core/Footnote.js'
import { GlassSheet } from '../core/GlassSheet.js'

/** Says how many recipes the user's restrictions removed from the deck, and why. */
export const ExclusionNotice = observer(function ExclusionNotice() {
  const { exclusions } = useAppStore().deckStore
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  if (exclusions.length === 0) return null

  const title = `${formatCount(exclusions.length, 'recipe')} left out`
  return (
    <View style={styles.exclusions}>
      <Chip
        label={`${title}: ${formatList(exclusions.map(formatRestriction))}`}
        icon='shield-check-outline'
        trailingIcon='chevron-right'
        onPress={() => setIsSheetOpen(true)}
      />
      <GlassSheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <AppText>I spotted {formatConflicts(exclusions)}.</AppText>
        <Footnote icon='information-outline'>I read recipes, not packets, so still check the labels.</Footnote>
        <ActionButton label='Got it' variant='secondary' onPress={() => setIsSheetOpen(false)} />
      </GlassSheet>
    </View>
  )
})

const styles = StyleSheet.create({
  exclusions: { alignItems: 'center', paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.sm },
})
