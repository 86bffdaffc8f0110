import { maxBy } from 'es-toolkit/array';
import Papa from 'papaparse';
import { LAYOUTS } from '../layouts/all-layouts.ts';
import { normalizeKeyword } from '../layouts/layout.ts';

const MAX_SEARCHED_ROW_COUNT = 30;
const DELIMITERS = [',', ';', '\t', '|'];
const KNOWN_HEADERS = new Set(LAYOUTS.flatMap(({ keysByHeader }) => [...keysByHeader.keys()]));

export interface HeaderRow {
  delimiter: string;
  rowNumber: number;
  headers: string[];
}

/**
 * Returns the row and the delimiter that give the most known column names. Of equal candidates, the
 * one whose column count the most rows share wins, and then the first.
 */
export function findHeaderRow(leadingText: string): HeaderRow | undefined {
  const candidates = listDelimiters(leadingText).flatMap((delimiter) => {
    const options = { delimiter, newline: '\n', preview: MAX_SEARCHED_ROW_COUNT } as const;
    const rows = Papa.parse<string[]>(leadingText, options).data;
    return rows.map((fields, index) => {
      const knownCount = fields.filter((field) =>
        KNOWN_HEADERS.has(normalizeKeyword(field)),
      ).length;
      const sameLengthCount = rows.filter(({ length }) => length === fields.length).length;
      return {
        delimiter,
        rowNumber: index + 1,
        headers: fields.map((field) => field.trim()),
        score: knownCount + sameLengthCount / (MAX_SEARCHED_ROW_COUNT + 1),
      };
    });
  });
  return maxBy(candidates, ({ score }) => score);
}

/** A quote after a space opens a quoted field only if that space is part of the delimiter. */
function listDelimiters(text: string): string[] {
  return DELIMITERS.flatMap((delimiter) => {
    const hasSpacedQuotes = text.includes(`${delimiter} "`) && !text.includes(`${delimiter}"`);
    return hasSpacedQuotes ? [`${delimiter} `, delimiter] : [delimiter];
  });
}
