import { logStorageError, toApiError, type ApiError } from '@/api';
import { createMutex } from '@/api/createMutex';
import { isProxyNotFound } from '@/api/errors';

import type { OfflineQueue } from './OfflineQueue';
import type { CreatedRecord, QueueEntry } from './queueEntry';

export interface QueueSenderOptions {
  queue: OfflineQueue;
  sendEntry: (entry: QueueEntry, signal: AbortSignal) => Promise<CreatedRecord>;
  /** False while offline, and when the queue's owner is not the signed-in user. */
  canSend: () => boolean;
  getRetryDelayMs: (failureCount: number) => number;
  /** Called before the entry leaves the queue. */
  onEntrySent: (entry: QueueEntry, record: CreatedRecord) => void;
  /** Called after each pass that created a record. */
  onRecordsCreated: () => void;
}

type AttemptResult = 'sent' | 'entryFailed' | 'connectionFailed';

const PAUSING_STATUSES = [401, 408, 429];

/** True when the failure is not specific to one entry, so the next would fail in the same way. */
function pausesQueue(error: ApiError): boolean {
  const { kind, status } = error;
  if (status === null) return kind === 'network' || kind === 'timeout';
  return PAUSING_STATUSES.includes(status) || isProxyNotFound(error);
}

function isRejection(error: ApiError): boolean {
  return error.status !== null && error.status < 500 && !pausesQueue(error);
}

/** Sends a queue's entries one at a time, in order, and retries with backoff without a limit. */
export class QueueSender {
  private readonly runExclusive = createMutex();
  private abortController: AbortController | null = null;
  private waitingPass: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: QueueSenderOptions) {}

  start(): void {
    this.abortController = new AbortController();
  }

  /** Aborts the request in flight. Its entry stays attempted and is replayed later. */
  stop(): void {
    this.abortController?.abort();
    clearTimeout(this.retryTimer);
  }

  /** Resolves after a pass over the queue that started after this call. Never rejects. */
  replayEntries(): Promise<void> {
    this.waitingPass ??= this.runExclusive(async () => {
      this.waitingPass = null;
      const signal = this.abortController?.signal;
      if (!signal) return;
      clearTimeout(this.retryTimer);
      await this.runPass(signal).catch(logStorageError);
      this.scheduleRetry(signal);
    });
    return this.waitingPass;
  }

  private isActive(signal: AbortSignal): boolean {
    return !signal.aborted && this.options.canSend();
  }

  private async runPass(signal: AbortSignal): Promise<void> {
    const failedIds = new Set<string>();
    let hasCreatedRecords = false;

    while (this.isActive(signal)) {
      const entry = await this.options.queue.claimNextEntry(failedIds);
      if (!entry) break;
      const result = await this.attemptEntry(entry, signal);
      if (result === 'connectionFailed') break;
      if (result === 'sent') hasCreatedRecords = true;
      else failedIds.add(entry.id);
    }

    if (hasCreatedRecords && !signal.aborted) {
      this.failureCount = 0;
      this.options.onRecordsCreated();
    }
  }

  private async attemptEntry(entry: QueueEntry, signal: AbortSignal): Promise<AttemptResult> {
    const { queue, sendEntry, onEntrySent } = this.options;
    if (!this.isActive(signal)) return 'connectionFailed';

    let record: CreatedRecord;
    try {
      record = await sendEntry(entry, signal);
    } catch (cause) {
      // After `stop`, another instance may own this storage, so this one writes nothing more.
      if (signal.aborted) return 'connectionFailed';
      const error = toApiError(cause);
      await queue.recordFailure(entry, error, isRejection(error));
      return pausesQueue(error) ? 'connectionFailed' : 'entryFailed';
    }

    onEntrySent(entry, record);
    await queue.recordSuccess(entry.id);
    return 'sent';
  }

  private scheduleRetry(signal: AbortSignal): void {
    if (!this.isActive(signal) || !this.options.queue.findSendableEntry()) {
      this.failureCount = 0;
      return;
    }
    const delayMs = this.options.getRetryDelayMs(this.failureCount);
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => void this.replayEntries(), delayMs);
  }
}
