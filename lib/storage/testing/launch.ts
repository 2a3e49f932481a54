import { crashSafe } from '../crash-safe'
import type { MemoryDisk } from './memory-disk'

/** Starts the stores afresh on `disk`, as a launch of the app does. */
export function launch(disk: MemoryDisk) {
  let onAppState = () => {}
  jest.resetModules()
  jest.doMock('@/lib/storage/text-store', () => ({ textStore: crashSafe(disk) }))
  jest.doMock('expo-crypto', () => jest.requireActual('node:crypto'))
  jest.doMock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }))
  jest.doMock('react-native', () => ({
    AppState: { addEventListener: (_: string, listener: () => void) => (onAppState = listener) },
  }))
  return {
    ...jest.requireActual<typeof import('@/lib/settings')>('@/lib/settings'),
    ...jest.requireActual<typeof import('@/lib/presets')>('@/lib/presets'),
    ...jest.requireActual<typeof import('@/lib/presets/active')>('@/lib/presets/active'),
    ...jest.requireActual<typeof import('@/lib/storage/problems')>('@/lib/storage/problems'),
    goToBackground: () => onAppState(),
  }
}
