import { StyleSheet, useWindowDimensions } from 'react-native'
import { theme } from '../../style/theme.js'
import { AppText, MAX_FONT_SCALE } from '../core/AppText.js'
import { TextField } from '../core/TextField.js'

const ICON_AND_PADDING_WIDTH = 68
/** Fits four digits and the unit at a font scale of 1. */
const TEXT_WIDTH = 68

/** A narrow `TextField` for whole minutes. An error message does not fit under it, so it takes `isInvalid`. */
export function MinutesField(fieldProps) {
  const { fontScale } = useWindowDimensions()
  const width = ICON_AND_PADDING_WIDTH + TEXT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE)

  return (
    <TextField inputMode='numeric' returnKeyType='done' selectTextOnFocus style={{ width }} {...fieldProps}>
      <AppText aria-hidden variant='small' isMuted style={styles.unit}>
        min
      </AppText>
    </TextField>
  )
}

const styles = StyleSheet.create({
  unit: { marginRight: theme.spacing.md },
})
