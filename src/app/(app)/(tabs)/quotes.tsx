import type { ReactElement } from 'react';

import { TabScreen } from '@/features/navigation';

export default function QuotesRoute(): ReactElement {
  return <TabScreen title="Quotes" />;
}
