import { Children, useRef } from 'react'
import { StyleSheet, View } from 'react-native'

const MIN_SWIPE_DISTANCE = 60

/** The `Pager` of the preview, where react-native-pager-view does not bundle. It changes page when a swipe ends. */
export function BrowserPager({ pageIndex, onPageChange, testID, style, children }) {
  const pages = Children.toArray(children)
  const startXRef = useRef(0)
  const getDistance = event => event.nativeEvent.pageX - startXRef.current

  function handleStart(event) {
    startXRef.current = event.nativeEvent.pageX
    return false
  }

  function handleRelease(event) {
    const nextIndex = pageIndex - Math.sign(getDistance(event))
    if (pages[nextIndex]) onPageChange(nextIndex)
  }

  return (
    <View
      testID={testID}
      onStartShouldSetResponderCapture={handleStart}
      onMoveShouldSetResponderCapture={event => Math.abs(getDistance(event)) > MIN_SWIPE_DISTANCE}
      onResponderRelease={handleRelease}
      style={[styles.pager, style]}
    >
      {pages[pageIndex]}
    </View>
  )
}

const styles = StyleSheet.create({
  pager: { userSelect: 'none' },
})
