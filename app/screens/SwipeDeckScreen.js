import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { MAX_INTENSITY } from '../../domain/limits.js'
import { IconButton } from '../components/core/IconButton.js'
import { Screen } from '../components/core/Screen.js'
import { ScreenHeader } from '../components/core/ScreenHeader.js'
import { DeckCards } from '../components/deck/DeckCards.js'
import { DeckFailed, DeckFinished, DeckRequesting } from '../components/deck/DeckStates.js'
import { ExclusionNotice } from '../components/deck/ExclusionNotice.js'
import { LikedTray } from '../components/deck/LikedTray.js'
import { SupportCard } from '../components/mood/SupportCard.js'
import { VibeTunesButton } from '../components/music/VibeTunesButton.js'
import { useAppStore } from '../context/AppStoreContext.js'
import { useGoBackWhen } from '../hooks/useGoBackWhen.js'
import { MOOD_MESSAGES } from '../messages/moods.js'
import { getMoodColor } from '../style/theme.js'

const PHASE_COMPONENTS = { requesting: DeckRequesting, swiping: DeckCards, failed: DeckFailed, finished: DeckFinished }

function formatProgress({ phase, swipedCount, cards }, { mood, intensity }) {
  if (phase === 'swiping') return `Card ${swipedCount + 1} of ${swipedCount + cards.length}`
  if (phase === 'finished' && swipedCount > 0) return `All ${swipedCount} seen`
  return `${MOOD_MESSAGES[mood].label} · ${intensity} of ${MAX_INTENSITY}`
}

export const SwipeDeckScreen = observer(function SwipeDeckScreen() {
  const { deckStore, moodSessionStore } = useAppStore()
  const { session, likedRecipes } = moodSessionStore
  const [isTrayOpen, setIsTrayOpen] = useState(false)
  // Cancelling the first request deletes the session, and an older one may become current.
  const [{ id: openedSessionId, mood }] = useState(session)
  const isSessionGone = session?.id !== openedSessionId
  useGoBackWhen(isSessionGone)
  if (isSessionGone) return <Screen accent={getMoodColor(mood)} />

  const PhaseComponent = PHASE_COMPONENTS[deckStore.phase]
  return (
    <Screen accent={getMoodColor(mood)}>
      <ScreenHeader title={MOOD_MESSAGES[mood].deckTitle} subtitle={formatProgress(deckStore, session)}>
        <VibeTunesButton mood={mood} sessionId={session.id} sassLevel={moodSessionStore.sassLevel} />
        <IconButton
          label={`Liked recipes, ${likedRecipes.length}`}
          icon='heart-outline'
          badgeCount={likedRecipes.length}
          onPress={() => setIsTrayOpen(true)}
        />
      </ScreenHeader>
      <ExclusionNotice />
      <PhaseComponent mood={mood} />
      <LikedTray isOpen={isTrayOpen} onClose={() => setIsTrayOpen(false)} />
      <SupportCard isOpen={deckStore.isSupportCardVisible} onClose={() => deckStore.dismissSupportCard()} />
    </Screen>
  )
})
