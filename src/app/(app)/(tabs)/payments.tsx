import type { ReactElement } from 'react';

import { TabScreen } from '@/features/navigation';

export default function PaymentsRoute(): ReactElement {
  return <TabScreen title="Payments" />;
}
