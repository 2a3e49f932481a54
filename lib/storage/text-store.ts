import { File, Paths } from 'expo-file-system'

import { crashSafe } from './crash-safe'
import type { TextStore } from './types'

function file(name: string): File {
  return new File(Paths.document, name)
}

export const textStore: TextStore = crashSafe({
  exists: (name) => file(name).exists,
  read: (name) => file(name).textSync(),
  write: (name, text) => file(name).write(text),
  move: (from, to) => file(from).moveSync(file(to), { overwrite: true }),
})
