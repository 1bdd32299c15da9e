import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

const JPEG_QUALITY = 0.8

export const images = {
  /**
   * Writes the image at `uri` to a temporary JPEG whose longer side is at most `maxSidePx`, and returns its URI.
   * Only the pixels are encoded, so the result has no EXIF data.
   */
  async resizePhoto(uri, maxSidePx) {
    const context = ImageManipulator.manipulate(uri)
    const original = await context.renderAsync()
    const scale = Math.min(1, maxSidePx / Math.max(original.width, original.height))
    const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync()
    try {
      return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri
    } finally {
      // The garbage collector is too slow to free native bitmaps during an import of many photos.
      for (const nativeObject of [context, original, resized]) nativeObject.release()
    }
  },
}
