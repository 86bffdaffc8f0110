import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useOfflineReason } from '@/api';
import { ActionBar, ScrollBody } from '@/components/layout';
import { ActionRow, Button, Card, EmptyState, Notice } from '@/components/ui';
import { CustomerActionBar } from '@/features/customers';
import { DetailScreen, navigateBack } from '@/features/navigation';
import { getRecordHref, useEntryActions, useLocalEntry, type QueueEntry } from '@/features/offline';

import { UnsentCustomer } from '../components/UnsentCustomer';
import { UnsentDocument } from '../components/UnsentDocument';
import { useEntryStatus } from '../hooks/useEntryStatus';

function EntryDetail({ entry }: { entry: QueueEntry }): ReactElement {
  const statusMessage = useEntryStatus(entry);
  const { resolve, edit, discard } = useEntryActions(entry, navigateBack);
  const offlineReason = useOfflineReason('retry');
  // A pending customer has the action bar of any customer, so its own actions are in the body.
  const isPendingCustomer = entry.kind === 'customer' && entry.status !== 'rejected';

  return (
    <>
      <ScrollBody>
        <Notice tone={entry.status === 'rejected' ? 'danger' : 'info'} message={statusMessage} />
        {entry.kind === 'customer' ? (
          <UnsentCustomer entry={entry} />
        ) : (
          <UnsentDocument entry={entry} />
        )}
        {isPendingCustomer && resolve && <Button {...resolve} variant="secondary" />}
        {discard && (
          <Card>
            {isPendingCustomer && edit && <ActionRow {...edit} icon="create-outline" />}
            <ActionRow {...discard} icon="trash-outline" tone="danger" />
          </Card>
        )}
      </ScrollBody>
      {isPendingCustomer ? (
        <CustomerActionBar customerId={entry.id} />
      ) : (
        <ActionBar disabledReason={resolve?.disabled ? offlineReason : undefined}>
          {edit && <Button {...edit} variant={resolve ? 'secondary' : 'primary'} />}
          {resolve && <Button {...resolve} />}
        </ActionBar>
      )}
    </>
  );
}

/** Shows a queue entry, and gives way to the server's record as soon as the entry is sent. */
export function UnsentEntryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useLocalEntry(id);

  if (entry?.sentAt !== undefined) return <Redirect href={getRecordHref(entry.kind, id)} />;
  return (
    <DetailScreen title={`Unsent ${entry?.kind ?? 'record'}`}>
      {entry ? (
        <EntryDetail entry={entry} />
      ) : (
        <ScrollBody>
          <EmptyState
            icon="cloud-done-outline"
            title="This is no longer waiting"
            message="It has been sent or discarded."
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        </ScrollBody>
      )}
    </DetailScreen>
  );
}
