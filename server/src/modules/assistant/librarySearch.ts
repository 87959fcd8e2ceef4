import MiniSearch, { type SearchResult } from 'minisearch';

import type { Country, Language } from '../../shared/profile.ts';
import { SEARCH_OPTIONS, type SearchDocument } from '../../shared/search/searchOptions.ts';
import { listIndexTerms, listQueryTerms } from '../../shared/search/searchTerms.ts';
import type { PublishedArticle } from '../content/articles.ts';
import { splitPassages, type Passage } from './passages.ts';

const MAX_MATCH_COUNT = 3;
/** Bounds the fuzzy search of a very long message. */
const MAX_QUERY_TERM_COUNT = 40;
/** An article that scores less than this share of the best one is left out. */
const MIN_RELATIVE_SCORE = 0.15;
const MIN_MATCHED_SHARE = 1 / 3;
const SUFFICIENT_TERM_COUNT = 2;
/** Terms that any complaint may hold: "my knee hurts" is not about period pain. */
const GENERIC_TERMS = new Set(
  listQueryTerms(`douleur soigner traitement soulager eviter signe prix choisir normal maladie
    treat treatment cure disease make use take time good bad give prendre donner mettre aller temps jour semaine mois ans
    day week month year old hier soir yesterday feel stop think put come last`),
);

const GENERIC_TERM_WEIGHT = 0.5;

export interface LibraryMatch {
  id: string;
  title: string;
  passage: Passage;
}

export type LibrarySearch = (
  question: string,
  reader: { language: Language; country: Country },
) => LibraryMatch[];

function isGenericTerm(term: string): boolean {
  return GENERIC_TERMS.has(term) || /^\d+$/.test(term);
}

function createIndex(documents: SearchDocument[]): MiniSearch<SearchDocument> {
  const index = new MiniSearch<SearchDocument>(SEARCH_OPTIONS);
  index.addAll(documents);
  return index;
}

function searchTerms(index: MiniSearch<SearchDocument>, terms: string[]): SearchResult[] {
  // Unlike a search box, a sent question has no half-typed last word.
  const options = { prefix: false, fuzzy: false };
  const isIndexed = (term: string): boolean =>
    index.search(term, { ...options, tokenize: () => [term] }).length > 0;
  return index.search(terms.join(' '), {
    ...options,
    tokenize: () => terms,
    boostTerm: (term) => (isGenericTerm(term) ? GENERIC_TERM_WEIGHT : 1),
    // A word that the library uses is not a typo for another.
    fuzzy: (term) => !isIndexed(term) && SEARCH_OPTIONS.searchOptions.fuzzy(term),
  });
}

/** A shared word is not an answer: the article must be about a term, and hold enough of the others. */
function isRelevant(result: SearchResult, queryTerms: string[]): boolean {
  const isSubject = Object.entries(result.match).some(
    ([term, fields]) => !isGenericTerm(term) && fields.some((field) => field !== 'body'),
  );
  const specificTerms = queryTerms.filter((term) => !isGenericTerm(term));
  if (!isSubject) {
    return queryTerms.every((term) => result.terms.includes(term));
  }
  return (
    result.queryTerms.length >=
    Math.min(specificTerms.length * MIN_MATCHED_SHARE, SUFFICIENT_TERM_COUNT)
  );
}

/** Returns the section that fits what the question adds to the title, or else the introduction. */
function selectPassage(article: PublishedArticle, queryTerms: string[]): Passage {
  const passages = splitPassages(article.body);
  const index = createIndex(
    passages.map(({ heading, text }, passageIndex) => ({
      id: String(passageIndex),
      title: heading,
      keywords: '',
      body: text,
    })),
  );
  const titleTerms = listIndexTerms(article.title);
  const [best] = searchTerms(
    index,
    queryTerms.filter((term) => !titleTerms.includes(term)),
  );
  const passage = passages[Number(best?.id ?? 0)];
  return { heading: passage?.heading || article.title, text: passage?.text ?? '' };
}

function createArticleIndex(
  articles: PublishedArticle[],
  language: Language,
): MiniSearch<SearchDocument> {
  return createIndex(
    articles
      .filter((article) => article.language === language)
      .map((article) => ({ ...article, keywords: article.keywords.join(', ') })),
  );
}

export function createLibrarySearch(articles: PublishedArticle[]): LibrarySearch {
  const indexes = {
    fr: createArticleIndex(articles, 'fr'),
    en: createArticleIndex(articles, 'en'),
  };

  return (question, { language, country }) => {
    const readableArticles = new Map(
      articles
        .filter(
          (article) => article.language === language && ['all', country].includes(article.country),
        )
        .map((article) => [article.id, article]),
    );
    const queryTerms = listQueryTerms(question).slice(0, MAX_QUERY_TERM_COUNT);
    const results = searchTerms(indexes[language], queryTerms)
      .filter((result) => readableArticles.has(result.id))
      .slice(0, MAX_MATCH_COUNT);
    if (!results.some((result) => isRelevant(result, queryTerms))) {
      return [];
    }
    const minScore = Math.max(...results.map((result) => result.score)) * MIN_RELATIVE_SCORE;
    return results
      .filter((result) => result.score >= minScore)
      .flatMap((result) => readableArticles.get(result.id) ?? [])
      .map((article) => ({
        id: article.id,
        title: article.title,
        passage: selectPassage(article, queryTerms),
      }));
  };
}
