import { cleanPantryName } from '../../domain/pantryItems.js'
import { BackendError } from './BackendError.js'

const MAX_UPLOAD_SIDE_PX = 1024

const createFailure = failureCode => ({ entries: [], failureCode })

function createResult(names, fields, emptyFailureCode) {
  const cleanNames = names.map(cleanPantryName).filter(Boolean)
  if (cleanNames.length === 0) return createFailure(emptyFailureCode)
  return { entries: cleanNames.map(name => ({ name, ...fields })), failureCode: null }
}

async function recognizePhoto({ backendClient, files, images }, capturePhoto, signal) {
  let capturedUri
  let resizedUri
  try {
    capturedUri = await capturePhoto()
    resizedUri = await images.resizePhoto(capturedUri, MAX_UPLOAD_SIDE_PX)
    if (signal.aborted) throw new BackendError('cancelled')
    return await backendClient.recognizeIngredients(await files.createUploadPart(resizedUri), { signal })
  } finally {
    if (capturedUri) files.deleteFile(capturedUri)
    if (resizedUri) files.deleteFile(resizedUri)
  }
}

/**
 * Takes a photo, uploads a resized copy, and deletes both files whatever the outcome. Never rejects.
 *
 * @param capturePhoto Resolves to the URI of a new temporary file.
 * @returns `{ entries, failureCode }`. `failureCode` is `null`, 'unrecognized', 'capture-failed' or a `BackendError`
 *   code.
 */
export async function fetchPhotoEntries(services, capturePhoto, { signal }) {
  try {
    const names = await recognizePhoto(services, capturePhoto, signal)
    return createResult(names, { source: 'photo', barcode: null }, 'unrecognized')
  } catch (error) {
    return createFailure(error instanceof BackendError ? error.code : 'capture-failed')
  }
}

/** Like `fetchPhotoEntries`, for one product. `failureCode` is `null`, 'unknown-product' or a `BackendError` code. */
export async function fetchBarcodeEntries({ backendClient }, barcode, { signal }) {
  try {
    const name = await backendClient.getProductName(barcode, { signal })
    return createResult([name], { source: 'barcode', barcode }, 'unknown-product')
  } catch (error) {
    return createFailure(error.code === 'not-found' ? 'unknown-product' : error.code)
  }
}
