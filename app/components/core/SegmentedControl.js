import { StyleSheet, View } from 'react-native'
import { useAccent } from '../../context/AccentContext.js'
import { useServices } from '../../context/ServicesContext.js'
import { createSelectedStyle, theme } from '../../style/theme.js'
import { AppText } from './AppText.js'
import { PressableScale } from './PressableScale.js'

/** One choice from `options`, each `{ value, label }`. `label` names the group for screen readers. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const accent = useAccent()
  const { haptics } = useServices()

  function selectOption(option) {
    haptics.playSelection()
    onChange(option.value)
  }

  return (
    <View role='radiogroup' aria-label={label} style={[styles.control, style]}>
      {options.map(option => {
        const isSelected = option.value === value
        return (
          <PressableScale
            key={option.label}
            role='radio'
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={[styles.segment, isSelected && createSelectedStyle(accent)]}
          >
            <AppText isBold={isSelected} isCentered color={isSelected ? accent : theme.colors.textMuted}>
              {option.label}
            </AppText>
          </PressableScale>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    backgroundColor: theme.colors.inputFill,
    borderColor: theme.colors.glassBorder,
    borderRadius: theme.radius.control,
    borderWidth: 1,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: '30%',
    minHeight: theme.sizes.touchTarget,
    paddingHorizontal: theme.spacing.xs,
    borderColor: 'transparent',
    borderRadius: theme.radius.control - 2,
    borderWidth: 1,
  },
})
