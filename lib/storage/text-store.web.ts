import type { TextStore } from './types'

// Other sites' pages can share this origin, as on localhost.
function keyOf(name: string): string {
  return `feedback-suppression-audio/${name}`
}

export const textStore: TextStore = {
  has: (name) => localStorage.getItem(keyOf(name)) !== null,
  read: (name) => localStorage.getItem(keyOf(name)),
  write: (name, text) => localStorage.setItem(keyOf(name), text),
  rename(from, to) {
    localStorage.setItem(keyOf(to), localStorage.getItem(keyOf(from)) ?? '')
    localStorage.removeItem(keyOf(from))
  },
  watch(name, listener) {
    window.addEventListener('storage', (event) => {
      // The key is null when the site's data is cleared.
      if (event.key === null || event.key === keyOf(name)) listener()
    })
  },
}
