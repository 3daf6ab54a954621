import { changesBetween, layersIn, type ShotContent } from '@pegbar/model';

/** Says where late pixels went, if any did. It reads the shot, since the answer that said so may have been lost. */
export function describeRescue(
  shotName: string,
  before: ShotContent,
  after: ShotContent,
): string | undefined {
  const copies = changesBetween(before, after).layers.put.filter(({ conflictOf }) => conflictOf !== null);
  if (copies.length === 0) return undefined;
  const known = new Set(layersIn(before.sequences).map(({ id }) => id));
  const copy = copies.find(({ id }) => !known.has(id));
  if (!copy) return undefined;
  const isRecovered = layersIn(after.sequences.filter(({ recovered }) => recovered)).some(
    ({ id }) => id === copy.id,
  );
  return isRecovered
    ? `In “${shotName}”, a layer was painted after it had been deleted elsewhere. The pixels are kept in the hidden sequence “Recovered”.`
    : `In “${shotName}”, a layer was painted in two places at once. The later pixels are kept on the hidden layer “${copy.name}”.`;
}
