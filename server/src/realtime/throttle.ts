/**
 * Returns a function that runs the first action for a key at once, and after that only the latest
 * one at the end of each interval.
 */
export function createThrottle(intervalMs: number): (key: string, action: () => void) => void {
  const pendingActions = new Map<string, (() => void) | null>();

  function runAction(key: string, action: () => void): void {
    pendingActions.set(key, null);
    action();
    setTimeout(() => {
      const pendingAction = pendingActions.get(key);
      if (pendingAction) runAction(key, pendingAction);
      else pendingActions.delete(key);
    }, intervalMs).unref();
  }

  return (key, action) => {
    if (pendingActions.has(key)) pendingActions.set(key, action);
    else runAction(key, action);
  };
}
