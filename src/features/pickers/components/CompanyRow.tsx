import type { ReactElement } from 'react';

import type { CompanySummary } from '@/api/generated';
import { RecordRow } from '@/components/ui';
import { formatCount, joinMetadata } from '@/utils';

interface CompanyRowProps {
  company: CompanySummary;
  onPress: () => void;
}

export function CompanyRow({ company, onPress }: CompanyRowProps): ReactElement {
  const { name, contactCount, taxId } = company;
  return (
    <RecordRow
      icon="business-outline"
      tone="info"
      title={name}
      metadata={joinMetadata(
        contactCount > 0 ? formatCount(contactCount, 'contact') : 'No contacts',
        taxId && `Tax ID ${taxId}`,
      )}
      onPress={onPress}
    />
  );
}
