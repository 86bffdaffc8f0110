import { useQuery } from '@tanstack/react-query';

import type { ListLocationsResponse } from '@/api/generated';
import { listLocationsOptions } from '@/api/generated/@tanstack/react-query.gen';

export type StoreLocation = ListLocationsResponse['items'][number];

/** Returns undefined until the store's locations have loaded. */
export function useActiveLocations(): StoreLocation[] | undefined {
  return useQuery(listLocationsOptions()).data?.items.filter(({ active }) => active);
}
