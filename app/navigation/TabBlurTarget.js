import { useFocusEffect } from '@react-navigation/native'
import { BlurTargetView } from 'expo-blur'
import { useCallback, useRef } from 'react'
import { StyleSheet } from 'react-native'
import { useOverlayActions } from '../context/OverlayContext.js'

/**
 * Makes the focused main tab the view that Android blurs. A pushed screen must not use it, because Android draws a
 * `BlurTargetView` blank during the back animation.
 */
export function TabBlurTarget({ children }) {
  const { setBlurTarget } = useOverlayActions()
  const blurTargetRef = useRef(null)

  useFocusEffect(
    useCallback(() => {
      setBlurTarget(blurTargetRef)
      return () => setBlurTarget(currentTarget => (currentTarget === blurTargetRef ? null : currentTarget))
    }, [setBlurTarget]),
  )

  return (
    <BlurTargetView ref={blurTargetRef} style={styles.target}>
      {children}
    </BlurTargetView>
  )
}

const styles = StyleSheet.create({
  target: { flex: 1 },
})
