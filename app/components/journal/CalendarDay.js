import { isToday } from 'date-fns/isToday'
import { StyleSheet, View } from 'react-native'
import { useAccent } from '../../context/AccentContext.js'
import { formatLongDate } from '../../messages/dates.js'
import { formatCount, formatList } from '../../messages/formatting.js'
import { createSelectedStyle, theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { Illustration } from '../core/Illustration.js'
import { PressableScale } from '../core/PressableScale.js'

// Widens a column of a 320-point screen to a full touch target.
const HIT_SLOP = { left: 3, right: 3 }

export function CalendarCell({ children }) {
  return (
    <View aria-hidden style={styles.cell}>
      {children}
    </View>
  )
}

/** The number of a day or, if it has `cookLogs`, a button that shows their latest mood. */
export function CalendarDay({ dayStart, cookLogs, isSelected, onPress }) {
  const accent = useAccent()

  if (!cookLogs) {
    const isCurrentDay = isToday(dayStart)
    return (
      <CalendarCell>
        <AppText variant='small' isBold={isCurrentDay} color={isCurrentDay ? accent : theme.colors.textMuted}>
          {new Date(dayStart).getDate()}
        </AppText>
      </CalendarCell>
    )
  }

  const moods = cookLogs.map(cookLog => cookLog.mood).filter(Boolean)
  const labelParts = [formatLongDate(dayStart), formatCount(cookLogs.length, 'cook'), formatList(moods)]
  return (
    <PressableScale
      role='checkbox'
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      accessibilityHint='Lists only this day'
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={[styles.cell, isSelected && createSelectedStyle(accent)]}
    >
      <Illustration name={moods[0] ?? 'plate'} size={30} />
      {cookLogs.length > 1 && (
        <View style={[styles.badge, { backgroundColor: accent }]}>
          <AppText variant='caption' isBold isCentered color={theme.colors.textOnAccent}>
            {cookLogs.length}
          </AppText>
        </View>
      )}
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: theme.sizes.touchTarget,
    borderColor: 'transparent',
    borderRadius: theme.radius.control,
    borderWidth: 1,
  },
  badge: {
    position: 'absolute',
    right: 1,
    bottom: 1,
    minWidth: 16,
    paddingHorizontal: 3,
    borderRadius: theme.radius.round,
  },
})
