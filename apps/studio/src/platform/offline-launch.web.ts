import { onReconnect } from './reconnect';

const BUILD_LOCK = 'pegbar-build ';

/** Its scripts are named after their content. */
const buildOf = (page: Document) =>
  [...page.querySelectorAll('script[src]')].map((script) => script.getAttribute('src')).join();

/** Rejects if the server is out of reach. The query keeps a worker from answering with its stored page. */
async function buildOnServer(): Promise<string> {
  const response = await fetch('/index.html?latest', { cache: 'no-store' });
  if (!response.ok) throw new Error(`The server answered ${response.status}.`);
  return buildOf(new DOMParser().parseFromString(await response.text(), 'text/html'));
}

/** A waiting worker removes the last build's files as it takes over, and a tab of that build may yet ask for one. */
async function takeOverIfSafe({ waiting }: ServiceWorkerRegistration, ownLock: string): Promise<void> {
  if (!waiting) return;
  const { held = [] } = await navigator.locks.query();
  const other = held.find(({ name }) => name?.startsWith(BUILD_LOCK) && name !== ownLock)?.name;
  if (other) {
    await navigator.locks.request(other, () => undefined);
  } else if (BUILD_LOCK + (await buildOnServer()) === ownLock) {
    return waiting.postMessage({ type: 'SKIP_WAITING' });
  } else return;
  return takeOverIfSafe(await navigator.serviceWorker.ready, ownLock);
}

async function keepWorkerCurrent(build: string, onNewerBuild: () => void): Promise<void> {
  const registration = await navigator.serviceWorker.register('/service-worker.js');
  await registration.update();
  if ((await buildOnServer()) !== build) return onNewerBuild();
  const takeOver = () => void takeOverIfSafe(registration, BUILD_LOCK + build).catch(() => undefined);
  registration.installing?.addEventListener('statechange', takeOver);
  takeOver();
}

/** Installs the service worker, where the page is secure. `onNewerBuild` is called if the server comes to have one. */
export function prepareOfflineLaunch(onNewerBuild: (reload: () => void) => void): () => void {
  if (!('serviceWorker' in navigator)) return () => undefined;
  if (__DEV__) {
    // A build that was once served at this address may have left one.
    void navigator.serviceWorker.getRegistration().then((registration) => registration?.unregister());
    return () => undefined;
  }
  const build = buildOf(document);
  // Held until the tab goes. Nothing is lost where it cannot be had: the worker then waits for all tabs to close.
  navigator.locks
    ?.request(BUILD_LOCK + build, { mode: 'shared' }, () => new Promise(() => undefined))
    .catch(() => undefined);
  // With no connection it fails, and is tried when that comes back.
  const check = () =>
    void keepWorkerCurrent(build, () => onNewerBuild(() => location.reload())).catch(() => undefined);
  check();
  return onReconnect(check);
}
