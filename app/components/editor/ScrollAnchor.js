import { createContext, use, useImperativeHandle, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useIsMotionReduced } from '../../context/MotionContext.js'
import { useBottomInset } from '../../hooks/useBottomInset.js'
import { theme } from '../../style/theme.js'
import { ScreenBody } from '../core/Screen.js'

/** Leaves the label above a field in view. */
const SCROLL_MARGIN = 56

const AnchorsContext = createContext(null)

/** An edge-to-edge `ScreenBody`. `ref.current.scrollToAnchor(name)` scrolls to one of its `ScrollAnchor`s. */
export function AnchoredBody({ ref, children }) {
  const isMotionReduced = useIsMotionReduced()
  const bottomInset = useBottomInset()
  const scrollViewRef = useRef(null)
  const contentRef = useRef(null)
  const [anchorsByName] = useState(() => new Map())

  useImperativeHandle(ref, () => ({
    scrollToAnchor(name) {
      anchorsByName.get(name).measureLayout(contentRef.current, (left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(top - SCROLL_MARGIN, 0), animated: !isMotionReduced })
      })
    },
  }))

  return (
    <ScreenBody ref={scrollViewRef}>
      <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom: bottomInset }]}>
        <AnchorsContext value={anchorsByName}>{children}</AnchorsContext>
      </View>
    </ScreenBody>
  )
}

export function ScrollAnchor({ name, ...viewProps }) {
  const anchorsByName = use(AnchorsContext)

  function registerView(view) {
    if (view) anchorsByName.set(name, view)
    else anchorsByName.delete(name)
  }

  return <View ref={registerView} collapsable={false} {...viewProps} />
}

const styles = StyleSheet.create({
  content: { gap: theme.spacing.lg },
})
