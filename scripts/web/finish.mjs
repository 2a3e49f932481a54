// Turns Expo's web export into a site that can be put anywhere and works offline.
import { readFile } from 'node:fs/promises'
import path from 'node:path'

import { generateSW } from 'workbox-build'

import { writePages } from './pages.mjs'
import { finishScripts } from './scripts.mjs'

const site = path.resolve(process.argv[2])
const marker = process.env.WEB_BASE_URL

await finishScripts(site, marker)
await writePages(site, await readFile(path.join(site, 'index.html'), 'utf8'), marker)

// A new version waits until the app is closed, so a running page never meets a newer engine.
const { warnings } = await generateSW({
  globDirectory: site,
  globPatterns: ['**/*'],
  globIgnores: ['404.html', 'metadata.json'],
  swDest: path.join(site, 'service-worker.js'),
  cacheId: 'feedback-suppression-audio',
  clientsClaim: true,
  disableDevLogs: true,
  ignoreURLParametersMatching: [/./],
  inlineWorkboxRuntime: true,
  maximumFileSizeToCacheInBytes: 20_000_000,
  mode: 'production',
  sourcemap: false,
})
if (warnings.length > 0) throw new Error(warnings.join('\n'))
