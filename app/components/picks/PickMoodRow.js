import { useRef } from 'react'
import { MOODS } from '../../../domain/enums.js'
import { useServices } from '../../context/ServicesContext.js'
import { Chip } from '../core/Chip.js'
import { ChipRow } from '../core/ChipRow.js'
import { MoodChip } from '../recipe/MoodChip.js'

/** Leaves part of the previous chip in view. */
const SCROLL_MARGIN = 72

/** One mood, or `null` for any. It opens scrolled to `selectedMood`. */
export function PickMoodRow({ selectedMood, onChange, style }) {
  const { haptics } = useServices()
  const rowRef = useRef(null)
  const hasChangedRef = useRef(false)

  function selectMood(mood) {
    hasChangedRef.current = true
    haptics.playSelection()
    onChange(mood)
  }

  function handleChipLayout(mood, { x }) {
    if (mood !== selectedMood || hasChangedRef.current) return
    rowRef.current?.scrollTo({ x: Math.max(x - SCROLL_MARGIN, 0), animated: false })
  }

  return (
    <ChipRow ref={rowRef} role='radiogroup' aria-label='Mood' style={style}>
      <Chip role='radio' label='Any mood' isSelected={selectedMood === null} onPress={() => selectMood(null)} />
      {MOODS.map(mood => (
        <MoodChip
          key={mood}
          role='radio'
          mood={mood}
          isSelected={mood === selectedMood}
          onLayout={event => handleChipLayout(mood, event.nativeEvent.layout)}
          onPress={() => selectMood(mood)}
        />
      ))}
    </ChipRow>
  )
}
