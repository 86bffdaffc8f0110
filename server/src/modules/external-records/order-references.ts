import { sql } from 'drizzle-orm';
import { compact } from 'es-toolkit/array';
import { equalsAny } from '../../db/expressions.ts';
import { createInputError } from '../../http/api-error.ts';
import type { LedgerDraft } from '../ledger/ledger-draft.ts';
import { orders } from '../orders/tables.ts';
import { lockOrderAccounts, type OrderAccount } from './order-accounts.ts';
import { createFieldError } from './record-assertions.ts';
import type { OrderReference } from './schemas.ts';

export function hasOrderReference({ orderExternalId, orderNumber }: OrderReference): boolean {
  return Boolean(orderExternalId) || Boolean(orderNumber);
}

/** Locks the orders that `references` name, and those with `otherOrderIds`. */
export function lockReferencedOrders(
  draft: LedgerDraft,
  references: OrderReference[],
  otherOrderIds: string[] = [],
): Promise<OrderAccount[]> {
  const externalIds = compact(references.map((reference) => reference.orderExternalId));
  const numbers = compact(
    references.map((reference) => !reference.orderExternalId && reference.orderNumber),
  );
  // Only the digits of a number are indexed.
  const numberDigits = numbers.map((number) => number.replaceAll(/\D/g, ''));
  return lockOrderAccounts(
    draft,
    sql`(${equalsAny(orders.externalId, externalIds)} or ${equalsAny(orders.id, otherOrderIds)}
      or (${equalsAny(orders.numberDigits, numberDigits)} and ${equalsAny(orders.number, numbers)}))`,
  );
}

export function getReferencedAccount(
  accounts: OrderAccount[],
  { orderExternalId, orderNumber }: OrderReference,
): OrderAccount {
  const [field, value] = orderExternalId
    ? ['orderExternalId', orderExternalId]
    : ['orderNumber', orderNumber];
  if (!value)
    throw createInputError({ orderExternalId: 'orderExternalId or orderNumber is required' });

  const [account, ...otherAccounts] = accounts.filter(
    ({ order }) => (orderExternalId ? order.externalId : order.number) === value,
  );
  if (!account)
    throw createFieldError('not_found', field, `order with ${field}=${value} does not exist`);
  if (otherAccounts.length > 0) throw createInputError({ [field]: 'matches more than one order' });
  return account;
}
