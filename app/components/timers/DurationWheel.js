import { useRef, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { FlatList } from 'react-native-gesture-handler'
import { TimerPicker } from 'react-native-timer-picker'
import { useServices } from '../../context/ServicesContext.js'
import { formatCount } from '../../messages/formatting.js'
import { theme } from '../../style/theme.js'
import { AdjustableView } from '../core/AdjustableView.js'

export const WHEEL_ROW_HEIGHT = 52

const PICKER_STYLES = {
  backgroundColor: 'transparent',
  pickerItemContainer: { height: WHEEL_ROW_HEIGHT },
  pickerItem: { color: theme.colors.textMuted, fontFamily: theme.fonts.body, fontSize: 22 },
  selectedPickerItem: { color: theme.colors.text, fontFamily: theme.fonts.bodyBold, fontSize: 32 },
  durationScrollFlatList: { marginRight: 0, paddingRight: 0 },
}

/** Gesture Handler's list, which keeps a drag from moving the sheet. It reports the value while it still scrolls. */
function WheelList({ onScroll, onMomentumScrollEnd, ...listProps }) {
  function handleScroll(event) {
    onScroll(event)
    onMomentumScrollEnd(event)
  }

  return <FlatList {...listProps} bounces={false} onScroll={handleScroll} onMomentumScrollEnd={onMomentumScrollEnd} />
}

/** One column of a duration picker, adjustable on its own. `unit` is 'hours', 'minutes' or 'seconds'. */
export function DurationWheel({ unit, label, value, maxValue, onChange }) {
  const { haptics } = useServices()
  const pickerRef = useRef(null)
  const [initialValue] = useState({ [unit]: value })

  return (
    <AdjustableView
      label={label}
      value={value}
      valueText={formatCount(value, unit)}
      min={0}
      max={maxValue}
      onChange={nextValue => pickerRef.current.setValue({ [unit]: nextValue })}
      style={styles.wheel}
    >
      {/* React Native rejects a vertical list whose nearest scroll view, here the sheet's, is also vertical. */}
      <ScrollView horizontal scrollEnabled={false} contentContainerStyle={styles.content}>
        <TimerPicker
          ref={pickerRef}
          FlatList={WheelList}
          initialValue={initialValue}
          hideHours={unit !== 'hours'}
          hideMinutes={unit !== 'minutes'}
          hideSeconds={unit !== 'seconds'}
          hourLabel=''
          minuteLabel=''
          secondLabel=''
          padHoursWithZero
          disableInfiniteScroll
          pickerFeedback={haptics.playSelection}
          onDurationChange={duration => onChange(duration[unit])}
          styles={PICKER_STYLES}
        />
      </ScrollView>
    </AdjustableView>
  )
}

const styles = StyleSheet.create({
  wheel: { flex: 1 },
  content: { width: '100%' },
})
