import type { ReactElement } from 'react';

import { DetailField } from '@/components/ui';
import { useSession } from '@/features/auth';

export function StoreAddressField(): ReactElement {
  const { baseUrl, store } = useSession();
  const host = baseUrl.replace(/^https?:\/\//, '');
  return (
    <DetailField
      icon="globe-outline"
      label="Store address for signing in"
      value={`${host}/${store.slug}`}
    />
  );
}
