import type { LayerNode, ShotContent } from '../content.ts';
import type { Key } from '../records/motion.ts';

// Written from the rules, and using none of the code that it checks.
// Counts are left out, because rescued work may pass any limit.

type Report = (problem: string) => void;

function checkRising(siblings: readonly { id: string; order: string }[], report: Report): void {
  siblings.forEach(({ id, order }, i) => {
    if (i > 0 && !(siblings[i - 1]!.order < order)) report(`${id} does not sort after its neighbour`);
  });
}

function checkKeys(holder: string, keys: readonly Key[] = [], report: Report): void {
  keys.forEach(({ frame }, i) => {
    if (frame <= (keys[i - 1]?.frame ?? 0)) report(`${holder} has a key out of order at frame ${frame}`);
  });
}

function checkName({ id, name }: { id: string; name: string }, report: Report): void {
  if (!/^[^\p{Cc}\p{Cs}]{1,80}$/u.test(name) || name !== name.trim()) report(`${id} has a bad name`);
}

function checkNesting(layer: LayerNode, layers: readonly LayerNode[], report: Report): void {
  let groups = layer.kind === 'group' ? 1 : 0;
  for (let parentId = layer.parentGroupId; parentId !== null;) {
    const parent = layers.find(({ id }) => id === parentId);
    if (parent?.kind !== 'group') return report(`${layer.id} is not in a group of its drawing`);
    if (++groups > 16) return report(`${layer.id} is nested too deeply, or inside itself`);
    parentId = parent.parentGroupId;
  }
}

function checkLayer(layer: LayerNode, layers: readonly LayerNode[], filmId: string, report: Report): void {
  const { id, kind, bitmapKey, maskOf, opacity } = layer;
  checkName(layer, report);
  checkNesting(layer, layers, report);
  if (!(opacity >= 0 && opacity <= 1)) report(`${id} has an opacity of ${opacity}`);
  if (bitmapKey !== null && kind === 'group') report(`${id} is a group with pixels`);
  if (bitmapKey !== null && !bitmapKey.startsWith(`films/${filmId}/`))
    report(`${id} shows another film's file`);
  if (maskOf === null) return;
  const below = layers
    .filter((each) => each.parentGroupId === layer.parentGroupId && each.order < layer.order)
    .at(-1);
  if (below?.id !== maskOf) report(`${id} is not directly above the layer that it masks`);
  else if (below.maskOf !== null) report(`${id} masks a mask`);
  if (kind === 'group') report(`${id} is a group and a mask`);
}

/** Fields may be in any order, since a layer may have come through JSON. */
function sameLayers(a: readonly LayerNode[], b: readonly LayerNode[]): boolean {
  const textOf = (layers: readonly LayerNode[]) =>
    JSON.stringify(layers.map((layer) => Object.entries(layer).sort(([x], [y]) => (x < y ? -1 : 1))));
  return a === b || textOf(a) === textOf(b);
}

/** All that is wrong with a shot. No op, applied or merged, may make this other than empty. */
export function brokenInvariants({ filmId, sequences, camera, soundClips }: ShotContent): string[] {
  const problems: string[] = [];
  const report: Report = (problem) => void problems.push(problem);
  const drawings = sequences.flatMap((sequence) => sequence.drawings);

  const cels = new Map<string, readonly LayerNode[]>();
  for (const { id, celId = id, layers } of drawings) {
    const shared = cels.get(celId) ?? layers;
    if (!sameLayers(shared, layers)) report(`${id} differs from a drawing that it is linked with`);
    cels.set(celId, shared);
  }

  const ids = new Set<string>();
  for (const { id } of [...soundClips, ...sequences, ...drawings, ...[...cels.values()].flat()]) {
    if (ids.has(id)) report(`${id} is used twice`);
    ids.add(id);
  }
  checkRising(soundClips, report);
  for (const clip of soundClips) {
    checkName(clip, report);
    if (!(clip.inFrame >= 1 && clip.inFrame <= clip.outFrame)) report(`${clip.id} has no frames`);
    if (!clip.sound.key.startsWith(`films/${filmId}/`)) report(`${clip.id} plays another film's sound`);
  }
  checkKeys('the camera', camera, report);
  checkRising(sequences, report);
  for (const sequence of sequences) {
    checkName(sequence, report);
    checkKeys(sequence.id, sequence.keys, report);
    checkRising(sequence.drawings, report);
  }
  for (const { id, holdFrames, layers } of drawings) {
    if (!Number.isInteger(holdFrames) || holdFrames < 1 || holdFrames > 240)
      report(`${id} holds for ${holdFrames}`);
    for (const groupId of new Set(layers.map(({ parentGroupId }) => parentGroupId))) {
      checkRising(
        layers.filter(({ parentGroupId }) => parentGroupId === groupId),
        report,
      );
    }
    for (const layer of layers) checkLayer(layer, layers, filmId, report);
  }
  return problems;
}
