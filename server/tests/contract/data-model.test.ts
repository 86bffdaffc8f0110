import { expect, test } from 'vitest';
import { componentSchemas } from './operations.ts';

/** The fields that clients may rely on, by the name of a record's smallest response schema. */
const FIELD_NAMES = {
  Store: 'id name currency timezone',
  AdminUser: 'id storeId name email role pushEnabled',
  CustomerSummary: 'id storeId name email phone companyId createdAt',
  CompanySummary: 'id storeId name taxId createdAt',
  ProductSummary: 'id sku name price active',
  InventoryLevel: 'productId locationId onHand reserved',
  LocationSummary: 'id name addressText active',
  OrderSummary:
    'id number customerId createdAt status paymentStatus itemCount subtotal tax total notes quoteId',
  OrderLine: 'id orderId quoteId productId quantity unitPrice lineTotal',
  QuoteSummary: 'id number customerId status expiresAt total createdAt',
  InvoiceSummary: 'id number orderId customerId dueDate total amountDue status',
  PaymentSummary: 'id customerId receivedAt amount method appliedTotal unapplied assignment',
  PaymentAllocation: 'id paymentId invoiceId amount createdAt',
  MetricsSnapshot:
    'period from to totalSales grossSales paid outstanding visits conversionRate registeredUsers liveVisitors',
  Integration: 'id kind enabled status lastSyncAt',
  ConversationSummary: 'id customerId lastMessageAt unread',
  Message: 'id conversationId senderId text attachments sentAt state',
  Attachment: 'url kind name bytes',
  NotificationPreference: 'userId type enabled',
  DeletionRequest: 'id userId requestedAt status',
};

test.for(Object.entries(FIELD_NAMES))(
  '%s has the fields of the data model',
  ([name, fieldNames]) => {
    expect(Object.keys(componentSchemas[name]?.properties ?? {})).toEqual(
      expect.arrayContaining(fieldNames.split(' ')),
    );
  },
);
