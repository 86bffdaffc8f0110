import { useIsFocused } from 'expo-router';

const REFETCH_INTERVAL_MS = 30_000;

/** The `refetchInterval` of a query with live visitors, which the server does not announce. */
export function useLiveVisitorInterval(): number | false {
  return useIsFocused() && REFETCH_INTERVAL_MS;
}
