import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

describe('server entry point', () => {
  let workingDirectory
  const runServer = () =>
    spawnSync(process.execPath, [path.resolve('server/index.js')], { cwd: workingDirectory, env: {}, encoding: 'utf8' })

  beforeEach(() => {
    workingDirectory = mkdtempSync(path.join(tmpdir(), 'simmer-down-'))
  })
  afterEach(() => rmSync(workingDirectory, { recursive: true }))

  test('exits with a message that names a missing variable', () => {
    expect(runServer()).toMatchObject({ status: 1, stderr: expect.stringContaining('MODEL_API_KEY is required') })
  })

  test('reads .env from the working directory', () => {
    writeFileSync(path.join(workingDirectory, '.env'), 'RECIPES_PER_MODEL_CALL=3\n')

    expect(runServer().stderr).toContain('RECIPES_PER_MODEL_CALL must be 1, 2, 4 or 8, received 3')
  })
})
