import { once } from 'node:events'
import { setImmediate as flushPromises } from 'node:timers/promises'
import { strFromU8 } from 'fflate'
import { BackendError } from '../../../app/api/BackendError.js'
import { launchAppStore, restartAppStore } from '../../support/launchAppStore.js'

const scanPhoto = ({ pantryScanStore, services }) => pantryScanStore.scanPhoto(services.camera.capturePhoto)

/** Starts a scan whose upload stays pending until it is aborted, and then settles with `getLateResponse()`. */
async function startPendingScan(appStore, getLateResponse = () => Promise.reject(new BackendError('cancelled'))) {
  appStore.services.backendClient.recognizeIngredients = (part, { signal }) =>
    once(signal, 'abort').then(getLateResponse)
  scanPhoto(appStore)
  await flushPromises()
}

test('the upload is the copy resized to 1024 px', async () => {
  const appStore = await launchAppStore()
  const { backendClient, files } = appStore.services
  let uploadedContent
  backendClient.recognizeIngredients = async ({ uri }) => {
    uploadedContent = strFromU8(await files.readFile(uri))
    return []
  }

  await scanPhoto(appStore)

  expect(uploadedContent).toMatch(/ at 1024 px$/)
})

test('a double tap takes one photo', async () => {
  const appStore = await launchAppStore()
  const capturePhoto = jest.spyOn(appStore.services.camera, 'capturePhoto')

  await Promise.all([scanPhoto(appStore), scanPhoto(appStore)])

  expect(capturePhoto).toHaveBeenCalledTimes(1)
})

test('recognized ingredients are not stored before they are confirmed', async () => {
  const appStore = await launchAppStore()

  await scanPhoto(appStore)

  expect(appStore.pantryStore.names).toEqual([])
})

test('confirmReview stores the entries and the unsubmitted draft', async () => {
  const appStore = await launchAppStore()
  await scanPhoto(appStore)
  appStore.pantryScanStore.scan.review.setDraftText('rice')

  appStore.pantryScanStore.confirmReview()

  expect(appStore.database.pantryItems.records).toMatchObject([
    ...['broccoli', 'milk', 'egg'].map(name => ({ name, source: 'photo' })),
    { name: 'rice', source: 'manual' },
  ])
})

describe('failureCode', () => {
  test('is "unrecognized" for an empty result', async () => {
    const appStore = await launchAppStore()
    appStore.services.backendClient.recognizeIngredients = async () => []

    await scanPhoto(appStore)

    expect(appStore.pantryScanStore.scan.failureCode).toBe('unrecognized')
  })

  test('is "capture-failed" when the camera rejects', async () => {
    const { pantryScanStore } = await launchAppStore()

    await pantryScanStore.scanPhoto(() => Promise.reject(new Error('Capture failed')))

    expect(pantryScanStore.scan.failureCode).toBe('capture-failed')
  })

  test('is the code of a BackendError', async () => {
    const appStore = await launchAppStore()
    jest.spyOn(appStore.services.backendClient, 'recognizeIngredients').mockRejectedValue(new BackendError('timeout'))

    await scanPhoto(appStore)

    expect(appStore.pantryScanStore.scan.failureCode).toBe('timeout')
  })
})

test.each([
  ['going offline', ({ services }) => services.network.setOnline(false)],
  ['a camera error', ({ pantryScanStore }) => pantryScanStore.reportCameraError()],
])('a review survives %s', async (_, causeFault) => {
  const appStore = await launchAppStore()
  await scanPhoto(appStore)

  causeFault(appStore)

  expect(appStore.pantryScanStore.scan.status).toBe('reviewing')
})

describe('the photo files are deleted', () => {
  test('after a success', async () => {
    const appStore = await launchAppStore()

    await scanPhoto(appStore)

    expect(appStore.services.files.temporaryFiles.size).toBe(0)
  })

  test.each([
    ['images', 'resizePhoto'],
    ['backendClient', 'recognizeIngredients'],
  ])('after %s.%s fails', async (serviceName, methodName) => {
    const appStore = await launchAppStore()
    jest.spyOn(appStore.services[serviceName], methodName).mockRejectedValue(new Error(`${methodName} failed`))

    await scanPhoto(appStore)

    expect(appStore.services.files.temporaryFiles.size).toBe(0)
  })

  test.each(['resetScan', 'startManualEntry', 'closeScanner'])('after %s cancels the upload', async methodName => {
    const appStore = await launchAppStore()
    await startPendingScan(appStore)

    appStore.pantryScanStore[methodName]()
    await flushPromises()

    expect(appStore.services.files.temporaryFiles.size).toBe(0)
  })

  test('at the next launch after a crash', async () => {
    const appStore = await launchAppStore()
    await startPendingScan(appStore)
    expect(appStore.services.files.temporaryFiles.size).toBe(2)

    await restartAppStore(appStore)

    expect(appStore.services.files.temporaryFiles.size).toBe(0)
  })
})

test('a scan that is cancelled during the capture uploads nothing', async () => {
  const appStore = await launchAppStore()
  const recognizeIngredients = jest.spyOn(appStore.services.backendClient, 'recognizeIngredients')

  const scanPromise = scanPhoto(appStore)
  appStore.pantryScanStore.resetScan()
  await scanPromise

  expect(recognizeIngredients).not.toHaveBeenCalled()
})

test('a response that arrives after eraseAllData is discarded', async () => {
  const appStore = await launchAppStore()
  await startPendingScan(appStore, () => ['egg'])

  appStore.eraseAllData()
  await flushPromises()

  expect(appStore.pantryScanStore.scan.status).toBe('idle')
})
