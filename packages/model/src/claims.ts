import { findDrawing, findLayer, type ShotContent } from './content.ts';
import { Refusal } from './ops/refusal.ts';
import { samePicture } from './picture.ts';

export interface LayerPlace {
  readonly drawingId: string;
  readonly layerId: string;
}

/** During Draw together, a layer belongs to whoever is painting it. */
export interface Claim extends LayerPlace {
  readonly userId: string;
  readonly name: string;
}

function layerOf(content: ShotContent, { drawingId, layerId }: LayerPlace) {
  const drawing = findDrawing(content, drawingId)?.drawing;
  return drawing && findLayer(drawing, layerId);
}

export function reasonClaimed({ name }: Claim, layerName: string): string {
  return `${name} is painting on “${layerName}”.`;
}

/** Refuses a change that repaints, moves or removes a layer which one of these claims holds. */
export function claimBrokenBy(
  before: ShotContent,
  after: ShotContent,
  claims: readonly Claim[],
): Refusal | undefined {
  for (const claim of claims) {
    const [was, is] = [layerOf(before, claim), layerOf(after, claim)];
    if (was && !(is && samePicture(was, is))) return new Refusal('claimed', reasonClaimed(claim, was.name));
  }
  return undefined;
}
