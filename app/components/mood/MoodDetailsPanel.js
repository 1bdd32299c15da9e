import Slider from '@react-native-community/slider'
import { StyleSheet, View } from 'react-native'
import { MAX_INTENSITY, MAX_MOOD_NOTE_LENGTH } from '../../../domain/limits.js'
import { useAccent } from '../../context/AccentContext.js'
import { useServices } from '../../context/ServicesContext.js'
import { formatCount } from '../../messages/formatting.js'
import { MOOD_MESSAGES } from '../../messages/moods.js'
import { theme } from '../../style/theme.js'
import { AdjustableView } from '../core/AdjustableView.js'
import { AppText } from '../core/AppText.js'
import { Panel } from '../core/Panel.js'
import { SwitchRow } from '../core/SwitchRow.js'
import { TextField } from '../core/TextField.js'

function IntensitySlider({ mood, intensity, onChange }) {
  const accent = useAccent()
  const { haptics } = useServices()
  const valueText = `${intensity} · ${MOOD_MESSAGES[mood].intensityLabels[intensity - 1]}`

  function changeIntensity(nextIntensity) {
    if (nextIntensity === intensity) return
    haptics.playSelection()
    onChange(nextIntensity)
  }

  return (
    <AdjustableView
      label='Intensity'
      value={intensity}
      valueText={valueText}
      min={1}
      max={MAX_INTENSITY}
      onChange={changeIntensity}
    >
      <View style={styles.sliderLabels}>
        <AppText isBold>How much?</AppText>
        <AppText isBold color={accent}>
          {valueText}
        </AppText>
      </View>
      <Slider
        value={intensity}
        minimumValue={1}
        maximumValue={MAX_INTENSITY}
        step={1}
        tapToSeek
        thumbSize={24}
        thumbTintColor={theme.colors.text}
        minimumTrackTintColor={accent}
        maximumTrackTintColor={theme.colors.track}
        onValueChange={changeIntensity}
        style={styles.slider}
      />
    </AdjustableView>
  )
}

/** The intensity, the note and the pantry toggle. `onChange` receives the changed fields of `choices`. */
export function MoodDetailsPanel({ choices, pantryCount, onChange }) {
  const { mood, intensity, note, usePantry } = choices

  return (
    <Panel style={styles.panel}>
      <IntensitySlider mood={mood} intensity={intensity} onChange={value => onChange({ intensity: value })} />
      <TextField
        label='Note for the chef'
        placeholder='Anything I should know?'
        returnKeyType='done'
        maxLength={MAX_MOOD_NOTE_LENGTH}
        value={note}
        onChangeText={text => onChange({ note: text })}
      >
        <AppText variant='small' isMuted style={styles.noteCounter}>
          {note.length}/{MAX_MOOD_NOTE_LENGTH}
        </AppText>
      </TextField>
      <SwitchRow
        label='Use my pantry'
        description={pantryCount > 0 ? `${formatCount(pantryCount, 'thing')} on hand` : 'Nothing in it yet'}
        isOn={usePantry}
        onChange={isOn => onChange({ usePantry: isOn })}
      />
    </Panel>
  )
}

const styles = StyleSheet.create({
  panel: { gap: theme.spacing.xs, paddingBottom: theme.spacing.xs },
  sliderLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: theme.spacing.sm,
  },
  slider: { height: theme.sizes.touchTarget },
  noteCounter: { marginRight: theme.spacing.md },
})
