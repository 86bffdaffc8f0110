import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { refreshQueries } from '@/api';
import { getInvoiceOptions } from '@/api/generated/@tanstack/react-query.gen';
import { MoreActionsButton, ScrollBody } from '@/components/layout';
import { usePermissions } from '@/features/auth';
import { SharePdfButton } from '@/features/documents';
import { UnappliedPayments } from '@/features/ledger';
import { DetailScreen, QueryContent } from '@/features/navigation';
import { useDisclosure } from '@/hooks';

import { AssignLink } from '../components/AssignLink';
import { InvoiceActionBar } from '../components/InvoiceActionBar';
import { InvoiceCorrections } from '../components/InvoiceCorrections';
import { InvoiceHistory } from '../components/InvoiceHistory';
import { InvoiceOverview } from '../components/InvoiceOverview';
import { InvoiceSettlements } from '../components/InvoiceSettlements';

export function InvoiceScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getInvoiceOptions({ path: { id } }));
  const { canManagePayments } = usePermissions();
  const menu = useDisclosure();
  const hasMenu = canManagePayments && query.data?.voidedAt === null;

  return (
    <DetailScreen
      title={query.data?.number ?? 'Invoice'}
      query={query}
      headerActions={
        <>
          {query.data && <SharePdfButton type="invoice" id={id} />}
          {hasMenu && <MoreActionsButton onPress={menu.open} />}
        </>
      }
    >
      <QueryContent query={query} recordName="invoice">
        {(invoice) => (
          <>
            <ScrollBody onRefresh={() => refreshQueries(query)}>
              <InvoiceOverview invoice={invoice} />
              <UnappliedPayments
                payments={invoice.unappliedPayments}
                customerId={invoice.customerId}
                renderAssignControl={(payment) => (
                  <AssignLink invoice={invoice} payment={payment} />
                )}
              />
              <InvoiceSettlements invoice={invoice} />
              <InvoiceHistory invoice={invoice} />
            </ScrollBody>
            <InvoiceActionBar invoice={invoice} />
            <InvoiceCorrections invoice={invoice} menu={menu} />
          </>
        )}
      </QueryContent>
    </DetailScreen>
  );
}
