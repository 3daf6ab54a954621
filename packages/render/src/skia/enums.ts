// Skia's enums, by value: importing them from the library would load React Native.
// TypeScript checks each number against the library's enum wherever it is passed.

export const AlphaType = { Opaque: 1, Premul: 2, Unpremul: 3 } as const;
export const ColorType = { Alpha_8: 1, RGBA_8888: 4 } as const;
export const FilterMode = { Nearest: 0, Linear: 1 } as const;
export const MipmapMode = { None: 0, Nearest: 1, Linear: 2 } as const;
export const TileMode = { Clamp: 0, Repeat: 1, Mirror: 2, Decal: 3 } as const;
export const PaintStyle = { Fill: 0, Stroke: 1 } as const;
export const StrokeCap = { Round: 1 } as const;
export const PointMode = { Points: 0, Polygon: 2 } as const;
export const ClipOp = { Difference: 0, Intersect: 1 } as const;
export const SaveLayerFlag = { SaveLayerInitWithPrevious: 4 } as const;

export const SkiaBlend = {
  Clear: 0,
  Src: 1,
  SrcOver: 3,
  DstOver: 4,
  SrcIn: 5,
  DstIn: 6,
  DstOut: 8,
  SrcATop: 9,
  Plus: 12,
  Screen: 14,
  Overlay: 15,
  Darken: 16,
  Lighten: 17,
  Multiply: 24,
} as const;
