import { useNavigation } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import { useServices } from '../../context/ServicesContext.js'
import { useAnnouncement } from '../../hooks/useAnnouncement.js'
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused.js'
import { useStartCooking } from '../../hooks/useStartCooking.js'
import { ROUTES } from '../../navigation/routeNames.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { ScreenFooter } from '../core/Screen.js'
import { CardStackFrame } from '../deck/CardSurface.js'
import { SwipeCard } from '../deck/SwipeCard.js'

const SKIP_DIRECTION = -1

/** A result of `findPick` as a card of the deck. A swipe to the right is "Cook this", and to the left "Another". */
export function PickCard({ pick: { recipe, reason, moodTag }, mood, onSkip }) {
  const navigation = useNavigation()
  const { haptics } = useServices()
  const startCooking = useStartCooking()
  const cardRef = useRef(null)
  const revealProgress = useSharedValue(0)
  // Keys the card, so that it is back in place when the user returns from cooking.
  const [swipeCount, setSwipeCount] = useState(0)
  useAnnouncement(useIsScreenFocused() && recipe.title)

  function handleSwiped(direction) {
    haptics.playImpact()
    setSwipeCount(count => count + 1)
    if (direction === SKIP_DIRECTION) onSkip()
    else startCooking(recipe, { mood })
  }

  return (
    <>
      <CardStackFrame edgeCount={1}>
        <SwipeCard
          key={`${recipe.id}:${swipeCount}`}
          ref={cardRef}
          // The card shows the first mood tag.
          recipe={moodTag ? { ...recipe, moodTags: [moodTag] } : recipe}
          reason={reason}
          isTop
          entryDirection={0}
          revealProgress={revealProgress}
          onSwiped={handleSwiped}
          onOpenRecipe={() => navigation.navigate(ROUTES.recipeDetail, { recipeId: recipe.id, mood })}
        />
      </CardStackFrame>
      <ScreenFooter isRow>
        <ActionButton
          label='Another'
          icon='dice-5-outline'
          variant='secondary'
          onPress={() => cardRef.current.commitSwipe(SKIP_DIRECTION)}
          style={styles.button}
        />
        <ActionButton
          label='Cook this'
          icon='pot-steam-outline'
          onPress={() => startCooking(recipe, { mood })}
          style={styles.button}
        />
      </ScreenFooter>
    </>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: theme.spacing.sm },
})
