import type { Column, Layout } from '../layouts/layout.ts';

/** A column of the layout that the file has. */
export interface TableColumn extends Pick<Column, 'type'> {
  /** As the file spells it. */
  header: string;
  /** The index among the fields of a CSV row. */
  fieldIndex: number;
  /** The index in the result of `unpackCells`. */
  cellIndex: number;
}

export interface TableRow {
  /** 1-based, counting the header and empty rows. */
  rowNumber: number;
  /** The index in `Table.rows`. */
  index: number;
  /** One JSON string, which takes a fraction of the memory of an array of strings. */
  packedCells: string;
  defect: 'column_count' | 'summary_row' | undefined;
}

export interface Table {
  layout: Layout;
  /** By the layout's column key. */
  columns: Map<string, TableColumn>;
  ignoredColumns: string[];
  rows: TableRow[];
}

export function packCells(columns: Table['columns'], fields: string[]): string {
  return JSON.stringify(
    [...columns.values()].map(({ fieldIndex }) => fields[fieldIndex]?.trim().normalize() ?? ''),
  );
}

export function unpackCells({ packedCells }: TableRow): string[] {
  return JSON.parse(packedCells) as string[];
}
