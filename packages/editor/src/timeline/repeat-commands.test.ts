import { celOf, exposureAt, shotLength, type Shot, type ShotSnapshot, type Version } from '@pegbar/model';
import { TRANSPARENT } from '@pegbar/render/testing';
import { expect, test } from 'vitest';
import { delivered, watch } from '../live/testing/watched-shot.ts';
import { INK, testStudio, until } from '../testing/index.ts';

const { openShot } = testStudio();
type Opened = Awaited<ReturnType<typeof openShot>>;

/** Three mouths on twos, each a line at its own height, and the last held to frame 16. */
async function mouths(options?: Parameters<typeof openShot>[0]) {
  const shot = await openShot(options);
  for (const y of [100, 200, 300]) {
    if (y > 100) shot.timeline.addDrawing();
    shot.pen.stroke([100, y], [300, y]);
  }
  shot.timeline.setHold(shot.drawings()[2]!.id, 12);
  return shot;
}

function tap({ timeline, editor }: Opened, letters: string): void {
  for (const letter of letters) {
    const choice = timeline
      .celChoices(editor.cursor.current.sequence!)
      .find((each) => each.letter === letter);
    timeline.repeatDrawing(choice!.drawing.id);
  }
}

/** A letter for each frame. */
function sheetOf({ timeline, editor, content }: Opened): string {
  const sequence = editor.cursor.current.sequence!;
  const frames = shotLength(content());
  return Array.from({ length: frames }, (_, i) =>
    timeline.celLetterOf(sequence, exposureAt(sequence, i + 1, frames)!.drawing),
  ).join('');
}

test('lip sync is one tap a mouth: each splits the hold and steps on, and later drawings stay on their frames', async () => {
  const shot = await mouths();
  shot.timeline.seek(15);
  tap(shot, 'B');
  shot.timeline.seek(7);
  tap(shot, 'ABBC');
  expect(sheetOf(shot)).toBe('AABBCCAABBBBCCBB');
  expect(shot.editor.cursor.current.frame).toBe(15);

  tap(shot, 'AC');
  shot.timeline.seek(22);
  tap(shot, 'A');
  expect(sheetOf(shot)).toBe('AABBCCAABBBBCCAACCCCCAA');
  expect(shot.messages).toEqual([]);
  shot.editor.history.undo();
  expect([sheetOf(shot), shot.editor.cursor.current.frame]).toEqual(['AABBCCAABBBBCCAACC', 22]);
});

test('past the end of its sequence, a repeat is held for the rest of the shot', async () => {
  const shot = await mouths();
  await shot.timeline.setCutLength(24);
  shot.timeline.seek(19);
  tap(shot, 'AB');
  expect(sheetOf(shot)).toBe('AABBCCCCCCCCCCCCCCAABBBB');
});

test('a tap on the shot’s last frame does not lengthen it, or the other sequences would run out', async () => {
  const shot = await mouths();
  shot.timeline.duplicateSequence(shot.editor.cursor.current.sequence!.id);
  shot.timeline.setHold(shot.drawings()[2]!.id, 2);
  shot.timeline.seek(16);
  tap(shot, 'A');
  expect(sheetOf(shot)).toBe('AABBCCCCCCCCCCCA');
});

test('a tap that lengthens the shot leaves its mouth on the canvas, until the picker closes', async () => {
  const shot = await mouths();
  shot.timeline.toggleRepeating();
  shot.timeline.seek(17);
  tap(shot, 'CB');
  expect([shotLength(shot.content()), shot.editor.cursor.current.frame]).toEqual([20, 21]);
  expect(shot.onScreen(200, 200)).toEqual(INK);
  shot.timeline.toggleRepeating();
  expect(shot.onScreen(200, 200)).toEqual([255, 255, 255, 255]);
});

test('a drawing that is shown nowhere else makes way to the end, and keeps its place in the picker', async () => {
  const shot = await mouths();
  shot.timeline.seek(1);
  tap(shot, 'C');
  expect(sheetOf(shot)).toBe('CCBBCCCCCCCCCCCCAA');
  expect(shot.messages).toEqual([expect.stringContaining('moved to the end')]);
  const choices = shot.timeline.celChoices(shot.editor.cursor.current.sequence!);
  expect(choices.map(({ letter }) => letter)).toEqual(['A', 'B', 'C']);
  expect(await shot.pixel(200, 100, 17)).toEqual(INK);
});

test('paint and layers of one are those of all, until it is unlinked; the first can go; all of it is saved', async () => {
  const shot = await mouths();
  shot.timeline.seek(7);
  tap(shot, 'ABA');
  shot.pen.stroke([100, 400], [300, 400]);
  const inkAt = (opened: Opened, y: number, ...frames: number[]) =>
    Promise.all(frames.map((frame) => opened.pixel(200, y, frame)));
  expect(await inkAt(shot, 400, 1, 7, 9, 11)).toEqual([INK, INK, TRANSPARENT, INK]);

  shot.timeline.unlinkDrawings(shot.drawings()[3]!.id);
  shot.timeline.deleteDrawing(shot.drawings()[0]!.id);
  shot.timeline.seek(9);
  shot.pen.stroke([100, 500], [300, 500]);
  expect(await shot.save()).toBe('saved');
  const other = await shot.openElsewhere();
  expect(await inkAt(other, 400, 5, 9)).toEqual([INK, INK]);
  expect(await inkAt(other, 500, 5, 9)).toEqual([TRANSPARENT, INK]);

  for (let i = 0; i < 3; i++) shot.editor.history.undo();
  expect(sheetOf(shot)).toBe('AABBCCAABBAAAAAA');
});

test('work on selected drawings changes linked ones once, and their copies are linked apart from them', async () => {
  const shot = await mouths();
  shot.timeline.seek(7);
  tap(shot, 'A');
  const ids = [0, 3].map((i) => shot.drawings()[i]!.id);
  shot.editor.cursor.selectDrawings(ids);
  shot.editor.across.start('move');
  await shot.pixel(0, 0);
  shot.pen.stroke([200, 100], [200, 150]);
  shot.editor.across.end();
  expect([await shot.pixel(200, 150, 1), await shot.pixel(200, 150, 7)]).toEqual([INK, INK]);

  shot.timeline.copyDrawings(ids);
  shot.timeline.pasteDrawings(ids[1]);
  const cels = shot.drawings().map(celOf);
  expect(cels.map((cel) => cels.indexOf(cel))).toEqual([0, 1, 2, 0, 4, 4]);
  expect(shot.messages).toEqual([]);
});

test('a link holds across sequences, so a lock on either keeps paint off', async () => {
  const shot = await mouths();
  shot.timeline.seek(7);
  tap(shot, 'A');
  const [{ id: lowerId }, repeatId] = [shot.editor.cursor.current.sequence!, shot.drawings()[3]!.id];
  shot.timeline.addSequence();
  shot.timeline.moveDrawings(repeatId, { sequenceId: shot.editor.cursor.current.sequence!.id, index: 0 });
  shot.pen.stroke([100, 400], [300, 400]);
  const [lower, upper] = shot.content().sequences;
  expect(lower!.drawings[0]!.layers).toEqual(upper!.drawings[0]!.layers);

  shot.timeline.updateSequence(lowerId, { locked: true });
  shot.pen.stroke([100, 500], [300, 500]);
  expect(await shot.pixel(200, 500)).toEqual(TRANSPARENT);
  expect(shot.messages).toEqual([expect.stringContaining('is locked')]);
});

test('an onion skin passes over repeats of the drawing in hand', async () => {
  const shot = await mouths();
  shot.timeline.repeating.setState({ stepFrames: 0 });
  shot.timeline.seek(5);
  tap(shot, 'B');
  shot.editor.lightTable.onion.setEnabled(true);
  expect(shot.editor.lightTable.skins.getState().skins.map(({ drawingId }) => drawingId)).toEqual([
    shot.drawings()[0]!.id,
  ]);
});

test('a watcher on one linked drawing sees wet ink on another', async () => {
  const shot = await mouths({ live: true });
  shot.timeline.seek(7);
  tap(shot, 'A');
  await shot.save();
  const viewer = await watch(shot);
  expect(await viewer.pixel(200, 100, 1)).toEqual(INK);
  shot.pen.down([100, 400]);
  shot.pen.moveTo([500, 400]);
  await delivered(shot, viewer);
  await until(() => String(viewer.onScreen(200, 400)) === String(INK));
  expect([viewer.editor.cursor.current.frame, await viewer.pixel(200, 400)]).toEqual([1, TRANSPARENT]);
});

test('scripts repeat and unlink, and links come through a duplicate and a restored version', async () => {
  const shot = await mouths();
  await shot.save();
  const { api } = shot;
  const [{ id: sequenceId }, firstId] = [shot.editor.cursor.current.sequence!, shot.drawings()[0]!.id];
  async function linksIn(shotId: string): Promise<number[]> {
    const { drawings } = (await api.json<ShotSnapshot>('GET', `/shots/${shotId}/content`)).sequences[0]!;
    expect(drawings.every(({ layers }) => layers[0]?.bitmapKey)).toBe(true);
    return drawings.map((each) => drawings.findIndex(({ layers }) => layers[0]!.id === each.layers[0]!.id));
  }
  const repeat = () =>
    api.json<{ id: string }>('POST', `/sequences/${sequenceId}/drawings`, { repeatOf: firstId });
  const [{ id: repeatId }] = [await repeat(), await repeat(), await repeat()];
  await api.json('DELETE', `/drawings/${firstId}`);
  expect(await linksIn(shot.id)).toEqual([0, 1, 2, 2, 2]);
  await expect(repeat()).rejects.toThrow('That drawing is not in the shot.');

  const copy = await api.json<Shot>('POST', `/shots/${shot.id}/duplicate`);
  expect(await linksIn(copy.id)).toEqual([0, 1, 2, 2, 2]);

  const version = await api.json<Version>('POST', `/shots/${shot.id}/versions`, { name: 'Linked' });
  await api.json('PATCH', `/drawings/${repeatId}`, { unlink: true });
  expect(await linksIn(shot.id)).toEqual([0, 1, 2, 3, 3]);
  await api.json('POST', `/shots/${shot.id}/versions/${version.id}/restore`);
  expect(await linksIn(shot.id)).toEqual([0, 1, 2, 2, 2]);
});
