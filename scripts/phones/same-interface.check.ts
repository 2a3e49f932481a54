import assert from 'node:assert/strict'
import { test } from 'node:test'

import ts from 'typescript'

import { declarationsOf, membersOf, read } from './declarations'

const ENGINE = 'modules/audio-engine'
const ANDROID = `${ENGINE}/android/src/main/java/app/feedbacksuppression/engine`
const SHELLS = {
  Swift: read(`${ENGINE}/ios/AudioEngineModule.swift`),
  Kotlin: read(`${ANDROID}/AudioEngineModule.kt`),
}

const TYPESCRIPT_TYPES: Record<string, string> = {
  String: 'string',
  Int: 'number',
  Bool: 'boolean',
  Boolean: 'boolean',
  '[String: Double]': 'Record<string, number>',
  'Map<String, Double>': 'Record<string, number>',
  'Map<String, String>': 'NotificationText',
}

function declaredFunctions(language: string): string[] {
  return declarationsOf(`${ENGINE}/src/native-audio-engine.ts`, 'NativeShell')
    .filter(ts.isMethodDeclaration)
    .filter((method) => language === 'Kotlin' || !method.questionToken)
    .map((method) => `${method.name.getText()}(${method.parameters.map((p) => p.getText())})`)
}

function definedFunctions(source: string): string[] {
  return [...source.matchAll(/AsyncFunction(?:<\w+>)?\("(\w+)"\) \{(.*)/g)].map(
    ([, name, head]) => {
      const parameters = [...head.matchAll(/(\w+): (\[.*?\]|Map<.*?>|\w+)/g)]
        .filter(([, , type]) => type !== 'Promise')
        .map(([, parameter, type]) => `${parameter}: ${TYPESCRIPT_TYPES[type]}`)
      return `${name}(${parameters})`
    }
  )
}

for (const [language, source] of Object.entries(SHELLS)) {
  test(`${language} defines the functions that TypeScript calls, all on the control thread`, () => {
    const functions = definedFunctions(source)
    assert.deepEqual(functions, declaredFunctions(language))
    assert.equal(source.match(/\.runOnQueue\(/g)?.length, functions.length)
    assert.match(source, /Name\("AudioEngine"\)/)
  })

  test(`${language} declares the events that TypeScript hears`, () => {
    const events = source.match(/Events\((.*)\)/)?.[1].match(/\w+/g)
    assert.deepEqual(events?.sort(), membersOf(`${ENGINE}/src/types.ts`, 'AudioEngineEvents'))
  })
}

test('Swift and Kotlin call only what their bridges declare', () => {
  const bridges = {
    Swift: read(`${ENGINE}/ios/FSAHost.h`).match(/(?<=^- \(.*?\))\w+/gm),
    Kotlin: read(`${ANDROID}/NativeHost.java`).match(/(?<=public native \w+ )\w+/g),
  }
  for (const language of ['Swift', 'Kotlin'] as const) {
    const calls = SHELLS[language].match(/(?<=\bhost\.)\w+/g) ?? []
    const declared: string[] = bridges[language] ?? []
    assert.notEqual(calls.length, 0)
    for (const call of calls) assert.ok(declared.includes(call), `${language} calls ${call}`)
  }
})

test("Android's notification reads every text that the app sends", () => {
  const keys = read(`${ANDROID}/Notice.kt`).match(/(?<=text\[")\w+/g)
  assert.deepEqual(keys?.sort(), membersOf(`${ENGINE}/src/types.ts`, 'NotificationText'))
})
