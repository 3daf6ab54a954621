import { pixelAt } from '@pegbar/render/testing';
import { expect, onTestFinished, test } from 'vitest';
import { testStudio } from '../testing/shot-driver.ts';
import { artworkOf } from './neighbours.ts';
import { bytesOf } from './trace-sheets.ts';
import { Tracings } from './tracings.ts';

const { openShot } = testStudio();

test('a tracing is cropped to its ink, and reduced for as long as that would pass its share of the budget', async () => {
  const shot = await openShot();
  shot.editor.settings.setWidth('brush', 40);
  shot.pen.stroke([120, 120], [480, 120], [480, 480]);
  const artwork = artworkOf(shot.drawings()[0]!);
  const tracings = new Tracings({
    ...shot.workspace.platform,
    images: shot.workspace.images,
    canvasSize: { width: 1280, height: 720 },
    onTraced: () => undefined,
    budgetBytes: 1_000_000,
  });
  onTestFinished(() => tracings.dispose());
  function traced(places: number) {
    tracings.want({ artworks: [artwork], places });
    shot.wait(1);
    return tracings.sheetsOf(artwork)!;
  }

  const wholeWidth = traced(1)[0]!.image.width();
  expect(wholeWidth).toBeCloseTo(400, -1);
  const reduced = traced(10);
  const { image, transform } = reduced[0]!;
  expect(bytesOf(reduced)).toBeLessThanOrEqual(100_000);
  expect(image.width() * transform[0]).toBeCloseTo(wholeWidth);
  expect(pixelAt(image, 80, 8)[3]).toBe(255);
  expect(traced(1)[0]!.image.width()).toBe(wholeWidth);

  tracings.want({ artworks: [], places: 1 });
  expect(tracings.sheetsOf(artwork)).toBeUndefined();
});
