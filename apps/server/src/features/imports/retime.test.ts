import type { Loss } from '@pegbar/formats';
import { heldContent } from '@pegbar/formats/holds';
import { shotLength } from '@pegbar/model';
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

test('a sequence that is too fast to keep its timing is reported', () => {
  expect(from48Fps(2)).toEqual({ frames: 8, losses: [] });
  expect(from48Fps(1)).toEqual({
    frames: 8,
    losses: [{ where: 'Walk', message: expect.stringContaining('up to 4 frames out of time') }],
  });
});
