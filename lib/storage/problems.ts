import { create } from 'zustand'

export type FileKind = 'settings' | 'presets'

/** `partial`: some entries were read, and the file as it was has been kept. */
export type ReadProblem = 'unreadable' | 'newer' | 'partial'

interface StorageProblems {
  /** What went wrong on reading each file, until the user dismisses it. */
  read: Partial<Record<FileKind, ReadProblem>>
  /** True from a failed write of the settings until one succeeds. */
  settingsUnsaved: boolean
}

export const useStorageProblems = create<StorageProblems>(() => ({
  read: {},
  settingsUnsaved: false,
}))

export function setReadProblem(kind: FileKind, problem: ReadProblem | undefined): void {
  useStorageProblems.setState(({ read }) => ({ read: { ...read, [kind]: problem } }))
}
