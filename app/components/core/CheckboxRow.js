import { StyleSheet, View } from 'react-native'
import BouncyCheckbox from 'react-native-bouncy-checkbox'
import { useAccent } from '../../context/AccentContext.js'
import { useServices } from '../../context/ServicesContext.js'
import { theme } from '../../style/theme.js'
import { Icon } from './Icon.js'

/** A round checkbox with `children` beside it, as one control. `label` is for screen readers. */
export function CheckboxRow({ label, isChecked, onChange, style, children }) {
  const accent = useAccent()
  const { haptics } = useServices()

  function handlePress() {
    haptics.playSelection()
    onChange(!isChecked)
  }

  return (
    <BouncyCheckbox
      role='checkbox'
      aria-label={label}
      aria-checked={isChecked}
      useBuiltInState={false}
      isChecked={isChecked}
      size={26}
      fillColor={accent}
      innerIconStyle={[styles.circle, { borderColor: isChecked ? accent : theme.colors.outline }]}
      iconComponent={isChecked ? <Icon name='check' size={16} color={theme.colors.textOnAccent} /> : <View />}
      textComponent={<View style={styles.content}>{children}</View>}
      onPress={handlePress}
      style={[styles.row, style]}
    />
  )
}

const styles = StyleSheet.create({
  row: { gap: theme.spacing.md, minHeight: 54, paddingVertical: theme.spacing.sm },
  circle: { borderWidth: 1.5 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
})
