import { formatTipKey } from '@pegbar/model';
import Sqlite from 'better-sqlite3';
import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { onTestFinished } from 'vitest';
import { checkData } from '../features/backup/check-data.ts';
import { signedIn } from './client.ts';
import { newShot } from './new-shot.ts';
import { makePng } from './png.ts';
import { startTestServer, type TestServer } from './test-server.ts';

/** A running server with a painted shot, a named version that alone holds an earlier picture, and a brush tip. */
export async function smallStudio({ embedded = false } = {}) {
  const server = await startTestServer({}, { embedded });
  const admin = await signedIn(server, 'admin@example.com');
  const shot = await newShot(admin);
  const [earlier, picture] = [await shot.upload(1), await shot.upload(2)];
  await shot.send({ ops: [shot.paint(earlier)] });
  await admin.json('POST', `/shots/${shot.id}/versions`, { name: 'Rough' });
  await shot.send({ ops: [shot.paint(picture, earlier), shot.hold(5)] });
  const tipKey = formatTipKey({ userId: admin.user.id, tipId: randomUUID() });
  await admin.json('PUT', `/media/${tipKey}`, makePng({ shade: 7 }));
  return { server, admin, shot, earlierKey: earlier.bitmapKey!, key: picture.bitmapKey!, tipKey };
}

export type SmallStudio = Awaited<ReturnType<typeof smallStudio>>;

export async function studioForThisTest({ embedded = false } = {}): Promise<SmallStudio> {
  const studio = await smallStudio({ embedded });
  onTestFinished(() => studio.server.close());
  return studio;
}

export async function problemsIn(data: string | TestServer): Promise<string[]> {
  const place = typeof data === 'string' ? data : (data.services.settings.cluster ?? data.dataDir);
  const problems: string[] = [];
  await checkData(place, (problem) => problems.push(problem));
  return problems;
}

/** Goes behind the server's back, and past its foreign keys. */
export function tamper(databasePath: string, statements: string): void {
  const sqlite = new Sqlite(databasePath);
  sqlite.unsafeMode().exec(`pragma foreign_keys = off; ${statements}`).close();
}

/** Every stored file, by its key. */
export async function storedIn(dataDir: string): Promise<Record<string, Buffer>> {
  const files: Record<string, Buffer> = {};
  for (const entry of await readdir(dataDir, { recursive: true, withFileTypes: true })) {
    const key = relative(dataDir, join(entry.parentPath, entry.name));
    if (entry.isFile() && !key.startsWith('pegbar.sqlite')) files[key] = await readFile(join(dataDir, key));
  }
  return files;
}
