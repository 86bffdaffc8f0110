/** A badge shows "99+" from here, and stopping keeps the cost independent of the history. */
export const MAX_UNREAD_COUNT = 100;
