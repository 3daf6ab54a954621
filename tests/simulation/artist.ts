import {
  findDrawing,
  picturesWrittenBy,
  Refusal,
  together,
  type LayerPlace,
  type Op,
  type Picture,
} from '@pegbar/model';
import type { JournalEntry, ShotReplica } from '@pegbar/sync';
import { EDITS, freshStart, picturesSeenBy } from './edits.ts';
import type { Strokes } from './stroke-files.ts';
import type { Tab } from './tab.ts';
import type { World } from './world.ts';

type Deed = keyof typeof EDITS | 'undo' | 'redo';

const times = (count: number, deed: Deed) => Array<Deed>(count).fill(deed);

const DEEDS: [Deed, ...Deed[]] = [
  'redo',
  ...(Object.keys(EDITS) as Deed[]),
  ...times(11, 'stroke'),
  ...times(4, 'undo'),
  ...times(1, 'repeat'),
  ...times(2, 'marker'),
  ...times(2, 'other edit'),
];

/** Someone at an open shot, with their undo history. */
export class Artist {
  readonly #world: World;
  readonly #tab: Tab;
  readonly #replica: ShotReplica;
  readonly #undos: Op[] = [];
  readonly #redos: Op[] = [];
  #drawingId = '';

  constructor(world: World, tab: Tab, replica: ShotReplica) {
    this.#world = world;
    this.#tab = tab;
    this.#replica = replica;
  }

  get history(): Op[] {
    return [...this.#undos, ...this.#redos];
  }

  /** Mostly stays on one drawing, and mostly on the same one as everyone else, so that work collides. */
  async work(serial: number, mayGoOn: () => boolean): Promise<void> {
    const { random } = this.#world;
    const drawings = this.#content().sequences.flatMap((sequence) => sequence.drawings);
    let drawing = drawings.find(({ id }) => id === this.#drawingId);
    if (!drawing || random.chance(0.2)) drawing = random.chance(0.6) ? drawings[0] : random.pick(drawings);
    if (!drawing) return void this.#submit('new sequence', freshStart(random), new Map());
    this.#drawingId = drawing.id;
    if (random.chance(0.7)) this.#replica.expectEdit();
    await this.#tab.load(drawing.layers);
    if (mayGoOn()) this.#do(random.pick(DEEDS), drawing.id, serial);
  }

  #content() {
    return this.#replica.state.getState().content;
  }

  #do(deed: Deed, drawingId: string, serial: number): void {
    if (deed === 'undo') return this.#reverse(deed, this.#undos, this.#redos);
    if (deed === 'redo') return this.#reverse(deed, this.#redos, this.#undos);
    const { random, ledger } = this.#world;
    const { pictures } = this.#tab;
    const content = this.#content();
    const at = findDrawing(content, drawingId);
    if (!at || !this.#strokesIn(at.drawing.layers)) return;
    const journal = new Map<string, JournalEntry>();
    const steps = EDITS[deed]({
      ...at,
      content,
      random,
      serial,
      journal,
      pictures,
      nextStroke: ledger.nextStroke,
    });
    const inverse = steps.length > 0 && this.#submit(deed, together(steps), journal);
    if (!inverse || deed === 'marker') return;
    const [first] = steps;
    if (deed === 'stroke' && first?.type === 'setBitmap') this.#claim(first);
    this.#undos.push(inverse);
    this.#redos.length = 0;
  }

  #claim(layer: LayerPlace): void {
    const { timeline, server, shotId } = this.#world;
    const { name, device } = this.#tab;
    if (!device.isOnline || !this.#replica.lock.state.getState().lock?.together) return;
    this.#world.note('claim of a layer', name);
    timeline.after(10, () => server.claim({ shotId, userId: device.person.userId, peerId: name }, layer));
  }

  #reverse(deed: Deed, from: Op[], to: Op[]): void {
    const op = from.pop();
    const inverse = op && this.#submit(deed, op, 'undo');
    if (inverse) to.push(inverse);
  }

  /** Nothing, unless all of them have loaded. */
  #strokesIn(pictures: readonly Picture[]): Strokes | undefined {
    const loaded = pictures.map(({ bitmapKey }) =>
      bitmapKey === null ? [] : this.#tab.pictures.get(bitmapKey),
    );
    return loaded.includes(undefined) ? undefined : new Set(loaded.flatMap((strokes) => [...strokes!]));
  }

  #submit(deed: string, op: Op, journal: Map<string, JournalEntry> | 'undo'): Op | undefined {
    const saw = this.#strokesIn(picturesSeenBy(op));
    const left = this.#strokesIn(picturesWrittenBy(op).map(({ picture }) => picture));
    if (!saw || !left) return undefined;
    const outcome = this.#tab.submit(op, journal, () => journalled());
    if (outcome instanceof Refusal) return undefined;
    const journalled = this.#world.ledger.noteEdit(this.#tab.name, saw, left);
    this.#world.note(deed, `${this.#tab.name} [${[...saw].join()}] to [${[...left].join()}]`);
    return outcome.inverse;
  }
}
