import { IDENTITY, type Transform } from '@pegbar/model';
import { compose, invert, scaleOf, transformedBounds, unionOf, type Rect } from '@pegbar/render';
import type { SkCanvas } from '@shopify/react-native-skia';
import { createStore } from 'zustand/vanilla';
import type { Editing } from '../editing/editing.ts';
import { drawHandles } from '../move/draw-handles.ts';
import { changeByDrag, handlesOf, nearestHandle, type Handle } from '../move/handles.ts';
import type { Box } from '../move/movable.ts';
import type { Pinch } from '../move/move-tool.ts';
import type { View } from '../screen/view.ts';
import type { Playback } from '../timeline/playback.ts';
import type { Drag, DragStart } from '../tools/tool.ts';
import type { Onion } from './onion-settings.ts';
import type { Skin, Skins } from './skins.ts';

/** How near a handle a pointer must land, in points. */
const REACH = 22;
const LEAST_SCALE = 0.05;
const MOST_SCALE = 20;

interface ShifterParts extends Pick<Editing, 'graphics' | 'notify'> {
  readonly onion: Onion;
  readonly skins: Skins;
  readonly view: View;
  readonly playback: Playback;
}

interface ShifterState {
  /** The drawing whose skin takes the canvas's drags. Without one, the tools do. */
  readonly chosenId: string | undefined;
  /** By drawing, in canvas pixels. They last until they are reset, or the shot is closed. */
  readonly shifts: ReadonlyMap<string, Transform>;
}

/** Shift and trace: takes a skin off the pegs, and leaves its drawing as it is. */
export class Shifter {
  readonly state = createStore<ShifterState>(() => ({ chosenId: undefined, shifts: new Map() }));
  readonly dispose: () => void;

  readonly #parts: ShifterParts;

  constructor(parts: ShifterParts) {
    this.#parts = parts;
    this.dispose = parts.skins.state.subscribe(({ skins }) => {
      if (this.isShifting && !this.#chosen()) this.choose(skins[0]?.drawingId);
    });
  }

  get isShifting(): boolean {
    return this.state.getState().chosenId !== undefined;
  }

  /** Starts with the nearest skin, and switches skins on for it. */
  toggle(): void {
    const { onion, skins, playback, notify } = this.#parts;
    if (this.isShifting) return this.choose(undefined);
    playback.pause();
    if (!onion.state.getState().enabled) onion.setEnabled(true);
    const [nearest] = skins.state.getState().skins;
    if (nearest) this.choose(nearest.drawingId);
    else notify('No onion skin shows here, so there is nothing to shift.');
  }

  choose(chosenId: string | undefined): void {
    this.state.setState({ chosenId });
  }

  shiftOf({ drawingId }: Skin): Transform {
    return this.state.getState().shifts.get(drawingId) ?? IDENTITY;
  }

  /** Puts one skin back on the pegs, or all of them. */
  reset(drawingId?: string): void {
    const others = [...this.state.getState().shifts].filter(
      ([id]) => drawingId !== undefined && id !== drawingId,
    );
    this.state.setState({ shifts: new Map(others) });
  }

  drawHandles(canvas: SkCanvas): void {
    const box = this.#box();
    if (!box) return;
    const { corners, handles } = this.#handlesOf(box);
    drawHandles(this.#parts.graphics.skia, canvas, corners, handles);
  }

  beginDrag(from: DragStart): Drag | undefined {
    const skin = this.#chosen();
    if (!skin) return undefined;
    const box = this.#box();
    const handle = box && nearestHandle(this.#handlesOf(box).handles, this.#parts.view.toArea(from), REACH);
    const { shifts } = this.state.getState();
    return {
      move: (samples) => {
        if (box)
          this.#shift(
            skin,
            compose(changeByDrag(box, handle, from, samples.at(-1)!, from.shift), box.transform),
          );
      },
      end: () => undefined,
      cancel: () => this.state.setState({ shifts }),
    };
  }

  beginPinch(): Pinch | undefined {
    const skin = this.#chosen();
    if (!skin) return undefined;
    const toArea = this.#parts.view.transform;
    return {
      change: (by) =>
        this.#shift(skin, compose(invert(toArea), compose(by, compose(toArea, this.shiftOf(skin))))),
      end: () => undefined,
    };
  }

  #chosen(): Skin | undefined {
    const { chosenId } = this.state.getState();
    return this.#parts.skins.state.getState().skins.find(({ drawingId }) => drawingId === chosenId);
  }

  #shift({ drawingId }: Skin, shift: Transform): void {
    const scale = scaleOf(shift);
    if (scale >= LEAST_SCALE && scale <= MOST_SCALE)
      this.state.setState(({ shifts }) => ({ shifts: new Map(shifts).set(drawingId, shift) }));
  }

  #box(): Box | undefined {
    const skin = this.#chosen();
    if (!skin) return undefined;
    let rect: Rect | undefined;
    for (const { image, transform } of this.#parts.skins.sheetsOf(skin))
      rect = unionOf(
        rect,
        transformedBounds(transform, { x: 0, y: 0, width: image.width(), height: image.height() }),
      );
    return rect && { rect, transform: this.shiftOf(skin) };
  }

  /**
   * The sides turn instead of stretching: a character that is traced must stay on model, and above a full-length one
   * there is no room for the usual knob.
   */
  #handlesOf(box: Box) {
    const { corners, handles } = handlesOf(box, this.#parts.view.transform);
    return {
      corners,
      handles: handles.flatMap((each): Handle | [] => {
        if (each.role !== 'scale') return each.role === 'turn' ? each : [];
        if (each.u === 0) return [];
        return each.v === 0 ? { role: 'turn', at: each.at } : each;
      }),
    };
  }
}
