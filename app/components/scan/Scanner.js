import { observer } from 'mobx-react-lite'
import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useAppStore } from '../../context/AppStoreContext.js'
import { useServices } from '../../context/ServicesContext.js'
import { ScanControls } from './ScanControls.js'
import { ScanFrame } from './ScanFrame.js'
import { ScanHeader } from './ScanHeader.js'

/** The camera picture with its controls. It requires the camera permission. */
export const Scanner = observer(function Scanner({ onClose }) {
  const { pantryScanStore } = useAppStore()
  const { Viewfinder } = useServices().camera
  const viewfinderRef = useRef(null)
  const [isCameraReady, setIsCameraReady] = useState(false)
  const [isTorchOn, setIsTorchOn] = useState(false)
  const { mode, scan } = pantryScanStore
  // A failed camera restarts only when the viewfinder is mounted again.
  const hasPicture = scan.failureCode !== 'camera-unavailable'

  function handleCameraError() {
    setIsCameraReady(false)
    pantryScanStore.reportCameraError()
  }

  return (
    <>
      {hasPicture && (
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
          onChangeMode={newMode => pantryScanStore.setMode(newMode)}
          onChangeTorch={setIsTorchOn}
          onClose={onClose}
        />
        <ScanFrame mode={mode} isAnalyzing={scan.status === 'analyzing'} hasPicture={hasPicture} />
        <ScanControls
          isCameraReady={isCameraReady}
          onCapture={() => pantryScanStore.scanPhoto(viewfinderRef.current.capturePhoto)}
          onClose={onClose}
        />
      </KeyboardAvoidingView>
    </>
  )
})

const styles = StyleSheet.create({
  overlay: { flex: 1 },
})
