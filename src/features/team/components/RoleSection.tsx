import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useApiMutation, useOfflineReason } from '@/api';
import type { Role, TeamMember } from '@/api/generated';
import { changeUserRoleMutation } from '@/api/generated/@tanstack/react-query.gen';
import { DisabledReason, SectionHeader, useConfirm } from '@/components/ui';
import { useSession } from '@/features/auth';

import { LAST_OWNER_MESSAGE, TEAM_ERROR_MESSAGES } from '../errorMessages';
import { ROLES } from '../roles';
import { RoleChoices } from './RoleChoices';

export function RoleSection({ member }: { member: TeamMember }): ReactElement {
  const confirm = useConfirm();
  const offlineReason = useOfflineReason('change a role');
  const disabledReason = member.isLastOwner ? LAST_OWNER_MESSAGE : offlineReason;
  const isCurrentUser = useSession().user.id === member.id;
  const roleChange = useApiMutation(changeUserRoleMutation(), {
    successMessage: 'Role changed',
    errorMessages: TEAM_ERROR_MESSAGES,
    // Without the owner role, the team's screens are forbidden.
    onSuccess: isCurrentUser ? () => router.dismissTo('/more') : undefined,
  });

  async function changeRole(role: Role): Promise<void> {
    if (role === member.role) return;
    const isConfirmed = await confirm({
      title: `Change role to ${ROLES[role].label}?`,
      message: isCurrentUser
        ? "You'll lose access to the team, settings and integrations. Only another owner can undo this."
        : `${ROLES[role].description}. This applies to ${member.name} at once.`,
      confirmLabel: 'Change role',
      isDestructive: isCurrentUser,
    });
    if (isConfirmed) roleChange.mutate({ path: { id: member.id }, body: { role } });
  }

  return (
    <>
      <SectionHeader title="Role" trailingText={roleChange.isPending ? 'Saving…' : undefined} />
      <RoleChoices
        value={member.role}
        disabled={disabledReason !== undefined || roleChange.isPending}
        onChange={changeRole}
      />
      {/* On another user's screen, the action bar gives the reason. */}
      {isCurrentUser && <DisabledReason reason={disabledReason} />}
    </>
  );
}
