/** Taps the control that opens a file chooser, and chooses a file with `name` and `bytes`. */
export async function chooseFile(app, controlName, { name, bytes, mimeType = 'application/octet-stream' }) {
  const [fileChooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tapControl(controlName)])
  await fileChooser.setFiles({ name, mimeType, buffer: Buffer.from(bytes) })
}

/** Draws a bowl of soup on a table, and returns it as the bytes of a 1600 × 1200 JPEG. */
export async function drawDishPhoto(app) {
  const dataUrl = await app.page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1600, height: 1200 })
    const context = canvas.getContext('2d')
    function drawDisc(color, radius, x = 800, y = 600) {
      context.fillStyle = color
      context.beginPath()
      context.arc(x, y, radius, 0, 2 * Math.PI)
      context.fill()
    }
    drawDisc('#6b4a32', 1100)
    drawDisc('#4d3423', 480, 825, 630)
    drawDisc('#f1ece2', 470)
    drawDisc('#cf4f28', 380)
    for (let index = 1; index < 24; index += 1) {
      const color = index % 3 === 0 ? '#f6d58a' : '#4d7c36'
      drawDisc(color, 22, 800 + Math.cos(index * 2.4) * index * 13, 600 + Math.sin(index * 2.4) * index * 13)
    }
    return canvas.toDataURL('image/jpeg')
  })
  return Buffer.from(dataUrl.split(',')[1], 'base64')
}

/** Adds a JPEG with `bytes` to the CookLog on the screen. */
export async function addLibraryPhoto(app, bytes) {
  await app.tapControl('Add a photo')
  await chooseFile(app, 'Choose from library', { name: 'dish.jpg', mimeType: 'image/jpeg', bytes })
  await app.getControl('Change the photo').waitFor()
}

export async function openImportScreen(app, seed) {
  await app.openSeeded(seed)
  await app.tapControl('Cookbook', 'tab')
  await app.tapControl('More ways to add')
  await app.tapControl('Import a file')
}

export async function openBackupScreen(app) {
  await app.tapControl('Settings')
  await app.tapControl('Back up and restore')
}
