import type { ShotReel } from '@pegbar/model';
import { EMPTY_FORM, type Client } from './client.ts';
import { newAddress } from './new-team.ts';
import { makePng } from './png.ts';
import { SAMPLE_BRUSH, SAMPLE_COLOR, SAMPLE_WAV, type Scene } from './studio-scene.ts';

export const CALLERS = ['anonymous', 'outsider', 'removed', 'artist', 'admin'] as const;
type Statuses = readonly [
  anonymous: number,
  outsider: number,
  removed: number,
  artist: number,
  admin: number,
];

const anyone = (status = 200): Statuses => [status, status, status, status, status];
const users = (status = 200): Statuses => [401, status, status, status, status];
const members = (status = 200): Statuses => [401, 404, 404, status, status];
const admins = (status = 200): Statuses => [401, 404, 404, 403, status];
/** For what the artist has made for their own use. */
const owner = (status = 200): Statuses => [401, 404, 404, status, 404];
/** For the invited address, or whoever has the link. No caller is either. */
const invitee: Statuses = [401, 404, 404, 404, 404];

/** A body that names records of the scene, or needs something done first. */
export type BodyMaker = (scene: Scene, caller: Client) => unknown;
const made = (maker: BodyMaker) => maker;

/** Is refused, like the request itself, for those who are no members. */
async function takeLock({ shot }: Scene, caller: Client): Promise<string> {
  const path = `/shots/${(await shot()).id}/lock`;
  await caller.send('POST', path);
  return path;
}

const providerProof = { idToken: 'not-from-a-provider', nonceSecret: 'none' };

/** Every route of the API, with what each of `CALLERS` gets for a well-formed request. */
export const ROUTES: Record<string, readonly [Statuses, body?: unknown]> = {
  'GET /health': [anyone()],
  'GET /ready': [anyone()],
  'GET /openapi.json': [anyone()],
  'GET /epoch': [users()],

  'GET /auth/options': [anyone()],
  'POST /auth/email': [anyone(), made(() => ({ email: newAddress() }))],
  'POST /auth/email/verify': [anyone(400), { token: 'not-from-a-mail' }],
  'POST /auth/nonce': [anyone(400), { provider: 'apple' }],
  'POST /auth/apple': [anyone(400), providerProof],
  'POST /auth/google': [anyone(400), providerProof],
  // These take forms alone.
  'POST /auth/apple/return': [anyone(415), providerProof],
  'POST /auth/google/return': [anyone(415), providerProof],
  'POST /auth/renew': [users()],
  'POST /auth/sign-out': [users(204)],
  'POST /auth/sign-out-everywhere': [users(204)],
  'GET /me': [users()],
  'PATCH /me': [users(), { displayName: 'Ub' }],
  'DELETE /me': [users(204)],
  'GET /me/shots': [users()],
  'GET /me/inbox': [users()],
  'POST /me/inbox/read': [users(), { through: '2027-01-01T00:00:00Z' }],
  'GET /me/inbox/settings': [users()],
  'PUT /me/inbox/settings': [users(), { email: false }],

  'GET /films': [users()],
  'POST /films': [users(201), { title: 'Pilot' }],
  'GET /films/{id}': [members()],
  'PATCH /films/{id}': [admins(), { title: 'Renamed' }],
  'DELETE /films/{id}': [admins(204)],
  'GET /films/{id}/members': [members()],
  'GET /films/{id}/members/{userId}': [members()],
  'PATCH /films/{id}/members/{userId}': [admins(), { role: 'admin' }],
  'DELETE /films/{id}/members/{userId}': [admins(204)],

  'GET /films/{id}/invitations': [admins()],
  'GET /invitations': [users()],
  'POST /invitations': [admins(201), made(({ filmId }) => ({ filmId, email: newAddress() }))],
  'POST /invitations/look-up': [
    anyone(),
    made(async (scene) => ({ token: (await scene.invitation()).token })),
  ],
  'GET /invitations/{id}': [admins()],
  'PATCH /invitations/{id}': [admins(), { role: 'admin' }],
  'DELETE /invitations/{id}': [admins(204)],
  'GET /invitations/{id}/link': [admins()],
  'POST /invitations/{id}/resend': [admins()],
  'POST /invitations/{id}/accept': [invitee],
  'POST /invitations/{id}/decline': [invitee],

  'GET /films/{id}/shots': [members()],
  'GET /films/{id}/shots.csv': [members()],
  'POST /films/{id}/shots': [admins(201), { name: 'Next' }],
  'POST /films/{id}/shots/reorder': [admins(), made(async ({ shot }) => ({ ids: [(await shot()).id] }))],
  'POST /films/{id}/shots/from-content': [members(201), made((scene) => scene.shotToSave())],
  'GET /shots/{id}': [members()],
  'PATCH /shots/{id}': [admins(), { name: 'Renamed' }],
  'DELETE /shots/{id}': [admins(204)],
  'POST /shots/{id}/duplicate': [admins(201)],
  'GET /shots/{id}/content': [members()],
  'POST /shots/{id}/ops': [members(), made(async ({ shot }) => ({ ops: [(await shot()).hold(3)] }))],
  'GET /shots/{id}/frames/{n}.png': [members()],
  'GET /shots/{id}/onion-settings': [members()],
  'PUT /shots/{id}/onion-settings': [members(), { before: 2, after: 1, entries: [] }],

  'GET /shots/{id}/camera': [members()],
  'PUT /shots/{id}/camera': [members(), { keys: [{ frame: 1, x: 40 }] }],
  'GET /shots/{id}/sequences': [members()],
  'POST /shots/{id}/sequences': [members(201), { name: 'Bird' }],
  'GET /sequences/{id}': [members()],
  'PATCH /sequences/{id}': [members(), { loop: true }],
  'DELETE /sequences/{id}': [members(204)],
  'GET /sequences/{id}/drawings': [members()],
  'POST /sequences/{id}/drawings': [members(201), { holdFrames: 2 }],
  'GET /drawings/{id}': [members()],
  'PATCH /drawings/{id}': [members(), { hidden: true }],
  'DELETE /drawings/{id}': [members(204)],
  'GET /drawings/{id}/layers': [members()],
  'POST /drawings/{id}/layers': [members(201), { name: 'Line' }],
  'GET /layers/{id}': [members()],
  'PATCH /layers/{id}': [members(), { opacity: 0.5 }],
  'DELETE /layers/{id}': [members(204)],

  'GET /shots/{id}/lock': [members()],
  'POST /shots/{id}/lock': [members()],
  'PATCH /shots/{id}/lock': [
    members(),
    made((...both) => takeLock(...both).then(() => ({ together: true }))),
  ],
  'DELETE /shots/{id}/lock': [members(204)],
  'POST /shots/{id}/lock/request': [members()],
  // Nobody is asking.
  'POST /shots/{id}/lock/answer': [members(409), { handOver: true }],

  'GET /shots/{id}/versions': [members()],
  'POST /shots/{id}/versions': [members(201), { name: 'Clean' }],
  'GET /shots/{id}/versions/{versionId}': [members()],
  'PATCH /shots/{id}/versions/{versionId}': [members(), { name: 'Clean' }],
  'GET /shots/{id}/versions/{versionId}/content': [members()],
  'GET /shots/{id}/versions/{versionId}/frames/{n}.png': [members()],
  'POST /shots/{id}/versions/{versionId}/restore': [members()],
  'POST /shots/{id}/versions/{versionId}/duplicate': [admins(201)],

  'GET /films/{id}/note-counts': [members()],
  'GET /shots/{id}/notes': [members()],
  'POST /shots/{id}/notes': [members(201), { frame: 1, text: 'Lower' }],
  'GET /notes/{id}': [members()],
  'PATCH /notes/{id}': [members(), { resolved: true }],
  // The note and the reply are the artist's own.
  'DELETE /notes/{id}': [members(204)],
  'POST /notes/{id}/replies': [members(201), { text: 'Done' }],
  'DELETE /notes/{id}/replies/{replyId}': [members(204)],
  'PUT /media/films/{filmId}/draw-overs/{fileId}.png': [members(), makePng()],
  'GET /media/films/{filmId}/draw-overs/{fileId}.png': [members()],

  'PUT /media/films/{filmId}/layers/{layerId}/{revision}.png': [members(), makePng()],
  'GET /media/films/{filmId}/layers/{layerId}/{revision}.png': [members()],
  'POST /images/convert': [users(), makePng()],
  'POST /films/{id}/sounds': [members(201), SAMPLE_WAV],
  'GET /media/films/{filmId}/sounds/{soundId}/{n}.wav': [members()],
  'GET /media/films/{filmId}/sounds/{soundId}/peaks.bin': [members()],
  'GET /shots/{id}/reel': [members()],
  'GET /shots/{id}/reel/pictures/{picture}.jpg': [members()],
  'GET /shots/{id}/versions/{versionId}/reel': [members()],
  'GET /shots/{id}/versions/{versionId}/reel/pictures/{picture}.jpg': [members()],
  'GET /shots/{id}/soundtrack': [members()],
  'GET /films/{id}/soundtrack': [members()],
  'PUT /films/{id}/soundtrack': [
    admins(),
    made(async ({ sound }) => ({ name: 'Score', sound: await sound() })),
  ],
  'DELETE /films/{id}/soundtrack': [admins(204)],

  // Whoever is let in is told that it takes no JSON, which spares each of them an import.
  'POST /films/sample': [users(415), {}],
  // Whoever is let in is told that the form has no file.
  'POST /films/import': [users(400), EMPTY_FORM],
  'POST /films/{id}/shots/import': [admins(400), EMPTY_FORM],
  'POST /shots/{id}/prepare-import': [members(400), EMPTY_FORM],
  'POST /palette-colors/import': [users(400), EMPTY_FORM],
  'POST /films/{id}/colors/import': [members(400), EMPTY_FORM],
  'POST /brush-presets/import': [users(400), EMPTY_FORM],
  'POST /shots/{id}/exports': [members(201), { format: 'pegbar' }],
  'POST /films/{id}/exports': [members(201), made(({ shot }) => shot().then(() => ({ format: 'pegbar' })))],
  'GET /exports': [users()],
  'GET /exports/{id}': [owner()],
  'DELETE /exports/{id}': [owner(204)],
  'POST /exports/{id}/link': [owner()],
  // A bearer token does not stand in for the link's own.
  'GET /exports/{id}/file': [anyone(400)],

  'GET /palette-colors': [users()],
  'POST /palette-colors': [users(201), SAMPLE_COLOR],
  'GET /palette-colors/{id}': [owner()],
  'PATCH /palette-colors/{id}': [owner(), { alpha: 0.5 }],
  'DELETE /palette-colors/{id}': [owner(204)],
  'GET /films/{id}/colors': [members()],
  'POST /films/{id}/colors': [members(201), { ...SAMPLE_COLOR, name: 'Sky' }],
  'GET /film-colors/{id}': [members()],
  'PATCH /film-colors/{id}': [members(), { name: 'Sea' }],
  'DELETE /film-colors/{id}': [members(204)],
  'GET /films/{id}/model-sheets': [members()],
  'POST /films/{id}/model-sheets': [members(201), made(({ sheetToAdd }) => sheetToAdd())],
  'GET /model-sheets/{id}': [members()],
  'PATCH /model-sheets/{id}': [members(), { name: 'Side' }],
  'DELETE /model-sheets/{id}': [members(204)],
  'GET /brush-presets': [users()],
  'POST /brush-presets': [users(201), { ...SAMPLE_BRUSH, tool: 'brush' }],
  'GET /brush-presets/{id}': [owner()],
  'PATCH /brush-presets/{id}': [owner(), { width: 9 }],
  'DELETE /brush-presets/{id}': [owner(204)],
  'GET /me/tool-settings': [users()],
  'PUT /me/tool-settings': [
    users(),
    { brush: SAMPLE_BRUSH, eraser: SAMPLE_BRUSH, color: SAMPLE_COLOR, changedAt: '2027-01-01T00:00:00Z' },
  ],
  'GET /brush-tips': [users()],
  'PUT /media/users/{userId}/tips/{tipId}.png': [owner(), makePng()],
  'GET /media/users/{userId}/tips/{tipId}.png': [owner()],
  'DELETE /media/users/{userId}/tips/{tipId}.png': [owner(204)],
};

/** By the word before it in an address: the id of a real record. */
export const REAL_IDS: Record<string, (scene: Scene) => string | Promise<string>> = {
  films: ({ filmId }) => filmId,
  members: async ({ colleague }) => (await colleague()).user.id,
  invitations: async ({ invitation }) => (await invitation()).id,
  shots: async ({ shot }) => (await shot()).id,
  sequences: async ({ shot }) => (await shot()).sequenceId,
  drawings: async ({ shot }) => (await shot()).drawingId,
  layers: async ({ shot }) => (await shot()).layerId,
  versions: ({ versionId }) => versionId(),
  notes: ({ noteId }) => noteId(),
  replies: ({ replyId }) => replyId(),
  'draw-overs': ({ drawOverId }) => drawOverId(),
  frames: () => '1',
  pictures: async ({ callers, shot }) => {
    const reel = await (await callers.admin()).json<ShotReel>('GET', `/shots/${(await shot()).id}/reel`);
    return reel.holds[0]!.picture;
  },
  exports: ({ exportId }) => exportId(),
  sounds: async ({ sound }) => (await sound()).key.split('/').at(-1)!,
  users: async ({ callers }) => (await callers.artist()).user.id,
  tips: ({ tipId }) => tipId(),
  'palette-colors': ({ paletteColorId }) => paletteColorId(),
  'film-colors': ({ filmColorId }) => filmColorId(),
  'model-sheets': ({ modelSheetId }) => modelSheetId(),
  'brush-presets': ({ presetId }) => presetId(),
};
