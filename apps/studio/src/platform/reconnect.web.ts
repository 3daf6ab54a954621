export function onReconnect(listener: () => void): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener('online', () => listener(), { signal });
  document.addEventListener(
    'visibilitychange',
    () => {
      if (!document.hidden) listener();
    },
    { signal },
  );
  return () => listening.abort();
}
