import { useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { refreshQueries } from '@/api';
import { listDeletionRequestsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ActionBar, ScrollBody } from '@/components/layout';
import {
  Badge,
  Button,
  Card,
  CardSection,
  DetailField,
  MetadataText,
  ProfileHeader,
  Row,
  SectionHeader,
  Skeleton,
  SkeletonBlock,
} from '@/components/ui';
import { useSession, useSignOut } from '@/features/auth';
import { DetailScreen, QueryContent } from '@/features/navigation';
import { ROLES, StoreAddressField } from '@/features/team';

import { PendingDeletionCard } from '../components/PendingDeletionCard';
import { RequestDeletionCard } from '../components/RequestDeletionCard';

function ProfileCard(): ReactElement {
  const { user, store } = useSession();
  const role = ROLES[user.role];
  return (
    <Card>
      <CardSection>
        <ProfileHeader name={user.name} tone="info">
          <View className="pt-1">
            <Badge {...role} />
          </View>
        </ProfileHeader>
      </CardSection>
      <DetailField icon="mail-outline" label="E-mail" value={user.email} />
      <DetailField icon="storefront-outline" label="Store" value={store.name} />
      <StoreAddressField />
    </Card>
  );
}

export function AccountScreen(): ReactElement {
  const { user } = useSession();
  const signOut = useSignOut();
  const deletionRequests = useQuery(listDeletionRequestsOptions());

  return (
    <DetailScreen title="Account" query={deletionRequests}>
      <ScrollBody onRefresh={() => refreshQueries(deletionRequests)}>
        <ProfileCard />
        <Card>
          <Row
            icon="key-outline"
            title="Change password"
            onPress={() => router.push('/account/password')}
          />
        </Card>
        <SectionHeader title="Your data" />
        <QueryContent
          isInline
          query={deletionRequests}
          skeleton={
            <Skeleton>
              <SkeletonBlock className="h-32" />
            </Skeleton>
          }
        >
          {({ items }) => {
            const request = items.find(({ userId }) => userId === user.id);
            return request ? <PendingDeletionCard request={request} /> : <RequestDeletionCard />;
          }}
        </QueryContent>
        <MetadataText selectable className="text-center">
          Tillside {Constants.expoConfig?.version}
        </MetadataText>
      </ScrollBody>
      <ActionBar>
        <Button variant="secondary" icon="log-out-outline" label="Sign out" onPress={signOut} />
      </ActionBar>
    </DetailScreen>
  );
}
