import { normalizeBarcode } from '../../domain/barcode.js'
import { HttpError } from '../HttpError.js'

export async function registerBarcodeRoute(server, { productClient, rateLimit }) {
  server.get('/v1/barcode/:code', { config: { rateLimit } }, async request => {
    const barcode = normalizeBarcode(request.params.code)
    if (!barcode) throw new HttpError(400, 'params/code must be 8, 12, 13 or 14 digits with a valid check digit')

    const name = await productClient.findProductName(barcode)
    if (!name) throw new HttpError(404, 'Product not found')
    return { name }
  })
}
