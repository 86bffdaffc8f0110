import { memoize } from 'es-toolkit/function';
import type { Store } from '../../stores/tables.ts';
import { type Cells, normalizeKeyword } from '../layouts/layout.ts';
import { RejectionError, type RejectionReason } from '../rejections.ts';
import type { Conventions } from '../schemas.ts';
import { parseDateTime, toInstant } from './dates.ts';
import { type Decimal, listCurrencySpellings, parseDecimal, scaleToInteger } from './numbers.ts';
import { type Table, type TableRow, unpackCells } from './table.ts';

const MAX_RECORD_ROW_COUNT = 500;
const BOOLEANS = {
  true: true,
  yes: true,
  y: true,
  1: true,
  active: true,
  false: false,
  no: false,
  n: false,
  0: false,
  inactive: false,
};
const getCurrencySpellings = memoize(listCurrencySpellings);

export interface CellSource {
  table: Table;
  conventions: Conventions;
  store: Store;
}

function collapseWhitespace(text: string): string {
  return text.replaceAll(/\s+/g, ' ');
}

export class CellReader implements Cells {
  private unpackedRows: string[][] | undefined;

  constructor(
    private readonly source: CellSource,
    private readonly rows: TableRow[],
  ) {}

  assertWellFormed(): void {
    for (const { defect, rowNumber } of this.rows) {
      if (defect) throw new RejectionError(defect, { row: rowNumber });
    }
    if (this.rows.length > MAX_RECORD_ROW_COUNT) {
      throw new RejectionError('too_many_lines', {
        row: this.rows[0]?.rowNumber,
        value: String(MAX_RECORD_ROW_COUNT),
      });
    }
    // Equal rows in one block are separate lines. After other records, they are a pasted copy.
    const repeatedRow = this.rows.find((row, position) =>
      this.rows.some(
        (other, otherPosition) =>
          other.index - otherPosition < row.index - position &&
          other.packedCells === row.packedCells,
      ),
    );
    if (repeatedRow) throw new RejectionError('duplicate', { row: repeatedRow.rowNumber });
  }

  splitRows(): CellReader[] {
    return this.rows.map((row) => new CellReader(this.source, [row]));
  }

  hasColumn(key: string): boolean {
    return this.source.table.columns.has(key);
  }

  getMultilineText(key: string): string | undefined {
    const values = this.listValues(key);
    const text = values.find(Boolean);
    if (text === undefined) return undefined;
    const conflictIndex = values.findIndex(
      (value) => value !== '' && collapseWhitespace(value) !== collapseWhitespace(text),
    );
    if (conflictIndex >= 0) throw this.createError('conflicting_value', key, conflictIndex);
    return text;
  }

  getText(key: string): string | undefined {
    const text = this.getMultilineText(key);
    return text && collapseWhitespace(text);
  }

  getIdentifier(key: string): string | undefined {
    const text = this.getText(key)?.replace(/^' ?/, '');
    if (text && /^\d([.,]\d+)?E\+\d+$/i.test(text)) throw this.createError('rounded_id', key);
    return text || undefined;
  }

  getAmount(key: string): number | undefined {
    const { currency, currencyExponent } = this.source.store;
    const decimal = this.getDecimal(key, 'invalid_amount');
    if (!decimal) return undefined;
    const spelling = decimal.currency?.replace('.', '');
    if (spelling && !getCurrencySpellings(currency).includes(spelling.toUpperCase())) {
      throw this.createError(
        /\p{Sc}|[A-Z]{3}/u.test(spelling) ? 'currency_mismatch' : 'invalid_amount',
        key,
      );
    }
    const amount = scaleToInteger(decimal, currencyExponent);
    if (amount === undefined) throw this.createError('too_many_decimals', key);
    return amount;
  }

  getCurrency(): string {
    const { currency } = this.source.store;
    const spelling = this.getText('currency')?.toUpperCase() ?? currency;
    if (!getCurrencySpellings(currency).includes(spelling))
      throw this.createError('currency_mismatch', 'currency');
    return currency;
  }

  getInteger(key: string): number | undefined {
    const decimal = this.getDecimal(key, 'invalid_integer');
    if (!decimal) return undefined;
    const integer = scaleToInteger(decimal, 0);
    if (integer === undefined || decimal.currency) throw this.createError('invalid_integer', key);
    return integer;
  }

  getInstant(key: string): string | undefined {
    const { conventions, store } = this.source;
    const dateTime = this.parseCell(
      key,
      'invalid_date',
      (text) =>
        parseDateTime(text, conventions.dateOrder ?? 'day_first') ??
        parseDateTime(text, conventions.dateOrder ?? 'month_first'),
    );
    return dateTime && toInstant(dateTime, store.timezone).toISOString();
  }

  getBoolean(key: string): boolean | undefined {
    return this.getChoice(key, BOOLEANS, 'invalid_boolean');
  }

  getChoice<Value>(
    key: string,
    choices: Record<string, Value>,
    reason: RejectionReason = 'unknown_status',
  ): Value | undefined {
    return this.parseCell(key, reason, (text) => {
      // A number keeps its sign: WooCommerce marks a draft with -1.
      const keyword = /\d/.test(text)
        ? String(Number(text.replace(/^'/, '')))
        : normalizeKeyword(text);
      return Object.hasOwn(choices, keyword) ? choices[keyword] : undefined;
    });
  }

  createError(reason: RejectionReason, key = '', rowIndex?: number): RejectionError {
    const { columns, layout } = this.source.table;
    const values = this.listValues(key);
    const index = rowIndex ?? Math.max(values.findIndex(Boolean), 0);
    const absentHeader = reason === 'required' ? layout.columns[key]?.headers[0] : undefined;
    return new RejectionError(reason, {
      row: this.rows[index]?.rowNumber,
      column: columns.get(key)?.header ?? absentHeader,
      value: values[index],
    });
  }

  private getDecimal(key: string, reason: RejectionReason): Decimal | undefined {
    const { decimalSeparator } = this.source.conventions;
    return this.parseCell(
      key,
      reason,
      (text) =>
        parseDecimal(text, decimalSeparator ?? 'point') ??
        parseDecimal(text, decimalSeparator ?? 'comma'),
    );
  }

  private parseCell<Value>(
    key: string,
    reason: RejectionReason,
    parseText: (text: string) => Value | undefined,
  ): Value | undefined {
    const text = this.getMultilineText(key);
    if (text === undefined) return undefined;
    const value = parseText(text);
    if (value === undefined) throw this.createError(reason, key);
    return value;
  }

  private listValues(key: string): string[] {
    const column = this.source.table.columns.get(key);
    if (!column) return [];
    this.unpackedRows ??= this.rows.map(unpackCells);
    return this.unpackedRows.map((cells) => cells[column.cellIndex] ?? '');
  }
}
