import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Integration } from '@/api/generated';
import { listIntegrationsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { EmptyState } from '@/components/ui';
import { usePermissions } from '@/features/auth';

/** Traffic is not set up until its first event, so the integration may already exist. */
function getSetupPath(integrations: Integration[] | undefined): string {
  if (!integrations) return '/integrations';
  const analytics = integrations.find(({ kind }) => kind === 'site_analytics');
  return analytics ? `/integrations/${analytics.id}` : '/integrations/new?kind=site_analytics';
}

export function TrafficSetupState(): ReactElement {
  const { canManageStore } = usePermissions();
  const integrations = useQuery({ ...listIntegrationsOptions(), enabled: canManageStore });
  const guidance = canManageStore
    ? {
        message: 'Add one line to your online store to see its visits and conversion rate here.',
        action: {
          label: 'Set up site analytics',
          onPress: () => router.push(getSetupPath(integrations.data?.items)),
        },
      }
    : { message: "Ask the store's owner to add site analytics in Integrations." };

  return <EmptyState icon="globe-outline" title="Not set up" {...guidance} />;
}
