import type { Page, Request } from '@playwright/test';

const QUIET_PERIOD_MS = 300;
const MAX_DOM_WAIT_MS = 2_000;

/** Resolves when the DOM stops changing, or after MAX_DOM_WAIT_MS if an animation never ends. */
function waitForStableDom(page: Page) {
  return page.evaluate(
    ([quietPeriodMs, maxWaitMs]) =>
      new Promise<void>((resolve) => {
        const observer = new MutationObserver(() => {
          clearTimeout(quietTimer);
          quietTimer = setTimeout(stopObserving, quietPeriodMs);
        });
        function stopObserving() {
          observer.disconnect();
          resolve();
        }
        let quietTimer = setTimeout(stopObserving, quietPeriodMs);
        setTimeout(stopObserving, maxWaitMs);
        observer.observe(document, { subtree: true, childList: true, attributes: true });
      }),
    [QUIET_PERIOD_MS, MAX_DOM_WAIT_MS],
  );
}

export function trackRequests(page: Page) {
  const pendingRequests = new Set<Request>();
  const removeRequest = (request: Request) => void pendingRequests.delete(request);

  page.on('request', (request) => {
    if (request.isNavigationRequest()) pendingRequests.clear();
    // A long-polling request stays open while the page is idle.
    if (!request.url().includes('/socket.io/')) pendingRequests.add(request);
  });
  page.on('requestfinished', removeRequest);
  page.on('requestfailed', removeRequest);

  return {
    ignoreRequest: removeRequest,
    /** Waits until no request is pending and the screen has stopped changing. */
    waitUntilIdle: async () => {
      do await waitForStableDom(page);
      while (pendingRequests.size > 0);
    },
  };
}
