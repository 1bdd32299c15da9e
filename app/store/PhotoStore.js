import { compareShallow, reaction, when } from 'mobx'

const PHOTO_DIRECTORY = 'photos'
const MAX_PHOTO_SIDE_PX = 1280

/** Keeps the photo files that Recipes and CookLogs refer to, and deletes a file when its last reference is gone. */
export class PhotoStore {
  #database
  #services
  #eraseCount = 0

  constructor({ database, services }) {
    this.#database = database
    this.#services = services
  }

  getPhotoUri(photoPath) {
    return photoPath ? this.#services.files.getDocumentUri(photoPath) : null
  }

  /**
   * Stores a resized copy, without EXIF, of the image at `sourceUri`: a file or a data URI.
   *
   * @returns The copy's `photoPath`, or `null` if all data was erased in the meantime.
   */
  async savePhoto(sourceUri) {
    const { createId, files, images } = this.#services
    const eraseCountAtStart = this.#eraseCount
    const resizedUri = await images.resizePhoto(sourceUri, MAX_PHOTO_SIDE_PX)
    try {
      const bytes = await files.readFile(resizedUri)
      if (this.#eraseCount !== eraseCountAtStart) return null
      const photoPath = `${PHOTO_DIRECTORY}/${createId()}.jpg`
      files.writeDocument(photoPath, bytes)
      return photoPath
    } finally {
      files.deleteFile(resizedUri)
    }
  }

  /**
   * Deletes those of `candidatePaths` that no record refers to. It waits until the latest changes are in storage,
   * because a stored record may still refer to the file until then.
   */
  async deleteUnreferencedPhotos(candidatePaths) {
    const { writeQueue } = this.#database
    await writeQueue.flushChanges()
    await when(() => !writeQueue.hasFailed)
    const referencedPaths = new Set(this.#getReferencedPaths())
    for (const photoPath of candidatePaths) {
      if (!referencedPaths.has(photoPath)) this.#services.files.deleteDocument(photoPath)
    }
  }

  handleLaunch() {
    this.#services.files.deleteTemporaryFiles()
    reaction(
      () => this.#getReferencedPaths(),
      (paths, previousPaths) => this.deleteUnreferencedPhotos(previousPaths),
      { equals: compareShallow },
    )
  }

  handleErase() {
    this.#eraseCount += 1
    this.#services.files.deleteDocumentDirectory(PHOTO_DIRECTORY)
    this.#services.files.deleteTemporaryFiles()
  }

  #getReferencedPaths() {
    const { recipes, cookLogs } = this.#database
    return [...recipes.records, ...cookLogs.records].map(record => record.photoPath).filter(Boolean)
  }
}
