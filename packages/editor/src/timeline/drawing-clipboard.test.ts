import { layersIn, type Shot } from '@pegbar/model';
import { pixelAt } from '@pegbar/render/testing';
import { expect, onTestFinished, test } from 'vitest';
import { openEditor } from '../open-editor.ts';
import { INK, OFFLINE, testStudio, until } from '../testing/index.ts';

const { openShot } = testStudio();
type Driver = Awaited<ReturnType<typeof openShot>>;

/** Another shot on the same device: in the same film, or in a new one. */
async function openBeside({ api, workspace, content }: Driver, film: 'this film' | 'another film') {
  const filmId =
    film === 'this film'
      ? content().filmId
      : (await api.json<{ id: string }>('POST', '/films', { title: 'Two' })).id;
  const { id } = await api.json<Shot>('POST', `/films/${filmId}/shots`, { name: '020' });
  const editor = await openEditor(workspace, id);
  onTestFinished(() => editor.close());
  const drawings = () => editor.cursor.current.sequence!.drawings;
  const isSaved = () => editor.replica.state.getState().save.status === 'saved';
  return { id, filmId, editor, drawings, save: () => until(isSaved, () => editor.replica.saveNow()) };
}

test('pasted drawings come after the current one, in another sequence, and are selected', async () => {
  const shot = await openShot({ drawings: 2 });
  shot.timeline.setHold(shot.drawings()[0]!.id, 5);
  shot.pen.stroke([100, 100]);
  shot.timeline.copyDrawings(shot.drawings().map(({ id }) => id));
  shot.timeline.deleteSequence(shot.editor.cursor.current.sequence!.id);
  shot.timeline.addSequence();
  shot.timeline.addDrawing();
  shot.timeline.seek(1);
  shot.timeline.pasteDrawings();
  expect(shot.holds()).toEqual([2, 5, 2, 2]);
  expect(shot.editor.cursor.current.selectedDrawings).toEqual(shot.drawings().slice(1, 3));
  expect(await shot.pixel(100, 100, 3)).toEqual(INK);
});

test.each(['this film', 'another film'] as const)(
  'a drawing that was never sent, and has been painted over since, pastes as it was copied into a shot of %s',
  async (film) => {
    const source = await openShot();
    const target = await openBeside(source, film);
    source.pen.stroke([100, 100]);
    source.pen.stroke([200, 100]);
    await source.idle();
    source.timeline.copyDrawings(source.drawings()[0]!.id);
    const copiedKey = source.layers()[0]!.bitmapKey!;
    // Enough strokes that the undo history forgets the copied file.
    for (let i = 0; i < 52; i++) source.pen.stroke([300, 100 + i]);
    await source.save();
    expect(source.requests).not.toContain(`PUT /media/${copiedKey}`);
    source.workspace.images.forget(copiedKey);

    source.network.intercept = OFFLINE;
    target.editor.timeline.pasteDrawings();
    await until(() => target.drawings().length === 2);
    source.timeline.copyDrawings(source.drawings()[0]!.id);
    source.network.intercept = undefined;
    source.pen.stroke([400, 100]);
    await source.save();
    await target.save();

    const { sequences } = target.editor.previews.content;
    expect(layersIn(sequences).at(-1)!.bitmapKey).toContain(`films/${target.filmId}/`);
    const frame = await source.api.download(`/shots/${target.id}/frames/3.png`);
    const image = await source.workspace.platform.graphics.decodeImage(frame);
    expect([100, 200, 300].map((x) => String(pixelAt(image, x, 100)) === String(INK))).toEqual([
      true,
      true,
      false,
    ]);
    image.dispose();
    expect(source.messages).toEqual([]);
  },
);

test('a paste from another film that is cancelled, or cannot get its files, changes nothing', async () => {
  const painter = await openShot();
  painter.pen.stroke([100, 100]);
  await painter.save();
  const source = await painter.openElsewhere({
    network: (request, send) => (request.startsWith('GET /media') ? OFFLINE(request, send) : send()),
  });
  const { editor, drawings } = await openBeside(source, 'another film');
  const { pasting, pasteDrawings } = editor.timeline;
  const isOver = () => pasting.getState().slow === undefined;
  source.timeline.copyDrawings(source.drawings()[0]!.id);

  pasteDrawings();
  await until(isOver);
  expect(source.messages).toEqual(['Nothing was pasted. The server cannot be reached.']);

  source.network.intercept = undefined;
  pasteDrawings();
  pasting.getState().slow!.cancel();
  await until(isOver);
  expect(drawings()).toHaveLength(1);
});
