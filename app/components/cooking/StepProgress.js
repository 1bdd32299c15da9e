import { useMemo } from 'react'
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import StepIndicator from 'react-native-step-indicator'
import { useAccent } from '../../context/AccentContext.js'
import { applyAlpha, theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { Icon } from '../core/Icon.js'

const CELL_SIZE = 48
const MAX_VISIBLE_STEP_COUNT = 8

// The library draws the connecting line and transparent cells of a touch target's size, each with a `ProgressDisc`.
const CELL_STYLES = {
  stepIndicatorSize: CELL_SIZE,
  currentStepIndicatorSize: CELL_SIZE,
  currentStepStrokeWidth: 0,
  separatorStrokeWidth: 2,
  separatorUnFinishedColor: theme.colors.track,
  stepIndicatorCurrentColor: 'transparent',
  stepIndicatorFinishedColor: 'transparent',
  stepIndicatorUnFinishedColor: 'transparent',
}

function ProgressDisc({ number, status }) {
  const accent = useAccent()
  const isCurrent = status === 'current'
  const statusStyles = {
    finished: { backgroundColor: accent, borderColor: accent },
    current: [styles.currentDisc, { borderColor: accent, boxShadow: `0 0 7px ${applyAlpha(accent, 0.7)}` }],
  }

  return (
    <View style={[styles.disc, statusStyles[status]]}>
      {status === 'finished' ? (
        <Icon name='check' size={16} color={theme.colors.textOnAccent} />
      ) : (
        <AppText variant={isCurrent ? 'small' : 'caption'} isBold color={isCurrent ? accent : theme.colors.textMuted}>
          {number}
        </AppText>
      )}
    </View>
  )
}

/** Numbered discs that open their step. If they do not all fit, it shows those around `stepIndex`. */
export function StepProgress({ stepIndex, stepCount, onSelect }) {
  const accent = useAccent()
  const { width } = useWindowDimensions()
  const customStyles = useMemo(() => ({ ...CELL_STYLES, separatorFinishedColor: accent }), [accent])
  const fittingCount = Math.floor((width - 2 * theme.spacing.xs) / CELL_SIZE)
  const visibleCount = Math.min(stepCount, fittingCount, MAX_VISIBLE_STEP_COUNT)
  const firstIndex = Math.max(0, Math.min(stepIndex - Math.floor(visibleCount / 2), stepCount - visibleCount))
  if (stepCount === 1) return null

  const visibleIndexes = Array.from({ length: visibleCount }, (_, position) => firstIndex + position)

  // The library makes each cell a control without a label, so it only draws, beneath a row of buttons.
  return (
    <View style={styles.container}>
      <View aria-hidden inert>
        <StepIndicator
          stepCount={visibleCount}
          currentPosition={stepIndex - firstIndex}
          customStyles={customStyles}
          renderStepIndicator={({ position, stepStatus }) => (
            <ProgressDisc number={firstIndex + position + 1} status={stepStatus} />
          )}
        />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.buttons]}>
        {visibleIndexes.map(index => (
          <Pressable
            key={index}
            role='button'
            aria-label={index === stepIndex ? `Step ${index + 1}, current` : `Step ${index + 1}`}
            onPress={() => onSelect(index)}
            style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
          />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { marginTop: -theme.spacing.xs, marginBottom: 6, marginHorizontal: theme.spacing.xs },
  buttons: { flexDirection: 'row', justifyContent: 'space-around' },
  button: { width: CELL_SIZE, height: CELL_SIZE, borderRadius: theme.radius.round },
  pressedButton: { backgroundColor: theme.colors.glassBorder },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 27,
    minHeight: 27,
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.outline,
    borderRadius: theme.radius.round,
    borderWidth: 1,
  },
  currentDisc: { minWidth: 36, minHeight: 36, borderWidth: 1.5 },
})
