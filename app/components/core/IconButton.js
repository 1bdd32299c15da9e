import { StyleSheet, View } from 'react-native'
import { useAccent } from '../../context/AccentContext.js'
import { theme } from '../../style/theme.js'
import { AppText } from './AppText.js'
import { getControlAppearance } from './controlAppearance.js'
import { Icon } from './Icon.js'
import { PressableScale } from './PressableScale.js'

/** A round button. `label` is for screen readers. See `getControlAppearance` for the variants. */
export function IconButton({
  label,
  icon,
  variant = 'secondary',
  size = theme.sizes.touchTarget,
  badgeCount = 0,
  style,
  ...pressableProps
}) {
  const accent = useAccent()
  const { containerStyle, contentColor } = getControlAppearance(variant, accent)

  return (
    <PressableScale
      aria-label={label}
      style={[styles.button, { width: size, height: size }, containerStyle, style]}
      {...pressableProps}
    >
      <Icon name={icon} size={size / 2} color={contentColor} />
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: accent }]}>
          <AppText variant='caption' isBold color={theme.colors.textOnAccent}>
            {badgeCount}
          </AppText>
        </View>
      )}
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radius.round },
  badge: {
    position: 'absolute',
    top: -5,
    right: -5,
    alignItems: 'center',
    minWidth: 20,
    paddingHorizontal: theme.spacing.xs,
    paddingVertical: 2,
    borderRadius: theme.radius.round,
  },
})
