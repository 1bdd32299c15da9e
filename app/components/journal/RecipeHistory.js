import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { formatDate } from '../../messages/dates.js'
import { formatTimesCooked } from '../../messages/journal.js'
import { theme } from '../../style/theme.js'
import { ActionButton } from '../core/ActionButton.js'
import { AppText } from '../core/AppText.js'
import { RowPanel } from '../core/Panel.js'
import { TitledSection } from '../core/TitledSection.js'
import { RatingStars } from './RatingStars.js'

const COLLAPSED_NOTE_COUNT = 3

function PastNote({ cookLog }) {
  return (
    <View style={styles.note}>
      <View style={styles.line}>
        <AppText variant='small' isMuted>
          {formatDate(cookLog.finishedAt)}
        </AppText>
        {cookLog.rating > 0 && <RatingStars rating={cookLog.rating} size={14} />}
      </View>
      <AppText selectable>{cookLog.note.trim()}</AppText>
    </View>
  )
}

/** The rating, times cooked and past notes of `recipe`. Renders nothing if it was never rated or cooked. */
export const RecipeHistory = observer(function RecipeHistory({ recipe }) {
  const { journalStore } = useAppStore()
  const [isExpanded, setIsExpanded] = useState(false)
  const cookLogs = journalStore.getRecipeCookLogs(recipe.id)
  if (cookLogs.length === 0 && recipe.rating === 0) return null

  const cookLogsWithNotes = journalStore.getCookLogsWithNotes(recipe.id)
  const shownCookLogs = isExpanded ? cookLogsWithNotes : cookLogsWithNotes.slice(0, COLLAPSED_NOTE_COUNT)

  return (
    <TitledSection title='Your history'>
      <RowPanel>
        <View style={[styles.line, styles.summary]}>
          <View style={styles.summaryTexts}>
            <AppText isBold>{formatTimesCooked(cookLogs.length)}</AppText>
            {cookLogs.length > 0 && (
              <AppText variant='small' isMuted>
                Last on {formatDate(cookLogs[0].finishedAt)}
              </AppText>
            )}
          </View>
          {recipe.rating > 0 && <RatingStars rating={recipe.rating} size={22} />}
        </View>
        {shownCookLogs.map(cookLog => (
          <PastNote key={cookLog.id} cookLog={cookLog} />
        ))}
        {shownCookLogs.length < cookLogsWithNotes.length && (
          <ActionButton
            label={`Show all ${cookLogsWithNotes.length} notes`}
            variant='link'
            isSmall
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowPanel>
    </TitledSection>
  )
})

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  summary: { gap: theme.spacing.xs, paddingVertical: theme.spacing.md },
  summaryTexts: { flexShrink: 1 },
  note: { gap: 2, paddingVertical: theme.spacing.md },
})
