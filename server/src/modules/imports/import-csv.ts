import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { subDays } from 'date-fns/subDays';
import { and, eq, lt, or } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { ApiError } from '../../http/api-error.ts';
import { createFileSizeError } from '../../http/multipart.ts';
import { runImportSync } from '../external-records/run-import-sync.ts';
import { getImportRun } from './get-import-run.ts';
import { runWithinCapacity } from './import-capacity.ts';
import { runWithImportLock } from './import-locks.ts';
import { createEmptyReport } from './import-report.ts';
import { IMPORTERS } from './importers.ts';
import { resolveConventions } from './parsing/conventions.ts';
import { readTable } from './parsing/read-table.ts';
import { RejectionError } from './rejections.ts';
import { type ImportRequest, type ImportRun, MAX_IMPORT_BYTES } from './schemas.ts';
import { type ImportRunRow, importRuns } from './tables.ts';

const RETENTION_DAYS = 7;

/** Stores all records of the file or none, and resolves with the finished run. */
export async function importCsv(context: StoreContext, request: ImportRequest): Promise<ImportRun> {
  if (request.file.size > MAX_IMPORT_BYTES) throw createFileSizeError(MAX_IMPORT_BYTES);
  const { id = randomUUID() } = request;

  await runWithinCapacity(request.file.size, () =>
    runWithImportLock(context, id, () => processRequest(context, id, request)),
  );
  return getImportRun(context, id);
}

async function processRequest(
  context: StoreContext,
  id: string,
  request: ImportRequest,
): Promise<void> {
  if (!(await startRun(context, id, request))) return;
  try {
    await executeRun(context, id, request);
  } catch (error) {
    if (!(error instanceof RejectionError)) throw error;
    const report = { ...createEmptyReport(), fileRejection: error.rejection };
    await saveRun(context, id, { status: 'rejected', report });
  }
}

/** Returns false for the replay of a finished run. An interrupted run starts again. */
async function startRun(
  { database, store, now }: StoreContext,
  id: string,
  request: ImportRequest,
): Promise<boolean> {
  const requestHash = await hashRequest(request);
  const [storedRun] = await database
    .select()
    .from(importRuns)
    .where(matchRecord(importRuns, store.id, id));
  if (storedRun && storedRun.requestHash !== requestHash) {
    throw new ApiError('id_conflict', `id=${id} was used with another file or other options`);
  }
  if (storedRun && storedRun.status !== 'running') return false;

  const isExpired = lt(importRuns.startedAt, subDays(now, RETENTION_DAYS));
  await database
    .delete(importRuns)
    .where(and(eq(importRuns.storeId, store.id), or(eq(importRuns.id, id), isExpired)));
  await database.insert(importRuns).values({
    storeId: store.id,
    id,
    requestHash,
    entityType: request.entityType,
    fileName: request.name || `${request.entityType}.csv`,
    dryRun: request.dryRun ?? false,
    status: 'running',
    report: createEmptyReport(),
    startedAt: now,
  });
  return true;
}

async function executeRun(
  context: StoreContext,
  id: string,
  request: ImportRequest,
): Promise<void> {
  const { entityType, file, dryRun = false } = request;
  const table = await readTable(file.path, entityType);
  const conventions = await resolveConventions(table, request);

  let report = createEmptyReport();
  const { isCommitted } = await runImportSync(context, { isDryRun: dryRun }, async (sync) => {
    report = await IMPORTERS[entityType](
      sync,
      { table, conventions, store: context.store },
      (partialReport) => saveRun(context, id, { status: 'running', report: partialReport }),
    );
    // In the import's transaction, so that the status is `imported` exactly if the records exist.
    await saveRun(sync.transaction, id, { status: 'imported', report });
  });
  if (isCommitted) return;
  await saveRun(context, id, {
    status: report.rejectedCount > 0 ? 'rejected' : 'previewed',
    report,
  });
}

async function saveRun(
  { database, store }: StoreContext,
  id: string,
  fields: Pick<ImportRunRow, 'status' | 'report'>,
): Promise<void> {
  await database
    .update(importRuns)
    .set(fields)
    .where(matchRecord(importRuns, store.id, id));
}

async function hashRequest(request: ImportRequest): Promise<string> {
  const { file, entityType, dryRun = false, dateOrder, decimalSeparator } = request;
  const hash = createHash('sha256').update(
    JSON.stringify([entityType, dryRun, dateOrder, decimalSeparator]),
  );
  for await (const chunk of createReadStream(file.path)) hash.update(chunk as Buffer);
  return hash.digest('base64url');
}
