export function warnBeforeLeaving(isRisky: () => boolean): () => void {
  const listener = (event: BeforeUnloadEvent) => {
    if (isRisky()) event.preventDefault();
  };
  window.addEventListener('beforeunload', listener);
  return () => window.removeEventListener('beforeunload', listener);
}
