import { isSameMonth } from 'date-fns/isSameMonth'
import { observer } from 'mobx-react-lite'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { getCalendarWeeks } from '../../../domain/journal/calendar.js'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useServices } from '../../context/ServicesContext.js'
import { formatMonth, formatWeekdayInitial } from '../../messages/dates.js'
import { theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { IconButton } from '../core/IconButton.js'
import { Panel } from '../core/Panel.js'
import { CalendarCell, CalendarDay } from './CalendarDay.js'

export const MoodCalendar = observer(function MoodCalendar() {
  const { calendar } = useAppStore().journalStore
  const { haptics, locale } = useServices()
  const weeks = getCalendarWeeks(calendar.monthStart, locale.weekStartsOn)

  function shiftMonth(monthCount) {
    calendar.shiftMonth(monthCount)
    AccessibilityInfo.announceForAccessibility(formatMonth(calendar.monthStart))
  }

  function toggleDay(dayStart) {
    haptics.playSelection()
    calendar.toggleDay(dayStart)
  }

  function renderDay(dayStart) {
    if (!isSameMonth(dayStart, calendar.monthStart)) return <CalendarCell key={dayStart} />
    return (
      <CalendarDay
        key={dayStart}
        dayStart={dayStart}
        cookLogs={calendar.cookLogsByDay.get(dayStart)}
        isSelected={dayStart === calendar.dayStart}
        onPress={() => toggleDay(dayStart)}
      />
    )
  }

  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        <IconButton
          label='Previous month'
          icon='chevron-left'
          variant='plain'
          disabled={!calendar.hasPreviousMonth}
          onPress={() => shiftMonth(-1)}
        />
        <AppText role='heading' variant='subtitle' isCentered style={styles.fill}>
          {formatMonth(calendar.monthStart)}
        </AppText>
        <IconButton
          label='Next month'
          icon='chevron-right'
          variant='plain'
          disabled={!calendar.hasNextMonth}
          onPress={() => shiftMonth(1)}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weeks[0].map(dayStart => (
          <AppText key={dayStart} variant='caption' isBold isMuted isCentered style={styles.fill}>
            {formatWeekdayInitial(dayStart)}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.row}>
          {week.map(renderDay)}
        </View>
      ))}
    </Panel>
  )
})

const styles = StyleSheet.create({
  panel: { gap: 0, padding: theme.spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingVertical: theme.spacing.xs },
  fill: { flex: 1 },
})
