import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdirSync } from 'node:fs'
import path from 'node:path'

import { version } from '../../package.json'
import { test as base } from './test'

const ARCHIVE = path.resolve(
  process.env.BUILD_DIR ?? 'build',
  `feedback-suppression-audio-${version}.zip`
)

interface Site {
  /** Where the app is, ending in a slash. */
  url: string
  stop: () => Promise<void>
}

/** The archive from scripts/package, behind a server that knows nothing of the app: Python's. */
export const test = base.extend<{ subPath: string; site: Site }>({
  subPath: ['', { option: true }],
  site: async ({ subPath }, provide, testInfo) => {
    testInfo.skip(Boolean(process.env.E2E_BASE_URL), 'This tests the packaged build.')
    const root = testInfo.outputPath('site')
    mkdirSync(path.join(root, subPath), { recursive: true })
    execFileSync('cmake', ['-E', 'tar', 'xf', ARCHIVE], { cwd: path.join(root, subPath) })

    const server = spawn('python3', ['-u', '-m', 'http.server', '0', '--bind', '127.0.0.1'], {
      cwd: root,
      stdio: ['ignore', 'pipe', 'ignore'],
    })
    const exited = once(server, 'exit')
    const [greeting] = await once(server.stdout, 'data')
    const port = /port (\d+)/.exec(String(greeting))![1]
    const stop = async () => {
      server.kill()
      await exited
    }
    await provide({ url: new URL(subPath, `http://127.0.0.1:${port}/`).href, stop })
    await stop()
  },
})
