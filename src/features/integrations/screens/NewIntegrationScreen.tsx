import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useApiMutation, useClientId, useOfflineReason } from '@/api';
import { createIntegrationMutation } from '@/api/generated/@tanstack/react-query.gen';
import { ActionBar, ScrollBody } from '@/components/layout';
import { Button, Card } from '@/components/ui';
import { usePermissions } from '@/features/auth';
import { EditorScreen, ForbiddenState, NotFoundScreen } from '@/features/navigation';

import { FeatureSection } from '../components/FeatureSection';
import { KindRow } from '../components/IntegrationCard';
import { IntegrationDetail } from '../components/IntegrationDetail';
import { isIntegrationKind } from '../integrationKinds';

/** Becomes the detail without navigating, so that the key is never a route parameter. */
export function NewIntegrationScreen(): ReactElement {
  const { kind = '' } = useLocalSearchParams<{ kind?: string }>();
  const { canManageStore } = usePermissions();
  const { clientId } = useClientId();
  const offlineReason = useOfflineReason('add an integration');
  const creation = useApiMutation(createIntegrationMutation(), {
    successMessage: 'Integration added',
  });

  if (!isIntegrationKind(kind)) return <NotFoundScreen />;
  if (creation.data) return <IntegrationDetail id={creation.data.id} created={creation.data} />;

  return (
    <EditorScreen title="Add integration">
      {canManageStore ? (
        <>
          <ScrollBody>
            <Card>
              <KindRow kind={kind} />
            </Card>
            <FeatureSection kind={kind} />
          </ScrollBody>
          <ActionBar disabledReason={offlineReason}>
            <Button
              label="Add integration"
              disabled={offlineReason !== undefined}
              loading={creation.isPending}
              onPress={() => creation.mutate({ body: { id: clientId, kind } })}
            />
          </ActionBar>
        </>
      ) : (
        <ForbiddenState />
      )}
    </EditorScreen>
  );
}
