import {
  changesBetween,
  emptyContent,
  withChanges,
  type PortableProduction,
  type Shot,
  type ShotContent,
} from '@pegbar/model';
import type { Queries } from '../../platform/database/database.ts';
import { firstOffset } from '../sound/soundtracks.ts';
import type { ContentStore } from './content-store.ts';
import { withIdsReplaced } from './replace-ids.ts';
import { moveShot, positionAfter } from './shot-order.ts';
import { appendEmptyShot, reviseShot, type Edit, type ShotRow } from './shot-rows.ts';

interface ShotSource extends Pick<Shot, 'filmId' | 'name' | 'width' | 'height' | 'cutFrames'> {
  readonly id?: string;
  /** Without one, or if that shot is gone, the new one comes last. */
  readonly afterShotId?: string | undefined;
  readonly production?: Partial<PortableProduction> | undefined;
  /** A sound tree, whose files the film has. */
  readonly content: Pick<ShotContent, 'sequences' | 'camera' | 'soundClips' | 'soundtrackUse'>;
}

/** Copies the content's records under new ids, and shares its files. Call it inside `database.write`. */
export async function createShotFrom(
  db: Queries,
  contents: ContentStore,
  { id, filmId, name, width, height, cutFrames, afterShotId, production, content }: ShotSource,
  edit: Edit,
): Promise<ShotRow> {
  const position = afterShotId === undefined ? undefined : await positionAfter(db, filmId, afterShotId);
  const last = await appendEmptyShot(db, filmId, name, edit, { id, width, height, cutFrames, ...production });
  const row = position === undefined ? last : await moveShot(db, last, position);

  const empty = { ...emptyContent(filmId), cutFrames };
  const offsetFrames = content.soundtrackUse.offsetFrames ?? (await firstOffset(db, row));
  const records = changesBetween(empty, {
    ...content,
    filmId,
    soundtrackUse: { ...content.soundtrackUse, offsetFrames },
  });
  const { sequences, drawings, layers, soundClips } = records;
  const ids = [sequences, drawings, layers, soundClips].flatMap(({ put }) => put.map((record) => record.id));
  const changes = withIdsReplaced(records, ids);
  const saved = await contents.save(db, row, { content: withChanges(empty, changes), changes }, edit);
  return saved === row ? reviseShot(db, row, { frameCount: cutFrames ?? 0 }, edit) : saved;
}
