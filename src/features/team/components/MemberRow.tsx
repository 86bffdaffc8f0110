import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { TeamMember } from '@/api/generated';
import { Avatar, MetadataText, RecordRow } from '@/components/ui';
import { useSession } from '@/features/auth';

import { ROLES } from '../roles';

export function MemberRow({ member }: { member: TeamMember }): ReactElement {
  const isCurrentUser = useSession().user.id === member.id;
  const role = ROLES[member.role];
  const tone = member.active ? role.tone : 'neutral';
  return (
    <RecordRow
      leading={<Avatar name={member.name} tone={tone} />}
      title={isCurrentUser ? `${member.name} (you)` : member.name}
      metadata={member.email}
      badge={{ label: role.label, tone }}
      footer={
        member.deletionRequest && (
          <MetadataText tone="warning" weight="medium">
            Requested data deletion
          </MetadataText>
        )
      }
      onPress={() => router.push(`/team/${member.id}`)}
    />
  );
}
