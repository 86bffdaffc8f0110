import type { ReactElement } from 'react';

import { DetailField } from '@/components/ui';

import { useStoreAddress } from '../hooks/useStoreAddress';

export function StoreAddressField(): ReactElement {
  const storeAddress = useStoreAddress();
  return (
    <DetailField icon="globe-outline" label="Store address for signing in" value={storeAddress} />
  );
}
