import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/services';

import { refreshWidget } from '../updateWidget';

/** Refreshes the widget when the app opens, on a push, and whenever server data is invalidated. */
export function useWidgetSync(): void {
  const { homeWidget, pushGateway } = useServices();
  const { refetch } = useQuery({
    queryKey: ['widget'],
    queryFn: ({ signal }) => refreshWidget(homeWidget, signal).then(() => null),
    staleTime: 0,
    meta: { persist: false },
  });

  useEffect(() => pushGateway.onReceive(() => void refetch()), [pushGateway, refetch]);
}
