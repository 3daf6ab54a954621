import {
  applyOp,
  findDrawing,
  findLayer,
  findSequence,
  newLayer,
  NO_PICTURE,
  placementAt,
  Refusal,
  together,
  type Op,
  type Transform,
} from '@pegbar/model';
import { translation } from '@pegbar/render';
import type { SkImage } from '@shopify/react-native-skia';
import type { Editing } from '../editing/editing.ts';
import { paintTarget, reasonHidden } from '../editing/paint-target.ts';
import { pixelEdit } from '../editing/pixel-edit.ts';
import { placeAbove } from '../layers/place-above.ts';
import { between, sharply } from '../screen/staging.ts';
import { Cursor, layerToWorkOn, type CursorPlace } from '../timeline/cursor.ts';

/** In the middle of the frame, as that is seen at a place. */
function centred({ previews: { content }, canvasSize }: Editing, image: SkImage, at: CursorPlace): Transform {
  const { width, height } = canvasSize;
  const sequence = at.sequenceId === undefined ? undefined : findSequence(content, at.sequenceId);
  const { transform } = placementAt(content, sequence ?? {}, at.frame, canvasSize);
  const inFrame = translation(
    Math.floor((width - image.width()) / 2),
    Math.floor((height - image.height()) / 2),
  );
  return sharply(between(inFrame, transform));
}

/** The drawing at a place, which the playhead may have left. Past the end, `setup` starts one, as painting does. */
function drawingAt(editing: Editing, place: CursorPlace) {
  const { previews } = editing;
  const cursor = new Cursor(previews);
  cursor.dispose();
  // With no layer chosen, a hidden one or a group cannot stand in the way of a new drawing.
  cursor.goTo({ ...place, layerId: undefined });
  if (cursor.current.drawing)
    return { drawing: cursor.current.drawing, setup: [] as Op[], at: cursor.place() };

  const target = paintTarget({ ...editing, cursor });
  if (typeof target === 'string') return target;
  const outcome = applyOp(previews.content, target.setup!);
  if (outcome instanceof Refusal) return outcome.message;
  return {
    drawing: findDrawing(outcome.content, target.drawingId)!.drawing,
    setup: [target.setup!],
    at: target.at,
  };
}

/** Adds an image, which it takes over, as one undo step. Gives the new layer's place and picture, unless it was refused. */
export function addImageLayer(editing: Editing, name: string, image: SkImage, asked: CursorPlace) {
  const { cursor, history, newId, notify } = editing;
  const target = drawingAt(editing, asked);
  if (typeof target === 'string') {
    image.dispose();
    notify(target);
    return undefined;
  }
  const { drawing, setup, at } = target;
  const chosen = drawing.layers.find(({ id }) => id === asked.layerId) ?? cursor.chosenLayer;
  const { parentGroupId, place } = placeAbove(drawing, layerToWorkOn(drawing, chosen));

  const id = newId();
  const { journal, pictureFor } = pixelEdit(editing);
  const picture = pictureFor({ id, ...NO_PICTURE }, { image, transform: centred(editing, image, at) });
  const layer = newLayer({ id, kind: 'image', name, parentGroupId, ...picture });
  const op = together([...setup, { type: 'addLayer', drawingId: drawing.id, place, layer }]);
  const landed = { ...at, drawingId: drawing.id, layerId: id };
  // Someone who has moved on to another drawing is left there: this selects only within the one on show.
  const select = () => cursor.selectLayer(id);
  const isOnShow = cursor.current.drawing
    ? cursor.current.drawing.id === drawing.id
    : cursor.current.frame === at.frame;
  if (!history.commit(op, { journal, select, ...(!isOnShow && { at: landed }) })) return undefined;

  const added = findDrawing(editing.previews.content, drawing.id)!;
  const hidden = reasonHidden(added.sequence, added.drawing, findLayer(added.drawing, id)!);
  if (hidden) notify(`${hidden} Show it to see the image.`);
  return { at: landed, picture };
}
