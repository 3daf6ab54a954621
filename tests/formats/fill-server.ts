import {
  formatBitmapKey,
  formatTipKey,
  type Nonce,
  type Session,
  type Shot,
  type Sound,
  type Version,
} from '@pegbar/model';
import { makeWav, type TestServer } from '@pegbar/server/testing';
import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { clientOf, signedIn, type Person } from '../../apps/server/src/testing/client.ts';
import { newShot } from '../../apps/server/src/testing/new-shot.ts';
import { makePng } from '../../apps/server/src/testing/png.ts';
import type { ProviderStandIn } from '../../apps/server/src/testing/provider-stand-in.ts';
import { openSocket } from '../../apps/server/src/testing/socket-client.ts';

// Everything here goes through the real routes. A new table needs a request here that fills it.

const brush = { tipKey: 'round', width: 8, spacing: 0.1, rotation: 0, squash: 1, opacity: 1 };
const color = { hex: '#C04030', alpha: 1 };

async function addPersonalThings(admin: Person, filmId: string, shotId: string): Promise<string[]> {
  const [tipKey, deletedKey] = [0, 1].map(() => formatTipKey({ userId: admin.user.id, tipId: randomUUID() }));
  for (const key of [tipKey, deletedKey]) await admin.json('PUT', `/media/${key}`, makePng());
  await admin.send('DELETE', `/media/${deletedKey}`);
  const bitmapKey = formatBitmapKey({ filmId, layerId: randomUUID(), revision: 1 });
  await admin.json('PUT', `/media/${bitmapKey}`, makePng());
  const writes: [method: string, path: string, body: object][] = [
    ['POST', '/palette-colors', color],
    ['POST', `/films/${filmId}/colors`, { ...color, name: 'Brick' }],
    ['POST', `/films/${filmId}/model-sheets`, { name: 'Turnaround', bitmapKey }],
    ['POST', '/brush-presets', { ...brush, tipKey, tool: 'brush', name: 'Chalk' }],
    ['PUT', '/me/tool-settings', { brush, eraser: brush, color, changedAt: '2027-01-01T00:00:00Z' }],
    ['PUT', `/shots/${shotId}/onion-settings`, { before: 2, after: 1, entries: [] }],
  ];
  for (const [method, path, body] of writes) await admin.json(method, path, body);
  return ['/me', '/brush-tips', ...writes.map(([, path]) => path)];
}

/** One member who came by an invitation and Apple, one who is still invited, and sign-ins that are half done. */
async function addTeam(server: TestServer, providers: ProviderStandIn, admin: Person, filmId: string) {
  const anyone = clientOf(server);
  const email = 'artist@example.com';
  const invitation = await admin.json<{ id: string }>('POST', '/invitations', { filmId, email });
  const { nonce, nonceSecret } = await anyone.json<Nonce>('POST', '/auth/nonce', { provider: 'apple' });
  const idToken = await providers.idToken('apple', { sub: 'artist', email, email_verified: true, nonce });
  const proof = { idToken, nonceSecret, authorizationCode: 'code-artist' };
  const { token } = await anyone.json<Session>('POST', '/auth/apple', proof);
  await clientOf(server, token).json('POST', `/invitations/${invitation.id}/accept`, {});

  await admin.json('POST', '/invitations', { filmId, email: 'guest@example.com' });
  await anyone.json('POST', '/auth/nonce', { provider: 'google' });
  await anyone.json('POST', '/auth/email', { email: 'guest@example.com' });
  // Of two codes, at least one is wrong.
  for (const code of ['000000', '000001']) await anyone.send('POST', '/auth/email/verify', { email, code });
  return [`/films/${filmId}/members`, `/films/${filmId}/invitations`];
}

async function addNotes(admin: Person, filmId: string, shotPath: string): Promise<void> {
  const drawOver = { key: `films/${filmId}/draw-overs/${randomUUID()}.png`, transform: [1, 0, 0, 1, 20, 30] };
  await admin.json('PUT', `/media/${drawOver.key}`, makePng());
  const add = (note: object) =>
    admin.json<{ id: string }>('POST', `${shotPath}/notes`, { frame: 1, ...note });
  const { id } = await add({ text: 'Higher, 高く', drawOver });
  await admin.json('POST', `/notes/${id}/replies`, { text: 'Done' });
  await admin.json('PATCH', `/notes/${id}`, { resolved: true });
  await admin.send('DELETE', `/notes/${(await add({ text: 'Never mind' })).id}`);
}

/** A shot with a sound, a version, notes, a lock and a claim, beside the one that the devices draw on. */
async function addShotWithHistory(server: TestServer, admin: Person, filmId: string): Promise<string[]> {
  const wav = makeWav({ seconds: 0.05, valueAt: (sample) => Math.sin(sample / 10) / 2 });
  const sound = await admin.json<Sound>('POST', `/films/${filmId}/sounds`, wav);
  await admin.json('PUT', `/films/${filmId}/soundtrack`, { name: 'Score', sound });
  const shot = await newShot(admin, filmId);
  const path = `/shots/${shot.id}`;
  const [rough, clean] = [await shot.upload(1), await shot.upload(2)];
  await shot.send({ ops: [shot.paint(rough)] });
  await admin.json('PUT', `${path}/camera`, {
    keys: [
      { frame: 1, easing: 'eased' },
      { frame: 4, x: 12.5 },
    ],
  });
  await admin.json('PATCH', `/sequences/${shot.sequenceId}`, {
    keys: [{ frame: 2, opacity: 0.5 }],
    parallax: 0.5,
    pivot: { x: 8, y: 0 },
  });
  const version = await admin.json<Version>('POST', `${path}/versions`, { name: 'Rough' });
  const clip = { id: randomUUID(), name: 'Voice', sound, outFrame: 2 };
  await admin.json('POST', `${path}/ops`, {
    ops: [shot.paint(clean, rough), shot.hold(4), { type: 'addSoundClip', place: { after: null }, clip }],
  });
  await addNotes(admin, filmId, path);
  await admin.json('POST', `${path}/lock`, {});
  await admin.json('PATCH', `${path}/lock`, { together: true });
  const socket = await openSocket(server, `/ws${path}`, admin.token);
  await socket.next('welcome');
  socket.send({ type: 'claim', serial: 1, layers: [{ drawingId: shot.drawingId, layerId: shot.layerId }] });
  await vi.waitUntil(() => socket.all('claims').some(({ claims }) => claims.length > 0), 20_000);
  return ['content', 'soundtrack', 'notes', 'versions', `versions/${version.id}/content`].map(
    (end) => `${path}/${end}`,
  );
}

/** An assignment, which reaches the artist's inbox, and mail that is turned off. */
async function addProduction(admin: Person, filmId: string, shotId: string): Promise<void> {
  const [, artist] = await admin.json<{ userId: string }[]>('GET', `/films/${filmId}/members`);
  const plan = { stage: 'rough', assigneeId: artist!.userId, dueDate: '2027-03-31', brief: 'Hold the look.' };
  await admin.json('PATCH', `/shots/${shotId}`, plan);
  await admin.json('PUT', '/me/inbox/settings', { email: false });
}

/** Gives the admin, the empty shot for the devices, and the paths that show what was made. */
export async function fillServer(server: TestServer, providers: ProviderStandIn) {
  const admin = await signedIn(server, 'admin@example.com');
  const { id: filmId } = await admin.json<{ id: string }>('POST', '/films', { title: 'Fixture – 動画' });
  const { id: shotId } = await admin.json<Shot>('POST', `/films/${filmId}/shots`, { name: 'Drawn' });
  const paths = [
    `/films/${filmId}`,
    `/films/${filmId}/shots`,
    `/shots/${shotId}/content`,
    ...(await addPersonalThings(admin, filmId, shotId)),
    ...(await addTeam(server, providers, admin, filmId)),
    ...(await addShotWithHistory(server, admin, filmId)),
  ];
  await addProduction(admin, filmId, shotId);

  // With upkeep stopped, an export and a deleted film stay as a crash would leave them.
  await server.services.chores.close();
  await admin.json('POST', `/films/${filmId}/exports`, { format: 'pegbar' });
  await admin.send('DELETE', `/films/${(await newShot(admin)).filmId}`);
  return { admin, filmId, shotId, paths };
}
