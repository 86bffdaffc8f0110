import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { refreshQueries } from '@/api';
import { getPaymentOptions } from '@/api/generated/@tanstack/react-query.gen';
import { MoreActionsButton, ScrollBody } from '@/components/layout';
import { usePermissions } from '@/features/auth';
import { DetailScreen, QueryContent } from '@/features/navigation';
import { useDisclosure } from '@/hooks';

import { PaymentActions } from '../components/PaymentActions';
import { PaymentDetails } from '../components/PaymentDetails';

export function PaymentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getPaymentOptions({ path: { id } }));
  const { canManagePayments } = usePermissions();
  const menu = useDisclosure();
  const hasMenu = canManagePayments && query.data?.voidedAt === null;

  return (
    <DetailScreen
      title="Payment"
      query={query}
      headerActions={hasMenu && <MoreActionsButton onPress={menu.open} />}
    >
      <QueryContent query={query} recordName="payment">
        {(payment) => (
          <>
            <ScrollBody onRefresh={() => refreshQueries(query)}>
              <PaymentDetails payment={payment} />
            </ScrollBody>
            {canManagePayments && <PaymentActions payment={payment} menu={menu} />}
          </>
        )}
      </QueryContent>
    </DetailScreen>
  );
}
