import { defineConfig } from '@playwright/test'
import { findChromium } from './dev/findChromium.js'

const PREVIEW_PORT = 8090
// With PREVIEW_URL, the tests use a preview that is already running, such as that of `npm run dev`.
const runningPreviewUrl = process.env.PREVIEW_URL

const PHONES = [
  { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  { viewport: { width: 430, height: 932 }, safeAreaInsets: { top: 59, bottom: 34 } },
]

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    baseURL: runningPreviewUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    // Endless animations make screenshots unrepeatable. A test of motion turns them back on.
    contextOptions: { reducedMotion: 'reduce' },
    // Without a GPU, Chromium's software compositor is several times faster than its emulated one.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', use: PHONES[1] },
    ...PHONES.map(phone => ({ name: `screenshots-${phone.viewport.width}`, testDir: 'tests/screenshots', use: phone })),
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npm run build:preview && sirv dist/preview --host 127.0.0.1 --port ${PREVIEW_PORT} --quiet`,
        port: PREVIEW_PORT,
        timeout: 600_000,
      },
})
