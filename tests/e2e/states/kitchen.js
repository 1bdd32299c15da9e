import { buildLongestRecipe } from '../../support/recipeFixtures.js'
import { buildPantryItemFixture } from '../../support/recordFixtures.js'
import { buildShoppingItemFixture } from '../../support/shoppingFixtures.js'
import {
  OAT_MILK_BARCODE,
  openScanner,
  openTab,
  showBarcode,
  submitText,
  UNKNOWN_BARCODE,
} from '../support/kitchenActions.js'

const LONGEST_NAME = 'Grandmother’s extra mature cave-aged farmhouse cheddar with cracked black pepper'
const PANTRY_NAMES =
  'garlic,lemons,onions,potatoes,tomatoes,butter,cheddar,eggs,honey,olive oil,rice,salt,spaghetti,pickles'.split(',')
const EXTRA_NAMES = 'bacon,salmon,sourdough,frozen peas,coffee,kiwi,mango,ginger,carrots,mushrooms,tahini'.split(',')
const LONGEST_NAMES = [LONGEST_NAME, ...PANTRY_NAMES, ...EXTRA_NAMES]

const buildPantrySeed = names => ({ pantryItems: names.map(name => buildPantryItemFixture(name)) })

const SHOPPING_SEED = {
  ...buildPantrySeed(['garlic']),
  shoppingItems: [
    buildShoppingItemFixture('2 cucumbers', { sourceRecipeTitles: ['Smacked Cucumbers'] }),
    buildShoppingItemFixture('400 g strawberries', { sourceRecipeTitles: ['Strawberry Cloud Cake'], checked: true }),
    buildShoppingItemFixture('3 cloves garlic', { sourceRecipeTitles: ['Smacked Cucumbers'] }),
    buildShoppingItemFixture('340 g minced beef', { sourceRecipeTitles: ['Double Smash Burgers'] }),
    buildShoppingItemFixture('450 ml double cream', {
      sourceRecipeTitles: ['Blanket Pasta Bake', 'Strawberry Cloud Cake'],
    }),
    buildShoppingItemFixture('125 g mozzarella', { sourceRecipeTitles: ['Blanket Pasta Bake'] }),
    buildShoppingItemFixture('bin bags'),
  ],
}

const LONGEST_SHOPPING_SEED = {
  shoppingItems: [
    buildShoppingItemFixture(LONGEST_NAME, {
      quantity: 1250,
      unit: 'generously heaped tablespoons',
      category: 'produce',
      haveIt: true,
      isHaveItOverridden: true,
      sourceRecipeTitles: [buildLongestRecipe().title, 'Blanket Pasta Bake'],
    }),
    ...Array.from({ length: 499 }, (_, index) => buildShoppingItemFixture('candles', { checked: index % 2 === 0 })),
  ],
}

async function openItemSheet(app) {
  await openTab(app, 'Shopping', SHOPPING_SEED)
  await app.tapControl('Edit garlic')
  await app.waitUntilSettled()
}

async function takePhoto(app, stubMode, expectedHeading) {
  app.backend.stubModel.setMode(stubMode)
  await openScanner(app, 'photo')
  await app.tapControl('Take photo')
  await app.getControl(expectedHeading, 'heading').waitFor()
}

async function scanBarcode(app, barcode, expectedHeading) {
  await openScanner(app, 'barcode')
  await showBarcode(app, barcode)
  await app.getControl(expectedHeading, 'heading').waitFor()
}

export const STATES = {
  'shopping-empty': app => openTab(app, 'Shopping'),
  'shopping-list': app => openTab(app, 'Shopping', SHOPPING_SEED),
  'shopping-longest': app => openTab(app, 'Shopping', LONGEST_SHOPPING_SEED),
  'shopping-added-and-cleared': async app => {
    await openTab(app, 'Shopping', SHOPPING_SEED)
    await app.tapControl('Clear checked')
    await submitText(app, 'Add an item', '2 lemons')
  },
  'shopping-edit-aisle': async app => {
    await openItemSheet(app)
    await app.tapControl('Aisle, Produce')
  },
  'shopping-edit-invalid': async app => {
    await openItemSheet(app)
    await app.enterText('Name', '')
    await app.enterText('Amount', '0')
    await app.tapControl('Save')
  },
  'pantry-empty': app => openTab(app, 'Pantry'),
  'pantry-items': app => openTab(app, 'Pantry', buildPantrySeed(PANTRY_NAMES)),
  'pantry-longest': async app => {
    await openTab(app, 'Pantry', buildPantrySeed([LONGEST_NAME, ...EXTRA_NAMES]))
    await app.enterText('Add to your pantry', PANTRY_NAMES.join(', '))
  },
  'scan-permission-explanation': app => openScanner(app, 'photo', { permission: 'undetermined' }),
  'scan-permission-denied': app => openScanner(app, 'photo', { permission: 'denied' }),
  'scan-permission-blocked': app => openScanner(app, 'photo', { permission: 'blocked' }),
  'scan-camera-unavailable': app => openScanner(app, 'photo', { permission: 'granted', isAvailable: false }),
  'scan-photo-ready': app => openScanner(app, 'photo'),
  'scan-photo-analyzing': app => takePhoto(app, 'slow', 'Having a good look'),
  'scan-photo-review': app => takePhoto(app, 'normal', /^I spy/),
  'scan-photo-unrecognized': app => takePhoto(app, 'unrecognized', 'I don’t see any food'),
  'scan-photo-failed': app => takePhoto(app, 'error', 'That scan didn’t work'),
  'scan-photo-longest': async app => {
    await app.page.route('**/v1/pantry/photo', route => route.fulfill({ json: { ingredients: LONGEST_NAMES } }))
    await takePhoto(app, 'normal', /^I spy/)
    await app.tapControl('Edit garlic')
  },
  'scan-barcode-ready': app => openScanner(app, 'barcode'),
  'scan-barcode-analyzing': app => {
    app.backend.stubProducts.setMode('slow')
    return scanBarcode(app, OAT_MILK_BARCODE, 'Looking it up')
  },
  'scan-barcode-review': app => scanBarcode(app, OAT_MILK_BARCODE, 'Found it'),
  'scan-barcode-not-found': app => scanBarcode(app, UNKNOWN_BARCODE, 'Product not found'),
  'scan-timeout': async app => {
    // A route that is never answered reaches the app's timeout, which is longer than the backend's.
    await app.page.route('**/v1/barcode/*', () => {})
    await scanBarcode(app, OAT_MILK_BARCODE, 'That took too long')
  },
  'scan-offline': async app => {
    await openScanner(app, 'photo')
    await app.setOnline(false)
  },
  'scan-manual-entry': async app => {
    await openScanner(app, 'photo')
    await app.tapControl('Type it in')
  },
}
