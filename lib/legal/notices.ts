import notices from '@/third-party-notices.json'

export interface Notice {
  work: string
  licence: string
  text: string
}

/** Licence files are wrapped for a terminal. This joins each paragraph, so that it fits a phone. */
function unwrap(text: string): string {
  return text.replace(/^[ \t]+|[ \t]+$/gm, '').replace(/([^\n=-])\n(?![\n=*-]|Copyright)/g, '$1 ')
}

/** Every third-party work that ships, in the file's order. */
export function listNotices(): Notice[] {
  return notices.flatMap(({ works, licence, text }) => {
    const unwrapped = unwrap(text)
    return works.map((work) => ({ work, licence, text: unwrapped }))
  })
}
