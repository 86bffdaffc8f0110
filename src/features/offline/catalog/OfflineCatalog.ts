import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

import { getCacheKey, logStorageError, parseStoredJson, type Session } from '@/api';
import { getByteLength } from '@/api/cappedStorage';
import { createMutex } from '@/api/createMutex';
import { getOfflineCatalog, type Catalog, type CatalogCustomer } from '@/api/generated';
import { zCatalog } from '@/api/generated/zod.gen';
import { isCurrentSession } from '@/api/sessionStore';

// Two lists of this size stay under Android's limit of about 2 MB per AsyncStorage key.
export const MAX_LIST_BYTES = 750_000;
const SYNC_INTERVAL_MS = 15 * 60_000;

/** Keeps the leading (most recently used) items whose JSON fits in `MAX_LIST_BYTES`. */
function limitListSize<Item>(items: Item[]): Item[] {
  let totalBytes = 0;
  return items.filter((item) => {
    totalBytes += getByteLength(JSON.stringify(item)) + 1;
    return totalBytes <= MAX_LIST_BYTES;
  });
}

/** The most recently used customers and products, for the pickers and search while offline. */
export class OfflineCatalog {
  readonly store = createStore<Catalog>(() => ({ customers: [], products: [] }));

  private readonly runExclusive = createMutex();
  private readonly storageKey: string;
  /** Created on this device, and possibly absent from a catalog that is being loaded. */
  private addedCustomers: CatalogCustomer[] = [];
  private isLoaded = false;
  private hasUnsavedChanges = false;
  private syncedAt = 0;

  constructor(private readonly session: Pick<Session, 'user' | 'refreshToken'>) {
    this.storageKey = getCacheKey(session.user, 'catalog');
  }

  /** Reads the stored catalog on the first call. */
  loadCatalog(): Promise<void> {
    return this.runExclusive(async () => {
      if (this.isLoaded) return;
      this.isLoaded = true;
      const catalog = parseStoredJson(zCatalog, await AsyncStorage.getItem(this.storageKey));
      if (catalog) this.setCatalog(catalog);
    }).catch(logStorageError);
  }

  /** Downloads the catalog unless it is recent. After a failure the previous one stays in use. */
  async syncCatalog(): Promise<void> {
    await this.loadCatalog();
    await this.runExclusive(async () => {
      const isRecent = Date.now() - this.syncedAt < SYNC_INTERVAL_MS;
      if (isRecent || !isCurrentSession(this.session.refreshToken)) return;
      this.addedCustomers = [];
      this.syncedAt = Date.now();
      const { data } = await getOfflineCatalog({ throwOnError: false });
      if (!data) return this.markStale();
      this.hasUnsavedChanges = true;
      this.setCatalog(data);
    });
    await this.saveChanges();
  }

  markStale(): void {
    this.syncedAt = 0;
  }

  addCustomer(customer: CatalogCustomer): void {
    this.addedCustomers.unshift(customer);
    this.hasUnsavedChanges = true;
    this.setCatalog(this.store.getState());
  }

  async saveChanges(): Promise<void> {
    await this.loadCatalog();
    await this.runExclusive(async () => {
      if (!this.hasUnsavedChanges || !isCurrentSession(this.session.refreshToken)) return;
      this.hasUnsavedChanges = false;
      const { customers, products } = this.store.getState();
      const catalog = { customers: limitListSize(customers), products: limitListSize(products) };
      await AsyncStorage.setItem(this.storageKey, JSON.stringify(catalog));
    }).catch(logStorageError);
  }

  private setCatalog({ customers, products }: Catalog): void {
    const ids = new Set(customers.map((customer) => customer.id));
    const missingCustomers = this.addedCustomers.filter((customer) => !ids.has(customer.id));
    this.store.setState({ customers: [...missingCustomers, ...customers], products });
  }
}
