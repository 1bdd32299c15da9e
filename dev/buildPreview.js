import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'

const OUTPUT_DIRECTORY = 'dist/preview'
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli')

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true })
mkdirSync(OUTPUT_DIRECTORY, { recursive: true })

const exportOptions = {
  '--platform': 'web',
  '--entry-file': 'dev/preview.js',
  '--dev': 'false',
  '--bundle-output': `${OUTPUT_DIRECTORY}/preview.js`,
  '--assets-dest': OUTPUT_DIRECTORY,
}
execFileSync(process.execPath, [EXPO_CLI_PATH, 'export:embed', ...Object.entries(exportOptions).flat()], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_NO_TELEMETRY: '1' },
})

const html = readFileSync('dev/public/index.html', 'utf8').replace(/src="[^"]+"/, 'src="/preview.js"')
writeFileSync(`${OUTPUT_DIRECTORY}/index.html`, html)
