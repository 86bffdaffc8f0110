import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { refreshQueries } from '@/api';
import { getOrderOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ScrollBody } from '@/components/layout';
import { DetailScreen, QueryContent } from '@/features/navigation';
import { CustomerCard, InternalNote, LinesCard } from '@/features/sales-documents';

import { OrderActionBar } from '../components/OrderActionBar';
import { OrderHistory } from '../components/OrderHistory';
import { OrderMenu } from '../components/OrderMenu';
import { OrderPayments } from '../components/OrderPayments';
import { OrderStatusCard } from '../components/OrderStatusCard';

export function OrderScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getOrderOptions({ path: { id } }));

  return (
    <DetailScreen
      title={query.data ? `Order ${query.data.number}` : 'Order'}
      query={query}
      headerActions={query.data && <OrderMenu order={query.data} />}
    >
      <QueryContent query={query} recordName="order">
        {(order) => (
          <>
            <ScrollBody onRefresh={() => refreshQueries(query)}>
              <OrderStatusCard order={order} />
              <InternalNote text={order.notes} />
              <CustomerCard document={order} />
              <LinesCard document={order} />
              <OrderPayments order={order} />
              <OrderHistory order={order} />
            </ScrollBody>
            <OrderActionBar order={order} />
          </>
        )}
      </QueryContent>
    </DetailScreen>
  );
}
