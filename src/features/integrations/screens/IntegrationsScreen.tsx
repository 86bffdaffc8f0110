import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { refreshQueries, useOfflineReason } from '@/api';
import type { Integration } from '@/api/generated';
import { listIntegrationsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ScrollBody } from '@/components/layout';
import { Card, DisabledReason, ListSkeleton, Row, SectionHeader } from '@/components/ui';
import { DetailScreen, QueryContent } from '@/features/navigation';

import { IntegrationCard, KindRow } from '../components/IntegrationCard';
import { INTEGRATION_KINDS, isIntegrationKind } from '../integrationKinds';

function AvailableSection({ integrations }: { integrations: Integration[] }): ReactElement | null {
  const availableKinds = Object.keys(INTEGRATION_KINDS)
    .filter(isIntegrationKind)
    .filter((kind) => !integrations.some((integration) => integration.kind === kind));
  if (availableKinds.length === 0) return null;

  return (
    <>
      <SectionHeader title="Add an integration" />
      <Card>
        {availableKinds.map((kind) => (
          <KindRow
            key={kind}
            kind={kind}
            accessibilityLabel={`Add ${INTEGRATION_KINDS[kind].name.toLowerCase()}`}
            onPress={() => router.push({ pathname: '/integrations/new', params: { kind } })}
          />
        ))}
      </Card>
    </>
  );
}

export function IntegrationsScreen(): ReactElement {
  const integrations = useQuery(listIntegrationsOptions());
  const offlineReason = useOfflineReason('make changes');

  return (
    <DetailScreen title="Integrations" query={integrations}>
      <QueryContent query={integrations} skeleton={<ListSkeleton rowCount={3} />}>
        {({ items }) => (
          <ScrollBody onRefresh={() => refreshQueries(integrations)}>
            <DisabledReason reason={offlineReason} />
            {items.map((integration) => (
              <IntegrationCard
                key={integration.id}
                integration={integration}
                onPress={() => router.push(`/integrations/${integration.id}`)}
              />
            ))}
            <AvailableSection integrations={items} />
            <SectionHeader title="Bring in your history" />
            <Card>
              <Row
                icon="cloud-upload-outline"
                title="Import from CSV"
                subtitle="Shopify, WooCommerce and others"
                onPress={() => router.push('/import')}
              />
            </Card>
          </ScrollBody>
        )}
      </QueryContent>
    </DetailScreen>
  );
}
