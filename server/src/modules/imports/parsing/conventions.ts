import { isDeepStrictEqual } from 'node:util';
import type { Column } from '../layouts/layout.ts';
import { type CellLocation, RejectionError } from '../rejections.ts';
import { type Conventions, dateOrderSchema, decimalSeparatorSchema } from '../schemas.ts';
import { parseDateTime } from './dates.ts';
import { parseDecimal } from './numbers.ts';
import { iterateRows } from './row-batches.ts';
import { type Table, unpackCells } from './table.ts';

/** Completes `requested` from the file's own values. A convention on which no value depends stays undefined. */
export async function resolveConventions(
  table: Table,
  requested: Conventions,
): Promise<Conventions> {
  return {
    dateOrder:
      requested.dateOrder ??
      (await inferConvention(table, 'date', dateOrderSchema.options, parseDateTime)),
    decimalSeparator:
      requested.decimalSeparator ??
      (await inferConvention(table, 'number', decimalSeparatorSchema.options, parseDecimal)),
  };
}

/**
 * A value that is valid under one convention only, such as 31/01/2025 or 12,50, proves it. Throws
 * if a value has two readings and the file does not prove exactly one convention.
 */
async function inferConvention<Convention>(
  table: Table,
  type: NonNullable<Column['type']>,
  conventions: Convention[],
  parseValue: (text: string, convention: Convention) => unknown,
): Promise<Convention | undefined> {
  const columns = [...table.columns.values()].filter((column) => column.type === type);
  const provenConventions = new Set<Convention | undefined>();
  let ambiguousCell: CellLocation | undefined;

  for await (const row of iterateRows(table)) {
    if (row.defect) continue;
    const cells = unpackCells(row);
    for (const { cellIndex, header } of columns) {
      const value = cells[cellIndex];
      if (!value) continue;
      const [first, second] = conventions.map((convention) => parseValue(value, convention));
      if (!first !== !second) provenConventions.add(conventions[first ? 0 : 1]);
      else if (!ambiguousCell && !isDeepStrictEqual(first, second)) {
        ambiguousCell = { row: row.rowNumber, column: header, value };
      }
    }
  }
  if (provenConventions.size === 1) return [...provenConventions][0];
  if (ambiguousCell) throw new RejectionError(`ambiguous_${type}`, ambiguousCell);
  return undefined;
}
