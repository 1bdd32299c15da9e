import { StyleSheet, View } from 'react-native'
import { theme } from '../../style/theme.js'
import { AppText } from './AppText.js'
import { Icon } from './Icon.js'
import { PressableScale } from './PressableScale.js'

/** A pressable row of a `RowPanel`. `value` and `children` appear on the right. */
export function ListRow({
  label,
  description,
  value,
  icon,
  trailingIcon = 'chevron-right',
  isDestructive,
  style,
  children,
  ...pressableProps
}) {
  const color = isDestructive ? theme.colors.error : theme.colors.text

  return (
    <PressableScale
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      style={[styles.row, style]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} color={color} />}
      <View style={description ? styles.describedLabel : styles.label}>
        <AppText color={color}>{label}</AppText>
        {Boolean(description) && (
          <AppText variant='small' isMuted>
            {description}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText variant='small' isMuted numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {children}
      {trailingIcon && <Icon name={trailingIcon} size={20} color={theme.colors.textMuted} />}
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    minHeight: 50,
    paddingVertical: theme.spacing.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  describedLabel: { flex: 1 },
  // The value is truncated before the label wraps.
  value: { flexShrink: 1000, maxWidth: '45%', marginRight: -theme.spacing.sm },
})
