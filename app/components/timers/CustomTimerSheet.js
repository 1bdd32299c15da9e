import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { joinDuration, splitDuration } from '../../../domain/timers.js'
import { useAccent } from '../../context/AccentContext.js'
import { formatDuration } from '../../messages/timers.js'
import { createSelectedStyle, theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { AppText } from '../core/AppText.js'
import { GlassSheet } from '../core/GlassSheet.js'
import { Panel } from '../core/Panel.js'
import { DurationWheel, WHEEL_ROW_HEIGHT } from './DurationWheel.js'

const WHEELS = [
  { unit: 'hours', label: 'Hours', maxValue: 23 },
  { unit: 'minutes', label: 'Minutes', maxValue: 59 },
  { unit: 'seconds', label: 'Seconds', maxValue: 59 },
]

function DurationForm({ initialDurationSec, onSubmit }) {
  const accent = useAccent()
  const [duration, setDuration] = useState(splitDuration(initialDurationSec))
  const durationSec = joinDuration(duration)

  return (
    <>
      <Panel style={styles.panel}>
        <View aria-hidden style={styles.columns}>
          {WHEELS.map(({ label }) => (
            <AppText key={label} variant='caption' isBold isMuted isCentered style={styles.columnLabel}>
              {label}
            </AppText>
          ))}
        </View>
        <View style={styles.columns}>
          <View style={[styles.selection, createSelectedStyle(accent)]} />
          {WHEELS.map(wheel => (
            <DurationWheel
              key={wheel.unit}
              {...wheel}
              value={duration[wheel.unit]}
              onChange={value => setDuration(current => ({ ...current, [wheel.unit]: value }))}
            />
          ))}
        </View>
      </Panel>
      <ActionButton
        label={durationSec > 0 ? `Start ${formatDuration(durationSec)}` : 'Choose a time'}
        icon='play'
        disabled={durationSec === 0}
        onPress={() => onSubmit(durationSec)}
      />
    </>
  )
}

/** Asks for a duration. Starting calls `onClose` and then `onStart(durationSec)`. */
export function CustomTimerSheet({ isOpen, initialDurationSec, onStart, onClose }) {
  function handleSubmit(durationSec) {
    onClose()
    onStart(durationSec)
  }

  return (
    <GlassSheet isOpen={isOpen} title='Set a timer' onClose={onClose}>
      <DurationForm initialDurationSec={initialDurationSec} onSubmit={handleSubmit} />
    </GlassSheet>
  )
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingHorizontal: theme.spacing.sm, paddingBottom: theme.spacing.xs },
  columns: { flexDirection: 'row' },
  columnLabel: { flex: 1 },
  selection: {
    position: 'absolute',
    top: WHEEL_ROW_HEIGHT,
    right: 0,
    left: 0,
    height: WHEEL_ROW_HEIGHT,
    borderRadius: theme.radius.control,
    borderWidth: 1,
  },
})
