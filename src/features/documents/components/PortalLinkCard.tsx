import type { ReactElement } from 'react';

import { useApiMutation, useOfflineReason } from '@/api';
import type { PortalStatus } from '@/api/generated';
import { revokePortalLinksMutation } from '@/api/generated/@tanstack/react-query.gen';
import { ActionRow, Card, CardSection, DisabledReason, Row, useConfirm } from '@/components/ui';
import { formatCount, joinMetadata, useFormatters, type Formatters } from '@/utils';

import { usePortalLink, type PortalCustomer } from '../hooks/usePortalLink';

function describeStatus(
  status: PortalStatus | undefined,
  { formatInlineDate }: Formatters,
): string {
  if (!status) return 'Their quotes, invoices and chat';
  const { enabled, linkCount, lastOpenedAt } = status;
  if (!enabled) return 'Turned off. An owner can turn it on in Integrations.';
  if (linkCount === 0) return 'No active link';
  return joinMetadata(
    formatCount(linkCount, 'active link'),
    lastOpenedAt ? `Opened ${formatInlineDate(lastOpenedAt)}` : 'Not opened yet',
  );
}

export function PortalLinkCard({ customer }: { customer: PortalCustomer }): ReactElement {
  const { status, shareAction } = usePortalLink(customer);
  const formatters = useFormatters();
  const offlineReason = useOfflineReason('share or revoke links');
  const confirm = useConfirm();
  const revoke = useApiMutation(revokePortalLinksMutation(), { successMessage: 'Links revoked' });

  async function revokeAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Revoke all links?',
      message: `They stop working at once. ${customer.name} will need a new link to see their quotes, invoices and chat.`,
      confirmLabel: 'Revoke links',
      cancelLabel: 'Keep links',
      isDestructive: true,
    });
    if (isConfirmed) revoke.mutate({ path: { id: customer.id } });
  }

  return (
    <Card>
      <Row
        icon="link-outline"
        tone="accent"
        title="Customer portal"
        subtitle={describeStatus(status, formatters)}
      />
      {status?.enabled !== false && <ActionRow {...shareAction} icon="share-outline" />}
      {status && status.linkCount > 0 && (
        <ActionRow
          label="Revoke all links"
          icon="unlink-outline"
          tone="danger"
          disabled={offlineReason !== undefined || revoke.isPending}
          onPress={revokeAfterConfirmation}
        />
      )}
      {offlineReason !== undefined && (
        <CardSection>
          <DisabledReason reason={offlineReason} />
        </CardSection>
      )}
    </Card>
  );
}
