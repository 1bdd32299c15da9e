import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { AccentContext } from '../../context/AccentContext.js'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useOpenLink } from '../../hooks/useOpenLink.js'
import { formatConflicts, formatRestriction } from '../../messages/conflicts.js'
import { formatCount, formatList } from '../../messages/formatting.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { AppText } from '../core/AppText.js'
import { Chip } from '../core/Chip.js'
import { Footnote } from '../core/Footnote.js'
import { GlassSheet } from '../core/GlassSheet.js'
import { Illustration } from '../core/Illustration.js'

const HELPLINE_URL = 'https://findahelpline.com'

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

/** Offers a helpline when the session's note speaks of self-harm or an eating disorder. The deck loads behind it. */
export const SupportCard = observer(function SupportCard() {
  const { deckStore } = useAppStore()
  const openLink = useOpenLink()
  const dismissCard = () => deckStore.dismissSupportCard()

  return (
    <AccentContext value={theme.moodColors.calm}>
      <GlassSheet isOpen={deckStore.isSupportCardVisible} title='That sounds like a lot to carry' onClose={dismissCard}>
        <View style={styles.supportMessage}>
          <Illustration name='heart' size={48} />
          <AppText style={styles.supportText}>
            You don’t have to deal with it alone. You can find someone to talk to, free and in confidence, at
            findahelpline.com.
          </AppText>
        </View>
        <AppText isMuted>Your recipes will be right here.</AppText>
        <ActionButton role='link' label='Find a helpline' icon='open-in-new' onPress={() => openLink(HELPLINE_URL)} />
        <ActionButton label='Show me the food' variant='secondary' onPress={dismissCard} />
      </GlassSheet>
    </AccentContext>
  )
})

const styles = StyleSheet.create({
  exclusions: { alignItems: 'center', paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.sm },
  supportMessage: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  supportText: { flex: 1 },
})
