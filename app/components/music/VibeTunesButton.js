import { useState } from 'react'
import { MOODS } from '../../../domain/enums.js'
import { getMusicRemark } from '../../messages/music.js'
import { ChipGroup } from '../core/Chip.js'
import { GlassSheet } from '../core/GlassSheet.js'
import { IconButton } from '../core/IconButton.js'
import { MoodChip } from '../recipe/MoodChip.js'
import { PlaylistList } from './PlaylistList.js'

/** The header button that opens Vibe Tunes. Without a `mood`, the sheet asks for one. */
export function VibeTunesButton({ mood, sessionId = null, sassLevel }) {
  const [isOpen, setIsOpen] = useState(false)
  const [chosenMood, setChosenMood] = useState(null)
  const playlistMood = mood ?? chosenMood

  return (
    <>
      <IconButton label='Vibe Tunes' icon='music-note' onPress={() => setIsOpen(true)} />
      <GlassSheet
        isOpen={isOpen}
        title='Vibe Tunes'
        remark={getMusicRemark(playlistMood, sassLevel)}
        onClose={() => setIsOpen(false)}
      >
        {!mood && (
          <ChipGroup role='radiogroup' aria-label='Mood'>
            {MOODS.map(option => (
              <MoodChip
                key={option}
                mood={option}
                role='radio'
                isSelected={option === chosenMood}
                onPress={() => setChosenMood(option)}
              />
            ))}
          </ChipGroup>
        )}
        {playlistMood && <PlaylistList mood={playlistMood} sessionId={sessionId} />}
      </GlassSheet>
    </>
  )
}
