import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { Screen } from '../components/core/Screen.js'
import { ScreenHeader } from '../components/core/ScreenHeader.js'
import { SupportCard } from '../components/mood/SupportCard.js'
import { PickCard } from '../components/picks/PickCard.js'
import { PickMoodRow } from '../components/picks/PickMoodRow.js'
import { NothingToPick, PicksFinished } from '../components/picks/PickStates.js'
import { useAppStore } from '../context/AppStoreContext.js'
import { formatPickSource } from '../messages/picks.js'
import { getMoodColor, theme } from '../style/theme.js'

export const PickForMeScreen = observer(function PickForMeScreen({ route }) {
  const { cookbookStore, moodPickerStore } = useAppStore()
  const [mood, setMood] = useState(route.params?.mood ?? null)
  const [skippedIds, setSkippedIds] = useState([])
  const [isSupportCardOpen, setIsSupportCardOpen] = useState(moodPickerStore.isNoteSensitive)

  function restartPicks(newMood) {
    setMood(newMood)
    setSkippedIds([])
  }

  if (!cookbookStore.hasPicks) {
    return (
      <Screen>
        <ScreenHeader title='Pick for me' />
        <NothingToPick />
      </Screen>
    )
  }

  const pick = cookbookStore.findPick({ mood, skippedIds })
  return (
    <Screen accent={getMoodColor(pick?.moodTag ?? mood)}>
      <ScreenHeader title='Pick for me' subtitle={pick && formatPickSource(pick, mood)} />
      <PickMoodRow selectedMood={mood} onChange={restartPicks} style={styles.moodRow} />
      {pick ? (
        <PickCard pick={pick} mood={mood} onSkip={() => setSkippedIds(ids => [...ids, pick.recipe.id])} />
      ) : (
        <PicksFinished mood={mood} onRestart={() => restartPicks(mood)} />
      )}
      <SupportCard isOpen={isSupportCardOpen} onClose={() => setIsSupportCardOpen(false)} />
    </Screen>
  )
})

const styles = StyleSheet.create({
  moodRow: { marginBottom: theme.spacing.sm },
})
