function downloadBlob(blob, fileName) {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(blob)
  link.download = fileName
  link.click()
}

/** The sharing service of the preview. It downloads what a phone would hand to the share sheet. */
export function createBrowserSharing(files) {
  return {
    shareText: async text => downloadBlob(new Blob([text], { type: 'text/plain' }), 'shared.txt'),
    shareFile: async (uri, { mimeType }) =>
      downloadBlob(new Blob([await files.readFile(uri)], { type: mimeType }), uri.split('/').at(-1)),
  }
}
