import { getSession } from '@/api';
import { logout } from '@/api/generated';
import { endSession } from '@/api/sessionStore';
import { useConfirm } from '@/components/ui';
import { useUnsentEntries } from '@/features/offline';
import { formatCount } from '@/utils';

async function signOut(): Promise<void> {
  const session = getSession();
  if (!session) return;
  const { baseUrl, refreshToken } = session;
  // Signing out must work offline, so revocation on the server is best effort.
  void logout({ baseURL: baseUrl, body: { refreshToken }, throwOnError: false });
  await endSession('requested');
}

/** Returns a function that signs out, after a confirmation if there are unsent entries. */
export function useSignOut(): () => Promise<void> {
  const confirm = useConfirm();
  const unsentCount = useUnsentEntries().length;

  return async () => {
    const isConfirmed =
      unsentCount === 0 ||
      (await confirm({
        title: `Sign out with ${formatCount(unsentCount, 'unsent record')}?`,
        message:
          "Your store won't receive unsent records until you sign in again on this phone with this account.",
        confirmLabel: 'Sign out anyway',
        isDestructive: true,
      }));
    if (isConfirmed) await signOut();
  };
}
