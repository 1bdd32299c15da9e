import { StyleSheet, View } from 'react-native'
import { MAX_RATING } from '../../../domain/limits.js'
import { useServices } from '../../context/ServicesContext.js'
import { formatRating } from '../../messages/journal.js'
import { theme } from '../../style/theme.js'
import { Icon } from '../core/Icon.js'
import { PressableScale } from '../core/PressableScale.js'

const STAR_VALUES = Array.from({ length: MAX_RATING }, (_, index) => index + 1)

function Star({ isFilled, size }) {
  const color = isFilled ? theme.colors.star : theme.colors.outline
  return <Icon name={isFilled ? 'star' : 'star-outline'} size={size} color={color} />
}

export function RatingStars({ rating, size = 16 }) {
  return (
    <View accessible role='img' aria-label={`Rated ${formatRating(rating)}`} style={styles.stars}>
      {STAR_VALUES.map(value => (
        <Star key={value} isFilled={value <= rating} size={size} />
      ))}
    </View>
  )
}

/** Pressing the selected star again calls `onChange(0)`. */
export function RatingPicker({ rating, onChange }) {
  const { haptics } = useServices()

  function selectValue(value) {
    haptics.playSelection()
    onChange(value === rating ? 0 : value)
  }

  return (
    <View role='radiogroup' aria-label='Rating' style={styles.stars}>
      {STAR_VALUES.map(value => (
        <PressableScale
          key={value}
          role='radio'
          aria-label={formatRating(value)}
          aria-checked={value === rating}
          onPress={() => selectValue(value)}
          style={styles.starButton}
        >
          <Star isFilled={value <= rating} size={44} />
        </PressableScale>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'center' },
  starButton: { alignItems: 'center', justifyContent: 'center', width: 49, height: 48 },
})
