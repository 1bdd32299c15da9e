import { AxeBuilder } from '@axe-core/playwright'
import { SCREEN_STATES } from './states/index.js'
import { expect, test } from './support/fixtures.js'

// react-native-step-indicator makes each cell a tab stop in a browser, inside the subtree that `AdjustableView` hides.
const STEP_PROGRESS_SELECTOR = '[role="slider"][aria-label="Step"]'

for (const [name, openState] of SCREEN_STATES) {
  test(`${name} has no serious or critical axe violation`, async ({ app, page }) => {
    await openState(app)
    await app.waitUntilSettled()

    const { violations } = await new AxeBuilder({ page }).exclude(STEP_PROGRESS_SELECTOR).analyze()

    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`))
    expect(findings).toEqual([])
  })
}
