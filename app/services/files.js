import { Directory, File, FileMode, Paths } from 'expo-file-system'

const EXPORT_DIRECTORY = 'Exports'
// The others are where expo-camera, expo-image-manipulator, expo-image-picker and expo-document-picker write.
const TEMPORARY_DIRECTORIES = [EXPORT_DIRECTORY, 'Camera', 'ImageManipulator', 'ImagePicker', 'DocumentPicker']

const READ_CHUNK_BYTES = 8 * 1024 * 1024

function deleteEntry(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete()
}

function createEmptyFile(...pathSegments) {
  const file = new File(...pathSegments)
  file.create({ intermediates: true, overwrite: true })
  return file
}

/** Reads in chunks, because `File.bytes` holds the whole file in Android's Java heap, which a large backup exceeds. */
async function readFile(uri) {
  const handle = new File(uri).open(FileMode.ReadOnly)
  try {
    const bytes = new Uint8Array(handle.size)
    for (let offset = 0; offset < bytes.length; offset += READ_CHUNK_BYTES) {
      bytes.set(handle.readBytes(READ_CHUNK_BYTES), offset)
    }
    return bytes
  } finally {
    handle.close()
  }
}

/** A document is permanent and has a `path` relative to the document directory. Any other file has a `uri`. */
export const files = {
  getDocumentUri: path => new File(Paths.document, path).uri,
  hasDocument: path => new File(Paths.document, path).exists,
  readDocument: path => new File(Paths.document, path).bytes(),
  writeDocument: (path, bytes) => createEmptyFile(Paths.document, path).write(bytes),
  deleteDocument: path => deleteEntry(new File(Paths.document, path)),
  deleteDocumentDirectory: path => deleteEntry(new Directory(Paths.document, path)),

  createTemporaryFile: fileName => createEmptyFile(Paths.cache, EXPORT_DIRECTORY, fileName).uri,
  /** `content` is a string or a `Uint8Array`. */
  appendToFile: (uri, content) => new File(uri).write(content, { append: true }),
  readFile,
  deleteFile: uri => deleteEntry(new File(uri)),
  deleteTemporaryFiles: () => TEMPORARY_DIRECTORIES.forEach(name => deleteEntry(new Directory(Paths.cache, name))),

  /** Resolves to a value for `FormData.append` that uploads the JPEG at `uri`. */
  createUploadPart: async uri => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
}
