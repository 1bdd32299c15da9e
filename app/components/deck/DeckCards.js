import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useRef } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useServices } from '../../context/ServicesContext.js'
import { useAnnouncement } from '../../hooks/useAnnouncement.js'
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused.js'
import { useStartCooking } from '../../hooks/useStartCooking.js'
import { ROUTES } from '../../navigation/routeNames.js'
import { CardStackFrame } from './CardSurface.js'
import { DeckControls } from './DeckControls.js'
import { SwipeCard } from './SwipeCard.js'

const SWIPE_DIRECTIONS = { liked: 1, rejected: -1 }

/** The top two cards of the deck, and the buttons that act on the top one. */
export const DeckCards = observer(function DeckCards() {
  const navigation = useNavigation()
  const { deckStore, moodSessionStore } = useAppStore()
  const { haptics } = useServices()
  const startCooking = useStartCooking()
  const isFocused = useIsScreenFocused()
  const topCardRef = useRef(null)
  const revealProgress = useSharedValue(0)
  const { cards, undoneSwipe, rankingReasons } = deckStore
  const [topRecipe] = cards
  useAnnouncement(isFocused && `${topRecipe.title}. ${moodSessionStore.getTeaser(topRecipe)}`)

  function recordSwipe(recipe, direction) {
    haptics.playImpact()
    deckStore.swipeCard(recipe.id, direction === SWIPE_DIRECTIONS.liked ? 'liked' : 'rejected')
  }

  const cardsInDrawingOrder = cards.slice(0, 2).reverse()
  return (
    <>
      <CardStackFrame edgeCount={cards.length - 1}>
        {cardsInDrawingOrder.map(recipe => (
          <SwipeCard
            key={recipe.id}
            ref={recipe === topRecipe ? topCardRef : null}
            recipe={recipe}
            reason={rankingReasons.get(recipe.id)}
            isTop={recipe === topRecipe}
            entryDirection={undoneSwipe?.id === recipe.id ? SWIPE_DIRECTIONS[undoneSwipe.status] : 0}
            revealProgress={revealProgress}
            onSwiped={direction => recordSwipe(recipe, direction)}
            onOpenRecipe={() => navigation.navigate(ROUTES.recipeDetail, { recipeId: recipe.id })}
          />
        ))}
      </CardStackFrame>
      <DeckControls
        canUndo={Boolean(deckStore.undoableSwipe)}
        onUndo={() => deckStore.undoSwipe()}
        onReject={() => topCardRef.current.commitSwipe(SWIPE_DIRECTIONS.rejected)}
        onLike={() => topCardRef.current.commitSwipe(SWIPE_DIRECTIONS.liked)}
        onCook={() => startCooking(topRecipe)}
      />
    </>
  )
})
