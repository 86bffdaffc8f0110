import { randomUUID } from 'node:crypto';
import { and, type Column, eq, getTableColumns, or, type SQL } from 'drizzle-orm';
import { compact } from 'es-toolkit/array';
import type { StoreContext } from '../../context.ts';
import { equalsAny, matchRecord } from '../../db/expressions.ts';
import { companies } from '../companies/tables.ts';
import { deriveCustomerColumns, normalizePhone } from '../customers/derive-customer-columns.ts';
import type { CustomerWithTerms } from '../customers/resolve-customer.ts';
import { customers } from '../customers/tables.ts';
import { claimLookupKeys } from './external-versions.ts';
import type { ExternalBuyer } from './schemas.ts';

const UNNAMED_CUSTOMER_NAME = 'Guest';

/** The customers that one batch can name, by each of their lookup keys. */
export interface CustomerIndex {
  transaction: StoreContext;
  customersByKey: Map<string, CustomerWithTerms>;
  newCustomers: Set<CustomerWithTerms>;
}

/** Returns the key of the external id, then that of the e-mail address, as far as they exist. */
export function listIdentityKeys({ externalId, email }: ExternalBuyer): string[] {
  return compact([externalId && `customer:${externalId}`, email && `email:${email}`]);
}

/** Includes the name, because colleagues and families share phone numbers. */
export function getPhoneKey({ name, phone }: ExternalBuyer, country: string): string | undefined {
  const normalizedPhone = phone && normalizePhone(phone, country);
  return normalizedPhone ? `phone:${normalizedPhone}:${(name || phone).toLowerCase()}` : undefined;
}

export async function loadCustomerIndex(
  transaction: StoreContext,
  contacts: ExternalBuyer[],
  { shouldLock }: { shouldLock: boolean },
): Promise<CustomerIndex> {
  const { database, store } = transaction;
  const index: CustomerIndex = { transaction, customersByKey: new Map(), newCustomers: new Set() };
  const matchCondition = buildMatchCondition(contacts, store.country);
  if (!matchCondition) return index;

  await claimLookupKeys(transaction, contacts.flatMap(listIdentityKeys));
  const query = database
    .select({ ...getTableColumns(customers), paymentTermsDays: companies.paymentTermsDays })
    .from(customers)
    .leftJoin(companies, matchRecord(companies, customers.storeId, customers.companyId))
    .where(and(eq(customers.storeId, store.id), matchCondition))
    .orderBy(customers.createdAt, customers.id);
  const rows = await (shouldLock ? query.for('no key update', { of: customers }) : query);

  for (const row of rows.filter((customer) => !customer.isGuest)) {
    indexCustomer(index, {
      ...row,
      paymentTermsDays: row.paymentTermsDays ?? store.paymentTermsDays,
    });
  }
  return index;
}

/** Of several customers with one key, the one that was indexed first keeps it. */
export function indexCustomer(
  { transaction, customersByKey }: CustomerIndex,
  customer: CustomerWithTerms,
): void {
  const keys = [...listIdentityKeys(customer), getPhoneKey(customer, transaction.store.country)];
  for (const key of compact(keys)) {
    if (!customersByKey.has(key)) customersByKey.set(key, customer);
  }
}

/** Returns the customer of the first of `keys` that has one. */
export function findCustomer(index: CustomerIndex, keys: string[]): CustomerWithTerms | undefined {
  return keys.map((key) => index.customersByKey.get(key)).find(Boolean);
}

export function addNewCustomer(
  index: CustomerIndex,
  contact: ExternalBuyer,
  { createdAt, isGuest }: { createdAt: Date; isGuest: boolean },
): CustomerWithTerms {
  const { store } = index.transaction;
  const email = contact.email || null;
  const phone = contact.phone || null;
  const name = contact.name || email || phone || UNNAMED_CUSTOMER_NAME;
  const customer: CustomerWithTerms = {
    storeId: store.id,
    id: randomUUID(),
    externalId: contact.externalId || null,
    name,
    email,
    phone,
    ...deriveCustomerColumns({ name, email, phone }, store.country),
    companyId: null,
    billingAddress: null,
    shippingAddress: null,
    taxExempt: false,
    isGuest,
    registeredAt: null,
    version: 1,
    lastUsedAt: createdAt,
    createdAt,
    paymentTermsDays: store.paymentTermsDays,
  };
  index.newCustomers.add(customer);
  if (!isGuest) indexCustomer(index, customer);
  return customer;
}

function buildMatchCondition(contacts: ExternalBuyer[], country: string): SQL | undefined {
  const matchColumn = (
    column: Column,
    getValue: (contact: ExternalBuyer) => string | null | undefined,
  ): SQL | undefined => {
    const values = [...new Set(compact(contacts.map(getValue)))];
    return values.length > 0 ? equalsAny(column, values) : undefined;
  };
  return or(
    matchColumn(customers.externalId, ({ externalId }) => externalId),
    matchColumn(customers.email, ({ email }) => email),
    matchColumn(customers.normalizedPhone, ({ externalId, email, phone }) =>
      phone && !externalId && !email ? normalizePhone(phone, country) : undefined,
    ),
  );
}
