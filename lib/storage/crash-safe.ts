import type { TextStore } from './types'

/** Plain files, on which any call can stop halfway. */
export interface Disk {
  exists(name: string): boolean
  read(name: string): string
  write(name: string, text: string): void
  /** Deletes `to`, then renames: two steps on both phones. */
  move(from: string, to: string): void
}

/**
 * Makes writes all or nothing. The text is written to `.part`, renamed to `.tmp` once it is whole,
 * and then takes the real file's place. While the real file is missing, `.tmp` stands in for it.
 */
export function crashSafe(disk: Disk): TextStore {
  function locate(name: string): string | undefined {
    return [name, `${name}.tmp`].find((file) => disk.exists(file))
  }

  return {
    has: (name) => locate(name) !== undefined,
    read(name) {
      const file = locate(name)
      return file ? disk.read(file) : null
    },
    write(name, text) {
      const [part, temp] = [`${name}.part`, `${name}.tmp`]
      if (locate(name) === temp) disk.move(temp, name)
      disk.write(part, text)
      disk.move(part, temp)
      disk.move(temp, name)
    },
    rename: (from, to) => disk.move(locate(from) ?? from, to),
  }
}
