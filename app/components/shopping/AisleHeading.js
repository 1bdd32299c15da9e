import { StyleSheet, View } from 'react-native'
import { CATEGORY_LABELS } from '../../messages/shopping.js'
import { theme } from '../../style/theme.js'
import { Illustration } from '../core/Illustration.js'
import { SectionLabel } from '../core/SectionLabel.js'
import { CATEGORY_ILLUSTRATIONS } from './categoryIllustrations.js'

export function AisleHeading({ category }) {
  return (
    <View style={styles.heading}>
      <Illustration name={CATEGORY_ILLUSTRATIONS[category]} size={20} />
      <SectionLabel>{CATEGORY_LABELS[category]}</SectionLabel>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingBottom: theme.spacing.sm,
  },
})
