import { findDrawing, findLayer, STROKE_LIMITS, type Op, type StrokeMessage } from '@pegbar/model';
import type { StrokeStyle } from '@pegbar/paint';
import { throttle, type Clock, type ShotReplica } from '@pegbar/sync';
import type { Landing } from '../editing/lay-ink.ts';
import type { PaintTarget } from '../editing/paint-target.ts';
import type { Outline } from '../selection/selection.ts';
import { OutgoingStroke } from './outgoing-stroke.ts';
import { rounded } from './sample-numbers.ts';

/** At three bytes a character it still fits a message, beside the longest outline. */
const LONGEST_SETUP = 5_000;
/** People often come together, after a restart say, and one repeat serves them all. */
const REPEAT_GAP_MS = 250;
const OUTLINE_POINTS = STROKE_LIMITS.outlinePoints / 2;

function thinned(outline: Outline): Outline {
  const step = Math.ceil(outline.length / OUTLINE_POINTS);
  return outline.flatMap(({ x, y }, i) => (i % step === 0 ? { x: rounded(x), y: rounded(y) } : []));
}

/** Without its setup, a stroke in a new drawing shows once that is saved. */
const ifSmall = (setup: Op | undefined) =>
  setup && JSON.stringify(setup).length <= LONGEST_SETUP ? setup : undefined;

interface StreamParts {
  readonly replica: ShotReplica;
  readonly clock: Clock;
  readonly send: (message: StrokeMessage) => void;
}

/** Tells the others of this device's strokes, and of which saved file will take the place of each. */
export class StrokeStream {
  readonly dispose: () => void;

  readonly #parts: StreamParts;
  readonly #open = new Set<OutgoingStroke>();
  /** The layers with strokes that are not saved yet, and the file that the others were last told of. */
  readonly #unsaved = new Map<string, { readonly drawingId: string; bitmapKey: string | null }>();
  readonly #repeating;
  #strokes = 0;

  constructor(parts: StreamParts) {
    this.#parts = parts;
    this.#repeating = throttle(parts.clock, REPEAT_GAP_MS, () =>
      this.#open.forEach((stroke) => stroke.repeat()),
    );
    this.dispose = parts.replica.state.subscribe(({ content, save }, before) => {
      if (content !== before.content) this.#reportRepaints();
      if (save.status === 'saved') this.#unsaved.clear();
    });
  }

  begin({ drawingId, layer, setup }: PaintTarget, style: StrokeStyle, outline: Outline | undefined) {
    const stroke = new OutgoingStroke(this.#parts, {
      type: 'strokeBegin',
      strokeId: this.#strokes++,
      drawingId,
      layerId: layer.id,
      style,
      outline: outline && thinned(outline),
      setup: ifSmall(setup),
    });
    this.#open.add(stroke);
    return stroke;
  }

  /** With nothing if it was cancelled, or changed no pixel. */
  finish(stroke: OutgoingStroke, landed?: Landing): void {
    const { send } = this.#parts;
    const { strokeId, drawingId, layerId } = stroke.begin;
    stroke.stop();
    this.#open.delete(stroke);
    if (landed?.layerId !== layerId) return send({ type: 'strokeCancelled', strokeId });
    const bitmapKey = this.#keyOf(drawingId, layerId);
    this.#unsaved.set(layerId, { drawingId, bitmapKey });
    send({ type: 'strokeLanded', strokeId, bitmapKey });
  }

  repeat(): void {
    if (this.#open.size > 0) this.#repeating.request();
  }

  #keyOf(drawingId: string, layerId: string): string | null {
    const drawing = findDrawing(this.#parts.replica.state.getState().content, drawingId)?.drawing;
    return (drawing && findLayer(drawing, layerId))?.bitmapKey ?? null;
  }

  /** Saves of one layer collapse into the last, so the file that a stroke landed in may never be sent. */
  #reportRepaints(): void {
    for (const [layerId, told] of this.#unsaved) {
      const bitmapKey = this.#keyOf(told.drawingId, layerId);
      if (bitmapKey === told.bitmapKey) continue;
      told.bitmapKey = bitmapKey;
      this.#parts.send({ type: 'layerRepainted', layerId, bitmapKey });
    }
  }
}
