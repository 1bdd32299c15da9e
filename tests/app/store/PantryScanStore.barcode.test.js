import { BackendError } from '../../../app/api/BackendError.js'
import { launchAppStore } from '../../support/launchAppStore.js'

const OAT_MILK_BARCODE = '036000291452'
const UNKNOWN_BARCODE = '012345678905'

async function launchBarcodeScanner() {
  const { database, pantryScanStore, services } = await launchAppStore()
  pantryScanStore.setMode('barcode')
  return { database, pantryScanStore, services, getProductName: jest.spyOn(services.backendClient, 'getProductName') }
}

beforeEach(() => {
  jest.useFakeTimers()
})

test('a confirmed product is stored with its normalized barcode', async () => {
  const { database, pantryScanStore } = await launchBarcodeScanner()
  await pantryScanStore.scanBarcode(`0${OAT_MILK_BARCODE}`)

  pantryScanStore.confirmReview()

  expect(database.pantryItems.records).toMatchObject([
    { name: 'Oat milk', source: 'barcode', barcode: OAT_MILK_BARCODE },
  ])
})

test('a burst of scanner reports makes one lookup', async () => {
  const { getProductName, pantryScanStore } = await launchBarcodeScanner()
  const codes = [OAT_MILK_BARCODE, OAT_MILK_BARCODE, `0${OAT_MILK_BARCODE}`, UNKNOWN_BARCODE]

  await Promise.all(codes.map(code => pantryScanStore.scanBarcode(code)))

  expect(getProductName).toHaveBeenCalledTimes(1)
})

test('a barcode that stays in view after it is confirmed makes no second lookup', async () => {
  const { getProductName, pantryScanStore } = await launchBarcodeScanner()
  await pantryScanStore.scanBarcode(OAT_MILK_BARCODE)
  pantryScanStore.confirmReview()

  for (let count = 0; count < 20; count += 1) {
    jest.advanceTimersByTime(500)
    await pantryScanStore.scanBarcode(OAT_MILK_BARCODE)
  }

  expect(getProductName).toHaveBeenCalledTimes(1)
})

test('a skipped barcode is scanned again after it was out of view', async () => {
  const { pantryScanStore } = await launchBarcodeScanner()
  await pantryScanStore.scanBarcode(OAT_MILK_BARCODE)
  pantryScanStore.resetScan()

  jest.advanceTimersByTime(3000)
  await pantryScanStore.scanBarcode(OAT_MILK_BARCODE)

  expect(pantryScanStore.scan.status).toBe('reviewing')
})

test('a barcode with a wrong check digit is ignored', async () => {
  const { pantryScanStore } = await launchBarcodeScanner()

  await pantryScanStore.scanBarcode('036000291453')

  expect(pantryScanStore.scan.status).toBe('idle')
})

test('no lookup is made while offline', async () => {
  const { getProductName, pantryScanStore, services } = await launchBarcodeScanner()
  services.network.setOnline(false)

  await pantryScanStore.scanBarcode(OAT_MILK_BARCODE)

  expect(getProductName).not.toHaveBeenCalled()
})

test.each([
  ['not-found', 'unknown-product'],
  ['server', 'server'],
  ['timeout', 'timeout'],
])('the BackendError code %j gives the failureCode %j', async (errorCode, failureCode) => {
  const { getProductName, pantryScanStore } = await launchBarcodeScanner()
  getProductName.mockRejectedValue(new BackendError(errorCode))

  await pantryScanStore.scanBarcode(OAT_MILK_BARCODE)

  expect(pantryScanStore.scan).toEqual({ status: 'failed', failureCode })
})

describe('retryScan', () => {
  test('repeats a lookup that got no answer', async () => {
    const { getProductName, pantryScanStore } = await launchBarcodeScanner()
    getProductName.mockRejectedValueOnce(new BackendError('timeout'))
    await pantryScanStore.scanBarcode(OAT_MILK_BARCODE)

    await pantryScanStore.retryScan()

    expect(pantryScanStore.scan.review.entries).toMatchObject([{ name: 'Oat milk' }])
  })

  test('returns to the camera after an unknown product', async () => {
    const { pantryScanStore } = await launchBarcodeScanner()
    await pantryScanStore.scanBarcode(UNKNOWN_BARCODE)

    await pantryScanStore.retryScan()

    expect(pantryScanStore.scan.status).toBe('idle')
  })
})
