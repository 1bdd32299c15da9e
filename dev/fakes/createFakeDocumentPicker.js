/** A document picker that copies the file from `setNextFile` to `files`. Without one, it is cancelled. */
export function createFakeDocumentPicker(files) {
  let nextFile = null
  return {
    /** `size` can differ from `bytes.length`, to stand for a file that is too large to build. */
    setNextFile({ name, bytes, size = bytes.length }) {
      nextFile = { name, bytes, size }
    },
    async pickFile() {
      if (!nextFile) return null
      const { name, bytes, size } = nextFile
      nextFile = null
      return { uri: files.addTemporaryFile(`picked-${name}`, bytes), name, size }
    },
  }
}
