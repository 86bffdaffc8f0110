export const SCRIPT_PATH = '/analytics/script.js';

/**
 * Runs in the browsers of the store's visitors. It is a string so that tsc puts it in the build.
 * An event has no content: it only says that the visitor is active.
 */
export const ANALYTICS_SCRIPT = `(() => {
  const MIN_EVENT_INTERVAL_MS = 60000;
  const script = document.currentScript;
  const collectorUrl = new URL('sites/' + script.dataset.siteKey + '/events', script.src);
  let lastSentAt = -Infinity;

  function sendEvent() {
    if (document.hidden || Date.now() - lastSentAt < MIN_EVENT_INTERVAL_MS) return;
    lastSentAt = Date.now();
    fetch(collectorUrl, {
      method: 'POST',
      mode: 'no-cors',
      credentials: 'omit',
      referrerPolicy: 'no-referrer',
      keepalive: true,
    }).catch(() => {});
  }

  for (const type of ['visibilitychange', 'pointerdown', 'keydown', 'scroll']) {
    document.addEventListener(type, sendEvent, { capture: true, passive: true });
  }
  sendEvent();
})();
`;

/** Returns the HTML that a store adds to each of its pages. */
export function buildScriptTag(publicUrl: string, siteKey: string): string {
  return `<script defer src="${publicUrl}${SCRIPT_PATH}" data-site-key="${siteKey}"></script>`;
}
