import { createCanvas, loadImage } from '@napi-rs/canvas';

// Runs on a worker thread, and reaches nothing but its input.

/** Gives an sRGB PNG, reading a file's colours as Skia does in a browser. */
export default async function convertToSrgb(file: Uint8Array): Promise<Uint8Array> {
  const image = await loadImage(file);
  const canvas = createCanvas(image.width, image.height);
  canvas.getContext('2d').drawImage(image, 0, 0);
  return canvas.encode('png');
}
