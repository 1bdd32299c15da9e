import multipartPlugin from '@fastify/multipart'
import { fileTypeFromBuffer } from 'file-type'
import { LOOKUP_TIMEOUT_MS, MAX_PHOTO_UPLOAD_BYTES } from '../../domain/limits.js'
import { createUpstreamController } from '../createUpstreamController.js'
import { HttpError } from '../HttpError.js'
import { parsePhotoOutput } from '../modelOutput/parsePhotoOutput.js'
import { buildPhotoPrompt } from '../prompts/photoPrompt.js'

const PHOTO_TIMEOUT_MS = LOOKUP_TIMEOUT_MS - 1000
const SUPPORTED_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp']

/** Reads the only file of a multipart request into memory. Returns `undefined` if there is none. */
async function readFilePart(request) {
  try {
    // The plugin's own size error is not thrown when the limit falls on a chunk boundary. `truncated` is always set.
    const part = await request.file({ throwFileSizeLimit: false })
    const buffer = await part?.toBuffer()
    return part && { fieldName: part.fieldname, buffer, isTruncated: part.file.truncated }
  } catch {
    throw new HttpError(400, 'body must be well-formed multipart/form-data with photo as its only field')
  }
}

/** Returns the uploaded photo. Its type is detected from its content, not taken from the declared type. */
async function readPhoto(request) {
  if (!request.isMultipart()) throw new HttpError(415, 'Content-Type must be multipart/form-data')

  const { fieldName, buffer, isTruncated } = (await readFilePart(request)) ?? {}
  if (fieldName !== 'photo') throw new HttpError(400, 'photo is required as a file field')
  if (isTruncated) throw new HttpError(413, `photo must be at most ${MAX_PHOTO_UPLOAD_BYTES} bytes`)

  const fileType = await fileTypeFromBuffer(buffer).catch(() => null)
  if (!SUPPORTED_MIME_TYPES.includes(fileType?.mime))
    throw new HttpError(415, 'photo must be a JPEG, PNG or WebP image')
  return { buffer, mimeType: fileType.mime }
}

export async function registerPantryPhotoRoute(server, { modelClient, rateLimit }) {
  await server.register(multipartPlugin, { limits: { fileSize: MAX_PHOTO_UPLOAD_BYTES, files: 1, fields: 0 } })

  server.post('/v1/pantry/photo', { config: { rateLimit } }, async (request, reply) => {
    const photo = await readPhoto(request)
    modelClient.reserveCalls(1)
    const { signal } = createUpstreamController(reply.raw, PHOTO_TIMEOUT_MS)
    const output = await modelClient.completeImagePrompt(buildPhotoPrompt(photo), signal)
    return { ingredients: parsePhotoOutput(output) }
  })
}
