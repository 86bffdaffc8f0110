import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/App';
import { registerHeadlessTasks } from '@/background/registerHeadlessTasks';
import { nativeServices } from '@/services/nativeServices';

function Root(): ReactElement {
  return <App services={nativeServices} />;
}

registerHeadlessTasks(nativeServices);
registerRootComponent(Root);
