import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui';
import { useUnsentEntries } from '@/features/offline';
import { formatCount } from '@/utils';

export function UnsentRow(): ReactElement | null {
  const entries = useUnsentEntries();
  if (entries.length === 0) return null;

  const rejectedCount = entries.filter((entry) => entry.status === 'rejected').length;
  return (
    <Row
      icon="cloud-offline-outline"
      tone={rejectedCount > 0 ? 'danger' : 'warning'}
      title="Unsent"
      subtitle={
        rejectedCount > 0
          ? `${formatCount(rejectedCount, 'record')} couldn't be sent`
          : `${formatCount(entries.length, 'record')} waiting to be sent`
      }
      onPress={() => router.push('/unsent')}
    />
  );
}
