import { memo, useId } from 'react'
import { StyleSheet } from 'react-native'
import { Defs, Ellipse, RadialGradient, Stop, Svg } from 'react-native-svg'
import { theme } from '../../style/theme.js'
import { CrossFade } from './CrossFade.js'

/** The background of a screen: soft light in `accent`, which cross-fades when `accent` changes. */
export const Backdrop = memo(function Backdrop({ accent }) {
  const gradientId = useId() + accent.slice(1)

  return (
    <CrossFade contentKey={accent} style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Svg width='100%' height='100%' viewBox='0 0 100 100' preserveAspectRatio='none'>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={accent} stopOpacity={1} />
            <Stop offset={1} stopColor={accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse cx={50} cy={18} rx={100} ry={42} fill={`url(#${gradientId})`} opacity={0.22} />
        <Ellipse cx={100} cy={100} rx={75} ry={30} fill={`url(#${gradientId})`} opacity={0.1} />
      </Svg>
    </CrossFade>
  )
})

const styles = StyleSheet.create({
  backdrop: { backgroundColor: theme.colors.background, pointerEvents: 'none' },
})
