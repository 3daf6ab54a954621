import type { Loss, ShotDocument } from '@pegbar/formats';
import { quoted, type FileTree } from '@pegbar/formats/archive';
import { decodeText, listOf, parseJson, parseWith } from '@pegbar/formats/json-text';
import type { Timesheet } from '@pegbar/formats/timesheet';
import {
  keyFrameSchema,
  keysSchema,
  LIMITS,
  motionSchema,
  poseAt,
  withCamera,
  withMotion,
  type Key,
} from '@pegbar/model';
import { z } from 'zod';

const MOST_BYTES = 64 * 2 ** 20;

const side = z.int().min(1).max(LIMITS.shotSidePx);
const corner = z.int().min(-LIMITS.bitmapSidePx).max(0);
const keysFileSchema = z.object({
  width: side,
  height: side,
  firstFrame: keyFrameSchema,
  camera: keysSchema,
  sequences: listOf(motionSchema.extend({ folder: z.string(), cel: z.object({ x: corner, y: corner }) })),
});

export type KeysFile = NonNullable<Awaited<ReturnType<typeof readKeysFile>>>;

/** What a compositing package has beside its timesheet, if the shot moves. */
export async function readKeysFile(tree: FileTree, sheetPath: string) {
  const path = tree.find(sheetPath.replace(/\.[^.]*$/, '.keys.json'));
  if (!path) return undefined;
  const json = parseJson(decodeText(await tree.read(path, MOST_BYTES)), quoted(path));
  const { sequences, ...file } = parseWith(keysFileSchema, json, quoted(path));
  return { ...file, path, byTrack: new Map(sequences.map(({ folder, ...track }) => [folder, track])) };
}

/** The shot's sequences must be the sheet's tracks. A package of some frames only starts again at frame 1. */
export function withKeys(shot: ShotDocument, { tracks }: Timesheet, file: KeysFile) {
  const { firstFrame, byTrack } = file;
  const losses: Loss[] = [];

  function fromFirstFrame(where: string, keys: readonly Key[]): Key[] {
    const later = keys.filter(({ frame }) => frame >= firstFrame);
    const cut = keys.findLast(({ frame }) => frame < firstFrame);
    if (cut && later[0]?.frame !== firstFrame) {
      if (later.length > 0 && cut.easing !== 'hold' && cut.easing !== 'linear')
        losses.push({ where, message: 'Its first move was cut part-way, so its easing starts again.' });
      later.unshift({ ...cut, ...poseAt(keys, firstFrame), frame: firstFrame });
    }
    return later.map((key) => ({ ...key, frame: key.frame - firstFrame + 1 }));
  }

  const sequences = shot.content.sequences.map((sequence, i) => {
    const track = byTrack.get(tracks[i]!.name);
    return track
      ? withMotion(sequence, { ...track, keys: fromFirstFrame(sequence.name, track.keys) })
      : sequence;
  });
  const content = withCamera({ ...shot.content, sequences }, fromFirstFrame('Camera', file.camera));
  return { shot: { ...shot, content }, losses };
}
