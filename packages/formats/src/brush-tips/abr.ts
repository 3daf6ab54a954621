import { readAbr, type Brush as PhotoshopBrush, type BrushDynamics, type SampleInfo } from 'ag-psd';
import { parse } from 'node:path';
import { quoted } from '../archive/index.ts';
import { FormatError, type Loss } from '../shot-document.ts';
import { USUAL_SPACING, type FoundBrush, type FoundBrushes, type Stamp } from './found-brush.ts';

const VERSIONS = [1, 2, 6, 7, 9, 10];
const FIRST_VERSION_IN_SECTIONS = 6;
const SECTION_HEADER_BYTES = 12;
const MOST_DECODED_BYTES = 2 ** 30;

export const isAbr = (file: Buffer) => file.length >= 4 && VERSIONS.includes(file.readUInt16BE(0));

/** ag-psd stops in silence at the end of a file that is cut short. */
function requireWholeSections(file: Buffer): void {
  if (file.readUInt16BE(0) < FIRST_VERSION_IN_SECTIONS) return;
  for (let at = 4; at + SECTION_HEADER_BYTES <= file.length; at = 4 * Math.ceil(at / 4)) {
    at += SECTION_HEADER_BYTES + file.readUInt32BE(at + 8);
    if (at > file.length) throw new RangeError('The last section is cut short.');
  }
}

const byPressure = (dynamics: BrushDynamics | undefined) => dynamics?.control === 'pen pressure';

function settingsOf({
  shape,
  shapeDynamics: form,
  scatter,
  transfer,
  toolOptions,
}: PhotoshopBrush): FoundBrush['settings'] {
  return {
    width: shape.size,
    spacing: shape.spacingOn ? shape.spacing : USUAL_SPACING,
    // Photoshop turns a tip anticlockwise.
    rotation: (720 - shape.angle) % 360,
    squash: 'roundness' in shape ? shape.roundness : 1,
    opacity: (toolOptions?.opacity ?? 100) / 100,
    flow: (toolOptions?.flow ?? 100) / 100,
    pressureSize: form && byPressure(form.sizeDynamics) ? 1 - form.minimumDiameter : 0,
    pressureOpacity: byPressure(transfer?.opacityDynamics) || byPressure(transfer?.flowDynamics) ? 1 : 0,
    followsStroke: form?.angleDynamics.control === 'direction',
    sizeJitter: form?.sizeDynamics.jitter ?? 0,
    rotationJitter: form?.angleDynamics.jitter ?? 0,
    scatter: (scatter?.scatterDynamics.jitter ?? 0) / 2,
  };
}

function leftOutOf({
  shape,
  texture,
  dualBrush,
  colorDynamics,
  wetEdges,
  noise,
  toolOptions,
}: PhotoshopBrush): string[] {
  const features = {
    'simulated tip': shape.type === 'dynamic' || shape.type === 'tips',
    flip: shape.type === 'sampled' && (shape.flipX || shape.flipY),
    texture,
    'second tip': dualBrush,
    'colour dynamics': colorDynamics,
    'wet edges': wetEdges,
    noise,
    mixing: toolOptions && toolOptions.type !== 'brush',
  };
  return Object.entries(features).flatMap(([feature, isUsed]) => (isUsed ? feature : []));
}

const stampOf = ({ bounds, alpha }: SampleInfo): Stamp => ({
  width: bounds.w,
  height: bounds.h,
  cover: alpha,
});

function readParts(file: Buffer, fileName: string) {
  requireWholeSections(file);
  try {
    return {
      ...readAbr(file, { throwForMissingFeatures: true, totalMemoryLimit: MOST_DECODED_BYTES }),
      isWhole: true,
    };
  } catch (cause) {
    if (/memory limit/i.test(String(cause))) {
      throw new FormatError(`The tips of ${quoted(fileName)} are too large to import at once.`, { cause });
    }
    return { ...readAbr(file, { totalMemoryLimit: MOST_DECODED_BYTES }), isWhole: false };
  }
}

/** Photoshop's brushes. One that has no sampled tip gets the nearer of our round ones. */
export function readAbrBrushes(file: Buffer, fileName: string): FoundBrushes {
  const parts = readParts(file, fileName);
  const stamps = new Map(parts.samples.map((sample) => [sample.id, stampOf(sample)]));
  const nameAt = (index: number) => `${parse(fileName).name} ${index + 1}`;
  const [brushes, losses]: [FoundBrush[], Loss[]] = [[], []];
  if (!parts.isWhole)
    losses.push({ where: fileName, message: 'Parts that are damaged or of an unknown kind are left out.' });

  for (const [index, brush] of parts.brushes.entries()) {
    const { shape } = brush;
    // Adobe's own are named by a key for translation, with the English after it.
    const name = brush.name?.replace(/^\$\$\$\/[^=]*=/, '') || nameAt(index);
    const isSoft = shape.type === 'computed' && shape.hardness < 0.75;
    const tip = shape.type === 'sampled' ? stamps.get(shape.sampledData) : isSoft ? 'soft' : 'round';
    const leftOut = tip ? leftOutOf(brush) : [];
    if (tip) brushes.push({ name, tip, settings: settingsOf(brush) });
    else losses.push({ where: name, message: 'Its tip is not in the file, so it is left out.' });
    if (leftOut.length > 0)
      losses.push({
        where: name,
        message: `It comes without its ${new Intl.ListFormat('en-GB').format(leftOut)}.`,
      });
  }
  if (parts.brushes.length > 0) return { brushes, losses };
  const bare = [...stamps.values()].map((tip, index) => ({
    name: nameAt(index),
    tip,
    settings: { width: Math.max(tip.width, tip.height), spacing: USUAL_SPACING },
  }));
  return { brushes: bare, losses };
}
