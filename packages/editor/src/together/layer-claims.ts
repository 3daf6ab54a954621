import {
  CLAIM_LIFE_MS,
  MOST_CLAIMS,
  picturesWrittenBy,
  stepsOf,
  type Claim,
  type ClaimRequest,
  type ClaimsAnswer,
  type LayerPlace,
  type Op,
} from '@pegbar/model';
import type { Clock, ShotReplica } from '@pegbar/sync';
import { createStore } from 'zustand/vanilla';
import type { Cursor } from '../timeline/cursor.ts';

const IDLE_MS = 20_000;
const RENEW_MS = CLAIM_LIFE_MS / 3;
/** After this, a stroke lands where it was drawn, and the rules for late work settle any collision. */
const LONGEST_ANSWER_MS = 1_000;

interface OwnClaim extends LayerPlace {
  wetStrokes: number;
  paintedAtMs: number;
  /** The request that first named it, until that is answered. */
  awaits: number | undefined;
}

interface ClaimParts {
  readonly replica: ShotReplica;
  readonly cursor: Cursor;
  readonly clock: Clock;
  /** An edit that waited for an answer can go on. */
  readonly onAnswer: () => void;
}

interface Line {
  readonly peerId: string;
  readonly send: (request: ClaimRequest) => void;
}

/** Who is painting which layer during Draw together. At other times, and without the socket, nobody holds any. */
export class LayerClaims {
  /** Other people's. */
  readonly state = createStore<readonly Claim[]>(() => []);

  readonly #parts: ClaimParts;
  readonly #own = new Map<string, OwnClaim>();
  readonly #stops: (() => void)[];
  #line: Line | undefined;
  #serial = 0;
  #heardAtMs = 0;
  #renewal: unknown;
  #patience: unknown;

  constructor(parts: ClaimParts) {
    const { replica, cursor } = parts;
    this.#parts = parts;
    this.#stops = [
      replica.lock.state.subscribe(
        ({ lock }, before) => lock?.together !== before.lock?.together && this.#restart(),
      ),
      replica.state.subscribe(
        ({ save }, before) => save.pendingOps < before.save.pendingOps && this.#letGo(),
      ),
      cursor.state.subscribe(({ layer }, before) => layer?.id !== before.layer?.id && this.#letGo()),
    ];
  }

  get ofOthers(): readonly Claim[] {
    return this.state.getState();
  }

  holderOf(layerId: string): Claim | undefined {
    return this.ofOthers.find((claim) => claim.layerId === layerId);
  }

  /** False while the server has yet to say who was first on the layer. */
  isDecided(layerId: string): boolean {
    return this.#own.get(layerId)?.awaits === undefined;
  }

  /** Holds a layer from pen-down. Call the result once the ink has dried or been dropped. */
  beginStroke(place: LayerPlace): () => void {
    const [claim] = this.#take([place]) as [OwnClaim];
    claim.wetStrokes++;
    return () => {
      claim.wetStrokes--;
      claim.paintedAtMs = this.#parts.clock.now();
      this.#letGo();
    };
  }

  /** Holds the layers that an op has repainted, until it is saved. Work across many drawings holds none. */
  noteEdit(op: Op): void {
    const saves = stepsOf(op).filter((step) => step.type === 'setBitmap');
    if (saves.length <= MOST_CLAIMS / 2) this.#take(saves);
  }

  /** With nothing when the socket is down. */
  connect(line: Line | undefined): void {
    this.#line = line;
    this.#restart();
  }

  receive({ claims, answers }: ClaimsAnswer): void {
    const { replica, clock } = this.#parts;
    if (!this.#isActive) return;
    this.#heardAtMs = clock.now();
    this.#show(claims.filter(({ userId }) => userId !== replica.painter.userId));
    // A layer that someone else won is not asked for again.
    for (const { layerId } of this.ofOthers) this.#own.delete(layerId);
    this.#stopWaiting(answers.peerId === this.#line?.peerId ? answers.serial : 0);
  }

  dispose(): void {
    for (const stop of this.#stops) stop();
    this.connect(undefined);
  }

  get #isActive(): boolean {
    return this.#line !== undefined && (this.#parts.replica.lock.state.getState().lock?.together ?? false);
  }

  #take(places: readonly LayerPlace[]): OwnClaim[] {
    const { clock } = this.#parts;
    const known = this.#own.size;
    const awaits = this.#isActive ? this.#serial + 1 : undefined;
    const claims = places.map(({ drawingId, layerId }) => {
      const claim = this.#own.get(layerId) ?? { drawingId, layerId, wetStrokes: 0, paintedAtMs: 0, awaits };
      claim.paintedAtMs = clock.now();
      this.#own.set(layerId, claim);
      return claim;
    });
    if (this.#own.size > known && awaits !== undefined) {
      this.#tell();
      clock.clearTimeout(this.#patience);
      this.#patience = clock.setTimeout(() => this.#stopWaiting(Infinity), LONGEST_ANSWER_MS);
    }
    return claims;
  }

  /** A layer stays held while its paint is unsent, or the next person would paint on its old picture. */
  #letGo(): void {
    const { replica, cursor, clock } = this.#parts;
    const done = [...this.#own.values()].filter(
      ({ layerId, wetStrokes, paintedAtMs }) =>
        wetStrokes === 0 && (layerId !== cursor.current.layer?.id || clock.now() - paintedAtMs >= IDLE_MS),
    );
    if (done.length === 0) return;
    const unsent = this.#isActive ? replica.waitingOps.flatMap(picturesWrittenBy) : [];
    const free = done.filter(({ layerId }) => !unsent.some((written) => written.layerId === layerId));
    for (const { layerId } of free) this.#own.delete(layerId);
    if (free.length > 0) this.#tell();
  }

  #stopWaiting(answered: number): void {
    for (const claim of this.#own.values()) if ((claim.awaits ?? 0) <= answered) claim.awaits = undefined;
    this.#parts.onAnswer();
  }

  #restart(): void {
    const { clock } = this.#parts;
    clock.clearTimeout(this.#renewal);
    clock.clearTimeout(this.#patience);
    this.#show([]);
    this.#stopWaiting(Infinity);
    this.#letGo();
    // The answer also tells a newcomer what is held.
    this.#tell();
    if (this.#isActive) this.#renewLater();
  }

  #renewLater(): void {
    const { clock } = this.#parts;
    this.#renewal = clock.setTimeout(() => {
      this.#letGo();
      // Nobody announces that the claims of a server that died have run out.
      const maySeeGhosts = this.ofOthers.length > 0 && clock.now() - this.#heardAtMs > 1.5 * RENEW_MS;
      if (this.#own.size > 0 || maySeeGhosts) this.#tell();
      this.#renewLater();
    }, RENEW_MS);
  }

  #tell(): void {
    if (!this.#isActive) return;
    const layers = [...this.#own.values()]
      .slice(-MOST_CLAIMS)
      .map(({ drawingId, layerId }) => ({ drawingId, layerId }));
    this.#line!.send({ type: 'claim', serial: ++this.#serial, layers });
  }

  #show(claims: readonly Claim[]): void {
    if (JSON.stringify(claims) !== JSON.stringify(this.ofOthers)) this.state.setState(claims, true);
  }
}
