import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import type { Services } from '@/services';

// Some native modules throw on import in a browser, so each platform loads only its own services.
function loadServices(): Services {
  if (Platform.OS === 'web') {
    return require<typeof import('./browser/browserServices')>('./browser/browserServices')
      .browserServices;
  }
  return require<typeof import('./phoneServices')>('./phoneServices').phoneServices;
}

const services = loadServices();

function Root(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(Root);
