import { clear, del, entries, set } from 'idb-keyval'
import { createFakeFiles } from '../fakes/createFakeFiles.js'

const createJpegBlob = bytes => new Blob([bytes], { type: 'image/jpeg' })

/** The files service of the preview. Documents are kept in IndexedDB, and `data:` and `blob:` URIs can be read. */
export async function createBrowserFiles() {
  const memoryFiles = createFakeFiles()
  const objectUrlsByPath = new Map()

  function addDocument(path, bytes) {
    memoryFiles.writeDocument(path, bytes)
    objectUrlsByPath.set(path, URL.createObjectURL(createJpegBlob(bytes)))
  }

  async function readFile(uri) {
    if (memoryFiles.temporaryFiles.has(uri)) return memoryFiles.readFile(uri)
    const response = await fetch(uri)
    return new Uint8Array(await response.arrayBuffer())
  }

  for (const [path, bytes] of await entries()) addDocument(path, bytes)

  return {
    ...memoryFiles,
    readFile,
    getDocumentUri: path => objectUrlsByPath.get(path),
    createUploadPart: async uri => createJpegBlob(await readFile(uri)),
    writeDocument(path, bytes) {
      addDocument(path, bytes)
      // IndexedDB would store the whole buffer behind a view into an archive.
      set(path, bytes.slice())
    },
    deleteDocument(path) {
      memoryFiles.deleteDocument(path)
      del(path)
    },
    deleteDocumentDirectory(directory) {
      memoryFiles.deleteDocumentDirectory(directory)
      clear()
    },
  }
}
