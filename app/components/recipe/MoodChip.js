import { MOOD_MESSAGES } from '../../messages/moods.js'
import { getMoodColor } from '../../style/theme.js'
import { Chip } from '../core/Chip.js'

/** A mood's emoji and name, in its color while selected. Other props go to `Chip`. */
export function MoodChip({ mood, ...chipProps }) {
  return (
    <Chip label={MOOD_MESSAGES[mood].label} illustration={mood} color={getMoodColor(mood)} isSelected {...chipProps} />
  )
}
