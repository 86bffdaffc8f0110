export { LocalEntryRows } from './components/LocalEntryRows';
export { OfflineProvider } from './components/OfflineProvider';
export {
  describeChangedTotal,
  describeRejection,
  KIND_LABELS,
  summarizeEntry,
} from './describeEntry';
export { getEntryHref, getRecordHref } from './entryRoutes';
export {
  useOfflineCustomer,
  useOfflineCustomers,
  useOfflineProducts,
  usePendingCustomers,
} from './hooks/useCatalogSearch';
export { useEntryActions } from './hooks/useEntryActions';
export { useOfflineSync } from './hooks/useOfflineSync';
export { useQueuedCreate } from './hooks/useQueuedCreate';
export { useLocalEntries, useLocalEntry, useUnsentEntries } from './hooks/useQueueEntries';
export { useRefreshCatalog } from './hooks/useRefreshCatalog';
export {
  findDependency,
  type DocumentEntry,
  type DocumentPreview,
  type DraftOf,
  type QueueEntry,
  type QueueEntryOf,
} from './queue/queueEntry';
