import { brushSchema, type Brush } from '@pegbar/model';

export interface NamedBrush {
  readonly name: string;
  readonly brush: Brush;
}

/** A plain round brush, but for the settings given. */
export function brushWith(settings: Partial<Brush> & Pick<Brush, 'width'>): Brush {
  return brushSchema.parse({
    tipKey: 'round',
    spacing: 0.05,
    rotation: 0,
    squash: 1,
    opacity: 1,
    ...settings,
  });
}

export const DEFAULT_BRUSH = brushWith({ width: 8, pressureSize: 0.9, smoothing: 0.15 });
export const DEFAULT_ERASER = brushWith({ width: 40 });

export const BUILT_IN_BRUSHES: readonly NamedBrush[] = [
  { name: 'Ink', brush: DEFAULT_BRUSH },
  {
    name: 'Pencil',
    brush: brushWith({
      width: 4,
      spacing: 0.15,
      opacity: 0.88,
      flow: 0.7,
      pressureSize: 0.4,
      pressureOpacity: 0.6,
      tilt: 1,
      smoothing: 0.05,
      grain: 0.5,
    }),
  },
  { name: 'Technical pen', brush: brushWith({ width: 3, smoothing: 0.35 }) },
  {
    name: 'Brush pen',
    brush: brushWith({ width: 22, pressureSize: 1, pressureCurve: 0.5, smoothing: 0.3 }),
  },
  {
    name: 'Calligraphy',
    brush: brushWith({
      width: 22,
      spacing: 0.02,
      rotation: 320,
      squash: 0.16,
      pressureSize: 0.4,
      smoothing: 0.25,
    }),
  },
  {
    name: 'Marker',
    brush: brushWith({
      tipKey: 'chisel',
      width: 28,
      spacing: 0.03,
      rotation: 300,
      squash: 0.4,
      opacity: 0.6,
      smoothing: 0.15,
    }),
  },
  {
    name: 'Soft airbrush',
    brush: brushWith({ tipKey: 'mist', width: 140, spacing: 0.08, flow: 0.2, pressureOpacity: 1 }),
  },
  {
    name: 'Chalk',
    brush: brushWith({
      tipKey: 'chisel',
      width: 22,
      spacing: 0.12,
      squash: 0.8,
      flow: 0.4,
      pressureSize: 0.2,
      pressureOpacity: 0.55,
      tilt: 0.4,
      scatter: 0.06,
      rotationJitter: 1,
      grain: 1,
      grainSize: 1.4,
    }),
  },
  {
    name: 'Charcoal',
    brush: brushWith({
      tipKey: 'crumbs',
      width: 18,
      spacing: 0.1,
      flow: 0.7,
      pressureSize: 0.55,
      pressureOpacity: 0.45,
      tilt: 0.8,
      scatter: 0.1,
      rotationJitter: 1,
      grain: 0.6,
    }),
  },
  {
    name: 'Dry brush',
    brush: brushWith({
      tipKey: 'bristles',
      width: 40,
      spacing: 0.025,
      flow: 0.55,
      pressureSize: 0.5,
      followsStroke: true,
      smoothing: 0.2,
      grain: 0.55,
      grainSize: 1.2,
    }),
  },
  {
    name: 'Spatter',
    brush: brushWith({
      tipKey: 'spatter',
      width: 64,
      spacing: 0.4,
      pressureSize: 0.5,
      scatter: 0.25,
      sizeJitter: 0.5,
      rotationJitter: 1,
    }),
  },
];

export const BUILT_IN_ERASERS: readonly NamedBrush[] = [
  { name: 'Hard eraser', brush: DEFAULT_ERASER },
  { name: 'Fine eraser', brush: brushWith({ width: 10, pressureSize: 0.8, smoothing: 0.1 }) },
  {
    name: 'Soft eraser',
    brush: brushWith({ tipKey: 'soft', width: 90, spacing: 0.08, flow: 0.4, pressureOpacity: 0.9 }),
  },
  {
    name: 'Kneaded eraser',
    brush: brushWith({
      tipKey: 'soft',
      width: 48,
      spacing: 0.1,
      flow: 0.2,
      pressureOpacity: 0.7,
      grain: 0.7,
    }),
  },
];
