import { BlurTargetView } from 'expo-blur'
import { useRef } from 'react'
import { StyleSheet } from 'react-native'
import { BlurTargetContext } from '../../context/OverlayContext.js'
import { theme } from '../../style/theme.js'
import { Backdrop } from '../core/Backdrop.js'
import { BlurFill } from '../core/BlurFill.js'
import { Panel } from '../core/Panel.js'
import { ScreenContent } from '../core/Screen.js'

/** Like `Screen`, but only the backdrop is the blur target, so that a `FrostedPanel` can be among `children`. */
export function FrostedScreen({ children }) {
  const backdropRef = useRef(null)
  return (
    <BlurTargetContext value={backdropRef}>
      <BlurTargetView ref={backdropRef} style={StyleSheet.absoluteFill}>
        <Backdrop accent={theme.colors.primary} />
      </BlurTargetView>
      <ScreenContent>{children}</ScreenContent>
    </BlurTargetContext>
  )
}

export function FrostedPanel({ children }) {
  return (
    <Panel style={styles.panel}>
      <BlurFill tintAlpha={0.2} />
      {children}
    </Panel>
  )
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden', padding: 20 },
})
