// Prints the logs of the checks that failed, then the totals: node summary.mjs LOG_FOLDER
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { stripVTControlCharacters } from 'node:util'

// How doctest, Jest, Playwright and node:test state their totals.
const PASSED = /(?:test cases:.*\||^Tests:.*[ ,]|^ ) *(\d+) passed|^ℹ pass (\d+)/gm
const FAILED = /(?:test cases:.*\||^Tests:|^ ) *(\d+) failed|^ℹ fail (\d+)/gm

function count(log, pattern) {
  return [...log.matchAll(pattern)].reduce((sum, match) => sum + Number(match[1] ?? match[2]), 0)
}

const folder = process.argv[2]
let passed = 0
let failed = 0
for (const name of readdirSync(folder)) {
  const log = stripVTControlCharacters(readFileSync(path.join(folder, name), 'utf8'))
  // A check with no tests of its own, such as a linter, counts as one.
  if (log.endsWith('check ok\n')) {
    passed += Math.max(count(log, PASSED), 1)
  } else {
    passed += count(log, PASSED)
    failed += Math.max(count(log, FAILED), 1)
    console.log(`\n===== ${name} =====\n${log}`)
  }
}
console.log(`${passed} passed, ${failed} failed`)
process.exitCode = failed > 0 ? 1 : 0
