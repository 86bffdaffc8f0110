import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DetailHeader, Screen, ScrollBody } from '@/components/layout';
import { EmptyState } from '@/components/ui';

import { useHideSplash } from '../hooks/useHideSplash';
import { navigateBack } from '../navigateBack';

export function NotFoundScreen(): ReactElement {
  useHideSplash();

  return (
    <Screen>
      <DetailHeader title="Not found" onBack={navigateBack} />
      <ScrollBody>
        <EmptyState
          icon="compass-outline"
          title="This link doesn't lead anywhere"
          message="It may be incomplete or out of date."
          action={{ label: 'Go to Overview', onPress: () => router.dismissTo('/') }}
        />
      </ScrollBody>
    </Screen>
  );
}
