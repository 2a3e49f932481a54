import type { Disk } from '../crash-safe'

/** Files that behave as on the phones: a write truncates first, and a move deletes first. */
export class MemoryDisk implements Disk {
  files: Map<string, string>
  /** How many more steps succeed. After that every step throws, as if the app had been killed. */
  stepsLeft = Infinity
  /** Contents that throw when read, as bytes that are not UTF-8 do on iOS. */
  undecodable = new Set<string>()

  constructor(files: Record<string, string> = {}) {
    this.files = new Map(Object.entries(files))
  }

  private step(change: () => void) {
    if (this.stepsLeft-- <= 0) throw new Error('stopped')
    change()
  }

  exists(name: string) {
    return this.files.has(name)
  }

  read(name: string) {
    const text = this.files.get(name)
    if (text === undefined || this.undecodable.has(text)) throw new Error(`cannot read ${name}`)
    return text
  }

  write(name: string, text: string) {
    for (const length of [0, text.length >> 1, text.length]) {
      this.step(() => this.files.set(name, text.slice(0, length)))
    }
  }

  move(from: string, to: string) {
    const text = this.files.get(from)
    if (text === undefined) throw new Error(`${from} does not exist`)
    this.step(() => this.files.delete(to))
    this.step(() => this.files.set(to, text).delete(from))
  }
}
