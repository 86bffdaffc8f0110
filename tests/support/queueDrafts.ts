import type { CatalogCustomer, CatalogProduct } from '@/api/generated';
import type { DraftOf } from '@/features/offline';

export function buildCustomerDraft(name = 'Kestrel Roofing'): DraftOf<'customer'> {
  return {
    kind: 'customer',
    input: { name, email: 'orders@kestrel.example' },
    preview: { companyName: null },
  };
}

/** One item, with the 10% tax of a default test store. */
export function buildOrderDraft(
  customer: Pick<CatalogCustomer, 'id' | 'name'>,
  product: Pick<CatalogProduct, 'id' | 'name' | 'sku'>,
  unitPrice = 1000,
): DraftOf<'order'> {
  const tax = Math.round(unitPrice / 10);
  const { id, name } = customer;
  return {
    kind: 'order',
    input: { customerId: id, lines: [{ productId: product.id, quantity: 1, unitPrice }] },
    preview: {
      customer: { id, name, email: null, phone: null, companyName: null, taxExempt: false },
      lines: [{ name: product.name, sku: product.sku }],
      subtotal: unitPrice,
      tax,
      total: unitPrice + tax,
    },
  };
}

export function buildQuoteDraft(
  customer: Pick<CatalogCustomer, 'id' | 'name'>,
  product: Pick<CatalogProduct, 'id' | 'name' | 'sku'>,
  unitPrice?: number,
): DraftOf<'quote'> {
  const { input, preview } = buildOrderDraft(customer, product, unitPrice);
  return { kind: 'quote', input: { ...input, expiresAt: '2099-01-01' }, preview };
}
