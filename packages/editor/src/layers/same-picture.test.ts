import { childrenOf, type LayerNode } from '@pegbar/model';
import { brokenInvariants, Random } from '@pegbar/model/testing';
import { largestDifference, randomLayers } from '@pegbar/render/testing';
import { expect, test } from 'vitest';
import { testStudio } from '../testing/shot-driver.ts';
import { layeredShot } from './testing/layered-shot.ts';

const { openShot } = testStudio();

const SEEDS = 150;
/** Of 255. Each blend rounds to 8 bits, and an overlay doubles what the ones below it have rounded. */
const ROUNDING = 4;

/** One layer, a few neighbours, or any few. */
function randomSelection(random: Random, layers: readonly LayerNode[]): string[] {
  const first = random.pick(layers)!;
  const siblings = childrenOf(layers, first.parentGroupId);
  const from = siblings.indexOf(first);
  const chosen = random.chance(0.7)
    ? siblings.slice(from, from + random.integer(1, 4))
    : random.list(2, 3, () => random.pick(layers)!);
  return chosen.map(({ id }) => id);
}

test.each([
  { command: 'merge', resampled: false },
  { command: 'merge', resampled: true },
  { command: 'ungroup', resampled: false },
])(
  '$command (resampled: $resampled) keeps the picture unless it asks, and undo restores all',
  async (run) => {
    const shot = layeredShot(await openShot());
    const counts = { silent: 0, asked: 0 };
    for (let seed = 0; seed < SEEDS; seed++) {
      const random = new Random(seed);
      shot.build(randomLayers(seed, run), random.chance(0.5) ? randomLayers(seed + 1e6) : []);
      const [content, picture] = [shot.content(), shot.picture()];
      const layers = shot.layers();
      const commands =
        run.command === 'merge'
          ? random.list(4, 4, () => () => shot.commands.merge(shot.ask, randomSelection(random, layers)))
          : layers
              .filter(({ kind }) => kind === 'group')
              .map(
                ({ id }) =>
                  () =>
                    shot.commands.ungroup(id, shot.ask),
              );

      for (const command of commands) {
        const before = shot.content();
        command();
        const question = shot.questions.pop();
        // While it asks, nothing has changed yet.
        expect(largestDifference(picture, shot.picture()), `seed ${seed}`).toBeLessThanOrEqual(
          question ? 0 : ROUNDING,
        );
        question?.proceed();
        const isRefused = shot.messages.pop()?.includes('has no layer below it') ?? false;
        expect(shot.content() === before, `seed ${seed}`).toBe(isRefused);
        if (isRefused) continue;
        counts[question ? 'asked' : 'silent']++;
        expect(brokenInvariants(shot.content())).toEqual([]);
        shot.editor.history.undo();
        expect(shot.content(), `seed ${seed}`).toEqual(content);
      }
    }
    // Always asking would pass the rest.
    expect(Math.min(counts.silent, counts.asked)).toBeGreaterThan(SEEDS / 4);
  },
);
