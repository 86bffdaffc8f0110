import type { RejectionError, RejectionReason } from '../rejections.ts';
import type { EntityType, LayoutName } from '../schemas.ts';

export interface Column {
  /** The documented header, then the other accepted ones. */
  headers: [string, ...string[]];
  /** Makes the column's values count when the date order or the decimal separator is inferred. */
  type?: 'date' | 'number';
  /** The value in the template. */
  example?: string;
}

/**
 * The cells of one record, which may span several rows. A getter returns undefined for a blank cell
 * or an absent column. It throws `RejectionError` for an invalid value, or if two rows disagree.
 */
export interface Cells<Key extends string = string> {
  hasColumn: (key: Key) => boolean;
  /** Collapses whitespace. */
  getText: (key: Key) => string | undefined;
  getMultilineText: (key: Key) => string | undefined;
  /** For ids, SKUs, postcodes and phone numbers. Removes a spreadsheet's leading apostrophe. */
  getIdentifier: (key: Key) => string | undefined;
  /** Returns minor units. */
  getAmount: (key: Key) => number | undefined;
  /** Returns the cell with the key `currency`, by default the store's currency. */
  getCurrency: () => string;
  getInteger: (key: Key) => number | undefined;
  /** Returns ISO 8601 UTC. */
  getInstant: (key: Key) => string | undefined;
  getBoolean: (key: Key) => boolean | undefined;
  /** The keys of `choices` are results of `normalizeKeyword`. */
  getChoice: <Value>(key: Key, choices: Record<string, Value>) => Value | undefined;
  splitRows: () => Cells<Key>[];
  createError: (reason: RejectionReason, key?: Key) => RejectionError;
}

/** The input of the entity type's zod schema, which reports an undefined required field. */
export type RecordInput = Record<string, unknown>;

interface LayoutDefinition<Key extends string> {
  name: LayoutName;
  entityType: EntityType;
  /** A column has the key of the record field that it fills, by which errors find their column. */
  columns: Record<Key, Column>;
  /** The file must have at least one column of each element. */
  requiredKeys: NoInfer<Key>[][];
  /** Rows with the same value in this column form one record. */
  groupKey?: NoInfer<Key>;
  /** The reader is called in file order, and returns null for a row that is no record. */
  createReader: () => (cells: Cells<NoInfer<Key>>) => RecordInput | null;
}

export interface Layout extends LayoutDefinition<string> {
  /** By normalized header. */
  keysByHeader: Map<string, string>;
}

/** Ignores case, spacing and punctuation. It keeps `%`, because "Tax %" is not an amount. */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll(/[^\p{L}\p{N}%]/gu, '');
}

export function defineLayout<Key extends string>(definition: LayoutDefinition<Key>): Layout {
  const entries = Object.entries<Column>(definition.columns).flatMap(([key, { headers }]) =>
    headers.map((header) => [normalizeKeyword(header), key] as const),
  );
  return { ...definition, keysByHeader: new Map(entries) };
}

/** Joins the parts that have a value. Returns undefined if none has. */
export function joinParts(separator: string, parts: (string | undefined)[]): string | undefined {
  return parts.filter(Boolean).join(separator) || undefined;
}
