import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { refreshQueries } from '@/api';
import type { Integration, IntegrationWithKey } from '@/api/generated';
import { getIntegrationOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ScrollBody } from '@/components/layout';
import { Notice } from '@/components/ui';
import { DetailScreen, QueryContent } from '@/features/navigation';

import { INTEGRATION_KINDS } from '../integrationKinds';
import { FeatureSection } from './FeatureSection';
import { IntegrationActionBar } from './IntegrationActionBar';
import { IntegrationCard } from './IntegrationCard';
import { LastErrorSection } from './LastErrorSection';
import { SecretKeyCard } from './SecretKeyCard';
import { SetupSection } from './SetupSection';

function IntegrationSections({ integration }: { integration: Integration }): ReactElement {
  const { kind, enabled, status, lastError } = integration;
  return (
    <>
      <IntegrationCard integration={integration} />
      {!enabled && <Notice tone="warning" message={INTEGRATION_KINDS[kind].disabledConsequence} />}
      {lastError && <LastErrorSection error={lastError} isLatestRequest={status === 'error'} />}
      {kind === 'customer_portal' ? (
        <FeatureSection kind={kind} />
      ) : (
        <SetupSection integration={integration} />
      )}
    </>
  );
}

interface IntegrationDetailProps {
  id: string;
  /** The response of the request that has just added the integration. */
  created?: IntegrationWithKey;
}

export function IntegrationDetail({ id, created }: IntegrationDetailProps): ReactElement {
  const integration = useQuery(getIntegrationOptions({ path: { id } }));
  // A secret key must stay in component state: query data is persisted to disk.
  const [newKey, setNewKey] = useState(created?.key ?? null);
  const kind = integration.data?.kind ?? created?.kind;

  return (
    <DetailScreen
      title={kind ? INTEGRATION_KINDS[kind].name : 'Integration'}
      navigationIcon={created ? 'close' : 'back'}
      query={integration}
    >
      {/* Remounting scrolls to a new key. */}
      <ScrollBody key={newKey} onRefresh={() => refreshQueries(integration)}>
        {kind === 'storefront_api' && newKey !== null && <SecretKeyCard secretKey={newKey} />}
        <QueryContent isInline query={integration} recordName="integration">
          {(data) => <IntegrationSections integration={data} />}
        </QueryContent>
      </ScrollBody>
      {integration.data && (
        <IntegrationActionBar integration={integration.data} onKeyReplaced={setNewKey} />
      )}
    </DetailScreen>
  );
}
