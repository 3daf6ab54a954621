import { graphics, pixelAt, TRANSPARENT } from '@pegbar/render/testing';
import { expect, onTestFinished, test } from 'vitest';
import { hands } from '../testing/hands.ts';
import { INK, testStudio } from '../testing/index.ts';
import type { StrokeToolName } from '../tools/tool-settings.ts';

const { openShot } = testStudio();
const SIZE = { width: 300, height: 100 };

async function openPad(tool: StrokeToolName) {
  const { editor, clock, drawFrame } = await openShot();
  const pad = editor.brushes.newPad(tool);
  const surface = graphics.makeSurface(SIZE.width, SIZE.height);
  onTestFinished(() => surface.dispose());
  pad.resize(SIZE);
  pad.showOn({
    pixelRatio: 1,
    draw(paint) {
      surface.getCanvas().clear(Float32Array.of(0, 0, 0, 0));
      paint(surface.getCanvas());
    },
  });
  function pixel(x: number, y: number): number[] {
    drawFrame();
    return pixelAt(surface.getCanvas(), x, y);
  }
  return { ...hands(pad.input, clock), pad, pixel, settings: editor.settings };
}

test('the sample stroke gives way to what is drawn, and comes back when that is cleared or undone', async () => {
  const { pad, pen, fingers, pixel } = await openPad('brush');
  expect(pixel(150, 50)).toEqual(INK);
  for (const empty of [() => pad.clear(), () => fingers.tap(2, [100, 80])]) {
    pen.stroke([20, 85], [120, 85]);
    expect([pixel(70, 85), pixel(150, 50)]).toEqual([INK, TRANSPARENT]);
    empty();
    expect([pixel(70, 85), pixel(150, 50)]).toEqual([TRANSPARENT, INK]);
  }
});

test('what was drawn follows the settings, and the widest brush is narrowed to fit', async () => {
  const { pen, pixel, settings } = await openPad('brush');
  pen.stroke([20, 20], [120, 20]);
  expect(pixel(70, 45)).toEqual(TRANSPARENT);
  settings.setWidth('brush', 1024);
  settings.setColor({ hex: '#FF0000' });
  expect([pixel(70, 45), pixel(70, 60)]).toEqual([[255, 0, 0, 255], TRANSPARENT]);
});

test('an eraser is tried on ink, at its own opacity and not the colour’s', async () => {
  const { pen, pixel, settings } = await openPad('eraser');
  settings.setColor({ alpha: 0.2 });
  expect([pixel(150, 50)[3], pixel(290, 5)[3]]).toEqual([0, 255]);
  pen.stroke([20, 20], [120, 20]);
  expect([pixel(150, 50)[3], pixel(70, 20)[3]]).toEqual([255, 0]);
});
