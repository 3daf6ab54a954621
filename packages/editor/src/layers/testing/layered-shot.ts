import {
  copyOfLayers,
  newDrawing,
  newSequence,
  nextBitmapKey,
  NO_PICTURE,
  Refusal,
  together,
  type LayerNode,
  type Step,
} from '@pegbar/model';
import { drawToImage, drawWithSkia, frameSteps, imageFromPixels, readPixels } from '@pegbar/render';
import { graphics, sceneOf, type LayerSpec } from '@pegbar/render/testing';
import type { JournalEntry } from '@pegbar/sync';
import { randomUUID } from 'node:crypto';
import { journalEntryFor } from '../../bitmaps/journal.ts';
import type { testStudio } from '../../testing/shot-driver.ts';
import { layerRows } from '../rows.ts';

type Shot = Awaited<ReturnType<ReturnType<typeof testStudio>['openShot']>>;

/** Reaches past the canvas's top left corner. */
const WATCHED = { x: -16, y: -16, width: 80, height: 80 };

/** Works on an open shot's layers by their names. */
export function layeredShot(shot: Shot) {
  const { replica, cursor, layers: commands } = shot.editor;
  const { images } = shot.workspace;
  const questions: { reason: string; proceed: () => void }[] = [];

  function sequenceOf(specs: readonly LayerSpec[], journal: Map<string, JournalEntry>) {
    const scene = sceneOf(specs);
    const layers = copyOfLayers(scene.layers, randomUUID).map(({ order: _, ...layer }) => {
      const pixels = scene.bitmaps.get(layer.bitmapKey ?? '');
      if (!pixels) return layer;
      const bitmapKey = nextBitmapKey(shot.content().filmId, layer.id, NO_PICTURE, 0);
      const image = imageFromPixels(graphics.skia, pixels);
      journal.set(bitmapKey, journalEntryFor({ image, transform: layer.transform }));
      images.add(bitmapKey, image);
      return { ...layer, bitmapKey };
    });
    return newSequence({ id: randomUUID(), name: 'Scene' }, [newDrawing({ id: randomUUID() }, layers)]);
  }

  function named(name: string): LayerNode {
    const layer = shot.layers().find((each) => each.name === name);
    if (!layer) throw new Error(`No layer is named ${name}.`);
    return layer;
  }
  const ids = (...names: string[]) => names.map((name) => named(name).id);

  return {
    ...shot,
    commands,
    questions,
    named,
    ids,
    ask: (reason: string, proceed: () => void) => void questions.push({ reason, proceed }),
    select: (...names: string[]) => cursor.selectLayer(named(names[0]!).id, ids(...names)),
    selected: () => cursor.current.selectedLayers.map(({ name }) => name),

    /** The list, top first, with a dash for each group around a layer. */
    outline: () =>
      layerRows(shot.layers(), new Set()).map(({ layer, depth }) => '-'.repeat(depth) + layer.name),

    /** Replaces the shot with one drawing, over a sequence that shows `backdrop`. It is no undo step. */
    build(specs: readonly LayerSpec[], backdrop: readonly LayerSpec[] = []): void {
      const journal = new Map<string, JournalEntry>();
      const removals = shot.content().sequences.map(({ id: sequenceId, drawings }): Step => {
        const saw = Object.fromEntries(drawings[0]!.layers.map((layer) => [layer.id, layer]));
        return { type: 'deleteSequence', sequenceId, saw };
      });
      const additions = [specs, backdrop].map((each): Step => ({
        type: 'addSequence',
        place: { after: null },
        sequence: sequenceOf(each, journal),
      }));
      const outcome = replica.submit(together([...removals, ...additions]), journal);
      if (outcome instanceof Refusal) throw outcome;
    },

    /** The frame's premultiplied pixels. */
    picture(): Uint8Array {
      const steps = frameSteps(shot.content(), 1, shot.editor.canvasSize);
      using image = drawToImage(graphics, WATCHED, (canvas) =>
        drawWithSkia(graphics.skia, canvas, steps, { imageOf: (key) => images.get(key) }),
      );
      return readPixels(image, { ...WATCHED, x: 0, y: 0 }).data;
    },
  };
}
