import { useEffect } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { clamp, interpolate, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { MOODS } from '../../../domain/enums.js'
import { useServices } from '../../context/ServicesContext.js'
import { MOOD_MESSAGES } from '../../messages/moods.js'
import { getMoodColor, theme } from '../../style/theme.js'
import { AdjustableView } from '../core/AdjustableView.js'
import { CrossFade } from '../core/CrossFade.js'
import { Illustration } from '../core/Illustration.js'
import { NeonRing } from '../core/NeonRing.js'

const LAST_INDEX = MOODS.length - 1
const SNAP_SPRING = theme.springs.snap
/** A release continues at its velocity for this long before it snaps. */
const FLING_SECONDS = 0.12
// An emoji's distance from the selected position, and its horizontal offset there in ring diameters.
const DISTANCES = [-2, -1, 0, 1, 2]
const OFFSETS = [-1.18, -0.8, 0, 0.8, 1.18]

function MoodEmoji({ index, position, ringSize }) {
  const animatedStyle = useAnimatedStyle(() => {
    const distance = index - position.get()
    return {
      opacity: interpolate(Math.abs(distance), [0, 1, 2, 3], [1, 0.75, 0.45, 0], 'clamp'),
      transform: [
        { translateX: interpolate(distance, DISTANCES, OFFSETS) * ringSize },
        { scale: interpolate(Math.abs(distance), [0, 1, 2], [1, 0.52, 0.38], 'clamp') },
      ],
    }
  })

  return (
    <Animated.View style={[styles.emoji, animatedStyle]}>
      <Illustration name={MOODS[index]} size={ringSize * 0.72} />
    </Animated.View>
  )
}

/** A row of emoji, as wide as the window, that follows a drag and snaps. A tap on an emoji also selects it. */
export function MoodCarousel({ mood, ringSize, onChange }) {
  const { haptics } = useServices()
  const { width } = useWindowDimensions()
  const selectedIndex = MOODS.indexOf(mood)
  const dragDistancePerMood = ringSize * 0.8
  /** The fractional index that is in the ring. */
  const position = useSharedValue(selectedIndex)
  /** `position` at the start of the drag, or `null` while there is none. */
  const dragStartPosition = useSharedValue(null)

  useEffect(() => {
    if (dragStartPosition.get() === null) position.set(withSpring(selectedIndex, SNAP_SPRING))
  }, [selectedIndex, position, dragStartPosition])

  function selectIndex(index) {
    if (index === selectedIndex) return
    haptics.playSelection()
    onChange(MOODS[index])
  }

  const pan = Gesture.Pan()
    .withTestId('mood-pan')
    .activeOffsetX([-8, 8])
    .onStart(() => dragStartPosition.set(position.get()))
    .onUpdate(event => {
      const previousIndex = Math.round(position.get())
      const nextPosition = clamp(dragStartPosition.get() - event.translationX / dragDistancePerMood, 0, LAST_INDEX)
      position.set(nextPosition)
      if (Math.round(nextPosition) !== previousIndex) scheduleOnRN(selectIndex, Math.round(nextPosition))
    })
    .onEnd(event => {
      const distance = (event.translationX + event.velocityX * FLING_SECONDS) / dragDistancePerMood
      const index = clamp(Math.round(dragStartPosition.get() - distance), 0, LAST_INDEX)
      dragStartPosition.set(null)
      position.set(withSpring(index, SNAP_SPRING))
      scheduleOnRN(selectIndex, index)
    })

  const tap = Gesture.Tap().onEnd(event => {
    const distance = interpolate((event.x - width / 2) / ringSize, OFFSETS, DISTANCES)
    scheduleOnRN(selectIndex, clamp(selectedIndex + Math.round(distance), 0, LAST_INDEX))
  })

  return (
    <AdjustableView
      label='Mood'
      value={selectedIndex}
      valueText={MOOD_MESSAGES[mood].label}
      min={0}
      max={LAST_INDEX}
      onChange={selectIndex}
    >
      <GestureDetector gesture={Gesture.Exclusive(pan, tap)} touchAction='pan-y'>
        <View collapsable={false} style={[styles.row, { width }]}>
          <CrossFade contentKey={mood} style={{ width: ringSize, height: ringSize }}>
            <NeonRing color={getMoodColor(mood)} />
          </CrossFade>
          {MOODS.map((name, index) => (
            <MoodEmoji key={name} index={index} position={position} ringSize={ringSize} />
          ))}
        </View>
      </GestureDetector>
    </AdjustableView>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', justifyContent: 'center', paddingVertical: theme.spacing.sm },
  emoji: { position: 'absolute' },
})
