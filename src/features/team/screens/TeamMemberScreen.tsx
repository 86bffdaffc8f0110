import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { refreshQueries } from '@/api';
import type { TeamMember } from '@/api/generated';
import { getUserOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ScrollBody } from '@/components/layout';
import { Card, CardSection, DetailField, ProfileHeader } from '@/components/ui';
import { useSession } from '@/features/auth';
import { DetailScreen, QueryContent } from '@/features/navigation';
import { useFormatters } from '@/utils';

import { DeletionRequestCard } from '../components/DeletionRequestCard';
import { MemberActionBar } from '../components/MemberActionBar';
import { MemberBadges } from '../components/MemberBadges';
import { RoleSection } from '../components/RoleSection';
import { ShareSignInRow } from '../components/ShareSignInRow';
import { StoreAddressField } from '../components/StoreAddressField';
import { ROLES } from '../roles';

function MemberCard({ member }: { member: TeamMember }): ReactElement {
  const { formatInlineDate } = useFormatters();
  const isCurrentUser = useSession().user.id === member.id;
  return (
    <Card>
      <CardSection>
        <ProfileHeader
          name={member.name}
          tone={member.active ? ROLES[member.role].tone : 'neutral'}
          metadata={`Added ${formatInlineDate(member.createdAt)}`}
        >
          <MemberBadges member={member} />
        </ProfileHeader>
      </CardSection>
      <DetailField icon="mail-outline" label="E-mail" value={member.email} />
      {member.active && <StoreAddressField />}
      {member.active && !isCurrentUser && <ShareSignInRow member={member} />}
    </Card>
  );
}

export function TeamMemberScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isCurrentUser = useSession().user.id === id;
  const member = useQuery(getUserOptions({ path: { id } }));

  return (
    <DetailScreen title="User" query={member}>
      <QueryContent query={member} recordName="user">
        {(data) => (
          <>
            <ScrollBody onRefresh={() => refreshQueries(member)}>
              <MemberCard member={data} />
              {data.deletionRequest && (
                <DeletionRequestCard request={data.deletionRequest} userName={data.name} />
              )}
              <RoleSection member={data} />
            </ScrollBody>
            {!isCurrentUser && <MemberActionBar member={data} />}
          </>
        )}
      </QueryContent>
    </DetailScreen>
  );
}
