import type { ReactElement } from 'react';

import { useApiMutation, useOfflineReason } from '@/api';
import type { TeamMember } from '@/api/generated';
import {
  removeUserAccessMutation,
  restoreUserAccessMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { ActionBar } from '@/components/layout';
import { Button, useConfirm } from '@/components/ui';
import { useDisclosure } from '@/hooks';

import { TEAM_ERROR_MESSAGES } from '../errorMessages';
import { ResetPasswordSheet } from './ResetPasswordSheet';

export function MemberActionBar({ member }: { member: TeamMember }): ReactElement {
  const confirm = useConfirm();
  const passwordSheet = useDisclosure();
  const offlineReason = useOfflineReason('change your team');
  const disabled = offlineReason !== undefined;
  const path = { id: member.id };
  const removal = useApiMutation(removeUserAccessMutation(), {
    successMessage: 'Access removed',
    errorMessages: TEAM_ERROR_MESSAGES,
  });
  const restoration = useApiMutation(restoreUserAccessMutation(), {
    successMessage: 'Access restored',
  });

  async function removeAccess(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove access for ${member.name}?`,
      message:
        "They'll be signed out on every device at once. Their work stays, and you can restore access later.",
      confirmLabel: 'Remove',
      cancelLabel: 'Keep access',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate({ path });
  }

  return (
    <>
      <ActionBar disabledReason={offlineReason}>
        {member.active && (
          <Button
            variant="dangerOutlined"
            label="Remove access"
            disabled={disabled}
            loading={removal.isPending}
            onPress={removeAccess}
          />
        )}
        <Button
          variant="secondary"
          label="Reset password"
          disabled={disabled}
          onPress={passwordSheet.open}
        />
        {!member.active && (
          <Button
            label="Restore access"
            disabled={disabled}
            loading={restoration.isPending}
            onPress={() => restoration.mutate({ path })}
          />
        )}
      </ActionBar>
      {passwordSheet.isOpen && <ResetPasswordSheet member={member} onClose={passwordSheet.close} />}
    </>
  );
}
