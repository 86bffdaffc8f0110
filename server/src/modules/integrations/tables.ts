import { boolean, pgEnum, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { createStoreIdColumn } from '../stores/store-columns.ts';

export const integrationKind = pgEnum('integration_kind', [
  'storefront_api',
  'site_analytics',
  'customer_portal',
]);
export const integrationStatus = pgEnum('integration_status', ['ok', 'error']);

/** One of the server's inbound interfaces, as configured for one store. */
export const integrations = pgTable(
  'integrations',
  {
    storeId: createStoreIdColumn(),
    id: uuid().notNull(),
    kind: integrationKind().notNull(),
    enabled: boolean().notNull().default(true),
    /** The outcome of the latest request. */
    status: integrationStatus().notNull().default('ok'),
    keyHash: text().unique('integrations_key'),
    /** The last characters of the key, by which the owner recognizes it. */
    keySuffix: text(),
    /** The whole key of `site_analytics`, which is no secret: it is in the source of every page. */
    publicKey: text(),
    keyCreatedAt: instant(),
    lastSyncAt: instant(),
    lastErrorAt: instant(),
    lastErrorCode: text(),
    lastErrorMessage: text(),
    /** The method and the path of the request that failed. */
    lastErrorRequest: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.id] }),
    unique('integrations_kind').on(table.storeId, table.kind),
  ],
);

export type Integration = typeof integrations.$inferSelect;
export type IntegrationKind = Integration['kind'];
