import {
  formatBitmapKey,
  IDENTITY,
  NO_PICTURE,
  opBatchAnswerSchema,
  shotSnapshotSchema,
  type MemberFilm,
  type Op,
  type OpBatch,
  type Picture,
  type Shot,
} from '@pegbar/model';
import type { Client } from './client.ts';
import { makePng } from './png.ts';

/** A new shot, in a new film unless one is given, with short ways to change and read it. */
export async function newShot(admin: Client, inFilmId?: string) {
  const filmId = inFilmId ?? (await admin.json<MemberFilm>('POST', '/films', { title: 'Pilot' })).id;
  const { id } = await admin.json<Shot>('POST', `/films/${filmId}/shots`, { name: 'Opening' });
  const snapshot = async (query = '', as = admin) =>
    shotSnapshotSchema.parse(await as.json('GET', `/shots/${id}/content${query}`));
  const sequence = (await snapshot()).sequences[0]!;
  const drawingId = sequence.drawings[0]!.id;
  const layerId = sequence.drawings[0]!.layers[0]!.id;
  const picture = (revision: number): Picture => ({
    bitmapKey: formatBitmapKey({ filmId, layerId, revision }),
    transform: IDENTITY,
  });

  return {
    id,
    filmId,
    sequenceId: sequence.id,
    drawingId,
    layerId,
    snapshot,
    picture,
    async upload(revision: number): Promise<Picture> {
      await admin.json('PUT', `/media/${picture(revision).bitmapKey}`, makePng());
      return picture(revision);
    },
    hold: (holdFrames: number): Op => ({ type: 'setHold', drawingId, holdFrames }),
    paint: (next: Picture, saw = NO_PICTURE): Op => ({
      type: 'setBitmap',
      drawingId,
      layerId,
      saw,
      picture: next,
    }),
    send: async (batch: OpBatch, as = admin) =>
      opBatchAnswerSchema.parse(await as.json('POST', `/shots/${id}/ops`, batch)),
    refusal: (batch: unknown) => admin.problem('POST', `/shots/${id}/ops`, batch),
  };
}
