import type { LayerPlace, MemberFilm, Shot } from '@pegbar/model';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { accountFor } from '../../apps/server/src/features/account/users.ts';
import { setClaims } from '../../apps/server/src/features/claims/claim-rows.ts';
import { shotTopic, type RoomMessage } from '../../apps/server/src/features/live/topics.ts';
import { addMember } from '../../apps/server/src/features/team/members.ts';
import { timestamp } from '../../apps/server/src/platform/clock.ts';
import { readSettings } from '../../apps/server/src/platform/settings/settings.ts';
import { startServer, type RunningServer } from '../../apps/server/src/server.ts';
import { Timeline } from './timeline.ts';

/** Flushes are most of a run's time, and prove nothing here. */
const DATA_PARENT = existsSync('/dev/shm') ? '/dev/shm' : tmpdir();

export interface Person {
  readonly userId: string;
  readonly token: string;
}

export interface Request {
  readonly method: string;
  readonly path: string;
  readonly headers?: Record<string, string> | undefined;
  readonly body?: string | Uint8Array | undefined;
}

/** The real server, with its SQLite file and its media folder, on simulated time. One serves many seeds. */
export class SimulatedServer {
  /** What it logged as an error during this seed. */
  errors: string[] = [];

  readonly #dataDir: string;
  #running: RunningServer | undefined;
  #startMs = Date.UTC(2027, 0, 1);
  #timeline = new Timeline();
  #people = 0;
  #listener: { topic: string; hear: (message: string) => void } | undefined;
  #stopListening: (() => void) | undefined;

  private constructor(dataDir: string) {
    this.#dataDir = dataDir;
  }

  static async create(): Promise<SimulatedServer> {
    return new SimulatedServer(await mkdtemp(join(DATA_PARENT, 'pegbar-simulation-')));
  }

  async start(): Promise<void> {
    if (this.#running) return;
    this.#running = await startServer(
      readSettings({ PEGBAR_LOG_LEVEL: 'error' }, { port: '0', data: this.#dataDir }),
      {
        print: () => undefined,
        clock: () => this.#nowMs(),
        log: (line) => this.errors.push(line),
      },
    );
    // They run by the wall clock, so a seed would not repeat.
    await this.#running.services.chores.close();
    this.#listen();
  }

  async stop(): Promise<void> {
    const stopping = this.#running;
    this.#running = undefined;
    await stopping?.stop();
  }

  async close(): Promise<void> {
    await this.stop();
    await rm(this.#dataDir, { recursive: true, force: true });
  }

  /** Nothing while it is down. */
  async answer({ method, path, headers = {}, body }: Request) {
    const payload = typeof body === 'object' ? Buffer.from(body) : body;
    return this.#running?.inject({
      method: method as 'GET',
      url: path,
      headers,
      ...(payload && { payload }),
    });
  }

  /** Past the simulated network. */
  async ask({ token }: Person, method: string, path: string, json?: object): Promise<Buffer> {
    const headers = { authorization: `Bearer ${token}`, ...(json && { 'content-type': 'application/json' }) };
    const answer = (await this.answer({ method, path, headers, body: json && JSON.stringify(json) }))!;
    if (answer.statusCode >= 300) throw new Error(`${method} ${path} answered ${answer.body}`);
    return answer.rawPayload;
  }

  async json<Answer>(...request: Parameters<SimulatedServer['ask']>): Promise<Answer> {
    return JSON.parse((await this.ask(...request)).toString()) as Answer;
  }

  /** A film with new people, all admins so that each can take over, and a shot whose announcements go to `hear`. */
  async newShot(timeline: Timeline, peopleCount: number, hear: (message: RoomMessage) => void) {
    this.#startMs = this.#nowMs();
    this.#timeline = timeline;
    this.errors = [];
    await this.start();
    const { database, tokens } = this.#running!.services;
    const now = timestamp(this.#nowMs());
    const people: Person[] = [];
    while (people.length < peopleCount) {
      const { id } = await database.write((db) => accountFor(db, `artist${++this.#people}@example.com`, now));
      people.push({ userId: id, token: await tokens.issue(id) });
    }
    const { id: filmId } = await this.json<MemberFilm>(people[0]!, 'POST', '/films', { title: 'Pilot' });
    for (const { userId } of people.slice(1))
      await database.write((db) => addMember(db, { filmId, userId, role: 'admin', joinedAt: now }));
    const { id: shotId } = await this.json<Shot>(people[0]!, 'POST', `/films/${filmId}/shots`, {
      name: '010',
    });
    this.#listener = { topic: shotTopic(shotId), hear: (text) => hear(JSON.parse(text) as RoomMessage) };
    this.#listen();
    return { filmId, shotId, people };
  }

  /** What a socket does for someone who paints during Draw together. */
  async claim(claimant: Parameters<typeof setClaims>[1], layer: LayerPlace): Promise<void> {
    await this.#running?.services.database.write((db) => setClaims(db, claimant, [layer], this.#nowMs()));
  }

  #nowMs(): number {
    return this.#startMs + this.#timeline.nowMs;
  }

  #listen(): void {
    this.#stopListening?.();
    const listener = this.#listener;
    this.#stopListening = listener && this.#running?.services.bus.subscribe(listener.topic, listener.hear);
  }
}
