import { MAX_PHOTO_UPLOAD_BYTES } from '../../domain/limits.js'
import { JPEG_BYTES, startTestBackend, waitUntil } from '../support/backendHelpers.js'

const PNG_BASE64 = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg=='

describe('POST /v1/pantry/photo', () => {
  test('returns the recognized ingredients', async () => {
    const backend = await startTestBackend()

    expect((await backend.uploadPhoto()).body).toEqual({ ingredients: expect.arrayContaining(['egg', 'flour']) })
  })

  test('returns an empty list when nothing is recognized', async () => {
    const backend = await startTestBackend({ STUB_MODEL_MODE: 'unrecognized' })

    expect(await backend.uploadPhoto()).toMatchObject({ status: 200, body: { ingredients: [] } })
  })

  test('calls MODEL_VISION_NAME', async () => {
    const backend = await startTestBackend({ MODEL_VISION_NAME: 'vision-model' })

    await backend.uploadPhoto()

    expect(backend.stubModel.requests[0].body.model).toBe('vision-model')
  })

  test('sends a data URL with the detected type, not the declared one', async () => {
    const backend = await startTestBackend()

    await backend.uploadPhoto({ bytes: Buffer.from(PNG_BASE64, 'base64') })

    expect(backend.stubModel.requests[0].body.messages.at(-1).content).toContainEqual({
      type: 'image_url',
      image_url: { url: `data:image/png;base64,${PNG_BASE64}` },
    })
  })

  test.each([
    ['text', 'eggs and flour'],
    ['a PDF', '%PDF-1.7'],
    ['an empty file', ''],
  ])('responds 415 to %s declared as a JPEG', async (_, content) => {
    const backend = await startTestBackend()

    expect(await backend.uploadPhoto({ bytes: Buffer.from(content) })).toMatchObject({ status: 415 })
    expect(backend.stubModel.requests).toEqual([])
  })

  test.each([
    [200, MAX_PHOTO_UPLOAD_BYTES],
    [413, MAX_PHOTO_UPLOAD_BYTES + 1],
  ])('responds %i to a photo of %i bytes', async (status, byteCount) => {
    const backend = await startTestBackend()

    expect(await backend.uploadPhoto({ bytes: Buffer.concat([JPEG_BYTES], byteCount) })).toMatchObject({ status })
  })

  test('responds 400 when the file is in another field', async () => {
    const backend = await startTestBackend()

    const response = await backend.uploadPhoto({ fieldName: 'image' })

    expect(response).toMatchObject({ status: 400, body: { message: 'photo is required as a file field' } })
  })

  test.each([
    [415, 'application/json', '{}'],
    [400, 'multipart/form-data', 'no boundary'],
    [400, 'multipart/form-data; boundary=b', '--b--\r\n'],
    [
      400,
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nab',
    ],
  ])('responds %i to %s with the body %j', async (status, contentType, body) => {
    const backend = await startTestBackend()
    const options = { method: 'POST', headers: { 'content-type': contentType }, body }

    expect(await backend.sendRequest('/v1/pantry/photo', options)).toMatchObject({ status })
  })

  test.each(['error', 'malformed'])('responds 502 when the model is in %s mode', async mode => {
    const backend = await startTestBackend({ STUB_MODEL_MODE: mode })

    expect(await backend.uploadPhoto()).toMatchObject({ status: 502 })
  })

  test('aborts the model call when the client disconnects', async () => {
    const backend = await startTestBackend({ STUB_MODEL_FIRST_TOKEN_MS: '8000' })
    const { requests } = backend.stubModel
    const controller = new AbortController()
    const response = backend.uploadPhoto({ signal: controller.signal })
    await waitUntil(() => requests.length === 1)

    controller.abort()

    await expect(response).rejects.toMatchObject({ name: 'AbortError' })
    await waitUntil(() => requests[0].isAborted)
  })
})
