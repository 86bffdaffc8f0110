import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { Company } from '@/api/generated';
import { ActionBar } from '@/components/layout';
import { ActionSheet, Button, type SheetAction } from '@/components/ui';
import { useDisclosure } from '@/hooks';

type DocumentKind = 'order' | 'quote';

function openEditor(kind: DocumentKind, customerId: string): void {
  router.push(`/${kind}s/new?customerId=${customerId}`);
}

/** An order or a quote belongs to one contact, so with several it asks which. */
export function CompanyActionBar({ company }: { company: Company }): ReactElement {
  const { id, contacts, contactCount } = company;
  const [kind, setKind] = useState<DocumentKind>('order');
  const sheet = useDisclosure();
  const [firstContact] = contacts;

  if (!firstContact) {
    return (
      <ActionBar>
        <Button label="Add contact" onPress={() => router.push(`/customers/new?companyId=${id}`)} />
      </ActionBar>
    );
  }

  const startDocument = (nextKind: DocumentKind): void => {
    if (contactCount === 1) return openEditor(nextKind, firstContact.id);
    setKind(nextKind);
    sheet.open();
  };
  const contactActions = contacts.map((contact): SheetAction => ({
    icon: 'person-outline',
    tone: 'accent',
    label: contact.name,
    description: contact.email ?? contact.phone ?? undefined,
    onPress: () => openEditor(kind, contact.id),
  }));

  return (
    <>
      <ActionBar>
        <Button variant="secondary" label="New quote" onPress={() => startDocument('quote')} />
        <Button label="New order" onPress={() => startDocument('order')} />
      </ActionBar>
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={`Who is the ${kind} for?`}
        actions={[
          ...contactActions,
          contactCount > contacts.length && {
            icon: 'people-outline',
            label: 'Another contact',
            onPress: () => router.push(`/companies/${id}/contacts`),
          },
        ]}
      />
    </>
  );
}
