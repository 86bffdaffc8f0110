import { and, type Column, eq, ne, not } from 'drizzle-orm';
import type { StoreContext } from '../../context.ts';
import { loadSummaries } from '../search/searchable.ts';
import { searchableCustomers } from './customer-summaries.ts';
import { normalizePhone } from './derive-customer-columns.ts';
import type { CustomerSummary, DuplicateCustomers, DuplicateQuery } from './schemas.ts';
import { customers } from './tables.ts';

/** A duplicate is a warning, not an error: colleagues and families share numbers and addresses. */
export async function findDuplicateCustomers(
  context: StoreContext,
  { email, phone, excludedId }: DuplicateQuery,
): Promise<DuplicateCustomers> {
  const normalizedPhone = phone && normalizePhone(phone, context.store.country);
  const [byEmail, byPhone] = await Promise.all([
    findCustomerBy(context, customers.email, email, excludedId),
    findCustomerBy(context, customers.normalizedPhone, normalizedPhone, excludedId),
  ]);
  return { byEmail, byPhone };
}

async function findCustomerBy(
  context: StoreContext,
  column: Column,
  value: string | undefined,
  excludedId: string | undefined,
): Promise<CustomerSummary | null> {
  if (!value) return null;
  const rows = await context.database
    .select({ id: customers.id })
    .from(customers)
    .where(
      and(
        eq(customers.storeId, context.store.id),
        eq(column, value),
        not(customers.isGuest),
        excludedId ? ne(customers.id, excludedId) : undefined,
      ),
    )
    .limit(1);
  const ids = rows.map((row) => row.id);
  const [customer] = await loadSummaries(context, searchableCustomers, ids);
  return customer ?? null;
}
