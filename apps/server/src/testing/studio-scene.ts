import type { Sound } from '@pegbar/model';
import { clientOf, type Client } from './client.ts';
import { finishedExport } from './finished-export.ts';
import { newShot } from './new-shot.ts';
import { newTeam } from './new-team.ts';
import { makePng } from './png.ts';
import { makeWav } from './sound-files.ts';
import type { TestServer } from './test-server.ts';

export const SAMPLE_BRUSH = { tipKey: 'round', width: 8, spacing: 0.1, rotation: 0, squash: 1, opacity: 1 };
export const SAMPLE_COLOR = { hex: '#3A7BD5', alpha: 1 };
export const SAMPLE_WAV = makeWav({ seconds: 0.1, valueAt: () => 0 });

export type Scene = Awaited<ReturnType<typeof newScene>>;

function lazy<Value>(make: () => Promise<Value>): () => Promise<Value> {
  let made: Promise<Value> | undefined;
  return () => (made ??= make());
}

async function idOfNew(maker: Client, path: string, body: object): Promise<string> {
  return (await maker.json<{ id: string }>('POST', path, body)).id;
}

/** A film with one record of every kind, and one caller of every kind. Each is made when first asked for. */
export async function newScene(server: TestServer) {
  const team = await newTeam(server);
  const { admin, filmId } = team;
  const artist = lazy(() => team.member('artist'));
  const shot = lazy(() => newShot(admin, filmId));
  const artists = (path: string, body: object) => lazy(async () => idOfNew(await artist(), path, body));
  const noteId = lazy(async () =>
    idOfNew(await artist(), `/shots/${(await shot()).id}/notes`, { frame: 1, text: 'Higher' }),
  );
  const sheetToAdd = lazy(async () => ({
    name: 'Front',
    bitmapKey: (await (await shot()).upload(9)).bitmapKey,
  }));

  return {
    filmId,
    callers: {
      anonymous: () => Promise.resolve(clientOf(server)),
      // Being the admin of another film must count for nothing.
      outsider: lazy(async () => (await newTeam(server)).admin),
      removed: lazy(async () => {
        const former = await team.member('admin');
        await admin.send('DELETE', team.memberPath(former));
        return former;
      }),
      artist,
      admin: () => Promise.resolve(admin),
    },
    colleague: lazy(() => team.member('artist')),
    shot,
    picture: lazy(async () => (await shot()).upload(1)),
    invitation: lazy(() => team.invite()),
    sound: lazy(() => admin.json<Sound>('POST', `/films/${filmId}/sounds`, SAMPLE_WAV)),
    versionId: lazy(async () => idOfNew(admin, `/shots/${(await shot()).id}/versions`, { name: 'Rough' })),
    noteId,
    replyId: lazy(async () => {
      const id = crypto.randomUUID();
      await (await artist()).json('POST', `/notes/${await noteId()}/replies`, { id, text: 'Like this?' });
      return id;
    }),
    drawOverId: lazy(async () => {
      const id = crypto.randomUUID();
      await admin.json('PUT', `/media/films/${filmId}/draw-overs/${id}.png`, makePng());
      return id;
    }),
    exportId: lazy(async () => {
      const [owner, { id }] = [await artist(), await shot()];
      return (await finishedExport(owner, `/shots/${id}`, { format: 'pegbar' })).id;
    }),
    filmColorId: artists(`/films/${filmId}/colors`, { ...SAMPLE_COLOR, name: 'Sky' }),
    sheetToAdd,
    modelSheetId: lazy(async () => idOfNew(admin, `/films/${filmId}/model-sheets`, await sheetToAdd())),
    paletteColorId: artists('/palette-colors', SAMPLE_COLOR),
    presetId: artists('/brush-presets', { ...SAMPLE_BRUSH, tool: 'brush' }),
    tipId: lazy(async () => {
      const [owner, id] = [await artist(), crypto.randomUUID()];
      await owner.json('PUT', `/media/users/${owner.user.id}/tips/${id}.png`, makePng());
      return id;
    }),
    /** A body for `POST /films/{id}/shots/from-content`. */
    async shotToSave() {
      const { shot: row, sequences, soundClips, soundtrackUse } = await (await shot()).snapshot();
      return { ...row, id: crypto.randomUUID(), sequences, soundClips, soundtrackUse };
    },
  };
}
