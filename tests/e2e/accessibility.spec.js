import { AxeBuilder } from '@axe-core/playwright'
import { SCREEN_STATES } from './states/index.js'
import { expect, test } from './support/fixtures.js'

for (const [name, openState] of SCREEN_STATES) {
  test(`${name} has no serious or critical axe violation`, async ({ app, page }) => {
    await openState(app)
    await app.waitUntilSettled()

    const { violations } = await new AxeBuilder({ page }).analyze()

    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`))
    expect(findings).toEqual([])
  })
}
