import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useAccent } from '../../context/AccentContext.js'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useAnnouncement } from '../../hooks/useAnnouncement.js'
import { useOscillation } from '../../hooks/useOscillation.js'
import {
  getFailureDescription,
  getFinishedMessages,
  getLoadingMessages,
  RECIPE_REQUEST_FAILED,
} from '../../messages/deck.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { ScreenBody, ScreenFooter } from '../core/Screen.js'
import { StateMessage } from '../core/StateMessage.js'
import { PickForMeButton } from '../picks/PickForMeButton.js'
import { CardStackFrame, CardSurface } from './CardSurface.js'

const SKELETON_LINE_WIDTHS = ['78%', '94%', '52%']

function SkeletonLines() {
  const pulse = useOscillation(800)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 0.4 + 0.6 * pulse.get() }))
  return (
    <Animated.View style={[styles.skeleton, pulseStyle]}>
      {SKELETON_LINE_WIDTHS.map(width => (
        <View key={width} style={[styles.skeletonLine, { width }]} />
      ))}
    </Animated.View>
  )
}

function BackToMoodsButton() {
  const navigation = useNavigation()
  return <ActionButton label='Back to moods' variant='secondary' onPress={() => navigation.goBack()} />
}

export const DeckRequesting = observer(function DeckRequesting({ mood }) {
  const accent = useAccent()
  const { moodSessionStore } = useAppStore()
  const messages = getLoadingMessages(mood, moodSessionStore.sassLevel)
  useAnnouncement(messages.title)

  return (
    <>
      <CardStackFrame edgeCount={2}>
        <CardSurface color={accent} />
        <ScreenBody>
          <StateMessage illustration='fried-egg' sideIllustrations={['chili', 'potato', 'garlic']} {...messages} />
          <SkeletonLines />
        </ScreenBody>
      </CardStackFrame>
      <ScreenFooter>
        <ActionButton label='Cancel' variant='secondary' onPress={() => moodSessionStore.cancelRequest()} />
      </ScreenFooter>
    </>
  )
})

export const DeckFailed = observer(function DeckFailed({ mood }) {
  const { moodSessionStore } = useAppStore()
  useAnnouncement(RECIPE_REQUEST_FAILED)

  return (
    <>
      <ScreenBody>
        <StateMessage
          illustration='sulking'
          sideIllustrations={['fried-egg', 'spoon']}
          title={RECIPE_REQUEST_FAILED}
          remark='Your mood and note are still here.'
          description={getFailureDescription(moodSessionStore.failureCode)}
        />
      </ScreenBody>
      <ScreenFooter>
        <ActionButton label='Try again' icon='refresh' onPress={() => moodSessionStore.requestRecipes()} />
        <PickForMeButton mood={mood} />
        <BackToMoodsButton />
      </ScreenFooter>
    </>
  )
})

export const DeckFinished = observer(function DeckFinished({ mood }) {
  const { deckStore, moodSessionStore } = useAppStore()
  const { likedRecipes, sassLevel } = moodSessionStore
  const messages = getFinishedMessages({ likedCount: likedRecipes.length, mood, sassLevel })
  const likedIllustrations = [...new Set(likedRecipes.map(recipe => recipe.illustration))].slice(0, 3)
  useAnnouncement(messages.title)

  return (
    <>
      <ScreenBody>
        <StateMessage illustration='plate' sideIllustrations={likedIllustrations} {...messages}>
          {deckStore.undoableSwipe && (
            <ActionButton
              label='Undo last swipe'
              icon='undo'
              variant='plain'
              isSmall
              onPress={() => deckStore.undoSwipe()}
            />
          )}
        </StateMessage>
      </ScreenBody>
      <ScreenFooter>
        <ActionButton label='More like these' icon='creation' onPress={() => moodSessionStore.requestRecipes()} />
        <BackToMoodsButton />
      </ScreenFooter>
    </>
  )
})

const styles = StyleSheet.create({
  skeleton: { gap: theme.spacing.md, padding: theme.spacing.xs, paddingBottom: 20 },
  skeletonLine: { height: 14, backgroundColor: theme.colors.glassBorder, borderRadius: theme.radius.round },
})
