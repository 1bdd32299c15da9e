import { buildServer } from './buildServer.js'
import { loadConfig } from './config.js'
import { loadEnvironmentFile } from './environment.js'

try {
  loadEnvironmentFile()
  const config = loadConfig(process.env)
  const server = await buildServer(config)
  await server.listen({ host: config.host, port: config.port })

  if (!config.products.contactEmail) {
    server.log.warn('CONTACT_EMAIL is not set. Open Food Facts may block clients that send no contact address.')
  }
  for (const signalName of ['SIGINT', 'SIGTERM']) process.once(signalName, () => server.close())
} catch (error) {
  console.error(`The server did not start. See .env.example for its configuration.\n${error.message}`)
  process.exitCode = 1
}
