import type { Route } from './http/route.ts';
import { allocationRoutes } from './modules/allocations/routes.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { chatRoutes } from './modules/chat/routes.ts';
import { companyRoutes } from './modules/companies/routes.ts';
import { customerRoutes } from './modules/customers/routes.ts';
import { deletionRequestRoutes } from './modules/deletion-requests/routes.ts';
import { exportRoutes } from './modules/exports/routes.ts';
import { healthRoutes } from './modules/health/routes.ts';
import { importRoutes } from './modules/imports/routes.ts';
import { integrationRoutes } from './modules/integrations/routes.ts';
import { inventoryRoutes } from './modules/inventory/routes.ts';
import { invoiceRoutes } from './modules/invoices/routes.ts';
import { locationRoutes } from './modules/locations/routes.ts';
import { mediaRoutes } from './modules/media/routes.ts';
import { metricRoutes } from './modules/metrics/routes.ts';
import { notificationRoutes } from './modules/notifications/routes.ts';
import { offlineCatalogRoutes } from './modules/offline-catalog/routes.ts';
import { orderRoutes } from './modules/orders/routes.ts';
import { overviewRoutes } from './modules/overview/routes.ts';
import { paymentRoutes } from './modules/payments/routes.ts';
import { portalRoutes } from './modules/portal/routes.ts';
import { printableDocumentRoutes } from './modules/printable-documents/routes.ts';
import { productAvailabilityRoutes } from './modules/product-availability/routes.ts';
import { productRoutes } from './modules/products/routes.ts';
import { quoteRoutes } from './modules/quotes/routes.ts';
import { receivableRoutes } from './modules/receivables/routes.ts';
import { reportRoutes } from './modules/reports/routes.ts';
import { searchRoutes } from './modules/search/routes.ts';
import { storefrontRoutes } from './modules/storefront/routes.ts';
import { storeRoutes } from './modules/stores/routes.ts';
import { trafficRoutes } from './modules/traffic/routes.ts';
import { unreadCountRoutes } from './modules/unread-counts/routes.ts';
import { userRoutes } from './modules/users/routes.ts';
import { widgetRoutes } from './modules/widget/routes.ts';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...storeRoutes,
  ...userRoutes,
  ...deletionRequestRoutes,
  ...metricRoutes,
  ...overviewRoutes,
  ...widgetRoutes,
  ...orderRoutes,
  ...quoteRoutes,
  ...customerRoutes,
  ...companyRoutes,
  ...productRoutes,
  ...productAvailabilityRoutes,
  ...inventoryRoutes,
  ...locationRoutes,
  ...searchRoutes,
  ...offlineCatalogRoutes,
  ...paymentRoutes,
  ...allocationRoutes,
  ...invoiceRoutes,
  ...receivableRoutes,
  ...chatRoutes,
  ...mediaRoutes,
  ...portalRoutes,
  ...printableDocumentRoutes,
  ...notificationRoutes,
  ...unreadCountRoutes,
  ...reportRoutes,
  ...trafficRoutes,
  ...exportRoutes,
  ...integrationRoutes,
  ...storefrontRoutes,
  ...importRoutes,
];
