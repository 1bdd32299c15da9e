import { BlurView } from 'expo-blur'
import { use } from 'react'
import { StyleSheet, View } from 'react-native'
import { BlurTargetContext } from '../../context/OverlayContext.js'
import { applyAlpha, theme } from '../../style/theme.js'

/**
 * Fills its parent with a blur of `BlurTargetContext`, under a tint that keeps text legible where the device cannot
 * blur. The parent clips it with `overflow: 'hidden'`. On Android it must not be inside the view that it blurs.
 */
export function BlurFill({ tintAlpha = 0.86 }) {
  const blurTarget = use(BlurTargetContext)
  return (
    <>
      {blurTarget && (
        <BlurView
          tint='dark'
          intensity={50}
          blurTarget={blurTarget}
          blurMethod='dimezisBlurViewSdk31Plus'
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[StyleSheet.absoluteFill, { backgroundColor: applyAlpha(theme.colors.surface, tintAlpha) }]} />
    </>
  )
}
