import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Session } from '@/api';
import { getBackoffDelayMs } from '@/api/backoff';
import { invalidateServerData } from '@/api/queryClient';
import { isCurrentSession } from '@/api/sessionStore';

import { toCatalogCustomer } from './catalog/catalogCustomer';
import { OfflineCatalog } from './catalog/OfflineCatalog';
import { createEntryStorage } from './queue/entryStorage';
import { OfflineQueue } from './queue/OfflineQueue';
import { QueueSender } from './queue/QueueSender';
import { sendEntry } from './queue/sendEntry';
import { cacheSentEntry } from './queue/sentEntries';

/** The offline state of one sign-in. */
export interface OfflineRuntime {
  queue: OfflineQueue;
  sender: QueueSender;
  catalog: OfflineCatalog;
}

export const OfflineRuntimeContext = createContext<OfflineRuntime | null>(null);

export function createOfflineRuntime(session: Session, queryClient: QueryClient): OfflineRuntime {
  const queue = new OfflineQueue(createEntryStorage(session.user));
  const catalog = new OfflineCatalog(session);
  const sender = new QueueSender({
    queue,
    sendEntry,
    canSend: () => onlineManager.isOnline() && isCurrentSession(session.refreshToken),
    getRetryDelayMs: getBackoffDelayMs,
    onEntrySent: (entry, record) => {
      cacheSentEntry(queryClient, entry, record);
      if (entry.kind === 'customer') catalog.addCustomer(toCatalogCustomer(entry));
    },
    onRecordsCreated: () => {
      void invalidateServerData(queryClient);
      void catalog.saveChanges();
    },
  });
  return { queue, sender, catalog };
}

export function useOfflineRuntime(): OfflineRuntime {
  const runtime = use(OfflineRuntimeContext);
  if (!runtime) throw new Error('useOfflineRuntime requires an OfflineProvider ancestor');
  return runtime;
}
