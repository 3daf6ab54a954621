/** Calls `listener` as the page goes away, until the returned function is called. An app gets no such warning. */
export function onPageClose(_listener: () => void): () => void {
  return () => undefined;
}
