import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useAccent } from '../../context/AccentContext.js'
import { theme } from '../../style/theme.js'
import { FloatingView } from './FloatingView.js'
import { Illustration } from './Illustration.js'
import { NeonRing } from './NeonRing.js'
import { Photo } from './Photo.js'

const MIN_RING_SIZE = 48
// `left`, `top` and `size` are fractions of the ring's diameter.
const SIDE_LAYOUTS = [
  { left: -0.2, top: 0.06, size: 0.24, rotate: '-14deg', durationMs: 3200 },
  { left: 0.93, top: -0.01, size: 0.2, rotate: '12deg', durationMs: 4100 },
  { left: 0.98, top: 0.66, size: 0.22, rotate: '-8deg', durationMs: 4900 },
]

/**
 * An illustration in a neon ring, with up to three `sideIllustrations` floating around it. It takes the free height
 * of its parent and sizes the ring to fit, up to `maxRingSize`.
 *
 * @param photoUri A photo that fills the ring.
 * @param ringOverlay An element drawn over the ring, at the ring's size.
 */
export function IllustrationScene({
  illustration,
  sideIllustrations = [],
  photoUri,
  maxRingSize = 176,
  ringOverlay,
  style,
}) {
  const accent = useAccent()
  const [layout, setLayout] = useState({ width: 0, height: 0 })
  const ringSize = Math.floor(Math.min(maxRingSize, layout.height - theme.spacing.xl, layout.width / 1.5))

  return (
    <View aria-hidden onLayout={event => setLayout(event.nativeEvent.layout)} style={[styles.scene, style]}>
      {ringSize >= MIN_RING_SIZE && (
        <View style={[styles.ring, { width: ringSize, height: ringSize }]}>
          <NeonRing color={accent} />
          {ringOverlay}
          <FloatingView durationMs={3700}>
            <Illustration name={illustration} size={ringSize * 0.68} />
          </FloatingView>
          <Photo uri={photoUri} style={styles.photo} />
          {sideIllustrations.map((name, index) => {
            const { left, top, size, rotate, durationMs } = SIDE_LAYOUTS[index]
            return (
              <FloatingView
                key={name}
                durationMs={durationMs}
                style={[styles.side, { left: left * ringSize, top: top * ringSize }]}
              >
                <Illustration name={name} size={size * ringSize} style={{ transform: [{ rotate }] }} />
              </FloatingView>
            )
          })}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  ring: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  photo: { margin: 2, borderRadius: theme.radius.round },
  side: { position: 'absolute' },
})
