import { spawnSync } from 'node:child_process'
import { startUpstreamServer } from '../support/backendHelpers.js'

describe('launcher', () => {
  test.each(['PORT', 'EXPO_PORT'])('exits with a message when %s is in use', async name => {
    const { port } = new URL(await startUpstreamServer())
    const env = { PORT: '0', EXPO_PORT: '0', [name]: port }

    const result = spawnSync(process.execPath, ['dev/launcher.js'], { env, encoding: 'utf8', timeout: 30_000 })

    expect(result).toMatchObject({
      status: 1,
      stderr: `Port ${port} is in use. Stop the process that uses it, or set ${name} in .env.\n`,
    })
  })
})
