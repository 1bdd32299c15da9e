import { strToU8 } from 'fflate'

/**
 * An in-memory files service. `documents` maps a path to its bytes, and `temporaryFiles` maps a URI to its bytes.
 * Other fakes put their output in `temporaryFiles` with `addTemporaryFile`.
 */
export function createFakeFiles() {
  const documents = new Map()
  const temporaryFiles = new Map()

  function getBytes(bytesByKey, key) {
    if (!bytesByKey.has(key)) throw new Error(`Fake file "${key}" does not exist`)
    return bytesByKey.get(key)
  }

  function addTemporaryFile(fileName, bytes) {
    const uri = `file:///cache/${fileName}`
    temporaryFiles.set(uri, bytes)
    return uri
  }

  function appendToFile(uri, content) {
    const existingBytes = getBytes(temporaryFiles, uri)
    const addedBytes = typeof content === 'string' ? strToU8(content) : content
    const bytes = new Uint8Array(existingBytes.length + addedBytes.length)
    bytes.set(existingBytes)
    bytes.set(addedBytes, existingBytes.length)
    temporaryFiles.set(uri, bytes)
  }

  function deleteDocumentDirectory(directory) {
    for (const path of documents.keys()) {
      if (path.startsWith(`${directory}/`)) documents.delete(path)
    }
  }

  return {
    documents,
    temporaryFiles,
    addTemporaryFile,

    getDocumentUri: path => `file:///documents/${path}`,
    hasDocument: path => documents.has(path),
    readDocument: async path => getBytes(documents, path),
    writeDocument: (path, bytes) => documents.set(path, bytes),
    deleteDocument: path => documents.delete(path),
    deleteDocumentDirectory,
    createTemporaryFile: fileName => addTemporaryFile(fileName, new Uint8Array()),
    appendToFile,
    readFile: async uri => getBytes(temporaryFiles, uri),
    deleteFile: uri => temporaryFiles.delete(uri),
    deleteTemporaryFiles: () => temporaryFiles.clear(),
    createUploadPart: async uri => ({ uri }),
  }
}
