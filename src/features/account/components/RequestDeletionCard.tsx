import type { ReactElement } from 'react';

import { useApiMutation, useClientId, useOfflineReason } from '@/api';
import { createDeletionRequestMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button, Card, DisabledReason, MetadataText, useConfirm } from '@/components/ui';

export function RequestDeletionCard(): ReactElement {
  const confirm = useConfirm();
  const { clientId } = useClientId();
  const offlineReason = useOfflineReason('send a request');
  const creation = useApiMutation(createDeletionRequestMutation(), {
    successMessage: 'Deletion request sent',
  });

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Request data deletion?',
      message:
        "Your account is erased when an owner completes the request, or after 30 days. After that you can't sign in, and it can't be undone.",
      confirmLabel: 'Send request',
      isDestructive: true,
    });
    if (isConfirmed) creation.mutate({ body: { id: clientId } });
  }

  return (
    <Card padded>
      <MetadataText className="pb-1">
        Deletion erases your account with its name, e-mail and notifications. The store keeps the
        orders, payments and messages that you handled.
      </MetadataText>
      <Button
        variant="dangerOutlined"
        label="Request data deletion"
        disabled={offlineReason !== undefined}
        loading={creation.isPending}
        onPress={requestDeletion}
      />
      <DisabledReason reason={offlineReason} />
    </Card>
  );
}
