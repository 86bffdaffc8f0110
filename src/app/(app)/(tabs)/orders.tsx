import type { ReactElement } from 'react';

import { TabScreen } from '@/features/navigation';

export default function OrdersRoute(): ReactElement {
  return <TabScreen title="Orders" />;
}
