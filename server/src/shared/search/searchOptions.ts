import { listIndexTerms, listQueryTerms } from './searchTerms.ts';

const MIN_PREFIX_LENGTH = 3;
const MIN_FUZZY_LENGTH = 5;
const MAX_EDITS_PER_CHARACTER = 0.2;

export interface SearchDocument {
  id: string;
  title: string;
  keywords: string;
  body: string;
}

/** For `new MiniSearch<SearchDocument>(SEARCH_OPTIONS)`, in Learn and in the assistant. */
export const SEARCH_OPTIONS = {
  fields: ['title', 'keywords', 'body'],
  tokenize: listIndexTerms,
  searchOptions: {
    tokenize: listQueryTerms,
    boost: { title: 2, keywords: 2 },
    prefix: (term: string, index: number, terms: string[]): boolean =>
      index === terms.length - 1 && term.length >= MIN_PREFIX_LENGTH,
    fuzzy: (term: string): number | false =>
      term.length >= MIN_FUZZY_LENGTH && MAX_EDITS_PER_CHARACTER,
  },
};
