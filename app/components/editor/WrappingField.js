import { StyleSheet } from 'react-native'
import { TextField } from '../core/TextField.js'

/** A `TextField` that grows as its text wraps. The return key closes the keyboard and adds no line. */
export function WrappingField({ inputStyle, ...fieldProps }) {
  return (
    <TextField
      multiline
      returnKeyType='done'
      submitBehavior='blurAndSubmit'
      inputStyle={[styles.input, inputStyle]}
      {...fieldProps}
    />
  )
}

const styles = StyleSheet.create({
  // Puts the first line on the baseline of a single-line field.
  input: { paddingVertical: 14 },
})
