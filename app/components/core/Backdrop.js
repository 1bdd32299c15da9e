import { memo, useId } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Defs, Ellipse, RadialGradient, Stop, Svg } from 'react-native-svg'
import { theme } from '../../style/theme.js'
import { CrossFade } from './CrossFade.js'

// An SVG is rasterized on the UI thread, so it is drawn small and scaled up. Otherwise a mood change would drop frames.
const CANVAS_SIZE = 100

/** The background of a screen: soft light in `accent`, which cross-fades when `accent` changes. */
export const Backdrop = memo(function Backdrop({ accent }) {
  const { width, height } = useWindowDimensions()
  const gradientId = useId() + accent.slice(1)
  const transform = [{ scaleX: width / CANVAS_SIZE }, { scaleY: height / CANVAS_SIZE }]

  return (
    <CrossFade contentKey={accent} style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View style={[styles.canvas, { transform }]}>
        <Svg width={CANVAS_SIZE} height={CANVAS_SIZE}>
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset={0} stopColor={accent} stopOpacity={1} />
              <Stop offset={1} stopColor={accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Ellipse cx={50} cy={18} rx={100} ry={42} fill={`url(#${gradientId})`} opacity={0.22} />
          <Ellipse cx={100} cy={100} rx={75} ry={30} fill={`url(#${gradientId})`} opacity={0.1} />
        </Svg>
      </View>
    </CrossFade>
  )
})

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden', backgroundColor: theme.colors.background, pointerEvents: 'none' },
  canvas: { width: CANVAS_SIZE, height: CANVAS_SIZE, transformOrigin: 'top left' },
})
