import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { cpSync, existsSync, mkdtempSync, realpathSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { after, before, test } from 'node:test'

import plist from '@expo/plist'
import { AndroidConfig, IOSConfig } from 'expo/config-plugins'

import { resources } from '@/locales'

import { read } from './declarations'

const INPUTS = ['package.json', 'app.config.ts', 'assets', 'lib', 'locales', 'modules', 'plugins']
const MODULE = 'modules/audio-engine'

const project = realpathSync(mkdtempSync(path.join(tmpdir(), 'prebuild-')))

function run(tool: string, ...options: string[]): string {
  const env = { ...process.env, APP_VARIANT: 'production', CI: '1' }
  return execFileSync(tool, options, { cwd: project, env, encoding: 'utf8' })
}

async function manifestOf(folder: string): Promise<AndroidConfig.Manifest.AndroidManifest> {
  const file = path.join(project, folder, 'AndroidManifest.xml')
  return AndroidConfig.Manifest.readAndroidManifestAsync(file)
}

function linkedEngine(platform: string): Record<string, unknown> {
  const linked = run('expo-modules-autolinking', 'resolve', '--platform', platform, '--json')
  const modules: { packageName: string }[] = JSON.parse(linked).modules
  const engine = modules.find(({ packageName }) => packageName === 'audio-engine')
  assert.ok(engine, `the engine is not linked on ${platform}`)
  return engine
}

before(() => {
  for (const input of INPUTS) cpSync(input, path.join(project, input), { recursive: true })
  symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'))
  run('expo', 'prebuild', '--no-install')
})

after(() => rmSync(project, { recursive: true }))

test('iOS runs audio in the background, in both orientations', () => {
  const info = plist.parse(read(IOSConfig.Paths.getInfoPlistPath(project)))
  assert.deepEqual(info.UIBackgroundModes, ['audio'])
  assert.equal(info.NSMicrophoneUsageDescription, resources.en.system.microphonePrompt)
  for (const side of ['Portrait', 'LandscapeLeft', 'LandscapeRight']) {
    assert.ok(info.UISupportedInterfaceOrientations.includes(`UIInterfaceOrientation${side}`))
  }
})

test('iOS asks for the microphone in every language', () => {
  const supporting = path.join(IOSConfig.Paths.getSourceRoot(project), 'Supporting')
  for (const [language, { system }] of Object.entries(resources)) {
    const strings = read(path.join(supporting, `${language}.lproj/InfoPlist.strings`))
    assert.match(strings, /NSMicrophoneUsageDescription/)
    assert.ok(strings.includes(`"${system.microphonePrompt}";`), language)
  }
})

test("Android's release has the permissions of live audio and no others", async () => {
  const libraries = linkedManifestFolders()
  const manifests = await Promise.all(
    [...libraries, 'android/app/src/main', 'android/app/src/release'].map(manifestOf)
  )
  const granted = new Set<string>()
  for (const { $ } of manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? [])) {
    const name = $['android:name'].replace('android.permission.', '')
    if ($['tools:node'] === 'remove') granted.delete(name)
    else granted.add(name)
  }
  assert.deepEqual([...granted].sort(), [
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'FOREGROUND_SERVICE_MICROPHONE',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'WAKE_LOCK',
  ])
})

function linkedManifestFolders(): string[] {
  const linked = run('expo-modules-autolinking', 'resolve', '--platform', 'android', '--json')
  const modules: { projects?: { sourceDir: string }[] }[] = JSON.parse(linked).modules
  return modules
    .flatMap(({ projects = [] }) => projects)
    .map(({ sourceDir }) => path.relative(project, path.join(sourceDir, 'src/main')))
    .filter((folder) => existsSync(path.join(project, folder, 'AndroidManifest.xml')))
}

test('Android keeps no backup, turns without restarting, and can reach Metro in debug', async () => {
  const main = await manifestOf('android/app/src/main')
  const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest
  assert.equal(getMainApplicationOrThrow(main).$['android:allowBackup'], 'false')
  assert.equal(getMainActivityOrThrow(main).$['android:screenOrientation'], 'unspecified')
  assert.match(getMainActivityOrThrow(main).$['android:configChanges'] ?? '', /orientation/)
  assert.ok(AndroidConfig.Permissions.getPermissions(main).includes('android.permission.INTERNET'))
  assert.match(read(`${project}/android/gradle.properties`), /^android\.minSdkVersion=28$/m)
})

test("Android's service is private and may use the microphone", async () => {
  const { manifest } = await manifestOf(`${MODULE}/android/src/main`)
  assert.deepEqual(manifest.application?.[0].service?.[0].$, {
    'android:name': 'app.feedbacksuppression.engine.LiveAudioService',
    'android:exported': 'false',
    'android:foregroundServiceType': 'microphone|mediaPlayback',
  })
})

test('autolinking finds the pod and the Gradle project', () => {
  const apple = linkedEngine('apple')
  assert.deepEqual(apple.pods, [
    { podName: 'FeedbackAudioEngine', podspecDir: path.join(project, MODULE) },
  ])
  assert.match(JSON.stringify(apple.modules), /"AudioEngineModule"/)
  assert.match(
    JSON.stringify(linkedEngine('android').projects),
    /"app\.feedbacksuppression\.engine\.AudioEngineModule"/
  )
})
