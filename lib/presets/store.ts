import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'

import { updateSettings, useSettings } from '@/lib/settings'
import { storedFile } from '@/lib/storage/stored-file'
import { textStore } from '@/lib/storage/text-store'
import type { ChainState } from '@/modules/audio-engine/src/chain-state'

import { checkName, cleanName, nameForCopy, type NameProblem } from './name'
import { PRESETS_FORMAT, type UserPreset } from './schema'

export const MAX_PRESETS = 100

/** `missing`: another tab deleted the preset. */
export type PresetProblem = NameProblem | 'limitReached' | 'missing' | 'notSaved'

/** An action either is saved by the time it returns, or has changed nothing and says why. */
export type PresetResult =
  { preset: UserPreset; problem?: undefined } | { preset?: undefined; problem: PresetProblem }

class Refusal extends Error {
  constructor(readonly problem: PresetProblem) {
    super(problem)
  }
}

const file = storedFile(textStore, PRESETS_FORMAT)

export const usePresets = create<{ presets: UserPreset[] }>(() => ({ presets: file.load() }))

/** Keeps the objects of unchanged presets, so that their rows do not render again. */
function show(stored: UserPreset[]): void {
  const shown = new Map(usePresets.getState().presets.map((old) => [JSON.stringify(old), old]))
  usePresets.setState({ presets: stored.map((next) => shown.get(JSON.stringify(next)) ?? next) })
}

file.watch(() => show(file.load()))

/** Edits the list as it is stored, not as it is shown, so that two tabs keep each other's work. */
function commit(edit: (stored: UserPreset[]) => [UserPreset[], UserPreset]): PresetResult {
  try {
    let preset!: UserPreset
    const presets = file.update((stored) => {
      const [edited, subject] = edit(stored)
      preset = subject
      return edited
    })
    show(presets)
    return { preset }
  } catch (error) {
    return { problem: error instanceof Refusal ? error.problem : 'notSaved' }
  }
}

function find(presets: UserPreset[], id: string): UserPreset {
  const preset = presets.find((candidate) => candidate.id === id)
  if (!preset) throw new Refusal('missing')
  return preset
}

function namesOf(presets: UserPreset[], exceptId?: string): string[] {
  return presets.filter(({ id }) => id !== exceptId).map(({ name }) => name)
}

function acceptName(typed: string, otherNames: string[]): string {
  const problem = checkName(typed, otherNames)
  if (problem) throw new Refusal(problem)
  return cleanName(typed)
}

function add(presets: UserPreset[], typed: string, state: ChainState): [UserPreset[], UserPreset] {
  if (presets.length >= MAX_PRESETS) throw new Refusal('limitReached')
  const name = acceptName(typed, namesOf(presets))
  const now = new Date().toISOString()
  const preset: UserPreset = {
    id: randomUUID(),
    name,
    kind: 'user',
    state,
    createdAt: now,
    updatedAt: now,
  }
  return [[...presets, preset], preset]
}

function amend(
  presets: UserPreset[],
  id: string,
  changes: Partial<UserPreset>
): [UserPreset[], UserPreset] {
  const preset = { ...find(presets, id), ...changes, updatedAt: new Date().toISOString() }
  return [presets.map((other) => (other.id === id ? preset : other)), preset]
}

/** Without Predict, so that applying the preset leaves that switch alone. */
function currentSetup(): ChainState {
  return { ...useSettings.getState().lastState, predictOn: false }
}

function markActive(result: PresetResult): PresetResult {
  if (result.preset) updateSettings({ activePresetId: result.preset.id })
  return result
}

export function savePreset(name: string): PresetResult {
  return markActive(commit((stored) => add(stored, name, currentSetup())))
}

export function overwritePreset(id: string): PresetResult {
  return markActive(commit((stored) => amend(stored, id, { state: currentSetup() })))
}

export function renamePreset(id: string, name: string): PresetResult {
  return commit((stored) => amend(stored, id, { name: acceptName(name, namesOf(stored, id)) }))
}

export function duplicatePreset(id: string): PresetResult {
  return commit((stored) => {
    const { name, state } = find(stored, id)
    return add(stored, nameForCopy(name, namesOf(stored)), state)
  })
}

/** What is heard does not change. */
export function deletePreset(id: string): PresetResult {
  const result = commit((stored) => [stored.filter((other) => other.id !== id), find(stored, id)])
  if (result.preset && useSettings.getState().activePresetId === id) {
    updateSettings({ activePresetId: null })
  }
  return result
}
