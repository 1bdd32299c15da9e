import { useFocusEffect, useIsFocused } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useCallback, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useServices } from '../../context/ServicesContext.js'
import { DISCARD_REVIEW_MESSAGES } from '../../messages/pantryScan.js'
import { DiscardGuard, DiscardSheet } from '../core/DiscardGuard.js'
import { ScanControls } from './ScanControls.js'
import { ScanFrame } from './ScanFrame.js'
import { ScanHeader } from './ScanHeader.js'

/** The camera picture with its controls. It requires the camera permission. `onDone` follows a confirmed review. */
export const Scanner = observer(function Scanner({ onClose, onDone }) {
  const { pantryScanStore } = useAppStore()
  const { Viewfinder } = useServices().camera
  const viewfinderRef = useRef(null)
  const [isCameraReady, setIsCameraReady] = useState(false)
  const [isTorchOn, setIsTorchOn] = useState(false)
  const [pendingMode, setPendingMode] = useState(null)
  // A timer can open Cooking Mode above this screen, which must release the camera.
  const isFocused = useIsFocused()
  const { mode, scan, hasUnsavedEntries } = pantryScanStore
  // A failed camera restarts only when the viewfinder is mounted again.
  const isViewfinderAvailable = scan.failureCode !== 'camera-unavailable'

  useFocusEffect(
    useCallback(() => {
      return function resetCamera() {
        setIsCameraReady(false)
        setIsTorchOn(false)
      }
    }, []),
  )

  function changeMode(newMode) {
    if (hasUnsavedEntries && newMode !== mode) setPendingMode(newMode)
    else pantryScanStore.setMode(newMode)
  }

  function handleCameraError() {
    setIsCameraReady(false)
    pantryScanStore.reportCameraError()
  }

  return (
    <>
      {isFocused && isViewfinderAvailable && (
        <View style={StyleSheet.absoluteFill}>
          <Viewfinder
            ref={viewfinderRef}
            isTorchOn={isTorchOn}
            onBarcode={mode === 'barcode' ? code => pantryScanStore.scanBarcode(code) : undefined}
            onReady={() => setIsCameraReady(true)}
            onError={handleCameraError}
          />
        </View>
      )}
      <KeyboardAvoidingView behavior='padding' pointerEvents='box-none' style={styles.overlay}>
        <ScanHeader
          mode={mode}
          isTorchOn={isTorchOn}
          onChangeMode={changeMode}
          onChangeTorch={setIsTorchOn}
          onClose={onClose}
        />
        <ScanFrame
          mode={mode}
          isAnalyzing={scan.status === 'analyzing'}
          isViewfinderAvailable={isViewfinderAvailable}
        />
        <ScanControls
          isCameraReady={isCameraReady}
          onCapture={() => pantryScanStore.scanPhoto(viewfinderRef.current.capturePhoto)}
          onDone={onDone}
        />
      </KeyboardAvoidingView>
      <DiscardGuard isEnabled={hasUnsavedEntries} {...DISCARD_REVIEW_MESSAGES} />
      <DiscardSheet
        isOpen={pendingMode !== null}
        {...DISCARD_REVIEW_MESSAGES}
        onConfirm={() => pantryScanStore.setMode(pendingMode)}
        onClose={() => setPendingMode(null)}
      />
    </>
  )
})

const styles = StyleSheet.create({
  overlay: { flex: 1 },
})
