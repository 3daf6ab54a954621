import {
  applyOp,
  emptyContent,
  findDrawing,
  layersIn,
  mergeOp,
  picturesWrittenBy,
  Refusal,
  together,
  type Claim,
  type Op,
  type Picture,
  type ShotContent,
} from '@pegbar/model';
import { brokenInvariants, Random } from '@pegbar/model/testing';
import { collapseSaves } from '../../packages/sync/src/collapse.ts';
import { EDITS, freshStart, picturesSeenBy } from './edits.ts';
import { Ledger } from './ledger.ts';
import type { Strokes } from './stroke-files.ts';

const TURNS = 45;
const NAMES = Object.keys(EDITS) as (keyof typeof EDITS)[];
const FAVOURITES = ['stroke', 'stroke', 'stroke on a new layer', 'merge', 'settled conflict'] as const;

interface Author {
  readonly name: string;
  readonly outbox: Op[];
  readonly undos: Op[];
  readonly redos: Op[];
  content: ShotContent;
}

const replay = (content: ShotContent, ops: readonly Op[], claims?: readonly Claim[]) =>
  ops.reduce((current, op) => mergeOp(current, op, claims).content, content);

/**
 * The same edits and ledger with only the merge rules between them. It is about a hundred times as quick as the whole
 * simulation, so it reaches rarer runs of edits. Gives what went wrong.
 */
export function runMergeSeed(seed: number): string[] {
  const random = new Random(Math.imul(seed, 0x2545f491));
  const ledger = new Ledger();
  const pictures = new Map<string, Strokes>();
  const strokesIn = (all: readonly Picture[]) =>
    new Set(all.flatMap(({ bitmapKey }) => (bitmapKey === null ? [] : [...pictures.get(bitmapKey)!])));
  let server = replay(emptyContent(random.id()), [freshStart(random)]);
  const authors = ['A', 'B', 'C'].map((name): Author => ({
    name,
    content: server,
    outbox: [],
    undos: [],
    redos: [],
  }));

  function submit(author: Author, op: Op | undefined, inverses: Op[]): void {
    const outcome = op && applyOp(author.content, op);
    if (!op || !outcome || outcome instanceof Refusal) return;
    const left = strokesIn(picturesWrittenBy(op).map(({ picture }) => picture));
    ledger.noteEdit(author.name, strokesIn(picturesSeenBy(op)), left)();
    author.content = outcome.content;
    author.outbox.push(op);
    inverses.push(outcome.inverse);
  }

  function send(author: Author): void {
    const ops = author.outbox.splice(0);
    const drawing = server.sequences[0]?.drawings[0];
    const claimed = drawing?.layers.filter(() => random.chance(0.15)) ?? [];
    const claims = claimed.map(({ id }) => ({ drawingId: drawing!.id, layerId: id, userId: 'D', name: 'D' }));
    server = replay(server, random.chance(0.5) ? collapseSaves(ops).flatMap((op) => op ?? []) : ops, claims);
    author.content = server;
  }

  function edit(author: Author, serial: number): void {
    const { content, undos } = author;
    const drawings = content.sequences.flatMap((sequence) => sequence.drawings);
    const drawing = random.chance(0.75) ? drawings[0] : random.pick(drawings);
    if (!drawing) return submit(author, freshStart(random), undos);
    const desk = {
      ...findDrawing(content, drawing.id)!,
      content,
      random,
      serial,
      pictures,
      journal: new Map(),
    };
    const name = random.chance(0.5) ? random.pick(FAVOURITES) : random.pick(NAMES)!;
    const steps = EDITS[name]({ ...desk, nextStroke: ledger.nextStroke });
    if (steps.length > 0) submit(author, together(steps), undos);
  }

  for (let turn = 1, author = authors[0]!; turn <= TURNS; turn++) {
    if (random.chance(0.3)) author = random.pick(authors)!;
    if (random.chance(0.15)) send(author);
    else if (random.chance(0.05)) author.content = replay(server, author.outbox);

    if (random.chance(0.22)) submit(author, author.undos.pop(), author.redos);
    else if (random.chance(0.08)) submit(author, author.redos.pop(), author.undos);
    else edit(author, turn);
  }
  authors.forEach(send);

  const kept = strokesIn(layersIn(server.sequences));
  const lost = ledger.owed.filter((stroke) => !kept.has(stroke));
  return [...brokenInvariants(server), ...lost.map((stroke) => `Stroke ${stroke} was lost.`)];
}
