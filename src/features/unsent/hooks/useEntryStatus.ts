import { useIsOnline } from '@/api';
import {
  describeRejection,
  findDependency,
  useUnsentEntries,
  type QueueEntry,
} from '@/features/offline';
import { useFormatters } from '@/utils';

/** Returns the sentence that says why `entry` has not reached the server. */
export function useEntryStatus(entry: QueueEntry): string {
  const isOnline = useIsOnline();
  const dependency = findDependency(entry, useUnsentEntries());
  const rejection = describeRejection(entry, useFormatters());

  if (rejection !== null) return rejection;
  if (dependency?.status === 'rejected') {
    return `Waiting for the customer ${dependency.input.name}, who couldn't be sent.`;
  }
  if (entry.status === 'unattempted') {
    return isOnline ? 'Waiting to be sent.' : "It will sync when you're back online.";
  }
  if (!isOnline) {
    return "It may have reached your store already, so it can't be changed until you're online.";
  }
  if (!entry.error) return 'Sending…';
  return entry.error.kind === 'response'
    ? "Your store's server couldn't take it just now. Tillside keeps trying."
    : "Your store hasn't confirmed it yet. Tillside keeps trying.";
}
