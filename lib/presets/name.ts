import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme'

/** In characters as people count them: a flag or a family emoji is one. */
export const MAX_NAME_LENGTH = 40

export type NameProblem = 'nameEmpty' | 'nameTooLong' | 'nameTaken'

/** Soft hyphens, zero-width and direction marks, and emoji style selectors. */
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]|\ufe0e|\ufe0f/g

/** The name as it is stored: one trimmed line, with single spaces and no control characters. */
export function cleanName(typed: string): string {
  return typed
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC')
}

/** Equal for names that differ only in case, spacing, Unicode form or the keyboard's apostrophe. */
function nameKey(name: string): string {
  const visible = name.replace(INVISIBLE, '').normalize('NFKC').replace(/[‘’]/g, "'")
  // Through upper case, so that "Straße" meets "STRASSE".
  return cleanName(visible.toLowerCase().toUpperCase())
}

export function checkName(typed: string, otherNames: string[]): NameProblem | null {
  const key = nameKey(typed)
  if (key === '') return 'nameEmpty'
  if (countGraphemes(cleanName(typed)) > MAX_NAME_LENGTH) return 'nameTooLong'
  return otherNames.some((name) => nameKey(name) === key) ? 'nameTaken' : null
}

export function shortenName(name: string, length = MAX_NAME_LENGTH): string {
  return [...splitGraphemes(name)].slice(0, length).join('').trimEnd()
}

/** "Hall" gives "Hall (2)", or the next number that is free, shortened to fit. */
export function nameForCopy(name: string, takenNames: string[]): string {
  const taken = new Set(takenNames.map(nameKey))
  const stem = name.replace(/ \(\d{1,3}\)$/, '')
  for (let count = 2; ; count++) {
    const suffix = ` (${count})`
    const copy = shortenName(stem, MAX_NAME_LENGTH - suffix.length) + suffix
    if (!taken.has(nameKey(copy))) return copy
  }
}
