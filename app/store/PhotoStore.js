import { compareShallow, reaction, when } from 'mobx'

const PHOTO_DIRECTORY = 'photos'
const MAX_PHOTO_SIDE_PX = 1280

/** Calls `deleteFiles` and returns whether it succeeded. A remaining file must not fail the caller's operation. */
function attemptDeletion(deleteFiles) {
  try {
    deleteFiles()
    return true
  } catch {
    return false
  }
}

/** Keeps the photo files that Recipes and CookLogs refer to, and deletes a file when its last reference is gone. */
export class PhotoStore {
  #database
  #services
  #snackbarStore
  #eraseCount = 0

  constructor({ database, services, snackbarStore }) {
    this.#database = database
    this.#services = services
    this.#snackbarStore = snackbarStore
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
      attemptDeletion(() => files.deleteFile(resizedUri))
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
      if (!referencedPaths.has(photoPath)) attemptDeletion(() => this.#services.files.deleteDocument(photoPath))
    }
  }

  handleLaunch() {
    attemptDeletion(() => this.#services.files.deleteTemporaryFiles())
    reaction(
      () => this.#getReferencedPaths(),
      (paths, previousPaths) => this.deleteUnreferencedPhotos(previousPaths),
      { equals: compareShallow },
    )
  }

  handleErase() {
    this.#eraseCount += 1
    const { files } = this.#services
    const arePhotosDeleted = attemptDeletion(() => files.deleteDocumentDirectory(PHOTO_DIRECTORY))
    const areTemporaryFilesDeleted = attemptDeletion(() => files.deleteTemporaryFiles())
    if (!arePhotosDeleted || !areTemporaryFilesDeleted) {
      this.#snackbarStore.showMessage('Some photos or files are still on this phone. Erase again to remove them.')
    }
  }

  #getReferencedPaths() {
    const { recipes, cookLogs } = this.#database
    return [...recipes.records, ...cookLogs.records].map(record => record.photoPath).filter(Boolean)
  }
}
