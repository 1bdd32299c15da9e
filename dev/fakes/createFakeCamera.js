import { strToU8 } from 'fflate'
import { useEffect, useImperativeHandle } from 'react'

/**
 * A camera service without a picture. `permission` is the current state, `promptResult` is the answer to the system
 * prompt, and the viewfinder fails to start while `isAvailable` is false. `showBarcode` fires the scanner once.
 */
export function createFakeCamera(files) {
  let barcodeListener

  function Viewfinder({ ref, onBarcode, onReady, onError }) {
    useImperativeHandle(ref, () => ({ capturePhoto: () => camera.capturePhoto() }))

    useEffect(() => {
      if (camera.isAvailable) onReady()
      else onError()
    }, [onReady, onError])

    useEffect(() => {
      barcodeListener = onBarcode
      return () => (barcodeListener = undefined)
    }, [onBarcode])

    return null
  }

  const camera = {
    permission: 'undetermined',
    promptResult: 'granted',
    isAvailable: true,
    capturePhoto: async () => files.addTemporaryFile(`Camera/${crypto.randomUUID()}.jpg`, strToU8('captured photo')),
    showBarcode: code => barcodeListener?.(code),

    getPermission: async () => camera.permission,
    requestPermission: async () => (camera.permission = camera.promptResult),
    Viewfinder,
  }
  return camera
}
