import {
  exposureAt,
  findDrawing,
  LIMITS,
  shotLength,
  type DrawingNode,
  type SequenceNode,
  type ShotContent,
} from '@pegbar/model';
import type { Ink, StrokeEngine } from '@pegbar/paint';
import type { Point } from '@pegbar/render';
import type { Clock } from '@pegbar/sync';
import { createStore } from 'zustand/vanilla';
import type { Editing } from '../editing/editing.ts';
import type { LiveLayer } from '../screen/draw-frame.ts';
import type { GuestScene, Screen } from '../screen/screen.ts';
import type { GuestStroke, StampingParts } from './guest-stroke.ts';
import { GuestStrokes } from './guest-strokes.ts';
import { HeldPictures } from './held-pictures.ts';
import { EFFORT_A_FRAME } from './stamping-effort.ts';

/** How many strokes are stamped for one frame. While this person draws, it is one in every few frames. */
const TURNS_A_FRAME = 6;
const FRAMES_A_TURN_WHILE_DRAWING = 4;
/** Each wet stroke costs every frame. While this person draws, further ones wait for room, pen-up or their file. */
const STROKES_WHILE_DRAWING = 2;
/** With this much wet ink in memory, no more is stamped until some of it has been saved. */
const MOST_INKED_PX = 4 * LIMITS.shotSidePx ** 2;

/** In the pixels of the sequence that it draws on. */
interface GuestPen extends Point {
  readonly sequenceId: string | undefined;
}

type FrameOf = (sequence: SequenceNode) => number;

interface GuestInkParts extends Pick<Editing, 'graphics' | 'images' | 'previews'> {
  readonly strokes: StrokeEngine;
  readonly screen: Screen;
  readonly clock: Clock;
  readonly hasCompany: () => boolean;
}

function drawingsInSight(content: ShotContent, frameOf: FrameOf): DrawingNode[] {
  const shotFrames = shotLength(content);
  return content.sequences.flatMap((sequence) => {
    const drawing = sequence.hidden
      ? undefined
      : exposureAt(sequence, frameOf(sequence), shotFrames)?.drawing;
    return drawing && !drawing.hidden ? drawing : [];
  });
}

/** Puts other people's strokes on the screen, and nowhere else: no edit, fill, eyedropper or undo can see them. */
export class GuestInk {
  readonly strokes: GuestStrokes;
  /** By peer id: the pens of those who are drawing on this frame. */
  readonly pens = createStore<ReadonlyMap<string, GuestPen>>(() => new Map());

  readonly #parts: GuestInkParts;
  readonly #stamping: StampingParts;
  readonly #held: HeldPictures;
  #inSight: ReadonlySet<string> = new Set();
  #turns = 0;
  #frames = 0;

  constructor(parts: GuestInkParts) {
    const { graphics, images, previews, strokes, screen, clock } = parts;
    const isInSight = (stroke: GuestStroke) => this.#isInSight(stroke);
    // The drawing that a stroke sets up may be about to come into sight.
    const mayShow = (stroke: GuestStroke) => isInSight(stroke) || (stroke.begin.setup && !stroke.isBehind);
    this.#parts = parts;
    this.#stamping = { skia: graphics.skia, strokes };
    this.#held = new HeldPictures(images, screen.redraw);
    this.strokes = new GuestStrokes({
      previews,
      clock,
      isInSight,
      onChange: (stroke) => mayShow(stroke) && screen.redraw(),
    });
    screen.setGuests((frameOf) => this.#sceneAt(frameOf));
  }

  dispose(): void {
    this.strokes.dispose();
    this.#held.dispose();
  }

  /** Its layer may be in sight in another drawing, which is linked with its own. */
  #isInSight({ begin }: GuestStroke): boolean {
    return this.#inSight.has(begin.drawingId) || this.#inSight.has(begin.layerId);
  }

  #sceneAt(frameOf: FrameOf): GuestScene {
    const drawings = drawingsInSight(this.strokes.content, frameOf);
    const layers = drawings.flatMap((drawing) => drawing.layers);
    this.#inSight = new Set([...drawings, ...layers].map(({ id }) => id));
    const held = this.#held.among(layers, this.strokes.all.length > 0 || this.#parts.hasCompany());
    this.strokes.drop(({ isSaved, begin }) => isSaved && !held.has(begin.layerId));

    const inSight = this.strokes.all.filter((stroke) => this.#isInSight(stroke));
    const showing = this.#showingAmong(inSight);
    const hasRoom = this.strokes.all.reduce((sum, { inkedPx }) => sum + inkedPx, 0) < MOST_INKED_PX;
    const hasChanged = hasRoom && this.#takeTurns(showing);
    this.#showPens(showing);
    const live = new Map<string, LiveLayer>();
    for (const layer of layers) {
      const inks: Ink[] = showing.flatMap(({ begin, ink }) => (begin.layerId === layer.id && ink) || []);
      if (inks.length > 0 || held.has(layer.id))
        live.set(layer.id, {
          layer: held.get(layer.id) ?? layer,
          inks,
          onlyAdds: inks.every(({ mode }) => mode === 'paint'),
        });
    }
    const isBehind = hasRoom && showing.some((stroke) => stroke.isBehind);
    return { content: this.strokes.content, live, hasChanged, isBehind };
  }

  /** A stroke that is showing always stays, so nothing flickers when this person's pen lands. */
  #showingAmong(inSight: readonly GuestStroke[]): readonly GuestStroke[] {
    if (!this.#parts.previews.isShowing) return inSight;
    const waiting = inSight.filter(({ ink }) => !ink);
    const room = STROKES_WHILE_DRAWING - (inSight.length - waiting.length);
    // The newest have the least to catch up on, and the oldest are about to be saved.
    const admitted = room > 0 ? waiting.slice(-room) : [];
    return inSight.filter((stroke) => stroke.ink !== undefined || admitted.includes(stroke));
  }

  #takeTurns(showing: readonly GuestStroke[]): boolean {
    const turns = this.#parts.previews.isShowing
      ? Number(this.#frames++ % FRAMES_A_TURN_WHILE_DRAWING === 0)
      : TURNS_A_FRAME;
    const due = showing.filter((stroke) => stroke.isBehind).sort((a, b) => a.turn - b.turn);
    let effort = 0;
    for (const stroke of due.slice(0, turns)) {
      stroke.turn = ++this.#turns;
      effort += stroke.stamp(this.#stamping);
      if (effort >= EFFORT_A_FRAME) break;
    }
    return due.length > 0 && turns > 0;
  }

  #showPens(inSight: readonly GuestStroke[]): void {
    const before = this.pens.getState();
    const pens = new Map<string, GuestPen>();
    for (const { peerId, pen, begin } of inSight) {
      if (!pen) continue;
      const sequenceId = findDrawing(this.strokes.content, begin.drawingId)?.sequence.id;
      const last = before.get(peerId);
      pens.set(peerId, last?.x === pen.x && last.y === pen.y ? last : { x: pen.x, y: pen.y, sequenceId });
    }
    const isSame =
      pens.size === before.size && [...pens].every(([peerId, pen]) => before.get(peerId) === pen);
    if (!isSame) this.pens.setState(pens, true);
  }
}
