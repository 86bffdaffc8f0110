import { setImmediate } from 'node:timers/promises';
import { type Table, type TableRow, unpackCells } from './table.ts';

const BATCH_RECORD_COUNT = 500;
const BATCH_ROW_COUNT = 2000;

/** Yields to the event loop at intervals, so that other requests are served meanwhile. */
export async function* iterateRows({ rows }: Table): AsyncGenerator<TableRow> {
  for (const row of rows) {
    if (row.index % BATCH_RECORD_COUNT === 0) await setImmediate();
    yield row;
  }
}

/** Yields batches in which each element holds the rows of one record. */
export async function* iterateRecordBatches(table: Table): AsyncGenerator<TableRow[][]> {
  let batch: TableRow[][] = [];
  let rowCount = 0;
  for (const rowGroup of await groupRows(table)) {
    batch.push(rowGroup);
    rowCount += rowGroup.length;
    if (batch.length < BATCH_RECORD_COUNT && rowCount < BATCH_ROW_COUNT) continue;
    yield batch;
    batch = [];
    rowCount = 0;
  }
  if (batch.length > 0) yield batch;
}

async function groupRows(table: Table): Promise<TableRow[][]> {
  const groupColumn = table.columns.get(table.layout.groupKey ?? '');
  if (!groupColumn) return table.rows.map((row) => [row]);

  const rowGroups = new Map<string | number, TableRow[]>();
  for await (const row of iterateRows(table)) {
    const groupValue = unpackCells(row)[groupColumn.cellIndex] || row.index;
    const rowGroup = rowGroups.get(groupValue);
    if (rowGroup) rowGroup.push(row);
    else rowGroups.set(groupValue, [row]);
  }
  return [...rowGroups.values()];
}
