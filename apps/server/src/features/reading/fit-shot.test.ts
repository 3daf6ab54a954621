import { cameraAt, keysSchema, placementAt, withMotion } from '@pegbar/model';
import { expect, test } from 'vitest';
import { sampleShot } from '../rendering/testing/sample-shot.ts';
import { fitReading } from './fit-shot.ts';

test('a shot that is fitted to twice its size moves twice as far, about the same pivot', async () => {
  const shot = await sampleShot({ width: 16, height: 8 });
  const keys = keysSchema.parse([{ frame: 1, x: 3, y: -1, rotation: 90 }]);
  const sequences = [withMotion(shot.content.sequences[0]!, { keys, pivot: { x: -4, y: 2 } })];
  const small = { ...shot, content: { ...shot.content, sequences, camera: keys } };
  const [large] = fitReading({ documents: [small], losses: [] }, { width: 32, height: 16 }).documents;
  const offsets = (each: typeof large) => [
    ...cameraAt(each.content, 1, each).transform.slice(4),
    ...placementAt(each.content, each.content.sequences[0], 1, each).transform.slice(4),
  ];
  expect(offsets(large)).toEqual(offsets(small).map((offset) => 2 * offset));
});
