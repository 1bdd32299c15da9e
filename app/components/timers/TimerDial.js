import { StyleSheet, View } from 'react-native'
import { Circle, Svg } from 'react-native-svg'
import { getRemainingSec } from '../../../domain/timers.js'
import { useAccent } from '../../context/AccentContext.js'
import { formatCountdown, formatDuration, formatSpokenStatus, formatTimeSinceEnd } from '../../messages/timers.js'
import { createGlow, theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { useClockValue } from './useClockValue.js'

const STROKE_WIDTH = 7
const INLINE_FONT_SIZE = 26
/** Longer text gets a smaller font, so that it stays inside the ring. */
const MAX_FULL_SIZE_LENGTH = 5
const FONT_TO_RING_RATIO = 0.25

function ProgressRing({ size, fraction, isDimmed }) {
  const accent = useAccent()
  const radius = (size - STROKE_WIDTH) / 2
  const circumference = 2 * Math.PI * radius
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH }

  return (
    <View style={[StyleSheet.absoluteFill, styles.ring, !isDimmed && createGlow(accent, 0.35)]}>
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={theme.colors.glassBorder} />
        <Circle
          {...circleProps}
          stroke={isDimmed ? theme.colors.outline : accent}
          strokeDasharray={[circumference, circumference]}
          strokeDashoffset={circumference * (1 - fraction)}
        />
      </Svg>
    </View>
  )
}

/** Shows `text` over `caption`. With a `ringSize` they are inside a ring, of which `fraction` is filled. */
export function TimerDial({ label, text, caption, ringSize, fraction, isDimmed }) {
  const ringFontSize = ringSize * FONT_TO_RING_RATIO * Math.min(1, MAX_FULL_SIZE_LENGTH / text.length)
  const fontSize = ringSize ? ringFontSize : INLINE_FONT_SIZE

  return (
    <View
      accessible
      role='timer'
      aria-label={label}
      style={ringSize ? [styles.ringDial, { width: ringSize, height: ringSize }] : styles.inlineDial}
    >
      {Boolean(ringSize) && <ProgressRing size={ringSize} fraction={fraction} isDimmed={isDimmed} />}
      <AppText isBold style={[styles.digits, { fontSize, lineHeight: fontSize * 1.15 }]}>
        {text}
      </AppText>
      <AppText variant='small' isMuted isCentered={Boolean(ringSize)}>
        {caption}
      </AppText>
    </View>
  )
}

function formatCaption(timer, now) {
  if (timer.state === 'done') return formatTimeSinceEnd(timer, now)
  return timer.state === 'paused' ? 'Paused' : `of ${formatDuration(timer.durationSec)}`
}

/** The `TimerDial` of a Timer record. `caption` replaces the text that describes its state. */
export function CountdownDial({ timer, ringSize, caption }) {
  const remainingSec = useClockValue(now => getRemainingSec(timer, now))
  const spokenStatus = useClockValue(now => formatSpokenStatus(timer, now))
  const stateCaption = useClockValue(now => formatCaption(timer, now))
  const isDone = timer.state === 'done'

  return (
    <TimerDial
      label={`${caption ?? 'Timer'}, ${spokenStatus}`}
      text={isDone ? 'Done' : formatCountdown(remainingSec)}
      caption={caption ?? stateCaption}
      ringSize={ringSize}
      fraction={isDone ? 1 : Math.min(1, remainingSec / timer.durationSec)}
      isDimmed={timer.state === 'paused'}
    />
  )
}

const styles = StyleSheet.create({
  // A circle's stroke starts at its right edge, and the rotation moves that to the top.
  ring: {
    backgroundColor: theme.colors.inputFill,
    borderRadius: theme.radius.round,
    transform: [{ rotate: '-90deg' }],
  },
  ringDial: { alignItems: 'center', justifyContent: 'center' },
  inlineDial: { flexGrow: 1 },
  digits: { fontVariant: ['tabular-nums'] },
})
