import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'

import { transform } from 'esbuild'

/** Runs in the page. `depth` is how many segments of the address are the route's. */
function boot(depth, tags, marker) {
  // Two leading slashes would make the base the name of another host.
  const pathname = location.pathname.replace(/^\/+/, '/')
  const segments = pathname.replace(/\/(index\.html)?$/, '').split('/')
  const base = segments.slice(0, Math.max(segments.length - depth, 1)).join('/')
  globalThis.appBasePath = base

  const address = pathname.replace(/(\/index)?\.html$/, '/')
  history.replaceState(history.state, '', address + location.search + location.hash)

  document.write(tags.split(marker).join(base))
  addEventListener('load', () => navigator.serviceWorker?.register(`${base}/service-worker.js`))
}

async function helpTopics() {
  const source = await readFile('lib/help/topics.ts', 'utf8')
  const { code } = await transform(source, { loader: 'ts' })
  return (await import(`data:text/javascript,${encodeURIComponent(code)}`)).HELP_TOPICS
}

/** Every address in app/ but the root, such as `chain` and `help/mute`. */
async function routes() {
  const topics = await helpTopics()
  return (await readdir('app', { recursive: true }))
    .filter((file) => /(^|\/)[^_+][^/.]*\.tsx$/.test(file))
    .map((file) => file.replace(/\(.*?\)\/|(\/?index)?\.tsx$/g, ''))
    .flatMap((route) =>
      route.includes('[topic]') ? topics.map((topic) => route.replace('[topic]', topic)) : route
    )
    .filter((route) => route !== '')
}

/**
 * Gives each route a page of its own, since a plain static server has no fallback to index.html.
 * Servers differ on whether `/chain` is chain.html or chain/index.html, so there are both.
 */
export async function writePages(site, html, marker) {
  const linking = new RegExp(`<(?:link|script)[^>]*"${marker}/[^>]*>(?:</script>)?`, 'g')
  const tags = html.match(linking).join('')

  async function write(name, depth) {
    const call = JSON.stringify([depth, tags, marker]).replaceAll('<', '\\u003c')
    const script = `<script>(${boot})(...${call})</script>`
    const file = path.join(site, name)
    await mkdir(path.dirname(file), { recursive: true })
    await writeFile(
      file,
      html.replace(linking, '').replace('</head>', () => `${script}</head>`)
    )
  }

  await write('index.html', 0)
  // An unknown address says nothing about the sub-path, so this page takes the server's root.
  await write('404.html', Number.MAX_SAFE_INTEGER)
  for (const route of await routes()) {
    await write(`${route}.html`, route.split('/').length)
    await write(`${route}/index.html`, route.split('/').length)
  }
}
