import { useState } from 'react'
import { MOODS } from '../../../domain/enums.js'
import { useAppStore } from '../../context/AppStoreContext.js'
import { MOOD_MESSAGES } from '../../messages/moods.js'
import { Chip, ChipGroup } from '../core/Chip.js'
import { GlassSheet } from '../core/GlassSheet.js'
import { ListRow } from '../core/ListRow.js'
import { MoodChip } from '../recipe/MoodChip.js'

const NO_MOOD_LABEL = 'No mood'

/** A `ListRow` that shows the mood of `cookLog` and opens a sheet to change it. */
export function CookLogMoodRow({ cookLog }) {
  const { journalStore } = useAppStore()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function selectMood(mood) {
    setIsSheetOpen(false)
    journalStore.setMood(cookLog.id, mood)
  }

  const getChipProps = mood => ({ role: 'radio', isSelected: mood === cookLog.mood, onPress: () => selectMood(mood) })

  return (
    <>
      <ListRow
        label='Mood'
        icon='emoticon-outline'
        value={MOOD_MESSAGES[cookLog.mood]?.label ?? NO_MOOD_LABEL}
        onPress={() => setIsSheetOpen(true)}
      />
      <GlassSheet isOpen={isSheetOpen} title='How were you feeling?' onClose={() => setIsSheetOpen(false)}>
        <ChipGroup role='radiogroup' aria-label='Mood'>
          {MOODS.map(mood => (
            <MoodChip key={mood} mood={mood} {...getChipProps(mood)} />
          ))}
          <Chip label={NO_MOOD_LABEL} {...getChipProps(null)} />
        </ChipGroup>
      </GlassSheet>
    </>
  )
}
