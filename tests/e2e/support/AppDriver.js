import { buildStorageEntries } from '../../support/storageFixtures.js'

const DRAG_STEP_COUNT = 10
const DRAG_REST_MS = 200
const LAYOUT_SETTLE_MS = 500

/** Operates the preview as a user does: by touch, and by the roles and names that a screen reader sees. */
export class AppDriver {
  constructor({ page, cdpSession, backend }) {
    this.page = page
    this.cdpSession = cdpSession
    this.backend = backend
  }

  /** Opens a fresh install. `previewOptions` are those of dev/preview.js. */
  async openFresh(previewOptions) {
    await this.page.addInitScript(options => (globalThis.previewOptions = options), {
      backendUrl: this.backend.url,
      ...previewOptions,
    })
    await this.page.goto('/')
    await this.page.getByRole('heading').first().waitFor()
  }

  /** Opens an onboarded app whose storage holds `seed`, and keeps later changes across reloads. */
  async openSeeded(seed, previewOptions) {
    await this.page.addInitScript(entries => {
      if (localStorage.length === 0) entries.forEach(([key, value]) => localStorage.setItem(key, value))
    }, buildStorageEntries(seed))
    await this.openFresh(previewOptions)
  }

  /** Waits for layout, and for every image, including those outside the viewport. */
  async waitUntilSettled() {
    await this.page.waitForTimeout(LAYOUT_SETTLE_MS)
    await this.page.evaluate(() => [...document.images].forEach(image => (image.loading = 'eager')))
    await this.page.waitForFunction(() => [...document.images].every(image => image.complete))
  }

  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true })
  }

  /** Finds visible text outside the screens and cards that are hidden from screen readers. */
  getText(text) {
    const exposedElements = this.page.locator(':visible:not([aria-hidden="true"], [aria-hidden="true"] *)')
    return this.page.getByText(text, { exact: true }).and(exposedElements)
  }

  async tapControl(name, role = 'button') {
    await this.getControl(name, role).tap()
  }

  async enterText(label, text) {
    await this.getControl(label, 'textbox').fill(text)
  }

  /** Puts a finger on the center of `locator` and moves it by `distanceX`, without lifting it. */
  async startDrag(locator, distanceX) {
    const box = await locator.boundingBox()
    const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 }
    await this.#dispatchTouch('touchStart', [start])
    for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
      await this.#dispatchTouch('touchMove', [{ x: start.x + (distanceX * step) / DRAG_STEP_COUNT, y: start.y }])
    }
  }

  /** The finger rests before it lifts. Otherwise Chromium starts a fling, and spends the next tap on stopping it. */
  async endDrag() {
    await this.page.waitForTimeout(DRAG_REST_MS)
    await this.#dispatchTouch('touchEnd', [])
  }

  async swipeElement(locator, distanceX) {
    await this.startDrag(locator, distanceX)
    await this.endDrag()
  }

  /** While offline, backend requests fail. Illustrations still load, because a phone has them in its bundle. */
  async setOnline(isOnline) {
    const backendPattern = `${this.backend.url}/**`
    if (isOnline) await this.page.unroute(backendPattern)
    else await this.page.route(backendPattern, route => route.abort('internetdisconnected'))

    await this.page.evaluate(value => {
      Object.defineProperty(navigator, 'onLine', { value, configurable: true })
      window.dispatchEvent(new Event(value ? 'online' : 'offline'))
    }, isOnline)
  }

  async #dispatchTouch(type, touchPoints) {
    await this.cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints })
  }
}
