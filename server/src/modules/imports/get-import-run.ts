import { and, desc, eq } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { isRunLocked } from './import-locks.ts';
import type { ImportRun } from './schemas.ts';
import { importRuns } from './tables.ts';

export async function getImportRun(context: StoreContext, id: string): Promise<ImportRun> {
  const run = await readRun(context, id);
  if (run.status !== 'running' || (await isRunLocked(context, id))) return run;

  // The run may have finished between the first read and the lock check.
  const endedRun = await readRun(context, id);
  return endedRun.status === 'running' ? { ...endedRun, status: 'interrupted' } : endedRun;
}

/** Ignores dry runs. */
export async function findLatestImportRun(context: StoreContext): Promise<ImportRun | null> {
  const [row] = await context.database
    .select({ id: importRuns.id })
    .from(importRuns)
    .where(and(eq(importRuns.storeId, context.store.id), eq(importRuns.dryRun, false)))
    .orderBy(desc(importRuns.sequence))
    .limit(1);
  return row ? getImportRun(context, row.id) : null;
}

async function readRun({ database, store }: StoreContext, id: string): Promise<ImportRun> {
  const [row] = await database
    .select()
    .from(importRuns)
    .where(matchRecord(importRuns, store.id, id));
  if (!row) throw createNotFoundError('import', id);
  return { ...row, ...row.report };
}
