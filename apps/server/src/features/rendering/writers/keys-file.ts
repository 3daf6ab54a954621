import type { ShotDocument } from '@pegbar/formats';
import type { CelToDraw } from '@pegbar/formats/timesheet';
import { cameraAt, layersIn, LIMITS, motionOf, placementAt, type SequenceNode } from '@pegbar/model';
import {
  compose,
  intersectionOf,
  rectOfSize,
  transformedBounds,
  translation,
  unionOf,
  type Rect,
} from '@pegbar/render';
import { posix } from 'node:path';
import sharp from 'sharp';
import type { Cut } from '../export-job.ts';

/** The cels of one sequence. `rect` is the part of its pixels that each of them holds. */
export interface CelTrack {
  readonly folder: string;
  readonly sequence: SequenceNode;
  readonly rect: Rect;
  readonly isCropped: boolean;
}

async function boundsOfInk(
  document: ShotDocument,
  sequence: SequenceNode,
  signal: AbortSignal,
): Promise<Rect> {
  let bounds = rectOfSize(document);
  const sizes = new Map<string, Rect>();
  for (const { bitmapKey, transform, visible, maskOf } of layersIn([sequence])) {
    if (bitmapKey === null || !visible || maskOf !== null) continue;
    signal.throwIfAborted();
    if (!sizes.has(bitmapKey)) {
      // Drawing a damaged file says which layer it is.
      const header = await sharp(await document.readFile(bitmapKey))
        .metadata()
        .catch(() => ({ width: 1, height: 1 }));
      sizes.set(bitmapKey, rectOfSize(header));
    }
    bounds = unionOf(bounds, transformedBounds(transform, sizes.get(bitmapKey)!));
  }
  return bounds;
}

/** A sequence that moves, or that the camera moves over, keeps its ink beyond the frame, which the move may show. */
export async function celTracksOf(document: ShotDocument, cels: readonly CelToDraw[], signal: AbortSignal) {
  const tracks = new Map<SequenceNode, CelTrack>();
  for (const { sequence, path } of cels) {
    if (tracks.has(sequence)) continue;
    const moves = sequence.keys ?? (motionOf(sequence).parallax > 0 && document.content.camera);
    const ink = moves ? await boundsOfInk(document, sequence, signal) : rectOfSize(document);
    // No larger than a layer can be, and never without the frame.
    const side = LIMITS.bitmapSidePx;
    const [x, y] = [Math.max(ink.x, document.width - side), Math.max(ink.y, document.height - side)];
    const rect = intersectionOf(ink, { x, y, width: side, height: side })!;
    const isCropped = rect.width < ink.width || rect.height < ink.height;
    tracks.set(sequence, { folder: posix.dirname(path), sequence, rect, isCropped });
  }
  return tracks;
}

/** The keys as they were set, and what they come to at each frame, so that a script needs no easing of its own. */
export function keysFileOf({ document, first, last }: Cut, tracks: readonly CelTrack[]): string | undefined {
  const { content, width, height, fps } = document;
  if (!content.camera && !tracks.some(({ sequence }) => sequence.keys)) return undefined;
  const frames = Array.from({ length: last - first + 1 }, (_, i) => first + i);
  const sequences = tracks.map(({ folder, sequence, rect }) => {
    const placements = frames.map((frame) => placementAt(content, sequence, frame, document));
    return {
      name: sequence.name,
      folder,
      cel: rect,
      ...motionOf(sequence),
      matrices: placements.map(({ transform }) => compose(transform, translation(rect.x, rect.y))),
      opacities: placements.map(({ opacity }) => opacity),
    };
  });
  const opacities = frames.map((frame) => cameraAt(content, frame, document).opacity);
  const shot = { width, height, fps, firstFrame: first, lastFrame: last };
  return `${JSON.stringify({ ...shot, camera: content.camera ?? [], opacities, sequences })}\n`;
}
