export interface ShotPlace {
  readonly frame?: number | undefined;
  /** A note has moved with its drawing, so it counts for more than the frame. */
  readonly noteId?: string | undefined;
}

/** The page that shows a shot at a frame or a note. Opening it does not take the shot's lock. */
export function shotAddress(shotId: string, { frame, noteId }: ShotPlace) {
  return { pathname: '/shot/[id]', params: { id: shotId, watch: '1', frame, note: noteId } } as const;
}

export function placeInAddress({ frame, note }: { frame?: string; note?: string }): ShotPlace {
  return { frame: /^[1-9]\d*$/.test(frame ?? '') ? Number(frame) : undefined, noteId: note };
}

/** Of an address's query, what must outlast a sign-in. Without it, someone who came to look would take the lock. */
export function visitQuery(valueOf: (name: string) => unknown): string {
  const kept = ['watch', 'frame', 'note', 'shot'].flatMap((name) => {
    const value = valueOf(name);
    return typeof value === 'string' && /^[\w-]{1,36}$/.test(value) ? `${name}=${value}` : [];
  });
  return kept.length > 0 ? `?${kept.join('&')}` : '';
}
