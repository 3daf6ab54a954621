import {
  isPlainSrgb,
  readImageHeader,
  readPixels,
  rectOfSize,
  type Graphics,
  type ImageFormat,
  type ImageHeader,
  type Size,
} from '@pegbar/render';
import { UnreachableError, type ServerApi } from '@pegbar/sync';
import type { SkImage } from '@shopify/react-native-skia';
import { shrinkToFit } from './resize.ts';

const DEVICE_FORMATS: readonly ImageFormat[] = ['jpeg', 'png', 'webp', 'gif', 'bmp'];
/** A device decodes the whole image before it shrinks it, which for this size takes 100 MB. */
const DEVICE_MEGAPIXELS = 25;

/** A PNG of one pixel, whose value of 128 is in linear light. */
const LINEAR_GREY_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAABGdBTUEAAYagMeiWXwAAAAxJREFUeJxjaGhoAAADBAGBS9PSEAAAAABJRU5ErkJggg==';

/** Skia converts by a file's profile in a browser. On native it does not, so this asks the decoder itself. */
async function convertsColors(graphics: Graphics): Promise<boolean> {
  const image = await graphics.decodeImage(
    Uint8Array.from(atob(LINEAR_GREY_PNG), (byte) => byte.charCodeAt(0)),
  );
  const [red] = readPixels(image, rectOfSize({ width: 1, height: 1 })).data;
  image.dispose();
  return red !== 128;
}

/** If only the server can convert a file, what it is about the file that needs it. */
async function needForServer(graphics: Graphics, { format, megapixels }: ImageHeader, bytes: Uint8Array) {
  if (!DEVICE_FORMATS.includes(format)) return `${format.toUpperCase()} images`;
  if (megapixels > DEVICE_MEGAPIXELS) return `images of over ${DEVICE_MEGAPIXELS} megapixels`;
  return isPlainSrgb(format, bytes) || (await convertsColors(graphics))
    ? undefined
    : 'images that are not sRGB';
}

/**
 * Gives an image file's picture upright, in premultiplied sRGB, and shrunk to fit if it is larger. The caller
 * disposes it. An error's message is a sentence for the user.
 */
export async function decodeImportedImage(
  { graphics, api }: { readonly graphics: Graphics; readonly api: ServerApi },
  bytes: Uint8Array,
  fitWithin: Size,
  signal?: AbortSignal,
): Promise<SkImage> {
  const header = readImageHeader(bytes);
  if (typeof header === 'string') throw new Error(header);

  const need = await needForServer(graphics, header, bytes);
  // What the device fails to read, the server may still manage.
  const whole = need ? undefined : await graphics.decodeImage(bytes).catch(() => undefined);
  if (whole) return shrinkToFit(graphics, whole, fitWithin);

  try {
    return await graphics.decodeImage(await api.convertImage(bytes, fitWithin, signal));
  } catch (error) {
    if (!(error instanceof UnreachableError)) throw error;
    const cause = need ? `Only the server can convert ${need}.` : 'This device cannot read that image.';
    throw new Error(`${cause} ${error.message}`, { cause: error });
  }
}
