import type { StoreContext } from '../../context.ts';
import { insertRows, updateRows } from '../../db/bulk-writes.ts';
import type { CustomerWithTerms } from '../customers/resolve-customer.ts';
import { type Customer, customers } from '../customers/tables.ts';
import {
  addNewCustomer,
  type CustomerIndex,
  findCustomer,
  indexCustomer,
  listIdentityKeys,
  loadCustomerIndex,
} from './customer-index.ts';
import type { ExternalBuyer } from './schemas.ts';

export interface BuyerIndex extends CustomerIndex {
  /** Customers that were matched by e-mail address and received the buyer's external id. */
  linkedCustomers: Pick<Customer, 'storeId' | 'id' | 'externalId'>[];
}

export function isIdentifiedBuyer(buyer: ExternalBuyer): boolean {
  return listIdentityKeys(buyer).length > 0;
}

export async function loadBuyers(
  transaction: StoreContext,
  buyers: ExternalBuyer[],
): Promise<BuyerIndex> {
  const index = await loadCustomerIndex(transaction, buyers.filter(isIdentifiedBuyer), {
    shouldLock: false,
  });
  return { ...index, linkedCustomers: [] };
}

/**
 * Matches by external id, then by e-mail address, and keeps a matched customer's contact details.
 * A buyer with neither becomes a guest customer.
 */
export function resolveBuyer(
  index: BuyerIndex,
  buyer: ExternalBuyer,
  createdAt: Date,
): CustomerWithTerms {
  const customer = findCustomer(index, listIdentityKeys(buyer));
  if (!customer)
    return addNewCustomer(index, buyer, { createdAt, isGuest: !isIdentifiedBuyer(buyer) });

  if (buyer.externalId && !customer.externalId) {
    customer.externalId = buyer.externalId;
    indexCustomer(index, customer);
    index.linkedCustomers.push({
      storeId: customer.storeId,
      id: customer.id,
      externalId: buyer.externalId,
    });
  }
  return customer;
}

export async function saveBuyers({
  transaction,
  newCustomers,
  linkedCustomers,
}: BuyerIndex): Promise<void> {
  await insertRows(transaction.database, customers, [...newCustomers]);
  await updateRows(transaction.database, customers, linkedCustomers);
}
