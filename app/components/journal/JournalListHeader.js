import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { formatDate, formatMonth } from '../../messages/dates.js'
import { formatObservation } from '../../messages/journal.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { AppText } from '../core/AppText.js'
import { Illustration } from '../core/Illustration.js'
import { Panel } from '../core/Panel.js'
import { SectionLabel } from '../core/SectionLabel.js'
import { MoodCalendar } from './MoodCalendar.js'

function Remark({ illustration, text }) {
  return (
    <Panel style={styles.remark}>
      <Illustration name={illustration} size={36} />
      <AppText variant='quote' style={styles.remarkText}>
        {text}
      </AppText>
    </Panel>
  )
}

const MonthRemark = observer(function MonthRemark() {
  const { journalStore, moodSessionStore } = useAppStore()
  const { monthCookLogs, monthStart, observation } = journalStore.calendar
  const cookCount = monthCookLogs.length

  if (cookCount === 0) return <Remark illustration='notebook' text={`No entries in ${formatMonth(monthStart)}.`} />
  if (!observation) return null
  const { sassLevel } = moodSessionStore
  return <Remark illustration='monocle' text={formatObservation(observation, { cookCount, monthStart, sassLevel })} />
})

/** The calendar, followed by the selected day's name or by the chef's observation on the month. */
export const JournalListHeader = observer(function JournalListHeader() {
  const { calendar } = useAppStore().journalStore
  const { dayStart } = calendar

  return (
    <View style={styles.header}>
      <MoodCalendar />
      {dayStart === null ? (
        <MonthRemark />
      ) : (
        <View style={styles.dayHeading}>
          <SectionLabel>{formatDate(dayStart)}</SectionLabel>
          <ActionButton label='Whole month' variant='link' isSmall onPress={() => calendar.toggleDay(dayStart)} />
        </View>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  header: { gap: theme.spacing.md, paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.md },
  remark: { flexDirection: 'row', alignItems: 'center', paddingVertical: theme.spacing.md },
  remarkText: { flex: 1 },
  dayHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -theme.spacing.sm,
  },
})
