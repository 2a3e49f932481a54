import { AppState } from 'react-native'
import * as v from 'valibot'

import { type Settings, SettingsSchema } from '@/lib/settings/schema'
import { settingsFile, useSettings } from '@/lib/settings/store'
import { useStorageProblems } from '@/lib/storage/problems'

/** Counted from the first unsaved change, so that a long drag on a fader is saved as it goes. */
const SAVE_DELAY_MS = 400

function settingsToSave(): Settings {
  const state = useSettings.getState()
  return v.parse(SettingsSchema, { ...state, ...state.live })
}

let savedJson = JSON.stringify(settingsToSave())
let timer: ReturnType<typeof setTimeout> | undefined

/** Writes now, if anything changed. A tab that was left alone never undoes another's settings. */
export function saveSettings(): void {
  clearTimeout(timer)
  timer = undefined
  const settings = settingsToSave()
  const json = JSON.stringify(settings)
  if (json === savedJson && !useStorageProblems.getState().settingsUnsaved) return
  try {
    settingsFile.update(() => settings)
    savedJson = json
    useStorageProblems.setState({ settingsUnsaved: false })
  } catch {
    useStorageProblems.setState({ settingsUnsaved: true })
  }
}

useSettings.subscribe(() => {
  timer ??= setTimeout(saveSettings, SAVE_DELAY_MS)
})

AppState.addEventListener('change', saveSettings)
