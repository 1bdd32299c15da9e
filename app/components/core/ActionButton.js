import { StyleSheet } from 'react-native'
import { useAccent } from '../../context/AccentContext.js'
import { theme } from '../../style/theme.js'
import { AppText } from './AppText.js'
import { getControlAppearance } from './controlAppearance.js'
import { Icon } from './Icon.js'
import { PressableScale } from './PressableScale.js'

/** A button with a visible `label`. See `getControlAppearance` for the variants. */
export function ActionButton({
  label,
  icon,
  trailingIcon,
  variant = 'primary',
  isSmall,
  disabled,
  style,
  ...pressableProps
}) {
  const accent = useAccent()
  const shownVariant = disabled && variant === 'primary' ? 'secondary' : variant
  const { containerStyle, contentColor } = getControlAppearance(shownVariant, accent)
  const iconSize = isSmall ? 18 : 22

  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      style={[styles.button, isSmall && styles.small, containerStyle ?? styles.unpadded, style]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={iconSize} color={contentColor} />}
      <AppText variant={isSmall ? 'small' : 'body'} isBold isCentered color={contentColor} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={contentColor} />}
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    minHeight: theme.sizes.mainButton,
    minWidth: theme.sizes.touchTarget,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radius.control,
  },
  small: { minHeight: theme.sizes.touchTarget, gap: 6 },
  unpadded: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
})
