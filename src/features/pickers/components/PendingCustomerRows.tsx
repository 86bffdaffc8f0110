import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CatalogCustomer } from '@/api/generated';

import { CustomerRow } from './CustomerRow';

interface PendingCustomerRowsProps {
  customers: CatalogCustomer[];
  onPress: (customer: CatalogCustomer) => void;
}

/** For the end of a list's header, directly above its first row. */
export function PendingCustomerRows({
  customers,
  onPress,
}: PendingCustomerRowsProps): ReactElement | null {
  if (customers.length === 0) return null;
  return (
    <View className="-mb-1 gap-2">
      {customers.map((customer) => (
        <CustomerRow
          key={customer.id}
          customer={customer}
          isPending
          onPress={() => onPress(customer)}
        />
      ))}
    </View>
  );
}
