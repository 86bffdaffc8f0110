import type { EntityType } from '../schemas.ts';
import type { Layout } from './layout.ts';
import { shopifyCustomers } from './shopify-customers.ts';
import { shopifyOrders } from './shopify-orders.ts';
import { shopifyProducts } from './shopify-products.ts';
import { tillsideCustomers } from './tillside-customers.ts';
import { tillsideOrders } from './tillside-orders.ts';
import { tillsidePayments } from './tillside-payments.ts';
import { tillsideProducts } from './tillside-products.ts';
import { woocommerceProducts } from './woocommerce-products.ts';

export const TILLSIDE_LAYOUTS: Record<EntityType, Layout> = {
  products: tillsideProducts,
  customers: tillsideCustomers,
  orders: tillsideOrders,
  payments: tillsidePayments,
};

/** Of two layouts that match a header row equally well, the earlier one is used. */
export const LAYOUTS: Layout[] = [
  ...Object.values(TILLSIDE_LAYOUTS),
  shopifyProducts,
  shopifyCustomers,
  shopifyOrders,
  woocommerceProducts,
];
