import { useImperativeHandle, useState } from 'react'
import { StyleSheet } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { interpolate, useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated'
import { useServices } from '../../context/ServicesContext.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { NeonRing } from '../core/NeonRing.js'
import { CardBack } from './CardBack.js'
import { CardFace } from './CardFace.js'
import { CardFront } from './CardFront.js'
import { SwipeFade, SwipeStamps } from './SwipeFeedback.js'
import { useCardSwipe } from './useCardSwipe.js'

const NEXT_CARD_SCALE = 0.94
const MAX_RESTING_PROGRESS = 0.05

/**
 * A card that can be swiped and flipped while `isTop`. `ref.current.commitSwipe(direction)` swipes it from a button.
 *
 * @param revealProgress A shared value from 0 to 1 that the top card writes, and that scales up the next card.
 */
export function SwipeCard({ ref, recipe, reason, isTop, entryDirection, revealProgress, onSwiped, onOpenRecipe }) {
  const { haptics } = useServices()
  const [flipCount, setFlipCount] = useState(0)
  const isFlipped = flipCount % 2 === 1
  const { pan, dragStyle, swipeProgress, commitSwipe } = useCardSwipe({ isEnabled: isTop, entryDirection, onSwiped })
  useImperativeHandle(ref, () => ({ commitSwipe }))

  useAnimatedReaction(
    () => Math.abs(swipeProgress.get()),
    progress => {
      if (isTop) revealProgress.set(progress)
    },
  )
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: isTop ? 1 : interpolate(revealProgress.get(), [0, 1], [NEXT_CARD_SCALE, 1]) }],
  }))

  function flipCard() {
    haptics.playSelection()
    setFlipCount(count => count + 1)
  }

  function openRecipe() {
    // A drag that starts on the button also ends on it, because the button moves with the card.
    if (Math.abs(swipeProgress.get()) < MAX_RESTING_PROGRESS) onOpenRecipe()
  }

  const faceProps = { isTop, swipeProgress, onFlip: flipCard }
  const likedRing = (
    <SwipeFade swipeProgress={swipeProgress} direction={1}>
      <NeonRing color={theme.colors.success} />
    </SwipeFade>
  )

  return (
    <Animated.View
      testID={isTop ? 'top-card' : 'next-card'}
      aria-hidden={!isTop}
      style={[StyleSheet.absoluteFill, !isTop && styles.inert, scaleStyle]}
    >
      <GestureDetector gesture={pan} touchAction='pan-y'>
        <Animated.View style={[StyleSheet.absoluteFill, dragStyle]}>
          <CardFace {...faceProps} isVisible={!isFlipped} flipDirection={1} flipHint='Shows the ingredients'>
            <CardFront recipe={recipe} mood={recipe.moodTags[0]} reason={reason} ringOverlay={likedRing} />
          </CardFace>
          <CardFace
            {...faceProps}
            isVisible={isFlipped}
            flipDirection={-1}
            flipHint='Shows the front of the card'
            footer={isFlipped && <ActionButton label='See full recipe' variant='secondary' onPress={openRecipe} />}
          >
            {flipCount > 0 && <CardBack recipe={recipe} />}
          </CardFace>
          <SwipeStamps swipeProgress={swipeProgress} />
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
})
