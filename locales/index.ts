import de from './de'
import en from './en'
import es from './es'
import fr from './fr'
import pt from './pt'

export type Strings = typeof en

/** English defines the keys; a language that lacks one does not compile. */
export const resources = { en, fr, es, pt, de } satisfies Record<string, Strings>
