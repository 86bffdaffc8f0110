import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Context } from '../../context.ts';
import { matchRecord } from '../../db/expressions.ts';
import type { ApiError } from '../../http/api-error.ts';
import { announceChange } from '../stores/announce-change.ts';
import { type Integration, integrations } from './tables.ts';

// Call these outside a transaction: all of an integration's requests update the same row.

const SYNC_PRECISION_SECONDS = 10;
const MAX_ERROR_TEXT_LENGTH = 1000;

/** Records a successful request. Within `SYNC_PRECISION_SECONDS` of the last one it runs no query. */
export async function recordIntegrationSync(
  context: Context,
  integration: Integration,
): Promise<void> {
  const { status, lastSyncAt } = integration;
  const isRecent =
    lastSyncAt !== null && differenceInSeconds(context.now, lastSyncAt) < SYNC_PRECISION_SECONDS;
  if (status === 'ok' && isRecent) return;

  await updateColumns(context, integration, { status: 'ok', lastSyncAt: context.now });
  if (status === 'error' || lastSyncAt === null) await announceStatusChange(context, integration);
}

/** `request` is the method and the path of the failed request, and must contain no secret. */
export async function recordIntegrationError(
  context: Context,
  integration: Integration,
  { request, error }: { request: string; error: ApiError },
): Promise<void> {
  await updateColumns(context, integration, {
    status: 'error',
    lastErrorAt: context.now,
    lastErrorCode: error.code,
    lastErrorMessage: toStorableText(error.message),
    lastErrorRequest: toStorableText(request),
  });
  if (integration.status === 'ok') await announceStatusChange(context, integration);
}

async function updateColumns(
  { database }: Context,
  { storeId, id }: Integration,
  columns: Partial<Integration>,
): Promise<void> {
  await database
    .update(integrations)
    .set(columns)
    .where(matchRecord(integrations, storeId, id));
}

function announceStatusChange(context: Context, { storeId }: Integration): Promise<void> {
  return announceChange(context, { storeId, topic: 'records' });
}

/** An error message can quote a malformed body, and PostgreSQL text cannot hold NUL. */
function toStorableText(text: string): string {
  return text.slice(0, MAX_ERROR_TEXT_LENGTH).replaceAll('\0', '').toWellFormed();
}
