export { RealtimeProvider, useRealtimeConnection } from './components/RealtimeProvider';
export { useCoalescedRefresh } from './hooks/useCoalescedRefresh';
export { useIsInForeground } from './hooks/useIsInForeground';
export { useRealtimeSync } from './hooks/useRealtimeSync';
export { useSocketEvent } from './hooks/useSocketEvent';
export type { RealtimeConnection } from './RealtimeConnection';
