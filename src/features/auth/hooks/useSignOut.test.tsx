import { screen, waitFor } from '@testing-library/react-native';

import { getSession, initializeApi } from '@/api';
import { logout } from '@/api/generated';
import { createSession } from '@/api/sessionStorage';
import { startSession } from '@/api/sessionStore';
import { Button } from '@/components/ui';
import { createEntryStorage } from '@/features/offline/queue/entryStorage';
import { OfflineQueue } from '@/features/offline/queue/OfflineQueue';
import { FIXED_LOGIN_RESULT } from '@dev/stand-ins/fixedAccountSignIn';
import { buildCustomerDraft } from '@tests/support/queueDrafts';
import { renderComponent } from '@tests/support/renderComponent';
import { createTestServices } from '@tests/support/testServices';
import { pressControl } from '@tests/support/userActions';

import { SessionProvider } from '../components/SessionProvider';
import { useSignOut } from './useSignOut';

jest.mock('@/api/generated', () => ({ logout: jest.fn() }));

const entryStorage = createEntryStorage(FIXED_LOGIN_RESULT.user);

function SignOutButton() {
  return <Button label="Sign out" onPress={useSignOut()} />;
}

async function renderSignedIn() {
  await initializeApi(createTestServices().tokenStorage);
  await startSession(createSession('https://harbor.example', FIXED_LOGIN_RESULT));
  await renderComponent(
    <SessionProvider>
      <SignOutButton />
    </SessionProvider>,
  );
}

it('signs out at once and revokes the session when nothing is unsent', async () => {
  await renderSignedIn();

  await pressControl('Sign out');

  await waitFor(() => expect(getSession()).toBeNull());
  const body = { refreshToken: FIXED_LOGIN_RESULT.refreshToken };
  expect(logout).toHaveBeenCalledWith(expect.objectContaining({ body }));
});

it('asks first when an entry is unsent, and keeps it', async () => {
  await new OfflineQueue(entryStorage).saveDraft('a', buildCustomerDraft());
  await renderSignedIn();

  await pressControl('Sign out');
  await screen.findByText('Sign out with 1 unsent record?');
  expect(getSession()).not.toBeNull();
  await pressControl('Sign out anyway');

  await waitFor(() => expect(getSession()).toBeNull());
  expect(await entryStorage.loadEntries()).toHaveLength(1);
});
