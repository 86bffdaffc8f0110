export const STOREFRONT_BASE_PATH = '/storefront/v1';
