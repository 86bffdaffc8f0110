import { deburr } from 'es-toolkit/string';

/** Keeps a B-tree entry and a cursor within their size limits. */
const MAX_SORT_NAME_LENGTH = 200;

export interface SearchColumnValues {
  sortName: string;
  searchText: string;
}

/** Returns lowercase words without accents or apostrophes. "%" and "_" count as letters. */
export function splitWords(text: string): string[] {
  const foldedText = deburr(text.normalize('NFKC').toLowerCase()).replaceAll(/['’]/g, '');
  return foldedText.replaceAll('ς', 'σ').match(/[\p{L}\p{M}\p{N}%_]+/gu) ?? [];
}

/** `searchText` has a space before every word, so that LIKE can match the start of one. */
export function deriveSearchColumns(
  name: string,
  otherFields: (string | null | undefined)[],
): SearchColumnValues {
  const words = new Set(splitWords([name, ...otherFields].join(' ')));
  return {
    sortName: splitWords(name).join(' ').slice(0, MAX_SORT_NAME_LENGTH).toWellFormed(),
    searchText: ['', ...words].join(' '),
  };
}
