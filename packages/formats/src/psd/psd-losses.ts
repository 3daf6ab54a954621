import { isSrgbProfile } from '@pegbar/render';
import type { Layer, LayerEffectsInfo, Psd } from 'ag-psd';
import { OTHER_PROFILE, otherBlendMode, reducedDepth } from '../layered/losses.ts';
import { ownBlendMode } from './blend-modes.ts';
import { colourModeOf } from './parse-psd.ts';
import { needsVectorMask } from './psd-masks.ts';

const EFFECTS = [
  ['dropShadow', 'drop shadow'],
  ['innerShadow', 'inner shadow'],
  ['outerGlow', 'outer glow'],
  ['innerGlow', 'inner glow'],
  ['bevel', 'bevel'],
  ['solidFill', 'colour overlay'],
  ['gradientOverlay', 'gradient overlay'],
  ['patternOverlay', 'pattern overlay'],
  ['satin', 'satin'],
  ['stroke', 'stroke'],
] as const;

const isText = (message: unknown) => typeof message === 'string';

/** Photoshop also stores settings for effects that were never added. */
function effectsIn(effects: LayerEffectsInfo = {}): string[] {
  return EFFECTS.filter(([key]) =>
    [effects[key] ?? []].flat().some((effect) => effect.enabled || ('present' in effect && effect.present)),
  ).map(([, name]) => name);
}

function usesBlendIf({ blendingRanges: blending }: Layer): boolean {
  if (!blending) return false;
  const ranges = blending.ranges.flatMap(({ sourceRange, destRange }) => [sourceRange, destRange]);
  return [blending.compositeGrayBlendSource, blending.compositeGraphBlendDestinationRange, ...ranges].some(
    (range) => range.join() !== '0,0,255,255',
  );
}

export function layerLosses(layer: Layer, hasPixels: boolean): string[] {
  const { blendMode, mask, vectorFill } = layer;
  const effects = effectsIn(layer.effects);
  const editable =
    (layer.text && 'text') ??
    (layer.placedLayer && 'smart object') ??
    (vectorFill && (layer.vectorMask ? 'shape' : 'fill'));
  return [
    editable &&
      (hasPixels
        ? `Its ${editable} became pixels.`
        : `Its ${editable} has no stored pixels, so it is empty.`),
    effects.length > 0 && `Its layer effects were left out: ${effects.join(', ')}.`,
    !ownBlendMode(blendMode) && otherBlendMode(blendMode!),
    // At full opacity, and with transparency not shaping the layer, Linear Dodge is Add.
    blendMode === 'linear dodge' &&
      (layer.transparencyShapesLayer !== false || layer.opacity !== 1) &&
      'Linear Dodge became Add, which can be brighter where the layer is partly transparent.',
    needsVectorMask(layer) && 'Its vector mask became a painted mask.',
    Boolean(mask?.userMaskFeather || mask?.vectorMaskFeather) && "Its mask's feather was left out.",
    layer.artboard && 'The artboard became a masked group.',
    layer.knockout && 'Its knockout was left out.',
    usesBlendIf(layer) && 'Its “Blend If” ranges were left out.',
    Boolean(layer.channelBlendingRestrictions?.length) && 'It now blends in every colour channel.',
    layer.blendClippendElements === false && 'Layers that are clipped to it now blend as a group with it.',
    layer.pixelSource && 'Only one frame of its video was kept.',
  ].filter(isText);
}

export function fileLosses(psd: Psd): string[] {
  const { bitsPerChannel = 8, imageResources: resources = {} } = psd;
  const { iccProfile, animations, pixelAspectRatio, alphaChannelNames = [] } = resources;
  const mode = colourModeOf(psd).name;
  const channels = alphaChannelNames.slice(psd.rawCompositeDataInfo?.globalAlpha ? 1 : 0);
  return [
    mode === 'CMYK'
      ? 'Its CMYK colours were converted to sRGB without its profile, so they may differ.'
      : iccProfile && !isSrgbProfile(iccProfile) && OTHER_PROFILE,
    bitsPerChannel > 8 && reducedDepth(bitsPerChannel),
    channels.length > 0 && `Its extra channels were left out: ${channels.join(', ')}.`,
    (animations?.frames.length ?? 0) > 1 &&
      'Its frame animation was left out; the layers are as they were last shown.',
    Math.abs((pixelAspectRatio?.aspect ?? 1) - 1) > 0.001 && 'Its pixels are not square, and were made so.',
  ].filter(isText);
}
