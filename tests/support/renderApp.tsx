import { act } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { createSession, saveSession } from '@/api/sessionStorage';
import { ServicesProvider } from '@/services';

import { createTestServices, type TestServices } from './testServices';
import type { Role, TestStore } from './testStore';

interface RenderAppOptions {
  /** Without a store the app starts signed out. */
  store?: TestStore;
  role?: Role;
  path?: string;
  services?: TestServices;
}

async function storeSession(services: TestServices, store: TestStore, role: Role) {
  const response = await services.signInService.signIn(store.serverUrl, {
    storeAddress: store.address,
    email: store.users[role].email,
    password: store.password,
  });
  await saveSession(services.tokenStorage, createSession(store.serverUrl, response));
}

function launchApp(services: TestServices, path: string) {
  // The app restores its session once per TokenStorage object, so each launch gets a new one.
  const launchServices = { ...services, tokenStorage: { ...services.tokenStorage } };
  return renderRouter('src/app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <ServicesProvider services={launchServices}>{children}</ServicesProvider>
    ),
  });
}

/** Launches the app's real routes at `path`, signed in to `store` on the real server. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { store, role = 'owner', path = '/', services = createTestServices() } = options;
  // Real responses arrive at any time, so their updates cannot be wrapped in `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  if (store) await storeSession(services, store, role);
  let view = await launchApp(services, path);

  return {
    services,
    getPathname: () => view.getPathname(),
    getSearchParams: () => view.getSearchParams(),
    navigateTo: (href: Href) => act(() => router.navigate(href)),
    navigateBack: () => act(() => router.back()),
    setConnected: (isConnected: boolean) =>
      act(() => services.networkStatus.setConnected(isConnected)),
    /** Unmounts the app and launches it again with the same device storage. */
    async restart(restartPath = '/') {
      await view.unmount();
      view = await launchApp(services, restartPath);
    },
  };
}
