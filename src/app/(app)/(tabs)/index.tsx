import type { ReactElement } from 'react';

import { TabScreen } from '@/features/navigation';

export default function OverviewRoute(): ReactElement {
  return <TabScreen title="Overview" />;
}
