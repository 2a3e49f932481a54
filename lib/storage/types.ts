/** Named texts that outlive the app. Every call is synchronous and throws when it fails. */
export interface TextStore {
  read(name: string): string | null
  /** All or nothing: if it stops halfway, `read` still gives the text from before. */
  write(name: string, text: string): void
  /** `to` must be free. Works on a text that `read` throws on. */
  rename(from: string, to: string): void
  has(name: string): boolean
  /** Reports writes by another running copy of the app, where there can be one. */
  watch?(name: string, listener: () => void): void
}
