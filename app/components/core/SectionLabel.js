import { StyleSheet } from 'react-native'
import { AppText } from './AppText.js'

export function SectionLabel({ style, ...textProps }) {
  return <AppText role='heading' variant='caption' isBold isMuted style={[styles.label, style]} {...textProps} />
}

const styles = StyleSheet.create({
  label: { letterSpacing: 1, textTransform: 'uppercase' },
})
