import { StyleSheet, View } from 'react-native'
import { useAccent } from '../../context/AccentContext.js'
import { theme } from '../../style/theme.js'

export function PageDots({ count, activeIndex }) {
  const accent = useAccent()
  return (
    <View aria-hidden style={styles.dots}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.dot, index === activeIndex && { width: 22, backgroundColor: accent }]} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: theme.colors.track },
})
