import { startFrames, type DrawingNode, type SequenceNode } from '@pegbar/model';
import { applyInk, FillInk, type FillPictures } from '@pegbar/paint';
import type { Point } from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import { fillScene, keysOfScene } from '../fill/fill-scene.ts';
import type { FillSettings } from '../fill/fill-settings.ts';
import { startFill, type FillView } from '../fill/start-fill.ts';
import { inkInside } from '../selection/selection.ts';
import { layerNamed } from './named-layers.ts';
import type { Repainting } from './repaint-each.ts';

/** Under the point, another drawing may have a line or another area. This is how unlike the tapped one it may be. */
const LIKENESS_LEVELS = 32;

interface FillRequest {
  readonly view: FillView;
  readonly sequence: SequenceNode;
  readonly tapped: DrawingNode;
  readonly layerName: string;
  readonly point: Point;
  readonly color: { readonly hex: string; readonly alpha: number };
  readonly settings: ReturnType<FillSettings['getState']>;
}

function colorAt({ source, origin = { x: 0, y: 0 } }: FillPictures, { x, y }: Point): number[] {
  const at = 4 * ((Math.floor(y) - origin.y) * source.width + Math.floor(x) - origin.x);
  return [...source.data.subarray(at, at + 4)];
}

/**
 * Fills at one point in each drawing, on the layer of one name. A drawing is left alone where the point has slipped
 * out of the area that was tapped: onto a line or another colour, or into the open. Or says why it cannot.
 */
export function planFill(
  editing: Editing,
  { view, sequence, tapped, layerName, point, color, settings }: FillRequest,
) {
  const { graphics, images, selection } = editing;
  const { source, ...rules } = settings;
  const { outline } = selection.getState();
  const starts = startFrames(sequence);
  const frames = new Map(sequence.drawings.map(({ id }, i) => [id, starts[i]!]));
  // As it was at the tap, though the playhead or the view may change while the drawings are filled.
  const sight = { frameInSequence: view.frameInSequence, showsStage: view.showsStage };

  function sceneOf(drawing: DrawingNode) {
    const layer = layerNamed(drawing, layerName);
    if (!layer || layer.kind === 'group') return `There is no layer “${layerName}” to fill.`;
    const scene = fillScene(
      editing,
      { drawingId: drawing.id, layer, setup: undefined, at: { frame: frames.get(drawing.id)! } },
      source,
    );
    if (typeof scene === 'string') return scene;
    const style = {
      ...rules,
      color,
      isAlphaLocked: layer.alphaLocked,
      isBlended: layer.blendMode !== 'normal',
    };
    const fill = () => {
      const { fill: result, pictures, isOpen } = startFill(editing, sight, scene, style, point);
      return { result, isOpen, ground: colorAt(pictures, point) };
    };
    return { layer, needs: keysOfScene(scene), fill };
  }

  const reference = sceneOf(tapped);
  if (typeof reference === 'string') return reference;
  if (images.statusOf(reference.needs) !== 'loaded')
    return 'This drawing has not loaded yet. Try again in a moment.';
  const { result: model, ground: modelGround, isOpen: mayBeOpen } = reference.fill();
  if (!model.bounds) return 'There is nothing to fill there.';

  return (drawing: DrawingNode): Repainting | undefined => {
    const scene = sceneOf(drawing);
    if (typeof scene === 'string') return undefined;
    return {
      ...scene,
      paint() {
        const { result, ground, isOpen } = scene.fill();
        const isAlike = ground.every((level, i) => Math.abs(level - modelGround[i]!) <= LIKENESS_LEVELS);
        if (!result.bounds || !isAlike || (isOpen && !mayBeOpen)) return undefined;
        const ink = new FillInk(graphics.skia);
        ink.show(result);
        try {
          return applyInk(graphics, images.bitmapOf(scene.layer), inkInside(graphics.skia, outline, ink))
            ?.bitmap;
        } finally {
          ink.show(undefined);
        }
      },
    };
  };
}
