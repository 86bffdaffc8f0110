import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { nativeServices } from '@/services/nativeServices';

function Root(): ReactElement {
  return <App services={nativeServices} />;
}

registerRootComponent(Root);
