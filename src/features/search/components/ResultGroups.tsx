import { router, type Href } from 'expo-router';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Notice, SectionHeader } from '@/components/ui';
import { InvoiceRow } from '@/features/invoices';
import { getEntryHref } from '@/features/offline';
import { OrderRow } from '@/features/orders';
import { CompanyRow, CustomerRow, ProductRow } from '@/features/pickers';
import { QuoteRow } from '@/features/quotes';

import { MATCHES_PER_GROUP, type StoreMatches } from '../hooks/useStoreSearch';

/** "1126", "#1126" or "so-1126". */
const DOCUMENT_NUMBER_PATTERN = /^#?[a-z]{0,3}[\s#-]*\d+$/i;

interface ResultGroupProps {
  title: string;
  /** The list with all matches. */
  listHref?: Href;
  children: ReactNode;
}

function ResultGroup({ title, listHref, children }: ResultGroupProps): ReactElement | null {
  const rowCount = Children.count(children);
  if (rowCount === 0) return null;
  const action =
    listHref && rowCount >= MATCHES_PER_GROUP
      ? {
          label: 'See all',
          accessibilityLabel: `See all ${title.toLowerCase()}`,
          onPress: () => router.push(listHref),
        }
      : undefined;

  return (
    <View role="group" aria-label={title} className="gap-3">
      <SectionHeader title={title} action={action} />
      <View className="gap-2">{children}</View>
    </View>
  );
}

interface ResultGroupsProps {
  query: string;
  matches: StoreMatches;
}

function DocumentGroups({ matches }: Pick<ResultGroupsProps, 'matches'>): ReactElement {
  return (
    <>
      <ResultGroup title="Orders">
        {matches.orders.map((order) => (
          <OrderRow key={order.id} order={order} />
        ))}
      </ResultGroup>
      <ResultGroup title="Quotes">
        {matches.quotes.map((quote) => (
          <QuoteRow key={quote.id} quote={quote} />
        ))}
      </ResultGroup>
      <ResultGroup title="Invoices">
        {matches.invoices.map((invoice) => (
          <InvoiceRow key={invoice.id} invoice={invoice} />
        ))}
      </ResultGroup>
    </>
  );
}

export function ResultGroups({ query, matches }: ResultGroupsProps): ReactElement {
  // A name also finds that customer's documents, which must not push the customer off the screen.
  const isDocumentNumber = DOCUMENT_NUMBER_PATTERN.test(query);

  return (
    <>
      {isDocumentNumber && <DocumentGroups matches={matches} />}
      <ResultGroup title="Customers" listHref={{ pathname: '/customers', params: { query } }}>
        {matches.pendingCustomers.map((customer) => (
          <CustomerRow
            key={customer.id}
            customer={customer}
            isPending
            onPress={() => router.push(getEntryHref(customer.id))}
          />
        ))}
        {matches.customers.map((customer) => (
          <CustomerRow
            key={customer.id}
            customer={customer}
            onPress={() => router.push(`/customers/${customer.id}`)}
          />
        ))}
      </ResultGroup>
      <ResultGroup
        title="Companies"
        listHref={{ pathname: '/customers', params: { view: 'companies', query } }}
      >
        {matches.companies.map((company) => (
          <CompanyRow
            key={company.id}
            company={company}
            onPress={() => router.push(`/companies/${company.id}`)}
          />
        ))}
      </ResultGroup>
      <ResultGroup title="Products" listHref={{ pathname: '/products', params: { query } }}>
        {matches.products.map((product) => (
          <ProductRow
            key={product.id}
            product={product}
            onPress={() => router.push(`/products/${product.id}`)}
          />
        ))}
      </ResultGroup>
      {!isDocumentNumber && <DocumentGroups matches={matches} />}
      {matches.isFromCatalog && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message="These are the customers and products saved on this phone. Orders, quotes, invoices and companies need a connection."
        />
      )}
    </>
  );
}
