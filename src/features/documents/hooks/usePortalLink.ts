import { useQuery } from '@tanstack/react-query';

import { useApiMutation, useIsOnline } from '@/api';
import { createPortalLink, type Customer, type PortalStatus } from '@/api/generated';
import { getPortalStatusOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { Action } from '@/components/ui';
import { useSession } from '@/features/auth';
import { useServices } from '@/services';

export type PortalCustomer = Pick<Customer, 'id' | 'name'>;

interface PortalLinkState {
  /** Undefined until it has loaded. */
  status: PortalStatus | undefined;
  shareAction: Action;
}

export function usePortalLink({ id, name }: PortalCustomer): PortalLinkState {
  const { sharing } = useServices();
  const { store } = useSession();
  const isOnline = useIsOnline();
  const { data: status } = useQuery(getPortalStatusOptions({ path: { id } }));

  async function shareNewLink(): Promise<void> {
    const { data } = await createPortalLink({ path: { id } });
    await sharing.shareText(
      `Hello ${name}, this private link opens your quotes, invoices and chat with ${store.name}:\n${data.url}`,
    );
  }

  const { mutate, isPending } = useApiMutation<void, Error, void>(
    { mutationFn: shareNewLink },
    { errorMessages: { portal_disabled: 'The customer portal is turned off.' } },
  );

  return {
    status,
    shareAction: {
      label: 'Share portal link',
      disabled: !isOnline || isPending,
      onPress: () => mutate(),
    },
  };
}
