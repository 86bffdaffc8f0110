import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { CustomerContact } from '@/api/generated';
import { Avatar, Row } from '@/components/ui';

import { ContactButtons } from './ContactButtons';

export function CustomerContactRow({ customer }: { customer: CustomerContact }): ReactElement {
  const { id, name, phone, email, isGuest } = customer;
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={phone ?? email}
      controls={<ContactButtons customer={customer} />}
      onPress={isGuest ? undefined : () => router.push(`/customers/${id}`)}
    />
  );
}
