import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useApiMutation, useOfflineReason } from '@/api';
import type { DeletionRequest } from '@/api/generated';
import { withdrawDeletionRequestMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Badge, Button, Card, CardSection, DisabledReason, Notice, Row } from '@/components/ui';
import { useFormatters } from '@/utils';

export function PendingDeletionCard({ request }: { request: DeletionRequest }): ReactElement {
  const { formatFullDate, formatInlineDate } = useFormatters();
  const offlineReason = useOfflineReason('withdraw it');
  const withdrawal = useApiMutation(withdrawDeletionRequestMutation(), {
    successMessage: 'Request withdrawn',
  });

  return (
    <Card>
      <Row
        icon="hourglass-outline"
        tone="warning"
        title="Data deletion"
        subtitle={`Requested ${formatInlineDate(request.requestedAt)}`}
        trailing={<Badge tone="warning" label="Pending" />}
      />
      <CardSection className="gap-3">
        {request.blockedReason ? (
          <Notice
            tone="warning"
            message="You're the only owner. The request stays pending until you make someone else an owner, or whoever runs your server deletes the store."
            action={{ label: 'Open team', onPress: () => router.push('/team') }}
          />
        ) : (
          <Notice
            tone="neutral"
            message={`Your account will be erased on ${formatFullDate(request.dueAt)}, or sooner if an owner completes the request.`}
          />
        )}
        <Button
          variant="secondary"
          label="Withdraw request"
          disabled={offlineReason !== undefined}
          loading={withdrawal.isPending}
          onPress={() => withdrawal.mutate({ path: { id: request.id } })}
        />
        <DisabledReason reason={offlineReason} />
      </CardSection>
    </Card>
  );
}
