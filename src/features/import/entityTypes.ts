import type { ImportEntityType, ImportRun } from '@/api/generated';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';
import { formatCount } from '@/utils';

interface EntityDefinition {
  name: string;
  noun: string;
  icon: IconName;
  tone: Tone;
  sources: string;
  requiredColumns: string;
  rules: string;
  /** Absent where the sum means nothing to the user. */
  totalLabel?: string;
  listRoute: '/products' | '/customers' | '/orders' | '/payments';
}

export const ENTITY_TYPES: Record<ImportEntityType, EntityDefinition> = {
  products: {
    name: 'Products',
    noun: 'product',
    icon: 'cube-outline',
    tone: 'warning',
    sources: 'Shopify, WooCommerce or your own',
    requiredColumns: 'SKU, Name and Price',
    rules: 'A product with the same SKU is updated, and takes the stock count in the file.',
    listRoute: '/products',
  },
  customers: {
    name: 'Customers',
    noun: 'customer',
    icon: 'person-outline',
    tone: 'accent',
    sources: 'Shopify or your own file',
    requiredColumns: 'Name, and E-mail or Phone',
    rules: 'A customer with the same e-mail is updated. An empty cell erases nothing.',
    listRoute: '/customers',
  },
  orders: {
    name: 'Orders',
    noun: 'order',
    icon: 'receipt-outline',
    tone: 'info',
    sources: 'Shopify or your own file',
    requiredColumns: 'Order number, Date, Product, Quantity and Unit price',
    rules: 'Orders keep their numbers, dates and totals. They move no stock and notify nobody.',
    totalLabel: 'Order totals',
    listRoute: '/orders',
  },
  payments: {
    name: 'Payments',
    noun: 'payment',
    icon: 'wallet-outline',
    tone: 'success',
    sources: 'Your own file',
    requiredColumns: 'Date, Amount, and Order number or E-mail',
    rules: "The money of an order that was imported as paid isn't counted again.",
    totalLabel: 'Amount in the file',
    listRoute: '/payments',
  },
};

export function countChanges(run: ImportRun): number {
  return run.createdCount + run.updatedCount;
}

/** "19 orders". */
export function formatRecordCount(count: number, entityType: ImportEntityType): string {
  return formatCount(count, ENTITY_TYPES[entityType].noun);
}
