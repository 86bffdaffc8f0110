import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useApiMutation, useClientId } from '@/api';
import { createIntegrationMutation } from '@/api/generated/@tanstack/react-query.gen';
import { ScrollBody } from '@/components/layout';
import { Card } from '@/components/ui';
import { usePermissions } from '@/features/auth';
import { EditorScreen, ForbiddenState, NotFoundScreen, SubmitBar } from '@/features/navigation';

import { FeatureSection } from '../components/FeatureSection';
import { KindRow } from '../components/IntegrationCard';
import { IntegrationDetail } from '../components/IntegrationDetail';
import { isIntegrationKind } from '../integrationKinds';

/** Becomes the detail without navigating, so that the key is never a route parameter. */
export function NewIntegrationScreen(): ReactElement {
  const { kind = '' } = useLocalSearchParams<{ kind?: string }>();
  const { canManageStore } = usePermissions();
  const { clientId } = useClientId();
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
          <SubmitBar
            label="Add integration"
            offlineAction="add an integration"
            loading={creation.isPending}
            onPress={() => creation.mutate({ body: { id: clientId, kind } })}
          />
        </>
      ) : (
        <ForbiddenState />
      )}
    </EditorScreen>
  );
}
