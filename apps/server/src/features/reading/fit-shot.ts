import type { Reading } from '@pegbar/formats/shot-folder';
import type { ShotDocument } from '@pegbar/formats';
import {
  IDENTITY,
  motionOf,
  withCamera,
  withDrawOvers,
  withMotion,
  type Key,
  type SequenceNode,
  type Transform,
} from '@pegbar/model';
import { sizeToFit, type Size } from '@pegbar/render';

/** Where something of this size lies when it is as large as a canvas allows, and in its middle. */
export function fitted(size: Size, canvas: Size, [a, b, c, d, e, f]: Transform): Transform {
  const { width, height } = sizeToFit(size, canvas);
  const [x, y] = [width / size.width, height / size.height];
  // Whole pixels, so that what needs no scaling is not resampled.
  const [left, top] = [Math.floor((canvas.width - width) / 2), Math.floor((canvas.height - height) / 2)];
  return [a * x, b * y, c * x, d * y, e * x + left, f * y + top];
}

function fittedShot(shot: ShotDocument, { width, height }: Size): ShotDocument {
  const [across, , , down] = fitted(shot, { width, height }, IDENTITY);
  const scaled = <Offset extends Pick<Key, 'x' | 'y'>>(offset: Offset) => ({
    ...offset,
    x: offset.x * across,
    y: offset.y * down,
  });
  function withMotionScaled(sequence: SequenceNode): SequenceNode {
    const { keys, pivot } = motionOf(sequence);
    return withMotion(sequence, { keys: keys.map(scaled), pivot: scaled(pivot) });
  }
  const sequences = shot.content.sequences.map((sequence) => ({
    ...withMotionScaled(sequence),
    drawings: sequence.drawings.map((drawing) => ({
      ...drawing,
      layers: drawing.layers.map((layer) =>
        layer.bitmapKey === null
          ? layer
          : { ...layer, transform: fitted(shot, { width, height }, layer.transform) },
      ),
    })),
  }));
  return {
    ...shot,
    width,
    height,
    notes: withDrawOvers(shot.notes, (drawOver) => ({
      ...drawOver,
      transform: fitted(shot, { width, height }, drawOver.transform),
    })),
    content: withCamera({ ...shot.content, sequences }, shot.content.camera?.map(scaled)),
  };
}

/** Scales shots of another size by their layers' transforms, so that no pixel is lost. */
export function fitReading(reading: Reading, size: Size): Reading {
  const differs = (shot: Size) => shot.width !== size.width || shot.height !== size.height;
  const notices = reading.documents.filter(differs).map(({ name, width, height }) => ({
    where: name,
    message: `It is ${width}×${height}, and is fitted to the film's ${size.width}×${size.height}.`,
  }));
  return {
    ...reading,
    documents: reading.documents.map((shot) => (differs(shot) ? fittedShot(shot, size) : shot)),
    losses: [...reading.losses, ...notices],
  };
}
