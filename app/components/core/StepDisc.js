import { StyleSheet, View } from 'react-native'
import { useAccent } from '../../context/AccentContext.js'
import { theme } from '../../style/theme.js'
import { AppText } from './AppText.js'

export function StepDisc({ number, style }) {
  const accent = useAccent()
  return (
    <View style={[styles.disc, { backgroundColor: accent }, style]}>
      <AppText variant='caption' isBold color={theme.colors.textOnAccent}>
        {number}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 26,
    minHeight: 26,
    paddingHorizontal: theme.spacing.xs,
    borderRadius: theme.radius.round,
  },
})
