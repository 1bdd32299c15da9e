import { BlurView } from 'expo-blur'
import { use } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { BlurTargetContext } from '../../context/OverlayContext.js'
import { applyAlpha, theme } from '../../style/theme.js'

/**
 * Fills its parent with a blur, under a tint that keeps text legible. The parent clips it with `overflow: 'hidden'`.
 * Android blurs only `BlurTargetContext`, which must not contain this view. Without a target it is opaque there.
 */
export function BlurFill({ tintAlpha = 0.86 }) {
  const blurTarget = use(BlurTargetContext)
  const canBlur = Platform.OS !== 'android' || blurTarget !== null
  const backgroundColor = applyAlpha(theme.colors.surface, canBlur ? tintAlpha : 1)

  return (
    <>
      {canBlur && (
        <BlurView
          tint='dark'
          intensity={50}
          blurTarget={blurTarget}
          blurMethod='dimezisBlurViewSdk31Plus'
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[StyleSheet.absoluteFill, { backgroundColor }]} />
    </>
  )
}
