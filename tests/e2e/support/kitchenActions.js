export const OAT_MILK_BARCODE = '036000291452'
export const UNKNOWN_BARCODE = '012345678905'

const SCAN_TILE_LABELS = { photo: 'Snap a shelf', barcode: 'Scan a barcode' }

export async function openTab(app, tabName, seed) {
  await app.openSeeded(seed)
  await app.tapControl(tabName, 'tab')
}

/** Opens Pantry Scan in `mode`, after assigning `cameraState` to the preview's camera. */
export async function openScanner(app, mode, cameraState = { permission: 'granted' }) {
  await openTab(app, 'Pantry')
  await app.page.evaluate(state => void Object.assign(globalThis.previewServices.camera, state), cameraState)
  await app.tapControl(SCAN_TILE_LABELS[mode])
}

/** Fires the scanner once, without waiting for the lookup. */
export async function showBarcode(app, barcode) {
  await app.getControl('Sample barcode: Carton').waitFor()
  await app.page.evaluate(code => void globalThis.previewServices.camera.showBarcode(code), barcode)
}

export async function submitText(app, label, text) {
  await app.enterText(label, text)
  await app.getControl(label, 'textbox').press('Enter')
}
