import { createContext, use, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { IconButton } from '../core/IconButton.js'

const MIN_RING_SIZE = 124
const MAX_RING_SIZE = 176
const MAX_RING_FONT_SCALE = 1.2
const RING_BUTTON_SIZE = 56
const CANCEL_LABEL = 'Cancel timer'

const RingSizeContext = createContext(undefined)

/** Takes the free height of its parent, and measures the ring that fits there for a `TimerLayout` in `children`. */
export function TimerArea({ children }) {
  const { fontScale } = useWindowDimensions()
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 })
  const ringSize = Math.floor(Math.min(MAX_RING_SIZE, height, width - 2 * (RING_BUTTON_SIZE + theme.spacing.sm)))
  const hasRing = ringSize >= MIN_RING_SIZE && fontScale <= MAX_RING_FONT_SCALE

  return (
    <View onLayout={event => setLayout(event.nativeEvent.layout)} style={styles.area}>
      <RingSizeContext value={hasRing ? ringSize : undefined}>{children}</RingSizeContext>
    </View>
  )
}

/**
 * Where a ring fits, shows the dial as a ring between two buttons. Otherwise the dial and the buttons form one row.
 *
 * @param renderDial Receives the ring's size, or `undefined` in a row.
 * @param renderButtons Receives the buttons' size and returns two buttons.
 * @param onCancel Adds a button that cancels the timer.
 */
export function TimerLayout({ renderDial, renderButtons, onCancel }) {
  const ringSize = use(RingSizeContext)

  if (ringSize) {
    // Absolute, so that the ring does not affect the height that it is sized by.
    return (
      <View style={[StyleSheet.absoluteFill, styles.ringLayout]}>
        {renderDial(ringSize)}
        <View style={styles.ringButtons}>{renderButtons(RING_BUTTON_SIZE)}</View>
        {onCancel && (
          <ActionButton
            label='Cancel'
            aria-label={CANCEL_LABEL}
            variant='plain'
            isSmall
            onPress={onCancel}
            style={[styles.ringCancel, { marginTop: ringSize / 2 - theme.spacing.xxl }]}
          />
        )}
      </View>
    )
  }
  return (
    <View style={styles.row}>
      {renderDial()}
      <View style={styles.rowButtons}>
        {onCancel && <IconButton label={CANCEL_LABEL} icon='close' variant='plain' onPress={onCancel} />}
        {renderButtons(theme.sizes.touchTarget)}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, justifyContent: 'flex-end' },
  ringLayout: { alignItems: 'center', justifyContent: 'center' },
  ringButtons: {
    position: 'absolute',
    right: 0,
    left: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  ringCancel: { position: 'absolute', top: '50%', right: 0, minWidth: RING_BUTTON_SIZE },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingTop: theme.spacing.sm,
    borderTopColor: theme.colors.glassBorder,
    borderTopWidth: 1,
  },
  rowButtons: { flexDirection: 'row', alignItems: 'center', gap: 6 },
})
