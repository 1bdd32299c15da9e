import { StyleSheet, View } from 'react-native'
import { theme } from '../../style/theme.js'
import { AppText } from '../core/AppText.js'
import { Illustration } from '../core/Illustration.js'
import { PressableScale } from '../core/PressableScale.js'

/** A button with the recipe's illustration and title over `detail`, for a bar. `label` is for screen readers. */
export function DishSummary({ recipe, label, detail, onPress }) {
  return (
    <PressableScale aria-label={label} accessibilityHint={detail} onPress={onPress} style={styles.summary}>
      <Illustration name={recipe.illustration} size={32} />
      <View style={styles.texts}>
        <AppText isBold numberOfLines={1}>
          {recipe.title}
        </AppText>
        <AppText variant='caption' isMuted numberOfLines={1}>
          {detail}
        </AppText>
      </View>
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md, minHeight: 54 },
  texts: { flex: 1 },
})
