import { Camera, CameraView } from 'expo-camera'
import { useImperativeHandle, useRef } from 'react'
import { StyleSheet } from 'react-native'
import { convertPermission } from './convertPermission.js'

const BARCODE_SCANNER_SETTINGS = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] }
const JPEG_QUALITY = 0.8

/**
 * The back camera's picture, which fills its parent.
 *
 * @param ref Receives `{ capturePhoto }`, which works after `onReady` and resolves to the URI of a temporary file.
 * @param onBarcode Called with the digits of a barcode, repeatedly while it is in view. Without it the scanner is off.
 */
function Viewfinder({ ref, isTorchOn, onBarcode, onReady, onError }) {
  const cameraRef = useRef(null)
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => (await cameraRef.current.takePictureAsync({ quality: JPEG_QUALITY })).uri,
  }))

  return (
    <CameraView
      ref={cameraRef}
      facing='back'
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SCANNER_SETTINGS}
      onBarcodeScanned={onBarcode && (result => onBarcode(result.data))}
      onCameraReady={onReady}
      onMountError={onError}
      style={styles.camera}
    />
  )
}

export const camera = {
  getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
  Viewfinder,
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
})
