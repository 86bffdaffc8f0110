import { matchRecord } from '../../db/expressions.ts';
import { customers } from '../customers/tables.ts';
import { getAssignment } from '../payments/payment-balance.ts';
import { type Payment, payments } from '../payments/tables.ts';
import { defineExport } from './define-export.ts';
import { CUSTOMER_COLUMNS, customerFields } from './shared-columns.ts';

const index = { storeId: payments.storeId, instant: payments.receivedAt, id: payments.id };

function getStatus(payment: Payment): string {
  if (payment.voidedAt) return 'voided';
  return payment.refundedTotal === payment.amount ? 'refunded' : getAssignment(payment);
}

export const exportPayments = defineExport({
  index,
  selectRows: async (database, { condition, orderBy, limit }) =>
    database
      .select({ ...index, ...customerFields, payment: payments })
      .from(payments)
      .innerJoin(customers, matchRecord(customers, payments.storeId, payments.customerId))
      .where(condition)
      .orderBy(...orderBy)
      .limit(limit),
  columns: {
    Date: (row) => row.instant,
    ...CUSTOMER_COLUMNS,
    Method: ({ payment }) => payment.method,
    Reference: ({ payment }) => payment.reference,
    Status: ({ payment }) => getStatus(payment),
    Currency: (_row, store) => store.currency,
    Amount: ({ payment }) => ({ minorUnits: payment.amount }),
    Received: ({ payment }) => ({ minorUnits: payment.voidedAt ? 0 : payment.amount }),
    Applied: ({ payment }) => ({ minorUnits: payment.appliedTotal }),
    Refunded: ({ payment }) => ({ minorUnits: payment.refundedTotal }),
    Unapplied: ({ payment }) => ({ minorUnits: payment.unapplied }),
    'Payment ID': (row) => row.id,
  },
});
