import type { Loss } from '@pegbar/formats';
import { heldContent } from '@pegbar/formats/holds';
import { keysSchema, shotLength } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { retimed } from './retime.ts';

function from48Fps(holdFrames: number) {
  const blank = heldContent(randomUUID(), [{ name: 'Walk', holds: [{ layers: undefined, frames: 1 }] }]);
  const sequences = blank.sequences.map((sequence) => ({
    ...sequence,
    drawings: Array.from({ length: 8 }, () => ({ ...sequence.drawings[0]!, holdFrames })),
  }));
  const losses: Loss[] = [];
  const content = retimed({ ...blank, sequences }, 24 / 48, (loss) => losses.push(loss));
  return { frames: shotLength(content), losses };
}

test('keys keep their times, and those that fall on one frame are reported', () => {
  const camera = keysSchema.parse([1, 4, 5, 49].map((frame) => ({ frame, x: frame })));
  const losses: Loss[] = [];
  const content = retimed({ ...heldContent(randomUUID(), []), camera }, 24 / 48, (loss) => losses.push(loss));
  expect(content.camera?.map(({ frame, x }) => [frame, x])).toEqual([
    [1, 1],
    [3, 5],
    [25, 49],
  ]);
  expect(losses.map(({ where }) => where)).toEqual(['Camera']);
});

test('a sequence that is too fast to keep its timing is reported', () => {
  expect(from48Fps(2)).toEqual({ frames: 8, losses: [] });
  expect(from48Fps(1)).toEqual({
    frames: 8,
    losses: [{ where: 'Walk', message: expect.stringContaining('up to 4 frames out of time') }],
  });
});
