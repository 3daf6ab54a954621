/** A shot as last saved, or one of its versions. */
export interface Clip {
  /** Its address on the server. */
  readonly path: string;
  readonly revision: number;
  readonly frameCount: number;
}

/** Frames are counted from 1, in a lane and in each of its clips. */
export interface PlacedClip<Of extends Clip = Clip> {
  readonly clip: Of;
  readonly framesBefore: number;
}

/** Clips end to end. */
export interface Lane<Of extends Clip = Clip> {
  readonly clips: readonly PlacedClip<Of>[];
  readonly frameCount: number;
}

export interface Place<Of extends Clip = Clip> extends PlacedClip<Of> {
  readonly index: number;
  /** In the clip. */
  readonly frame: number;
}

/** Clips with no frames are left out, as they are from an export. */
export function laneOf<Of extends Clip>(all: readonly Of[]): Lane<Of> {
  const clips: PlacedClip<Of>[] = [];
  let frameCount = 0;
  for (const clip of all) {
    if (clip.frameCount > 0) clips.push({ clip, framesBefore: frameCount });
    frameCount += clip.frameCount;
  }
  return { clips, frameCount };
}

/** In a rising list, the last item that `hasBegun`; the first if none has. */
export function lastBegun<Item>(items: readonly Item[], hasBegun: (item: Item) => boolean): number {
  let [low, high] = [0, items.length - 1];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (hasBegun(items[middle]!)) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** For a lane with at least one clip. Past its end, it holds its last frame. */
export function placeAt<Of extends Clip>({ clips }: Lane<Of>, frame: number): Place<Of> {
  const index = lastBegun(clips, ({ framesBefore }) => framesBefore < frame);
  const { clip, framesBefore } = clips[index]!;
  return { clip, framesBefore, index, frame: Math.max(1, Math.min(frame - framesBefore, clip.frameCount)) };
}

/** Where a frame lies once its lane has changed: in the same clip, or if that is gone, in the one that took its place. */
export function sameFrameIn(next: Lane, before: Lane, frame: number): number {
  const was = placeAt(before, frame);
  const same = next.clips.find(({ clip }) => clip.path === was.clip.path);
  if (same) return same.framesBefore + Math.min(was.frame, same.clip.frameCount);
  return next.clips[Math.min(was.index, next.clips.length - 1)]!.framesBefore + 1;
}
