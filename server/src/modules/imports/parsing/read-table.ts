import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { RejectionError } from '../rejections.ts';
import type { EntityType } from '../schemas.ts';
import { findHeaderRow } from './find-header.ts';
import { matchLayout } from './match-layout.ts';
import { packCells, type Table, type TableRow } from './table.ts';
import { iterateTextChunks, readFirstChunk } from './text-chunks.ts';

export const MAX_ROW_COUNT = 200_000;
/** Bounds the text that the parser rescans for each chunk after an unclosed quote. */
const MAX_CHUNKS_PER_ROW = 32;

/** Throws `RejectionError` if the file as a whole is unreadable. */
export async function readTable(filePath: string, entityType: EntityType): Promise<Table> {
  const leadingText = await readFirstChunk(filePath);
  const headerRow = findHeaderRow(leadingText);
  if (!headerRow || isBlank(leadingText)) throw new RejectionError('empty_file');
  const table: Table = { ...matchLayout(headerRow.headers, entityType), rows: [] };

  await parseRows(filePath, headerRow.delimiter, (fields, rowNumber) => {
    if (rowNumber <= headerRow.rowNumber || fields.every(isBlank)) return;
    const index = table.rows.length;
    if (index === MAX_ROW_COUNT)
      throw new RejectionError('too_many_rows', { value: String(MAX_ROW_COUNT) });
    const defect = findDefect(fields, headerRow.headers);
    table.rows.push({ rowNumber, index, packedCells: packCells(table.columns, fields), defect });
  });
  return table;
}

async function parseRows(
  filePath: string,
  delimiter: string,
  onRow: (fields: string[], rowNumber: number) => void,
): Promise<void> {
  const input = Readable.from(iterateTextChunks(filePath));
  let rowCount = 0;
  let pendingChunkCount = 0;

  function handleChunk({ data, errors }: Papa.ParseResult<string[]>): void {
    pendingChunkCount = data.length === 0 ? pendingChunkCount + 1 : 0;
    // An error in the chunk's incomplete last row is not final: the next chunk repeats that row.
    const error = errors.find(({ row = 0 }) => row < data.length);
    if (error || pendingChunkCount > MAX_CHUNKS_PER_ROW) {
      throw new RejectionError('malformed_quotes', { row: rowCount + (error?.row ?? 0) + 1 });
    }
    for (const fields of data) onRow(fields, ++rowCount);
  }

  // Papa Parse passes an exception from `chunk` to `error`.
  await new Promise((resolve, reject) => {
    Papa.parse<string[]>(input, {
      delimiter,
      newline: '\n',
      chunk: handleChunk,
      complete: resolve,
      error: reject,
    });
  }).finally(() => input.destroy());
}

function isBlank(field: string): boolean {
  return field.trim() === '';
}

function findDefect(fields: string[], headers: string[]): TableRow['defect'] {
  // A surplus field is a defect even if it is empty: an unquoted delimiter has shifted the others.
  const namedCount = headers.findLastIndex(Boolean) + 1;
  if (
    fields.length < namedCount ||
    fields.length > headers.length ||
    !fields.slice(namedCount).every(isBlank)
  ) {
    return 'column_count';
  }
  const isSummary =
    /^\s*(grand )?totals?:?\s*$/i.test(fields[0] ?? '') &&
    !fields.slice(1).some((field) => /\p{L}/u.test(field));
  return isSummary ? 'summary_row' : undefined;
}
