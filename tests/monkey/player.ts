import { descendantsOf } from '@pegbar/model';
import type { Random } from '@pegbar/model/testing';
import type { Spot } from '../../packages/editor/src/testing/hands.ts';
import type { drive } from '../../packages/editor/src/testing/shot-driver.ts';

export type Shot = Awaited<ReturnType<typeof drive>>;
export type Actions = Record<string, () => unknown>;

export const SHOT_SIZE = { width: 96, height: 64 };
export const ROOM = { x: 0, y: 0, width: 160, height: 120 };

/** The choices that every kind of action makes. */
export function playerOf(shot: Shot, random: Random) {
  const { cursor } = shot.editor;
  const pick = <Item>(items: readonly Item[]) => random.pick(items)!;
  // In the tree's order: the flat list's depends on ids, which no seed fixes.
  const layers = () => descendantsOf(cursor.current.drawing?.layers ?? [], null);
  const withOneOf =
    (list: () => readonly { id: string }[]) => (use: (id: string) => unknown) => (): unknown => {
      const item = random.pick(list());
      return item && use(item.id);
    };
  return {
    ...shot,
    random,
    pick,
    coin: () => random.chance(0.5),
    between: (least: number, most: number) => least + (most - least) * random.fraction(),
    /** Anywhere in the room, which is larger than the frame. */
    spot: (): Spot => [ROOM.width * random.fraction(), ROOM.height * random.fraction()],
    onLayer: withOneOf(layers),
    layers,
    onDrawing: withOneOf(shot.drawings),
    onSequence: withOneOf(() => shot.content().sequences),
  };
}

export type Player = ReturnType<typeof playerOf>;
