import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { useEffect, useRef, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AccentContext, useAccent } from '../../context/AccentContext.js'
import { useOverlayActions } from '../../context/OverlayContext.js'
import { useHardwareBack } from '../../hooks/useHardwareBack.js'
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused.js'
import { theme } from '../../style/theme.js'
import { AppText } from './AppText.js'
import { BlurFill } from './BlurFill.js'
import { IconButton } from './IconButton.js'
import { IsInSheetContext } from './TextField.js'

const CLOSE_DURATION_MS = 220
/** Long enough for the spring that follows a drag to leave the screen. */
const UNMOUNT_DELAY_MS = 600

function SheetBackdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  )
}

function SheetBackground({ style }) {
  return (
    <View style={[style, styles.background]}>
      <BlurFill tintAlpha={0.92} />
    </View>
  )
}

function SheetHandle() {
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  )
}

function MountedSheet({ isOpen, onClose, title, remark, children }) {
  const insets = useSafeAreaInsets()
  const { setOpenSheetCount } = useOverlayActions()
  const sheetRef = useRef(null)
  useHardwareBack(isOpen, onClose)

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current.close({ duration: CLOSE_DURATION_MS })
      return
    }
    setOpenSheetCount(count => count + 1)
    return () => setOpenSheetCount(count => count - 1)
  }, [isOpen, setOpenSheetCount])

  return (
    <View
      aria-hidden={!isOpen}
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.inert]}
    >
      <BottomSheet
        ref={sheetRef}
        // The library's defaults make the whole sheet one "adjustable" element, which hides its controls.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={theme.springs.sheet}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose
        keyboardBlurBehavior='restore'
        topInset={insets.top + theme.sizes.touchTarget}
        // `onClose` alone comes only after the spring has settled, and the backdrop takes touches until then.
        onAnimate={(fromIndex, toIndex) => isOpen && toIndex === -1 && onClose()}
        onClose={isOpen ? onClose : undefined}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps='handled'>
          <View
            role='dialog'
            aria-label={title}
            style={[styles.content, { paddingBottom: Math.max(insets.bottom, theme.spacing.lg) }]}
          >
            <View style={styles.titles}>
              <AppText role='heading' variant='title'>
                {title}
              </AppText>
              {Boolean(remark) && <AppText variant='quote'>{remark}</AppText>}
              <IconButton
                label='Close sheet'
                icon='close'
                variant='plain'
                onPress={onClose}
                style={styles.closeButton}
              />
            </View>
            <IsInSheetContext value={true}>{children}</IsInSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  )
}

/**
 * A modal bottom sheet that fits its content and scrolls when that is taller than the screen. A drag, a tap on the
 * backdrop and Android's back button call `onClose`, which must set `isOpen` to false. `children` render in a portal,
 * where the accent and the app-wide contexts are available but the screen's route is not. The portal updates one
 * render late, so a text field's state belongs in a component inside the sheet, or its cursor jumps.
 *
 * @param remark A line in the chef's voice, under the title.
 */
export function GlassSheet({ isOpen: isRequested, ...sheetProps }) {
  const accent = useAccent()
  // A notification can open another screen, which the sheet must not cover.
  const isOpen = useIsScreenFocused() && isRequested
  // `openCount` keys the sheet, so that opening it again while it closes starts a new one.
  const [{ wasOpen, isMounted, openCount }, setState] = useState({ wasOpen: false, isMounted: false, openCount: 0 })
  if (isOpen !== wasOpen) setState({ wasOpen: isOpen, isMounted: true, openCount: isOpen ? openCount + 1 : openCount })

  useEffect(() => {
    if (!isMounted) return
    Keyboard.dismiss()
    if (isOpen) return
    const timeoutId = setTimeout(() => setState(state => ({ ...state, isMounted: false })), UNMOUNT_DELAY_MS)
    return () => clearTimeout(timeoutId)
  }, [isMounted, isOpen])

  if (!isMounted) return null
  return (
    <Portal>
      <AccentContext value={accent}>
        <MountedSheet key={openCount} isOpen={isOpen} {...sheetProps} />
      </AccentContext>
    </Portal>
  )
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  background: {
    overflow: 'hidden',
    borderTopLeftRadius: theme.radius.card,
    borderTopRightRadius: theme.radius.card,
    borderColor: theme.colors.glassBorder,
    borderWidth: 1,
    borderBottomWidth: 0,
    pointerEvents: 'none',
  },
  handleArea: { alignItems: 'center', paddingTop: theme.spacing.md, paddingBottom: theme.spacing.xs },
  handle: { width: 40, height: 4, borderRadius: 2, backgroundColor: theme.colors.outline },
  titles: {
    justifyContent: 'center',
    minHeight: theme.sizes.touchTarget,
    paddingRight: theme.spacing.xxl,
  },
  closeButton: { position: 'absolute', top: 0, right: -theme.spacing.md },
  content: { gap: theme.spacing.md, paddingHorizontal: theme.spacing.lg },
})
