import { SCREEN_STATES } from '../e2e/states/index.js'
import { test } from '../e2e/support/fixtures.js'

for (const [name, openState] of SCREEN_STATES) {
  test(name, async ({ app, page, viewport }) => {
    await openState(app)
    await app.waitUntilSettled()
    await page.screenshot({ path: `screenshots/${viewport.width}x${viewport.height}/${name}.png` })
  })
}
