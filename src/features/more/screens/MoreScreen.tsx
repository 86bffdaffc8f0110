import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { refreshQueries } from '@/api';
import { getStoreSummaryOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ScrollBody } from '@/components/layout';
import { Avatar, Card, Row } from '@/components/ui';
import { usePermissions, useSession } from '@/features/auth';
import { TabScreen } from '@/features/navigation';
import { ROLES } from '@/features/team';
import { joinMetadata, useFormatters } from '@/utils';

import { OwnerRows } from '../components/OwnerRows';
import { SectionTiles } from '../components/SectionTiles';
import { UnsentRow } from '../components/UnsentRow';

/** The menu never waits for `summary`: without it, only the figures are absent. */
export function MoreScreen(): ReactElement {
  const { user, store } = useSession();
  const { canManageStore } = usePermissions();
  const { formatMoney } = useFormatters();
  const summary = useQuery(getStoreSummaryOptions());
  const amountDue = summary.data?.amountDue;

  return (
    <TabScreen title="More" query={summary}>
      <ScrollBody onRefresh={() => refreshQueries(summary)}>
        <Card>
          <Row
            leading={<Avatar name={user.name} tone="info" />}
            title="Account"
            subtitle={joinMetadata(ROLES[user.role].label, store.name)}
            onPress={() => router.push('/account')}
          />
          <UnsentRow />
        </Card>
        <SectionTiles lowStockCount={summary.data?.lowStockCount} />
        <Card>
          <Row
            icon="cash-outline"
            title="Receivables"
            subtitle={amountDue ? `${formatMoney(amountDue)} outstanding` : 'Who owes what'}
            onPress={() => router.push('/receivables')}
          />
          <Row
            icon="location-outline"
            title="Locations"
            onPress={() => router.push('/locations')}
          />
          {canManageStore && <OwnerRows summary={summary.data} />}
          <Row
            icon="notifications-outline"
            title="Notification settings"
            onPress={() => router.push('/notification-settings')}
          />
        </Card>
      </ScrollBody>
    </TabScreen>
  );
}
