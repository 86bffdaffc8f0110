import { and, type Column, eq, gte, lt, type SQL, sql } from 'drizzle-orm';
import { type DateRange, toInstantRange } from '../../calendar/periods.ts';
import type { StoreContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { Keyset } from '../../http/pagination.ts';
import type { Store } from '../stores/tables.ts';
import { BYTE_ORDER_MARK, type Cell, formatCsvLines } from './csv-format.ts';

export const EXPORT_BATCH_SIZE = 500;

interface ExportDefinition<Row> {
  /** The columns of the index that filters and sorts the rows. */
  index: Record<'storeId' | 'instant' | 'id', Column>;
  selectRows: (database: Database, keyset: Keyset) => Promise<Row[]>;
  /** Keyed by header, in the order of the file. */
  columns: Record<string, (row: Row, store: Store) => Cell>;
}

/** Yields a CSV file in chunks, oldest record first. */
export type CsvExport = (context: StoreContext, range: DateRange) => AsyncGenerator<string>;

export function defineExport<Row extends { instant: Date; id: string }>({
  index: { storeId, instant, id },
  selectRows,
  columns,
}: ExportDefinition<Row>): CsvExport {
  const cellGetters = Object.values(columns);

  return async function* generateCsv({ database, store }, range) {
    const { start, end } = toInstantRange(range, store.timezone);
    yield BYTE_ORDER_MARK + formatCsvLines([Object.keys(columns)], store);

    let lowerBound: SQL = gte(instant, start);
    for (;;) {
      const rows = await selectRows(database, {
        condition: and(eq(storeId, store.id), lowerBound, lt(instant, end)),
        orderBy: [sql`${instant}, ${id}`],
        limit: EXPORT_BATCH_SIZE,
      });
      const lastRow = rows.at(-1);
      if (!lastRow) return;

      const cells = rows.map((row) => cellGetters.map((getCell) => getCell(row, store)));
      yield formatCsvLines(cells, store);
      lowerBound = sql`(${instant}, ${id}) > (${lastRow.instant}, ${lastRow.id})`;
    }
  };
}
