// Rewrites third-party-notices.json, which the Legal screen shows. Run it after changing what ships:
//   node scripts/update-notices.mjs
// A package ships if package.json depends on it or one of the three bundles holds its code. Entries
// marked "manual", for native code that comes with no licence file, are kept as they are.
import { execFileSync } from 'node:child_process'
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

const NOTICES = 'third-party-notices.json'
const ASSETS = [
  {
    works: ['Fraunces', 'Geist', 'JetBrains Mono'],
    licence: 'OFL-1.1',
    file: 'assets/fonts/OFL.txt',
  },
  {
    works: ['LibriVox, PocketSphinx'],
    licence: 'Public domain, BSD-2-Clause',
    file: 'public/practice-voice.txt',
  },
]

const readText = (file) => readFileSync(file, 'utf8').replaceAll('\r\n', '\n').trim()
const readJson = (file) => JSON.parse(readText(file))

function bundledFolders() {
  const output = mkdtempSync(path.join(tmpdir(), 'notices-'))
  execFileSync(
    'npx',
    ['expo', 'export', '--source-maps', '--no-bytecode', '--output-dir', output],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }
  )
  const sources = readdirSync(output, { recursive: true })
    .filter((file) => file.endsWith('.js.map'))
    .flatMap((file) => readJson(path.join(output, file)).sources)
  rmSync(output, { recursive: true })
  return sources.flatMap((source) => source.match(/(node_modules\/(@[^/]+\/)?[^/]+\/)+/)?.[0] ?? [])
}

function noticeOf(folder) {
  const { name, license } = readJson(path.join(folder, 'package.json'))
  const file = readdirSync(folder).find((entry) => /^(licen[cs]e|copying)/i.test(entry))
  const text = file
    ? readText(path.join(folder, file))
    : `Published under ${license}, without a licence file: https://spdx.org/licenses/${license}`
  return { works: [name], licence: license, text }
}

/** Packages with the same text share an entry. */
function merge(notices) {
  const byText = new Map()
  for (const notice of notices) {
    const works = new Set([...(byText.get(notice.text)?.works ?? []), ...notice.works])
    byText.set(notice.text, { ...notice, works: [...works] })
  }
  return [...byText.values()]
}

process.chdir(path.join(import.meta.dirname, '..'))
const direct = Object.keys(readJson('package.json').dependencies).map(
  (name) => `node_modules/${name}/`
)
const folders = [...new Set([...direct, ...bundledFolders()])].filter(existsSync).sort()
const notices = [
  ...readJson(NOTICES).filter(({ manual }) => manual),
  ...ASSETS.map(({ file, ...notice }) => ({ ...notice, text: readText(file) })),
  ...merge(folders.map(noticeOf)),
]
writeFileSync(NOTICES, `${JSON.stringify(notices, null, 2)}\n`)
execFileSync('npx', ['prettier', '--write', NOTICES], { stdio: 'inherit' })
