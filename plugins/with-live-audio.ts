import { mkdir } from 'node:fs/promises'
import path from 'node:path'

import {
  AndroidConfig,
  type ConfigPlugin,
  withDangerousMod,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins'

/** Below this, Android ignores the choice of device and of input processing. */
const ANDROID_MIN_SDK = 28

/** Expo's template and libraries ask for these. Development builds need some to reach Metro. */
const NOT_IN_RELEASE = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
]

const withBackgroundAudio: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ['audio']
    return mod
  })

const withMinSdk: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'android.minSdkVersion',
      String(ANDROID_MIN_SDK)
    )
    return mod
  })

const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/release')
      await mkdir(folder, { recursive: true })
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        path.join(folder, 'AndroidManifest.xml'),
        {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools',
            },
            'uses-permission': NOT_IN_RELEASE.map((name) => ({
              $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
            })),
            queries: [],
          },
        }
      )
      return mod
    },
  ])

/** What the audio engine needs of the native projects, beyond its own Android manifest. */
const withLiveAudio: ConfigPlugin = (config) =>
  withPlugins(config, [withBackgroundAudio, withMinSdk, withOfflineRelease])

export default withLiveAudio
