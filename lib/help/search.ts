import MiniSearch, { type SearchOptions } from 'minisearch'

import type { Article } from './articles'

/** "Écho" and "echo" are one word, and so are "Rückkopplung" and "Rueckkopplung". */
function fold(word: string): string {
  return word
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('ß', 'ss')
    .replaceAll('œ', 'oe')
    .replace(/([aou])e/g, '$1')
}

// In a question, the short words of any language say the least.
const LOOSELY: SearchOptions = {
  fuzzy: (word) => word.length > 4 && 0.2,
  prefix: (word) => word.length > 4,
  boostTerm: (word) => Math.min(word.length, 6) ** 2,
}
const MAX_RESULTS = 8

/** Returns a function that gives the articles for a query, best first. */
export function createHelpSearch(articles: Article[]): (query: string) => Article[] {
  const byId = new Map(articles.map((article) => [article.id, article]))
  const index = new MiniSearch<Article>({
    fields: ['title', 'keywords', 'lead', 'points', 'caution'],
    processTerm: fold,
    searchOptions: { boost: { title: 6, keywords: 3, lead: 1.5 }, prefix: true },
  })
  index.addAll(articles)

  return (query) => {
    const exact = index.search(query, { combineWith: 'AND' })
    // A whole question, or a slip of the thumb, still finds something.
    const hits = exact.length ? exact : index.search(query, LOOSELY)
    return hits.slice(0, MAX_RESULTS).flatMap((hit) => byId.get(hit.id) ?? [])
  }
}
