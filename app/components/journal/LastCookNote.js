import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAppStore } from '../../context/AppStoreContext.js'
import { formatDate } from '../../messages/dates.js'
import { glassStyle, theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { GlassSheet } from '../core/GlassSheet.js'
import { Illustration } from '../core/Illustration.js'
import { PressableScale } from '../core/PressableScale.js'

/** The start of the newest note on a recipe, which opens in full when pressed. Renders nothing without a note. */
export const LastCookNote = observer(function LastCookNote({ recipeId }) {
  const [cookLog] = useAppStore().journalStore.getCookLogsWithNotes(recipeId)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  if (!cookLog) return null

  const title = `Your note from ${formatDate(cookLog.finishedAt)}`
  const note = cookLog.note.trim()

  return (
    <>
      <PressableScale aria-label={`${title}: ${note}`} onPress={() => setIsSheetOpen(true)} style={styles.card}>
        <Illustration name='notebook' size={32} />
        <View style={styles.texts}>
          <AppText variant='caption' isBold isMuted>
            {title}
          </AppText>
          <AppText numberOfLines={3}>{note}</AppText>
        </View>
      </PressableScale>
      <GlassSheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <AppText>{note}</AppText>
      </GlassSheet>
    </>
  )
})

const styles = StyleSheet.create({
  card: {
    ...glassStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    padding: theme.spacing.md,
    borderRadius: theme.radius.panel,
  },
  texts: { flex: 1, gap: 2 },
})
