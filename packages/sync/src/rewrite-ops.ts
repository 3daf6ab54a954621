import { picturesWrittenBy, together, type Op, type Picture, type SeenPictures } from '@pegbar/model';

export function withKeyReplaced(op: Op, key: string, newKey: string | null): Op {
  return JSON.parse(JSON.stringify(op).replaceAll(JSON.stringify(key), JSON.stringify(newKey))) as Op;
}

/**
 * Rewrites ops, oldest first, to go without a file. A layer keeps the pixels that it had, and later ops expect
 * those, so that they do not collide with a picture that never arrived.
 */
export function withoutFile(key: string): (op: Op) => Op {
  const leftOn = new Map<string, Picture>();
  const seenOn = (layerId: string, saw: Picture) => (saw.bitmapKey === key && leftOn.get(layerId)) || saw;

  function seenIn(saw: SeenPictures): SeenPictures {
    const seen = Object.entries(saw).map(([id, picture]) => [id, seenOn(id, picture)] as const);
    return Object.fromEntries(seen.filter(([, { bitmapKey }]) => bitmapKey !== null));
  }

  return function rewrite(op: Op): Op {
    if (op.type === 'together') return together(op.steps.map(rewrite));
    if (op.type === 'setBitmap') {
      const saw = seenOn(op.layerId, op.saw);
      if (op.picture.bitmapKey !== key) return { ...op, saw };
      leftOn.set(op.layerId, saw);
      return together([]);
    }
    if (op.type === 'deleteLayer' || op.type === 'deleteDrawing' || op.type === 'deleteSequence')
      return { ...op, saw: seenIn(op.saw) };
    for (const { layerId, picture } of picturesWrittenBy(op))
      if (picture.bitmapKey === key) leftOn.set(layerId, { bitmapKey: null, transform: picture.transform });
    return withKeyReplaced(op, key, null);
  };
}
