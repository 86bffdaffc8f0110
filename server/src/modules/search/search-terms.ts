import { parseDigits } from 'libphonenumber-js';
import { splitWords } from './search-text.ts';

const PHONE_QUERY_PATTERN = /^[^\p{L}%_]+$/u;
const INTERNATIONAL_PREFIX_PATTERN = /^00(?=\d{5})/;
const MIN_PHONE_DIGIT_COUNT = 3;
const TRIGRAM_LENGTH = 3;

export interface SearchTerms {
  /** Compared with `sortName`. */
  namePrefix: string;
  /** Compared with an e-mail address or a SKU, in which punctuation is significant. */
  keyPrefix: string;
  /** A LIKE pattern for `searchText` per word, longest first. Empty if the query has no words. */
  wordPatterns: string[];
}

export function parseSearchTerms(query: string): SearchTerms {
  const words = splitWords(query);
  return {
    namePrefix: words.join(' '),
    keyPrefix: query.toLowerCase(),
    wordPatterns: words.toSorted((left, right) => right.length - left.length).map(toWordPattern),
  };
}

/** Like `parseSearchTerms`, but a query such as "(503) 555-01" is one word: its digits. */
export function parseContactSearchTerms(query: string): SearchTerms {
  const terms = parseSearchTerms(query);
  const digits = parseDigits(query).replace(INTERNATIONAL_PREFIX_PATTERN, '');
  const isPhoneNumber = PHONE_QUERY_PATTERN.test(query) && digits.length >= MIN_PHONE_DIGIT_COUNT;
  return isPhoneNumber ? { ...terms, wordPatterns: [toWordPattern(digits)] } : terms;
}

/** One or two letters occur inside most records, so they match only the start of a word. */
function toWordPattern(word: string): string {
  return word.length < TRIGRAM_LENGTH ? `% ${word}%` : `%${word}%`;
}
