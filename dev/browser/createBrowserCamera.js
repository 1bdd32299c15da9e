import { createFakeCamera } from '../fakes/createFakeCamera.js'
import { drawShelf, SHELF_HEIGHT_PX, SHELF_WIDTH_PX } from './drawShelf.js'
import { SampleBarcodes } from './SampleBarcodes.js'

const CANVAS_STYLE = { width: '100%', height: '100%', objectFit: 'cover', objectPosition: 'top' }

/**
 * The camera service of the preview: the fake camera with a drawn picture. A browser dialog stands in for the system
 * prompt, and a second refusal is permanent, as on Android. `previewServices.camera` has the fake's controls.
 */
export function createBrowserCamera(files) {
  const camera = createFakeCamera(files)
  const FakeViewfinder = camera.Viewfinder
  let shelfCanvas

  function attachCanvas(canvas) {
    shelfCanvas = canvas
    if (canvas) drawShelf(canvas)
  }

  function Viewfinder(props) {
    const style = { ...CANVAS_STYLE, filter: props.isTorchOn ? 'brightness(1.4)' : 'none' }
    return (
      <>
        <FakeViewfinder {...props} />
        <canvas ref={attachCanvas} width={SHELF_WIDTH_PX} height={SHELF_HEIGHT_PX} style={style} />
        {props.onBarcode && <SampleBarcodes onBarcode={props.onBarcode} />}
      </>
    )
  }

  async function requestPermission() {
    const refusal = camera.permission === 'undetermined' ? 'denied' : 'blocked'
    camera.permission = window.confirm('Allow Simmer Down to use the camera?') ? 'granted' : refusal
    return camera.permission
  }

  const capturePhoto = async () => shelfCanvas.toDataURL('image/jpeg')
  return Object.assign(camera, { Viewfinder, requestPermission, capturePhoto })
}
