import {
  applyOp,
  findDrawing,
  findLayer,
  Refusal,
  type Op,
  type ShotContent,
  type StrokeMessage,
} from '@pegbar/model';
import type { Clock } from '@pegbar/sync';
import type { Previews } from '../editing/previews.ts';
import { GuestStroke } from './guest-stroke.ts';

/** A stroke whose file has not come by then is not being saved, and showing it would mislead. */
const SAVED_WITHIN_MS = 20_000;
/** Leaving a shot sends its waiting work, which gets this long to arrive. */
const SAVED_AFTER_LEAVING_MS = 2_000;
const STROKES_OF_PEER = 64;

interface GuestParts {
  readonly previews: Previews;
  readonly clock: Clock;
  readonly onChange: (stroke: GuestStroke) => void;
  readonly isInSight: (stroke: GuestStroke) => boolean;
}

/** Other people's strokes, from pen-down until the saved file takes their place. They are no part of the shot. */
export class GuestStrokes {
  /** Oldest first. */
  all: readonly GuestStroke[] = [];

  readonly #parts: GuestParts;
  readonly #unsubscribe: () => void;
  #setUp: { of: ShotContent; setups: readonly Op[]; content: ShotContent } | undefined;
  #timer: unknown;

  constructor(parts: GuestParts) {
    this.#parts = parts;
    this.#unsubscribe = parts.previews.state.subscribe(
      ({ content }, before) => content !== before.content && this.#noteSaved(this.all),
    );
  }

  /** The shot, with the drawings and layers that these strokes are about to make. */
  get content(): ShotContent {
    const of = this.#parts.previews.content;
    const setups = this.all.flatMap(({ begin }) => begin.setup ?? []);
    const last = this.#setUp;
    if (
      last?.of === of &&
      last.setups.length === setups.length &&
      last.setups.every((op, i) => op === setups[i])
    )
      return last.content;
    const content = setups.reduce((current, setup) => {
      const outcome = applyOp(current, setup);
      return outcome instanceof Refusal ? current : outcome.content;
    }, of);
    this.#setUp = { of, setups, content };
    return content;
  }

  receive(peerId: string, message: StrokeMessage): void {
    if (message.type === 'layerRepainted') return this.#repaint(peerId, message.layerId, message.bitmapKey);
    const stroke = this.all.findLast(
      (each) => each.peerId === peerId && each.begin.strokeId === message.strokeId,
    );
    if (!stroke)
      return message.type === 'strokeBegin' ? this.#add(new GuestStroke(peerId, message)) : undefined;
    if (message.type === 'strokeCancelled') return this.drop((each) => each === stroke);
    if (message.type === 'strokeLanded') return this.#land(stroke, message.bitmapKey);
    if (message.type === 'strokeSamples') stroke.add(message);
    if (message.type === 'strokeShape') stroke.snap(message.snapped ?? undefined);
    this.#parts.onChange(stroke);
  }

  /** For peers who have left, or may no longer draw. */
  abandon(isAbandoned: (peerId: string) => boolean): void {
    const expiresAtMs = this.#parts.clock.now() + SAVED_AFTER_LEAVING_MS;
    this.drop(({ peerId, hasLanded }) => isAbandoned(peerId) && !hasLanded);
    for (const stroke of this.all) {
      if (isAbandoned(stroke.peerId)) stroke.expiresAtMs = Math.min(stroke.expiresAtMs, expiresAtMs);
    }
    this.#expire();
  }

  drop(isDone: (stroke: GuestStroke) => boolean): void {
    const done = this.all.filter(isDone);
    if (done.length === 0) return;
    this.all = this.all.filter((stroke) => !done.includes(stroke));
    for (const stroke of done) {
      stroke.dispose();
      this.#parts.onChange(stroke);
    }
  }

  dispose(): void {
    this.#unsubscribe();
    this.#parts.clock.clearTimeout(this.#timer);
    this.drop(() => true);
  }

  #add(stroke: GuestStroke): void {
    const own = this.all.filter(({ peerId }) => peerId === stroke.peerId);
    if (own.length >= STROKES_OF_PEER) this.drop((each) => each === own[0]);
    this.all = [...this.all, stroke];
    this.#parts.onChange(stroke);
  }

  #landedOn(peerId: string, layerId: string): GuestStroke[] {
    return this.all.filter(
      (each) => each.peerId === peerId && each.begin.layerId === layerId && each.hasLanded,
    );
  }

  #land(stroke: GuestStroke, bitmapKey: string | null): void {
    stroke.expiresAtMs = this.#parts.clock.now() + SAVED_WITHIN_MS;
    this.#expectIn(bitmapKey, [...this.#landedOn(stroke.peerId, stroke.begin.layerId), stroke]);
    this.#expire();
  }

  #repaint(peerId: string, layerId: string, bitmapKey: string | null): void {
    const landed = this.#landedOn(peerId, layerId);
    const isUndo = landed.some(({ savedIn }) => savedIn.has(bitmapKey));
    if (isUndo) this.drop((each) => landed.includes(each) && !each.savedIn.has(bitmapKey));
    else this.#expectIn(bitmapKey, landed);
  }

  #expectIn(bitmapKey: string | null, strokes: readonly GuestStroke[]): void {
    for (const { savedIn } of strokes) savedIn.add(bitmapKey);
    this.#noteSaved(strokes);
  }

  #noteSaved(strokes: readonly GuestStroke[]): void {
    for (const stroke of strokes) {
      if (!stroke.hasLanded || stroke.isSaved) continue;
      const drawing = findDrawing(this.content, stroke.begin.drawingId)?.drawing;
      const layer = drawing && findLayer(drawing, stroke.begin.layerId);
      stroke.isSaved = layer !== undefined && stroke.savedIn.has(layer.bitmapKey);
      if (stroke.isSaved) this.#parts.onChange(stroke);
    }
    this.drop((stroke) => stroke.isSaved && !this.#parts.isInSight(stroke));
  }

  #expire(): void {
    const { clock } = this.#parts;
    clock.clearTimeout(this.#timer);
    this.drop(({ expiresAtMs }) => expiresAtMs <= clock.now());
    const nextMs = this.all.reduce((soonest, { expiresAtMs }) => Math.min(soonest, expiresAtMs), Infinity);
    if (nextMs < Infinity) this.#timer = clock.setTimeout(() => this.#expire(), nextMs - clock.now());
  }
}
