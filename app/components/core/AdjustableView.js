import { View } from 'react-native'

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** Presents `children` to screen readers as one adjustable control over the integers from `min` to `max`. */
export function AdjustableView({ label, value, valueText, min, max, onChange, style, children }) {
  function handleAction(event) {
    const nextValue = event.nativeEvent.actionName === 'increment' ? value + 1 : value - 1
    if (nextValue >= min && nextValue <= max) onChange(nextValue)
  }

  return (
    <View
      accessible
      accessibilityRole='adjustable'
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={handleAction}
      style={style}
    >
      <View aria-hidden>{children}</View>
    </View>
  )
}
