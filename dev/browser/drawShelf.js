import { Asset } from 'expo-asset'
import { ILLUSTRATION_SOURCES } from '../../app/style/illustrations.js'

export const SHELF_WIDTH_PX = 780
export const SHELF_HEIGHT_PX = 1688

const ITEM_SIZE_PX = 168
const FIRST_BOARD_TOP_PX = 530
const BOARD_SPACING_PX = 290
// These depict the ingredients that the stub model reports for every photo.
const SHELF_ROWS = [
  ['greens', 'tomato', 'lemon'],
  ['egg', 'butter', 'garlic'],
  ['jar', 'grain', 'jar'],
]

async function loadIllustration(name) {
  const image = new Image()
  image.src = Asset.fromModule(ILLUSTRATION_SOURCES[name]).uri
  await image.decode()
  return image
}

/** Draws shelves of groceries on `canvas`, which measures SHELF_WIDTH_PX by SHELF_HEIGHT_PX. */
export async function drawShelf(canvas) {
  const context = canvas.getContext('2d')
  const gradient = context.createLinearGradient(0, 0, 0, SHELF_HEIGHT_PX)
  gradient.addColorStop(0, '#4d4942')
  gradient.addColorStop(1, '#2b2824')
  context.fillStyle = gradient
  context.fillRect(0, 0, SHELF_WIDTH_PX, SHELF_HEIGHT_PX)

  const imageRows = await Promise.all(SHELF_ROWS.map(names => Promise.all(names.map(loadIllustration))))
  Object.assign(context, { fillStyle: '#6b5a48', shadowColor: '#0006', shadowBlur: 28, shadowOffsetY: 14 })
  imageRows.forEach((images, rowIndex) => {
    const boardTop = FIRST_BOARD_TOP_PX + rowIndex * BOARD_SPACING_PX
    context.fillRect(0, boardTop, SHELF_WIDTH_PX, 18)
    images.forEach((image, index) => {
      const centerX = SHELF_WIDTH_PX / 2 + (index - (images.length - 1) / 2) * ITEM_SIZE_PX * 1.25
      context.drawImage(image, centerX - ITEM_SIZE_PX / 2, boardTop - ITEM_SIZE_PX * 0.92, ITEM_SIZE_PX, ITEM_SIZE_PX)
    })
  })
}
