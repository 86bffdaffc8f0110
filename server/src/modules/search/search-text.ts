import { deburr } from 'es-toolkit/string';

/** Keeps a B-tree entry and a cursor within their size limits. */
const MAX_SORT_NAME_LENGTH = 200;

/**
 * "%" and "_" are spelled in capitals, which folded text never has otherwise. They then match only
 * themselves, are no LIKE wildcards, and have trigrams.
 */
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  '%': 'PCT',
  _: 'UDS',
  "'": '',
  '’': '',
  ς: 'σ',
};

/** `deburr` removes combining accents, but decomposes only Latin letters. */
const DECOMPOSED_SCRIPT_PATTERN = /[\p{sc=Arabic}\p{sc=Greek}]+/gu;

/** Arabic vowel signs, decomposed hamza and madda, and tatweel, which users usually omit. */
const ARABIC_DIACRITIC_PATTERN = /[\u064b-\u065f\u0640]/gu;

/** These scripts have no spaces between words, so each of their characters counts as one. */
const UNSPACED_CHARACTER_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/gu;

export interface SearchColumnValues {
  sortName: string;
  searchText: string;
}

/** Returns the words of `text`, folded so that case, accents and punctuation do not matter. */
export function splitWords(text: string): string[] {
  const decomposedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll(DECOMPOSED_SCRIPT_PATTERN, (letters) => letters.normalize('NFD'));
  const foldedText = deburr(decomposedText)
    .replaceAll(ARABIC_DIACRITIC_PATTERN, '')
    .replaceAll(/./gu, (character) => CHARACTER_REPLACEMENTS[character] ?? character)
    .replaceAll(UNSPACED_CHARACTER_PATTERN, ' $& ');
  return foldedText.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
}

/** `searchText` has a space before every word, so that LIKE can match the start of one. */
export function deriveSearchColumns(
  name: string,
  otherFields: (string | null | undefined)[],
): SearchColumnValues {
  const nameWords = splitWords(name);
  const words = new Set([...nameWords, ...splitWords(otherFields.join(' '))]);
  return {
    sortName: nameWords.join(' ').slice(0, MAX_SORT_NAME_LENGTH).toWellFormed(),
    searchText: ['', ...words].join(' '),
  };
}
