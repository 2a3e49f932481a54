import * as v from 'valibot'

import { type FileKind, type ReadProblem, setReadProblem } from './problems'
import type { TextStore } from './types'

/** Raise it only together with a reader for every earlier format. */
export const FORMAT = 1

const Envelope = v.looseObject({ format: v.pipe(v.number(), v.integer(), v.minValue(1)) })

export interface FileFormat<Value> {
  kind: FileKind
  initial: Value
  /** Throws if nothing can be made of `content`. `partial` says that entries were left out. */
  decode(content: unknown): { value: Value; partial: boolean }
}

export interface StoredFile<Value> {
  /** Never throws: what cannot be read is reported, and the initial value is returned. */
  load(): Value
  /** Changes what is stored now, which another tab may have written. Throws if it is not saved. */
  update(change: (stored: Value) => Value): Value
  watch(listener: () => void): void
}

interface Reading<Value> {
  value: Value
  problem?: ReadProblem
}

/** The file `<kind>.json`, which holds `{ "format": 1, "<kind>": value }`. */
export function storedFile<Value>(store: TextStore, format: FileFormat<Value>): StoredFile<Value> {
  const { kind, initial } = format
  const name = `${kind}.json`

  function read(): Reading<Value> {
    try {
      const text = store.read(name)
      if (text === null) return { value: initial }
      const envelope = v.parse(Envelope, JSON.parse(text))
      if (envelope.format > FORMAT) return { value: initial, problem: 'newer' }
      const { value, partial } = format.decode(envelope[kind])
      return partial ? { value, problem: 'partial' } : { value }
    } catch {
      return { value: initial, problem: 'unreadable' }
    }
  }

  function write(value: Value): void {
    store.write(name, JSON.stringify({ format: FORMAT, [kind]: value }))
  }

  function freeAsideName(): string {
    for (let count = 1; ; count++) {
      const aside = `${kind}.set-aside-${count}.json`
      if (!store.has(aside)) return aside
    }
  }

  /** Makes it safe to write: whatever was not understood is kept under another name. */
  function setAside({ value, problem }: Reading<Value>): Value {
    if (!problem) return value
    setReadProblem(kind, problem)
    if (problem === 'partial') {
      store.write(freeAsideName(), store.read(name) ?? '')
      write(value)
      return value
    }
    store.rename(name, freeAsideName())
    // An interrupted write may have left a good copy behind the bad one.
    return setAside(read())
  }

  return {
    load() {
      const reading = read()
      try {
        return setAside(reading)
      } catch {
        // The file stays as it is, and `update` refuses to write until it can be set aside.
        return reading.value
      }
    },
    update(change) {
      const value = change(setAside(read()))
      write(value)
      return value
    },
    watch: (listener) => store.watch?.(name, listener),
  }
}
