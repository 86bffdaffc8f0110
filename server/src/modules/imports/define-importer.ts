import type { z } from 'zod';
import { toLocalDate } from '../../calendar/dates.ts';
import type { UpsertBatch } from '../external-records/deliveries.ts';
import type { ExternalSync } from '../external-records/external-sync.ts';
import type { Store } from '../stores/tables.ts';
import {
  addRejections,
  countRecords,
  createEmptyReport,
  extendDateRange,
} from './import-report.ts';
import { CellReader, type CellSource } from './parsing/cell-reader.ts';
import { iterateRecordBatches } from './parsing/row-batches.ts';
import { convertSchemaError, convertUpsertError } from './record-errors.ts';
import { type Rejection, RejectionError, type RejectionReason } from './rejections.ts';
import type { ImportReport } from './schemas.ts';

interface ImporterDefinition<ImportRecord> {
  schema: z.ZodType<ImportRecord>;
  upsertBatch: UpsertBatch<ImportRecord>;
  /** Returns, by column key, the values that must be unique in one file. */
  getUniqueValues: (
    record: ImportRecord,
    store: Store,
  ) => Record<string, string | null | undefined>;
  duplicateReason?: RejectionReason;
  getAmount?: (record: ImportRecord) => number;
  getInstant?: (record: ImportRecord) => Date;
}

interface Entry<ImportRecord> {
  cells: CellReader;
  record: ImportRecord;
}

/** Keeps no state between calls, so it can run again after a deadlock. */
export type Importer = (
  sync: ExternalSync,
  source: CellSource,
  onProgress: (report: ImportReport) => Promise<void>,
) => Promise<ImportReport>;

export function defineImporter<ImportRecord>(
  definition: ImporterDefinition<ImportRecord>,
): Importer {
  return async (sync, source, onProgress) => {
    const { layout, ignoredColumns, rows } = source.table;
    const report = { ...createEmptyReport(), layout: layout.name, ignoredColumns };
    const readRecord = createRecordReader(definition, source);
    let processedRowCount = 0;

    for await (const rowGroups of iterateRecordBatches(source.table)) {
      const readers = rowGroups.map((rowGroup) => new CellReader(source, rowGroup));
      const { entries, rejections } = readEntries(readers, readRecord);
      sync.rejectedCount += rejections.length;
      addRejections(report, rejections);
      report.skippedRowCount += readers.length - entries.length - rejections.length;
      if (entries.length > 0) await writeEntries(definition, sync, entries, report);

      processedRowCount += rowGroups.flat().length;
      report.progress = processedRowCount / rows.length;
      await onProgress(report);
    }
    if (countRecords(report) === 0) throw new RejectionError('empty_file');
    return report;
  };
}

/** The returned function gives null for a row that is no record, and throws `RejectionError`. */
function createRecordReader<ImportRecord>(
  { schema, getUniqueValues, duplicateReason = 'duplicate' }: ImporterDefinition<ImportRecord>,
  { table, store }: CellSource,
): (cells: CellReader) => ImportRecord | null {
  const readInput = table.layout.createReader();
  const seenValues = new Set<string>();

  return (cells) => {
    cells.assertWellFormed();
    const input = readInput(cells);
    if (input === null) return null;
    const result = schema.safeParse(input);
    if (!result.success) throw convertSchemaError(cells, result.error);

    for (const [key, value] of Object.entries(getUniqueValues(result.data, store))) {
      if (!value) continue;
      if (seenValues.has(`${key}:${value}`)) throw cells.createError(duplicateReason, key);
      seenValues.add(`${key}:${value}`);
    }
    return result.data;
  };
}

function readEntries<ImportRecord>(
  readers: CellReader[],
  readRecord: (cells: CellReader) => ImportRecord | null,
): { entries: Entry<ImportRecord>[]; rejections: Rejection[] } {
  const entries: Entry<ImportRecord>[] = [];
  const rejections: Rejection[] = [];
  for (const cells of readers) {
    try {
      const record = readRecord(cells);
      if (record !== null) entries.push({ cells, record });
    } catch (error) {
      if (!(error instanceof RejectionError)) throw error;
      rejections.push(error.rejection);
    }
  }
  return { entries, rejections };
}

async function writeEntries<ImportRecord>(
  { upsertBatch, getAmount, getInstant }: ImporterDefinition<ImportRecord>,
  sync: ExternalSync,
  entries: Entry<ImportRecord>[],
  report: ImportReport,
): Promise<void> {
  const { timezone } = sync.transaction.store;
  const results = await upsertBatch(
    sync,
    entries.map(({ record }) => record),
  );
  for (const [index, { cells, record }] of entries.entries()) {
    const result = results[index];
    if (!result) throw new Error(`upsertBatch returned no result for index=${index}`);
    if (result.outcome === 'rejected') {
      addRejections(report, [convertUpsertError(cells, result.error).rejection]);
      continue;
    }
    report[`${result.outcome}Count`] += 1;
    report.totalAmount += getAmount?.(record) ?? 0;
    if (getInstant) extendDateRange(report, toLocalDate(getInstant(record), timezone));
  }
}
