import type { ReactElement } from 'react';

import { Badge, Card, ProfileHeader } from '@/components/ui';
import { ContactCard } from '@/features/customers';
import { summarizeEntry, type QueueEntryOf } from '@/features/offline';
import { useFormatters } from '@/utils';

export function UnsentCustomer({ entry }: { entry: QueueEntryOf<'customer'> }): ReactElement {
  const formatters = useFormatters();
  const { id, input, preview, createdAt } = entry;
  const { name, email = null, phone = null, taxExempt = false } = input;

  return (
    <>
      <Card padded>
        <ProfileHeader name={name} tone="accent" metadata={formatters.formatDateTime(createdAt)}>
          <Badge {...summarizeEntry(entry, formatters).badge} />
        </ProfileHeader>
      </Card>
      <ContactCard customer={{ ...input, ...preview, id, email, phone, taxExempt }} />
    </>
  );
}
