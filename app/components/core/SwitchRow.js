import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useAccent } from '../../context/AccentContext.js'
import { useServices } from '../../context/ServicesContext.js'
import { theme } from '../../style/theme.js'
import { ListRow } from './ListRow.js'

const THUMB_TRAVEL = 20

/** A `ListRow` that is a switch as a whole, so that its label is part of the touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const accent = useAccent()
  const { haptics } = useServices()
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }))

  function handlePress() {
    haptics.playSelection()
    onChange(!isOn)
  }

  return (
    <ListRow role='switch' aria-checked={isOn} trailingIcon={null} onPress={handlePress} {...rowProps}>
      <View style={[styles.track, { backgroundColor: isOn ? accent : theme.colors.track }]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </ListRow>
  )
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: theme.radius.round },
  thumb: { width: 24, height: 24, borderRadius: theme.radius.round, backgroundColor: theme.colors.text },
})
