// A full reload would leave the customer on the browser's error page after one lost request.
const REFRESH_INTERVAL_MS = 10_000;

async function fetchMain() {
  const response = await fetch(location.href, { signal: AbortSignal.timeout(REFRESH_INTERVAL_MS) });
  if (!response.ok && response.status !== 404) {
    throw new Error(`Tracking page responded with status ${response.status}`);
  }
  return new DOMParser().parseFromString(await response.text(), 'text/html').querySelector('main');
}

async function refreshPage() {
  if (document.hidden || !document.querySelector('main[data-refresh]')) return;

  const nextMain = await fetchMain().catch(() => null);
  document.body.classList.toggle('disconnected', nextMain === null);

  const main = document.querySelector('main');
  if (nextMain === null || nextMain.isEqualNode(main)) return;
  const focusedId = document.activeElement.id;
  main.replaceWith(nextMain);
  if (focusedId) document.getElementById(focusedId)?.focus({ preventScroll: true });
}

setInterval(refreshPage, REFRESH_INTERVAL_MS);
document.addEventListener('visibilitychange', refreshPage);
window.addEventListener('online', refreshPage);
