import { StyleSheet, View } from 'react-native'
import { theme } from '../../style/theme.js'
import { SectionLabel } from '../core/SectionLabel.js'

/** A labelled part of the editor. `accessory` is a control beside the label. */
export function FormSection({ label, accessory, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <SectionLabel>{label}</SectionLabel>
        {accessory}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: theme.spacing.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
})
