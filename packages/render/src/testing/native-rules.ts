import type { SkiaApi } from '../skia/graphics.ts';

type Refuses = Record<string, (args: unknown[]) => boolean>;

const isPlain = (value: unknown) => value != null && !Object.hasOwn(Object(value), 'ref');
const hasUndefinedPaint = (args: unknown[]) => args.length === 6 && args[5] === undefined;

// From React Native Skia's `cpp/api`, which counts arguments. It keeps a pointer to a plain rectangle or matrix
// that it has already freed, so those two would not even throw.
const CANVAS: Refuses = {
  drawImage: (args) => args.length === 4 && args[3] == null,
  drawImageOptions: hasUndefinedPaint,
  drawImageCubic: hasUndefinedPaint,
  drawImageRectOptions: hasUndefinedPaint,
  drawImageRectCubic: hasUndefinedPaint,
  drawColor: (args) => args.length === 2 && args[1] === undefined,
  drawPoints: ([, points]) => !Array.isArray(points) || points.length === 0,
  saveLayer: (args) => args[0] === null || isPlain(args[1]) || (args.length === 4 && args[3] == null),
};
const IMAGE: Refuses = { makeShaderOptions: (args) => args[4] === null || isPlain(args[4]) };
const needsArray = ([numbers]: unknown[]) => !Array.isArray(numbers);

function guard(owner: object, refuses: Refuses): void {
  for (const [name, isRefused] of Object.entries(refuses)) {
    const method = Reflect.get(owner, name);
    Reflect.set(owner, name, function (this: unknown, ...args: unknown[]) {
      if (isRefused(args)) throw new Error(`On a device, ${name} does not take these arguments.`);
      return method.apply(this, args);
    });
  }
}

/** Makes the browser's Skia, on which all tests draw, as strict about its arguments as a device's is. */
export function applyNativeRules(skia: SkiaApi): void {
  const surface = skia.Surface.Make(1, 1)!;
  const image = surface.makeImageSnapshot();
  guard(Object.getPrototypeOf(surface.getCanvas()), CANVAS);
  guard(Object.getPrototypeOf(image), IMAGE);
  guard(skia.ColorFilter, { MakeMatrix: needsArray });
  guard(skia.PathEffect, { MakeDash: needsArray });
  guard(skia.Data, { fromBytes: ([bytes]) => (bytes as Uint8Array).byteOffset !== 0 });
  image.dispose();
  surface.dispose();
}
