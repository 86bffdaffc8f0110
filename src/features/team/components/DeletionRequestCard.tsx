import type { ReactElement } from 'react';

import { useApiMutation, useIsOnline } from '@/api';
import type { DeletionRequest } from '@/api/generated';
import { completeDeletionRequestMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button, Card, CardSection, Row, useConfirm } from '@/components/ui';
import { useSession } from '@/features/auth';
import { navigateBack } from '@/features/navigation';
import { useFormatters } from '@/utils';

import { TEAM_ERROR_MESSAGES } from '../errorMessages';

interface DeletionRequestCardProps {
  request: DeletionRequest;
  userName: string;
}

export function DeletionRequestCard({ request, userName }: DeletionRequestCardProps): ReactElement {
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { formatFullDate } = useFormatters();
  const isCurrentUser = useSession().user.id === request.userId;
  const completion = useApiMutation(completeDeletionRequestMutation(), {
    successMessage: 'Data deleted',
    errorMessages: TEAM_ERROR_MESSAGES,
    // Completing one's own request ends the session, which leaves this screen by itself.
    onSuccess: isCurrentUser ? undefined : navigateBack,
  });

  async function completeRequest(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete the data of ${userName}?`,
      message:
        'This erases the account with its name, e-mail and notifications. Orders, payments and messages stay, under "Deleted user". It can\'t be undone.',
      confirmLabel: 'Delete data',
      isDestructive: true,
    });
    if (isConfirmed) completion.mutate({ path: { id: request.id } });
  }

  return (
    <Card>
      <Row
        icon="hourglass-outline"
        tone="warning"
        title="Requested data deletion"
        subtitle={
          request.blockedReason
            ? 'It stays pending until the store has another owner.'
            : `It completes by itself on ${formatFullDate(request.dueAt)}.`
        }
      />
      {!request.blockedReason && (
        <CardSection>
          <Button
            variant="dangerOutlined"
            label="Complete deletion now"
            disabled={!isOnline}
            loading={completion.isPending}
            onPress={completeRequest}
          />
        </CardSection>
      )}
    </Card>
  );
}
