import { fractionSchema } from '@pegbar/model';
import { convertHsvToRgb, type Color } from 'culori';
import { z } from 'zod';
import { openZip, quoted } from '../archive/index.ts';
import { anyCaseObject, decodeText, parseJson, parseWith } from '../json-text/index.ts';
import { swatchOf, type Swatch } from './swatch.ts';

const LIST_FILE = 'Swatches.json';
const DISPLAY_P3 = 1;

const slotSchema = anyCaseObject({
  hue: z.number(),
  saturation: z.number(),
  brightness: z.number(),
  alpha: fractionSchema.default(1),
  colorSpace: z.number().optional(),
  name: z.string().optional(),
});
const palettesSchema = z.array(anyCaseObject({ swatches: z.array(slotSchema.nullable()) }));

function colorOf({ hue, saturation, brightness, alpha, colorSpace }: z.output<typeof slotSchema>): Color {
  const rgb = convertHsvToRgb({ h: 360 * hue, s: saturation, v: brightness, alpha });
  return colorSpace === DISPLAY_P3 ? { ...rgb, mode: 'p3' } : rgb;
}

/** A zip of one JSON file, whose root is a palette or a list of them. */
export async function readProcreatePalette(
  path: string,
  fileName: string,
  mostBytes: number,
): Promise<Swatch[]> {
  const text = decodeText(await (await openZip(path)).read(LIST_FILE, mostBytes));
  return parseWith(palettesSchema, [parseJson(text, quoted(fileName))].flat(), quoted(fileName))
    .flatMap(({ swatches }) => swatches)
    .flatMap((slot) => (slot ? swatchOf(colorOf(slot), slot.name) : []));
}
