import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { MAX_SERVINGS } from '../../../domain/limits.js'
import { useServices } from '../../context/ServicesContext.js'
import { theme } from '../../style/theme.js'
import { AppText } from './AppText.js'
import { IconButton } from './IconButton.js'

export function ServingsStepper({ servings, onChange }) {
  const { haptics } = useServices()

  function changeServings(difference) {
    haptics.playSelection()
    AccessibilityInfo.announceForAccessibility(`Serves ${servings + difference}`)
    onChange(servings + difference)
  }

  return (
    <View style={styles.stepper}>
      <IconButton label='Fewer servings' icon='minus' disabled={servings <= 1} onPress={() => changeServings(-1)} />
      <AppText isBold isCentered style={styles.value}>
        Serves {servings}
      </AppText>
      <IconButton
        label='More servings'
        icon='plus'
        disabled={servings >= MAX_SERVINGS}
        onPress={() => changeServings(1)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
  value: { minWidth: 78 },
})
