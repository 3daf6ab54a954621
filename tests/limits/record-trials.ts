import { LIMITS, together, type Op } from '@pegbar/model';
import { DEFAULT_ERASER } from '@pegbar/paint';
import { randomUUID } from 'node:crypto';
import { makePng } from '../../apps/server/src/testing/png.ts';
import { makeWav } from '../../apps/server/src/testing/sound-files.ts';
import { asking, type Scene, type Trial } from './trial.ts';

const LAST = { after: null };
const times = <Item>(count: number, make: (i: number) => Item) =>
  Array.from({ length: count }, (_, i) => make(i));

async function must(sent: Promise<Response>): Promise<unknown> {
  const response = await sent;
  if (!response.ok) throw new Error(await response.text());
  return response.status === 204 ? undefined : response.json();
}

/** One request carries the whole amount. */
const atOnce = (
  what: string,
  most: number,
  send: (scene: Scene, amount: number) => Promise<Response>,
): Trial => ({
  what,
  most,
  prepare: (scene, amount) => asking(() => send(scene, amount)),
});

/** Each request adds one to those that a new scene has. */
const oneByOne = (
  what: string,
  most: number,
  adder: (scene: Scene) => (() => Promise<Response>) | Promise<() => Promise<Response>>,
  present = 0,
): Trial => ({
  what,
  most,
  addsOne: true,
  async prepare(scene, amount) {
    const add = await adder(scene);
    for (let count = present; count < amount - 1; count++) {
      // Or the limits on requests in an hour would come first.
      scene.server.advanceClock(60_000);
      await must(add());
    }
    return asking(add);
  },
});

/** Each step adds one. The last is sent by itself. */
const bySteps = (
  what: string,
  most: number,
  stepAt: (scene: Scene, i: number) => object,
  present = 0,
): Trial => ({
  what,
  most,
  async prepare(scene, amount) {
    const steps = times(amount - present, (i) => stepAt(scene, i)) as Op[];
    const last = steps.pop()!;
    while (steps.length > 0) await must(scene.sendOps(together(steps.splice(0, LIMITS.stepsInBatch))));
    return asking(() => scene.sendOps(last));
  },
});

const addLayer = ({ shot }: Scene, fields: object = {}) => ({
  type: 'addLayer',
  drawingId: shot.drawingId,
  place: LAST,
  layer: { id: randomUUID(), name: 'Layer', ...fields },
});
const setKey = ({ shot }: Scene, key: object) => ({ type: 'setKey', sequenceId: shot.sequenceId, key });
const groupId = ({ shot }: Scene, depth: number) => shot.id.slice(0, -2) + String(depth).padStart(2, '0');
const patchShot = ({ admin, shot }: Scene, set: object) => admin.send('PATCH', `/shots/${shot.id}`, set);
const addNote = ({ admin, shot }: Scene, note: object = {}) =>
  admin.send('POST', `/shots/${shot.id}/notes`, { frame: 1, text: 'Slower', ...note });
const addPreset = ({ admin }: Scene, fields: object = {}) =>
  admin.send('POST', '/brush-presets', { tool: 'brush', ...DEFAULT_ERASER, ...fields });

async function clipAdder(scene: Scene, fields: object = {}) {
  const wav = makeWav({ seconds: 0.1, valueAt: () => 0.1 });
  const sound = await must(scene.upload('POST', `/films/${scene.shot.filmId}/sounds`, wav));
  const clip = { name: 'Tone', sound, outFrame: 1, ...fields };
  return () => scene.sendOps({ type: 'addSoundClip', place: LAST, clip: { ...clip, id: randomUUID() } });
}

const clipField = (what: string, most: number, field: string): Trial => ({
  what,
  most,
  prepare: async (scene, amount) => asking(await clipAdder(scene, { [field]: amount })),
});

export const RECORD_TRIALS: Trial[] = [
  atOnce('characters in a name', LIMITS.nameCharacters, (scene, n) =>
    patchShot(scene, { name: '🎬'.repeat(n) }),
  ),
  atOnce('characters in a brief', LIMITS.briefCharacters, (scene, n) =>
    patchShot(scene, { brief: '線'.repeat(n) }),
  ),
  atOnce('frames in a cut', LIMITS.cutFrames, (scene, cutFrames) => patchShot(scene, { cutFrames })),
  atOnce('side of a shot', LIMITS.shotSidePx, ({ admin }, side) =>
    admin.send('POST', '/films', { title: 'Large', width: side, height: side }),
  ),
  atOnce('frames in a hold', LIMITS.holdFrames, ({ sendOps, shot }, n) => sendOps(shot.hold(n))),
  atOnce('ops in a batch', LIMITS.opsInBatch, ({ sendOps, shot }, n) =>
    sendOps(...times(n, (i) => shot.hold(1 + (i % 9)))),
  ),
  atOnce('steps in a batch', LIMITS.stepsInBatch, ({ sendOps, shot }, n) =>
    sendOps(together(times(n, (i) => shot.hold(1 + (i % 9))))),
  ),
  atOnce('offset of a key', LIMITS.keyOffsetPx, (scene, x) => scene.sendOps(setKey(scene, { frame: 1, x }))),
  atOnce('scale of a key', LIMITS.keyScale, (scene, scale) =>
    scene.sendOps(setKey(scene, { frame: 1, scale })),
  ),
  atOnce('turn of a key', LIMITS.keyDegrees, (scene, rotation) =>
    scene.sendOps(setKey(scene, { frame: 1, rotation })),
  ),
  atOnce('parallax', LIMITS.parallax, ({ sendOps, shot: { sequenceId } }, parallax) =>
    sendOps({ type: 'updateMotion', sequenceId, set: { parallax } }),
  ),
  atOnce('width of a brush', LIMITS.brushWidthPx, (scene, width) => addPreset(scene, { width })),
  atOnce('characters in a note', LIMITS.noteCharacters, (scene, n) =>
    addNote(scene, { text: '線'.repeat(n) }),
  ),
  atOnce('frame of a note', LIMITS.noteFrame, (scene, frame) => addNote(scene, { frame })),
  atOnce('onion skins a side', LIMITS.onionSkinsASide, async ({ admin, shot }, before) => {
    const path = `/shots/${shot.id}/onion-settings`;
    return admin.send('PUT', path, { ...(await admin.json<object>('GET', path)), before });
  }),
  clipField('offset of a sound', LIMITS.soundOffsetFrames, 'offsetFrames'),
  clipField('level of a sound', LIMITS.soundLevel, 'level'),

  bySteps(
    'sequences in a shot',
    LIMITS.sequencesInShot,
    () => ({ type: 'addSequence', place: LAST, sequence: { id: randomUUID(), name: 'More' } }),
    1,
  ),
  bySteps(
    'drawings in a shot',
    LIMITS.drawingsInShot,
    ({ shot: { sequenceId } }) => ({
      type: 'addDrawing',
      sequenceId,
      place: LAST,
      drawing: { id: randomUUID(), holdFrames: 1, layers: [{ id: randomUUID(), name: 'Line' }] },
    }),
    1,
  ),
  bySteps('layers in a drawing', LIMITS.layersInDrawing, (scene) => addLayer(scene), 1),
  bySteps('nesting of groups', LIMITS.groupNesting, (scene, i) =>
    addLayer(scene, {
      id: groupId(scene, i),
      kind: 'group',
      parentGroupId: i > 0 ? groupId(scene, i - 1) : null,
    }),
  ),
  bySteps('keys in a track', LIMITS.keysInTrack, (scene, i) => setKey(scene, { frame: i + 1 })),

  oneByOne('sounds in a shot', LIMITS.soundClipsInShot, clipAdder),
  oneByOne(
    'shots in a film',
    LIMITS.shotsInFilm,
    ({ admin, shot }) =>
      () =>
        admin.send('POST', `/films/${shot.filmId}/shots`, { name: 'More' }),
    1,
  ),
  oneByOne(
    'members of a film',
    LIMITS.membersInFilm,
    ({ admin, shot: { filmId } }) =>
      () =>
        admin.send('POST', '/invitations', { filmId, email: `${randomUUID()}@example.com` }),
    1,
  ),
  oneByOne('notes in a shot', LIMITS.notesInShot, (scene) => () => addNote(scene)),
  oneByOne('replies to a note', LIMITS.repliesToNote, async (scene) => {
    const { id } = (await must(addNote(scene))) as { id: string };
    return () => scene.admin.send('POST', `/notes/${id}/replies`, { text: 'Done' });
  }),
  oneByOne('colours in a palette', LIMITS.colorsInPalette, ({ admin }) => {
    let count = 0;
    return () => admin.send('POST', '/palette-colors', { hex: `#${100_000 + count++}` });
  }),
  oneByOne('saved brushes', LIMITS.presetsOfUser, (scene) => () => addPreset(scene)),
  oneByOne(
    'brush tips',
    LIMITS.tipsOfUser,
    ({ admin }) =>
      () =>
        admin.send('PUT', `/media/users/${admin.user.id}/tips/${randomUUID()}.png`, makePng()),
  ),
  oneByOne('model sheets in a film', LIMITS.modelSheetsInFilm, ({ admin, shot }) => {
    let revision = 0;
    return async () => {
      const { bitmapKey } = await shot.upload(++revision);
      return admin.send('POST', `/films/${shot.filmId}/model-sheets`, { name: 'Hero', bitmapKey });
    };
  }),
];
