import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Onboarding } from '@/api/generated';
import { Card, Row, SectionHeader, type RowProps } from '@/components/ui';
import { usePermissions } from '@/features/auth';

function StepRow({ isDone, ...rowProps }: RowProps & { isDone: boolean }): ReactElement {
  if (!isDone) return <Row {...rowProps} />;
  return <Row {...rowProps} icon="checkmark-outline" tone="success" subtitle="Done" />;
}

function ExistingStoreSection(): ReactElement {
  return (
    <>
      <SectionHeader title="Already selling online?" />
      <Card>
        <Row
          icon="cloud-upload-outline"
          tone="accent"
          title="Import your history"
          subtitle="From Shopify, WooCommerce or CSV"
          onPress={() => router.push('/import')}
        />
        <Row
          icon="extension-puzzle-outline"
          tone="accent"
          title="Connect your store"
          subtitle="New orders arrive by themselves"
          onPress={() => router.push('/integrations')}
        />
      </Card>
    </>
  );
}

/** The steps to a store's first order. */
export function OnboardingSection({ hasProducts, hasCustomers }: Onboarding): ReactElement {
  const { canManageStore } = usePermissions();
  const doneCount = Number(hasProducts) + Number(hasCustomers);

  return (
    <>
      <SectionHeader title="Get started" trailingText={`${doneCount} of 3 done`} />
      <Card>
        <StepRow
          isDone={hasProducts}
          icon="cube-outline"
          tone="info"
          title="Add a product"
          subtitle={canManageStore ? 'A name, a SKU and a price' : "Ask the store's owner"}
          onPress={canManageStore ? () => router.push('/products/new') : undefined}
        />
        <StepRow
          isDone={hasCustomers}
          icon="person-add-outline"
          tone="info"
          title="Add a customer"
          subtitle="A name and a way to reach them"
          onPress={() => router.push('/customers/new')}
        />
        <Row
          icon="cart-outline"
          tone="info"
          title="Create your first order"
          subtitle="Its invoice is made for you"
          onPress={() => router.push('/orders/new')}
        />
      </Card>
      {canManageStore && <ExistingStoreSection />}
    </>
  );
}
