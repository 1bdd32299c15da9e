import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useOscillation } from '../../hooks/useOscillation.js'
import { createGlow, theme } from '../../style/theme.js'
import { Icon } from '../core/Icon.js'

const SWEEP_DURATION_MS = 1100
const MIN_FRAME_HEIGHT = 72
const MAX_FRAME_HEIGHTS = { photo: Infinity, barcode: 220 }

function SweepLine({ distance }) {
  const progress = useOscillation(SWEEP_DURATION_MS)
  const sweepStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (progress.get() - 0.5) * distance }] }))
  return <Animated.View style={[styles.line, sweepStyle]} />
}

/** The aiming frame. It takes the free height, and disappears when a panel or the keyboard leaves too little. */
export function ScanFrame({ mode, isAnalyzing, isViewfinderAvailable }) {
  const [availableHeight, setAvailableHeight] = useState(0)
  const height = Math.min(availableHeight - 2 * theme.spacing.md, MAX_FRAME_HEIGHTS[mode])

  return (
    <View aria-hidden onLayout={event => setAvailableHeight(event.nativeEvent.layout.height)} style={styles.area}>
      {height >= MIN_FRAME_HEIGHT && (
        <View style={[styles.frame, { height }]}>
          {isAnalyzing && <SweepLine distance={height - 2 * theme.spacing.lg} />}
          {!isViewfinderAvailable && (
            <Icon name='camera-off-outline' size={56} color={theme.colors.outline} style={styles.icon} />
          )}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
  frame: {
    ...createGlow(theme.colors.primary),
    position: 'absolute',
    right: theme.spacing.lg,
    left: theme.spacing.lg,
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.lg,
    borderColor: theme.colors.primary,
    borderRadius: theme.radius.card,
    borderWidth: 2,
  },
  icon: { alignSelf: 'center' },
  line: {
    height: 2,
    borderRadius: 1,
    backgroundColor: theme.colors.primary,
    boxShadow: `0 0 16px 3px ${theme.colors.primary}`,
  },
})
