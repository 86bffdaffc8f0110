import type { ReactElement } from 'react';

import { TabScreen } from '@/features/navigation';

export default function MoreRoute(): ReactElement {
  return <TabScreen title="More" />;
}
