import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { StoreSummary } from '@/api/generated';
import { Badge, Row } from '@/components/ui';
import { formatCount } from '@/utils';

export function OwnerRows({ summary }: { summary?: StoreSummary }): ReactElement {
  const errorCount = summary?.integrationErrorCount ?? 0;
  const requestCount = summary?.pendingDeletionCount ?? 0;

  return (
    <>
      <Row
        icon="extension-puzzle-outline"
        title="Integrations"
        trailing={
          errorCount > 0 && <Badge tone="danger" label={formatCount(errorCount, 'error')} />
        }
        onPress={() => router.push('/integrations')}
      />
      <Row icon="cloud-upload-outline" title="Import" onPress={() => router.push('/import')} />
      <Row
        icon="person-add-outline"
        title="Team"
        trailing={
          requestCount > 0 && <Badge tone="warning" label={formatCount(requestCount, 'request')} />
        }
        onPress={() => router.push('/team')}
      />
      <Row
        icon="storefront-outline"
        title="Store settings"
        onPress={() => router.push('/store-settings')}
      />
    </>
  );
}
