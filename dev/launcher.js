import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createRequire } from 'node:module'
import { networkInterfaces } from 'node:os'
import { z } from 'zod'
import { loadEnvironmentFile, omitEmptyVariables, parseEnvironment, portSchema } from '../server/environment.js'
import { isPortInUse } from './isPortInUse.js'
import { selectLanAddress } from './selectLanAddress.js'
import { isModelConfigured, startBackend } from './startBackend.js'

const environmentSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(3000),
  EXPO_PORT: portSchema.default(8081),
  LAN_ADDRESS: z.string().default(() => selectLanAddress(networkInterfaces())),
})

async function assertPortsAreFree(settings) {
  for (const name of ['PORT', 'EXPO_PORT']) {
    if (await isPortInUse(settings[name])) {
      throw new Error(`Port ${settings[name]} is in use. Stop the process that uses it, or set ${name} in .env.`)
    }
  }
}

function startDevelopmentBackend({ HOST, PORT, EXPO_PORT, LAN_ADDRESS }) {
  const previewOrigins = ['localhost', '127.0.0.1', LAN_ADDRESS].map(hostname => `http://${hostname}:${EXPO_PORT}`)
  const environment = {
    LOG_LEVEL: 'warn',
    // With a paid key, no website other than the preview may call the backend through the developer's browser.
    ...(isModelConfigured(process.env) && { CORS_ORIGIN: previewOrigins.join(',') }),
    ...omitEmptyVariables(process.env),
  }
  return startBackend({ host: HOST, port: PORT, environment })
}

/** Runs the Expo CLI with this Node executable, because its `.cmd` shim on Windows would need a shell. */
function spawnExpo({ EXPO_PORT, LAN_ADDRESS }, apiUrl) {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli')
  return spawn(process.execPath, [cliPath, 'start', '--port', String(EXPO_PORT), ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_FOLDER: 'dev/public',
      // The hostname in the QR code.
      REACT_NATIVE_PACKAGER_HOSTNAME: LAN_ADDRESS,
    },
  })
}

function printSummary({ EXPO_PORT, LAN_ADDRESS }, apiUrl, { stubModel, stubProducts }) {
  const modelLine = stubModel
    ? 'The stub model is in use. For a real one, set MODEL_BASE_URL, MODEL_API_KEY and MODEL_NAME in .env.'
    : process.env.MODEL_NAME
  const productLine = stubProducts
    ? 'The stub product database is in use. For Open Food Facts, set PRODUCT_API_URL in .env.'
    : process.env.PRODUCT_API_URL

  console.log(`Simmer Down

  Preview   http://localhost:${EXPO_PORT}
  Phone     exp://${LAN_ADDRESS}:${EXPO_PORT}
  Backend   ${apiUrl}
  Model     ${modelLine}
  Barcodes  ${productLine}

Press Ctrl-C to stop.
`)
}

async function runLauncher() {
  loadEnvironmentFile()
  const settings = parseEnvironment(environmentSchema, process.env)
  await assertPortsAreFree(settings)

  const backend = await startDevelopmentBackend(settings)
  try {
    const apiUrl = `http://${settings.LAN_ADDRESS}:${new URL(backend.url).port}`
    printSummary(settings, apiUrl, backend)

    const expo = spawnExpo(settings, apiUrl)
    for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signalName, () => expo.kill())
    const [exitCode] = await once(expo, 'exit')
    process.exitCode = expo.killed ? 0 : (exitCode ?? 1)
  } finally {
    await backend.close()
  }
}

try {
  await runLauncher()
} catch (error) {
  console.error(error.message)
  process.exitCode = 1
}
