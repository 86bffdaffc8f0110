// A link carries its token in the fragment. This script moves it into a cookie, and removes it from
// the address, which would otherwise appear in a printed page's footer or be copied with the URL.
import { getElement } from './dom.js';

const VIEW_NAMES = ['opening', 'rejected', 'unreachable'];
const REQUEST_TIMEOUT_MS = 15_000;

const needsToken = document.querySelector('#opening-view') !== null;

/** @type {(visibleName: string) => void} */
function showView(visibleName) {
  for (const name of VIEW_NAMES) {
    getElement(`#${name}-view`, HTMLElement).hidden = name !== visibleName;
  }
}

/** @type {() => void} */
function removeFragment() {
  history.replaceState(null, '', location.pathname + location.search);
}

/** @type {(token: string) => Promise<void>} */
async function storeToken(token) {
  const customerPath = location.pathname.split('/').slice(0, 3).join('/');
  const response = await fetch(`${customerPath}/token`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ token }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`Storing the token failed with status=${response.status}`);
}

/** @type {() => Promise<void>} */
async function openLink() {
  // A messaging app can include a sentence's punctuation in the link.
  const token = /^#([\w-]{1,100})/.exec(location.hash)?.[1];
  if (!needsToken) return removeFragment();
  if (!token) return showView('rejected');

  showView('opening');
  try {
    await storeToken(token);
    removeFragment();
    location.reload();
  } catch {
    showView('unreachable');
  }
}

document.querySelector('#retry')?.addEventListener('click', openLink);
// Opening a link that differs from the current address only by its fragment loads no page.
window.addEventListener('hashchange', () => location.reload());
void openLink();
