import { createStore } from 'zustand';

import type { ApiError } from '@/api';
import { createMutex } from '@/api/createMutex';
import type { CatalogCustomer } from '@/api/generated';

import { toCatalogCustomer } from '../catalog/catalogCustomer';
import type { EntryStorage } from './entryStorage';
import {
  ENTRY_FORMAT_VERSION,
  findDependency,
  isEditable,
  type Draft,
  type QueueEntry,
} from './queueEntry';

export class EntryLockedError extends Error {
  constructor(id: string) {
    super(`Queue entry id=${id} has status=attempted and cannot be changed`);
    this.name = 'EntryLockedError';
  }
}

/**
 * One user's unsent creates. Changes run one at a time and reach storage before they reach
 * `store`, so the state on screen is always one that survives a restart.
 */
export class OfflineQueue {
  readonly store = createStore<{ entries: QueueEntry[] }>(() => ({ entries: [] }));

  private readonly runExclusive = createMutex();
  private readonly holds = new Set<{ id: string }>();

  constructor(private readonly storage: EntryStorage) {}

  get entries(): QueueEntry[] {
    return this.store.getState().entries;
  }

  findEntry(id: string): QueueEntry | undefined {
    return this.entries.find((entry) => entry.id === id);
  }

  loadEntries(): Promise<void> {
    return this.runExclusive(async () => {
      this.store.setState({ entries: await this.storage.loadEntries() });
    });
  }

  /** Adds an entry, or replaces the draft of an editable one, which keeps its position. */
  saveDraft(id: string, draft: Draft): Promise<void> {
    return this.runExclusive(async () => {
      const existingEntry = this.findEntry(id);
      if (existingEntry && !isEditable(existingEntry)) {
        if (JSON.stringify(existingEntry.input) === JSON.stringify(draft.input)) return;
        throw new EntryLockedError(id);
      }
      const entry: QueueEntry = {
        ...draft,
        formatVersion: ENTRY_FORMAT_VERSION,
        id,
        sequence: existingEntry?.sequence ?? (this.entries.at(-1)?.sequence ?? 0) + 1,
        createdAt: existingEntry?.createdAt ?? Date.now(),
        status: 'unattempted',
        error: null,
      };
      await this.writeEntry(entry);
      if (entry.kind === 'customer') await this.updateDependents(toCatalogCustomer(entry));
    });
  }

  /** Makes a rejected entry eligible for sending again. */
  requeueEntry(id: string): Promise<void> {
    return this.runExclusive(async () => {
      const entry = this.findEntry(id);
      if (entry?.status !== 'rejected') return;
      await this.writeEntry({ ...entry, status: 'unattempted', error: null });
    });
  }

  /** Rejects if the entry may be on the server, which includes one that has left the queue. */
  discardEntry(id: string): Promise<void> {
    return this.runExclusive(async () => {
      const entry = this.findEntry(id);
      if (!entry || !isEditable(entry)) throw new EntryLockedError(id);
      await this.removeEntry(id);
    });
  }

  /** Keeps an editable entry from being sent until the returned function is called. */
  holdEntry(id: string): () => void {
    const hold = { id };
    this.holds.add(hold);
    return () => void this.holds.delete(hold);
  }

  findSendableEntry(skippedIds?: ReadonlySet<string>): QueueEntry | undefined {
    const heldIds = new Set([...this.holds].map((hold) => hold.id));
    return this.entries.find(
      (entry) =>
        entry.status !== 'rejected' &&
        !skippedIds?.has(entry.id) &&
        !(isEditable(entry) && heldIds.has(entry.id)) &&
        !findDependency(entry, this.entries),
    );
  }

  /** Stores the next entry as attempted before its request starts, so a restart finds it locked. */
  claimNextEntry(skippedIds: ReadonlySet<string>): Promise<QueueEntry | undefined> {
    return this.runExclusive(async () => {
      const entry = this.findSendableEntry(skippedIds);
      if (entry?.status === 'unattempted') await this.writeEntry({ ...entry, status: 'attempted' });
      return entry;
    });
  }

  recordSuccess(id: string): Promise<void> {
    return this.runExclusive(() => this.removeEntry(id));
  }

  recordFailure(entry: QueueEntry, error: ApiError, isRejected: boolean): Promise<void> {
    const status = isRejected ? 'rejected' : 'attempted';
    return this.runExclusive(() => this.writeEntry({ ...entry, status, error }));
  }

  private async updateDependents(customer: CatalogCustomer): Promise<void> {
    for (const entry of this.entries) {
      if (entry.kind !== 'customer' && entry.input.customerId === customer.id) {
        await this.writeEntry({ ...entry, preview: { ...entry.preview, customer } });
      }
    }
  }

  private async writeEntry(entry: QueueEntry): Promise<void> {
    await this.storage.saveEntry(entry);
    const entries = this.findEntry(entry.id)
      ? this.entries.map((other) => (other.id === entry.id ? entry : other))
      : [...this.entries, entry];
    this.store.setState({ entries });
  }

  private async removeEntry(id: string): Promise<void> {
    await this.storage.removeEntry(id);
    this.store.setState({ entries: this.entries.filter((entry) => entry.id !== id) });
  }
}
