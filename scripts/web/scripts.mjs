import { readdir, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'

import { transform } from 'esbuild'

/**
 * Expo fixes the site's sub-path as it builds. It is given a marker instead, and here every string
 * that starts with the marker is made to start with `appBasePath`, which each page sets. Then
 * the script is minified.
 */
export async function finishScripts(site, marker) {
  const folder = path.join(site, '_expo/static/js/web')
  for (const name of await readdir(folder)) {
    const file = path.join(folder, name)
    const code = await readFile(file, 'utf8')
    if (!code.includes(marker)) throw new Error(`${name} was not built with WEB_BASE_URL.`)
    const relocated = code
      // The app's config is embedded as JSON, where nothing reads the base.
      .replaceAll(`\\"${marker}\\"`, '\\"\\"')
      .replace(new RegExp(`"${marker}([^"]*)"`, 'g'), '(appBasePath+"$1")')
    if (relocated.includes(marker)) throw new Error(`${name} has a path that cannot be relocated.`)
    const minified = await transform(relocated, { minify: true, target: 'es2022' })
    await writeFile(file, minified.code)
  }
}
