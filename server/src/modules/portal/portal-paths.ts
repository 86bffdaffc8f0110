export const PORTAL_PATH = '/portal';
export const PORTAL_ASSET_PATH = `${PORTAL_PATH}/assets`;

/** The path scopes the cookie, so one browser can hold the links of several customers and stores. */
export function getCustomerPath(customerId: string): string {
  return `${PORTAL_PATH}/${customerId}`;
}

export function getQuotePath(customerId: string, quoteId: string): string {
  return `${getCustomerPath(customerId)}/quotes/${quoteId}`;
}
