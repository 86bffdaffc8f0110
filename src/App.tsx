import '../global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesProvider, type Services } from '@/services';

const routeContext = require.context('./app');

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
