import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { refreshQueries } from '@/api';
import type { TeamMember } from '@/api/generated';
import { listUsersOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ScrollBody } from '@/components/layout';
import { EmptyState, FloatingButton, ListSkeleton, SectionHeader } from '@/components/ui';
import { DetailScreen, QueryContent } from '@/features/navigation';

import { MemberRow } from '../components/MemberRow';

function openNewUser(): void {
  router.push('/team/new');
}

function renderMember(member: TeamMember): ReactElement {
  return <MemberRow key={member.id} member={member} />;
}

function MemberList({ members }: { members: TeamMember[] }): ReactElement {
  const removedMembers = members.filter(({ active }) => !active);
  return (
    <>
      {members.filter(({ active }) => active).map(renderMember)}
      {removedMembers.length > 0 && <SectionHeader title="Access removed" />}
      {removedMembers.map(renderMember)}
      {members.length === 1 && (
        <EmptyState
          icon="people-outline"
          title="No teammates yet"
          message="Give your staff and finance people a sign-in of their own."
          action={{ label: 'Add your first user', onPress: openNewUser }}
        />
      )}
    </>
  );
}

export function TeamScreen(): ReactElement {
  const team = useQuery(listUsersOptions());
  return (
    <DetailScreen title="Team" query={team}>
      <QueryContent query={team} skeleton={<ListSkeleton rowCount={4} />}>
        {({ items }) => (
          <>
            <ScrollBody hasFloatingButton onRefresh={() => refreshQueries(team)}>
              <MemberList members={items} />
            </ScrollBody>
            <FloatingButton accessibilityLabel="Add user" onPress={openNewUser} />
          </>
        )}
      </QueryContent>
    </DetailScreen>
  );
}
