import { test as baseTest, expect } from '@playwright/test'
import { startBackend } from '../../../dev/startBackend.js'
import { AppDriver } from './AppDriver.js'

export { expect }

export const test = baseTest.extend({
  safeAreaInsets: [{}, { option: true }],
  backendEnvironment: [{}, { option: true }],

  /** The real backend on a free loopback port, with its `stubModel`, `stubProducts` and `logLines`. */
  backend: async ({ backendEnvironment }, provideFixture) => {
    const logLines = []
    const logStream = { write: line => logLines.push(line) }
    const backend = await startBackend({ environment: backendEnvironment, logStream })
    await provideFixture({ ...backend, logLines })
    await backend.close()
  },

  /** An `AppDriver`. An uncaught error in the page fails the test. */
  app: async ({ page, backend, safeAreaInsets }, provideFixture) => {
    const pageErrors = []
    page.on('pageerror', error => pageErrors.push(error.stack))
    const cdpSession = await page.context().newCDPSession(page)
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets })

    await provideFixture(new AppDriver({ page, cdpSession, backend }))
    expect(pageErrors).toEqual([])
  },
})
