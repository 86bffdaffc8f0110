import Papa from 'papaparse';
import { formatLocalDateTime } from '../../calendar/local-time.ts';
import type { Store } from '../stores/tables.ts';

/** Without it, Excel reads a UTF-8 file in the system's legacy encoding. */
export const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's default pattern misses a formula with a line break, and one after leading spaces.
const FORMULA_PATTERN = /^([\t\r\n]|\s*[=+\-@＝＋－＠])/;

export type Cell = string | number | Date | { minorUnits: number } | null;

/** Places the decimal point in the digits of a non-negative amount, without floating point. */
function formatDecimal(minorUnits: number, exponent: number): string {
  const digits = String(minorUnits).padStart(exponent + 1, '0');
  return exponent === 0 ? digits : `${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`;
}

function formatCell(cell: Cell, store: Store): string | number | null {
  if (cell === null || typeof cell !== 'object') return cell;
  if (cell instanceof Date) return formatLocalDateTime(cell, store.timezone);
  return formatDecimal(cell.minorUnits, store.currencyExponent);
}

export function formatCsvLines(rows: Cell[][], store: Store): string {
  const formattedRows = rows.map((cells) => cells.map((cell) => formatCell(cell, store)));
  return `${Papa.unparse(formattedRows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
