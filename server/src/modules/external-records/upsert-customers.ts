import { compact } from 'es-toolkit/array';
import { toLocalDate } from '../../calendar/dates.ts';
import { insertRows, updateRows } from '../../db/bulk-writes.ts';
import { incrementRows } from '../../db/increment-rows.ts';
import { createInputError } from '../../http/api-error.ts';
import { deriveCustomerColumns } from '../customers/derive-customer-columns.ts';
import { type Customer, customers } from '../customers/tables.ts';
import { type DailyRegistrations, dailyRegistrations } from '../rollups/tables.ts';
import {
  addNewCustomer,
  type CustomerIndex,
  findCustomer,
  getPhoneKey,
  indexCustomer,
  listIdentityKeys,
  loadCustomerIndex,
} from './customer-index.ts';
import {
  type AcceptedResult,
  applyDeliveries,
  type Delivery,
  isRepeatedDelivery,
  isStaleDelivery,
  lockDeliveries,
  type UpsertResult,
} from './deliveries.ts';
import type { ExternalSync } from './external-sync.ts';
import { hasChanges } from './has-changes.ts';
import { resolveCompanies } from './resolve-companies.ts';
import type { ExternalCustomer } from './schemas.ts';

interface CustomerBatch {
  index: CustomerIndex;
  companyIdsByName: Map<string, string>;
  changedCustomers: Set<Customer>;
  registrationIncrements: DailyRegistrations[];
}

/** Matches by external id, then by e-mail address; a record with neither, by phone and name. */
export async function upsertCustomers(
  sync: ExternalSync,
  records: ExternalCustomer[],
): Promise<UpsertResult[]> {
  const { transaction } = sync;
  const deliveries = await lockDeliveries(
    sync,
    'customer',
    records,
    (record) => listLookupKeys(record, transaction.store.country)[0] ?? '',
  );
  const currentRecords = deliveries
    .filter((delivery) => !isStale(delivery))
    .map(({ record }) => record);
  const batch: CustomerBatch = {
    index: await loadCustomerIndex(transaction, currentRecords, { shouldLock: true }),
    companyIdsByName: await resolveCompanies(
      transaction,
      compact(currentRecords.map((record) => record.companyName)),
    ),
    changedCustomers: new Set(),
    registrationIncrements: [],
  };

  const results = await applyDeliveries(
    sync,
    deliveries,
    ({ record }) => applyCustomer(batch, record),
    isStale,
  );
  await insertRows(transaction.database, customers, [...batch.index.newCustomers]);
  await updateRows(transaction.database, customers, [...batch.changedCustomers]);
  await incrementRows(transaction.database, dailyRegistrations, batch.registrationIncrements);
  return results;
}

/** Importing a file again must not undo the edits that were made in the app since. */
function isStale(delivery: Delivery<ExternalCustomer>): boolean {
  return isStaleDelivery(delivery) || isRepeatedDelivery(delivery);
}

function listLookupKeys(record: ExternalCustomer, country: string): string[] {
  const identityKeys = listIdentityKeys(record);
  return identityKeys.length > 0 ? identityKeys : compact([getPhoneKey(record, country)]);
}

function applyCustomer(batch: CustomerBatch, record: ExternalCustomer): AcceptedResult {
  const { index } = batch;
  const { store, now } = index.transaction;
  const keys = listLookupKeys(record, store.country);
  if (keys.length === 0)
    throw createInputError({ email: 'externalId, email or phone is required' });

  const customer = findCustomer(index, keys);
  if (!customer || isOtherAccount(customer, record)) {
    const newCustomer = addNewCustomer(index, record, {
      createdAt: record.registeredAt ?? now,
      isGuest: false,
    });
    Object.assign(newCustomer, mergeFields(batch, newCustomer, record));
    countRegistration(batch, newCustomer, 1);
    return { outcome: 'created', id: newCustomer.id };
  }

  const fields = mergeFields(batch, customer, record);
  if (!hasChanges(customer, fields)) return { outcome: 'unchanged', id: customer.id };
  countRegistration(batch, customer, -1);
  Object.assign(customer, fields, { version: customer.version + 1 });
  countRegistration(batch, customer, 1);
  indexCustomer(index, customer);
  batch.changedCustomers.add(customer);
  return { outcome: 'updated', id: customer.id };
}

function countRegistration(
  batch: CustomerBatch,
  { storeId, registeredAt }: Customer,
  sign: 1 | -1,
): void {
  if (!registeredAt) return;
  const localDate = toLocalDate(registeredAt, batch.index.transaction.store.timezone);
  batch.registrationIncrements.push({ storeId, localDate, customerCount: sign });
}

/** Two storefront accounts can share an e-mail address, and must not overwrite each other. */
function isOtherAccount(customer: Customer, { externalId }: ExternalCustomer): boolean {
  return Boolean(externalId && customer.externalId && externalId !== customer.externalId);
}

function mergeFields(
  { index, companyIdsByName }: CustomerBatch,
  customer: Customer,
  record: ExternalCustomer,
): Partial<Customer> {
  const { companyName, registeredAt = customer.registeredAt } = record;
  const contact = {
    name: record.name || customer.name,
    email: mergeText(customer.email, record.email),
    phone: mergeText(customer.phone, record.phone),
  };
  return {
    ...contact,
    ...deriveCustomerColumns(contact, index.transaction.store.country),
    externalId: record.externalId || customer.externalId,
    companyId: mergeText(
      customer.companyId,
      companyName && companyIdsByName.get(companyName.toLowerCase()),
    ),
    billingAddress: mergeText(customer.billingAddress, record.billingAddress),
    shippingAddress: mergeText(customer.shippingAddress, record.shippingAddress),
    taxExempt: record.taxExempt ?? customer.taxExempt,
    registeredAt,
  };
}

function mergeText(
  storedText: string | null,
  deliveredText: string | null | undefined,
): string | null {
  return deliveredText === undefined ? storedText : deliveredText || null;
}
