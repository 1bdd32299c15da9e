import { StyleSheet, View } from 'react-native'
import { useAccent } from '../../context/AccentContext.js'
import { theme } from '../../style/theme.js'
import { AppText } from './AppText.js'
import { getControlAppearance } from './controlAppearance.js'
import { Icon } from './Icon.js'
import { Illustration } from './Illustration.js'
import { PressableScale } from './PressableScale.js'

const CHIP_HEIGHT = 36
const HIT_SLOP = (theme.sizes.touchTarget - CHIP_HEIGHT) / 2

/**
 * A label in a pill. With `onPress` it is a control, and a `role` of 'checkbox' or 'radio' reports `isSelected`.
 * `color` replaces the accent of a selected chip.
 */
export function Chip({
  label,
  icon,
  illustration,
  trailingIcon,
  isSelected = false,
  color,
  role,
  onPress,
  style,
  ...pressableProps
}) {
  const accent = useAccent()
  const { containerStyle, contentColor } = getControlAppearance(isSelected ? 'selected' : 'secondary', color ?? accent)
  const chipStyle = [styles.chip, containerStyle, style]
  const content = (
    <>
      {illustration && <Illustration name={illustration} size={20} />}
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      <AppText variant='small' isBold={isSelected} color={contentColor} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={contentColor} />}
    </>
  )

  if (!onPress) return <View style={chipStyle}>{content}</View>
  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={role === 'checkbox' || role === 'radio' ? isSelected : undefined}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={chipStyle}
      {...pressableProps}
    >
      {content}
    </PressableScale>
  )
}

/** Lays out chips in rows that wrap. */
export function ChipGroup({ style, ...viewProps }) {
  return <View style={[styles.group, style]} {...viewProps} />
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
    borderRadius: CHIP_HEIGHT / 2,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
})
