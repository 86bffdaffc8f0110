// Clients choose record ids, so every room name includes the store.

/** Every socket of a store, customers included. Nothing is emitted to it. */
export function getStoreRoom(storeId: string): string {
  return `store:${storeId}`;
}

/** The sockets of all the store's users. */
export function getTeamRoom(storeId: string): string {
  return `team:${storeId}`;
}

export function getUserRoom(storeId: string, userId: string): string {
  return `user:${storeId}:${userId}`;
}

/** The sockets of one customer. It receives the messages of that customer's conversation. */
export function getCustomerRoom(storeId: string, customerId: string): string {
  return `customer:${storeId}:${customerId}`;
}
