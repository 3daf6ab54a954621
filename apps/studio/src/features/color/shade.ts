import {
  convertHslToRgb,
  convertHsvToRgb,
  convertRgbToHsl,
  convertRgbToHsv,
  parseHex,
  serializeHex,
} from 'culori/fn';

export interface Rgb {
  readonly r: number;
  readonly g: number;
  readonly b: number;
}

/**
 * A colour as the pickers hold it. It says more than its hex does: a grey still has a hue, and black and white a
 * saturation. The hue is in degrees, and the rest run from 0 to 1.
 */
export interface Shade {
  readonly hex: string;
  readonly rgb: Rgb;
  readonly hue: number;
  readonly hsv: { readonly s: number; readonly v: number };
  readonly hsl: { readonly s: number; readonly l: number };
}

export const BLACK: Shade = {
  hex: '#000000',
  rgb: { r: 0, g: 0, b: 0 },
  hue: 0,
  hsv: { s: 0, v: 0 },
  hsl: { s: 0, l: 0 },
};

/** Whatever `rgb` leaves open stays as it was in `before`. */
export function withRgb(before: Shade, rgb: Rgb): Shade {
  const { h: hue = before.hue, s, v } = convertRgbToHsv(rgb);
  const hsl = convertRgbToHsl(rgb);
  return {
    hex: serializeHex({ ...rgb, mode: 'rgb' }).toUpperCase(),
    rgb,
    hue,
    hsv: { s: v === 0 ? before.hsv.s : s, v },
    hsl: { s: hsl.l === 0 || hsl.l === 1 ? before.hsl.s : hsl.s, l: hsl.l },
  };
}

export function withHsv(before: Shade, change: Partial<Shade['hsv']>): Shade {
  const hsv = { ...before.hsv, ...change };
  return { ...withRgb(before, convertHsvToRgb({ h: before.hue, ...hsv })), hue: before.hue, hsv };
}

export function withHsl(before: Shade, change: Partial<Shade['hsl']>): Shade {
  const hsl = { ...before.hsl, ...change };
  return { ...withRgb(before, convertHslToRgb({ h: before.hue, ...hsl })), hue: before.hue, hsl };
}

export function withHue(before: Shade, hue: number): Shade {
  return withHsv({ ...before, hue }, {});
}

export function withHex(before: Shade, hex: string): Shade {
  const rgb = parseHex(hex);
  return !rgb || hex.toUpperCase() === before.hex ? before : withRgb(before, rgb);
}

/** What a person typed as `#RRGGBB`, or undefined if it is not three or six hex digits. */
export function typedHex(text: string): string | undefined {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/i.exec(text.replaceAll(/\s/g, ''))?.[1];
  return digits && withHex(BLACK, `#${digits}`).hex;
}
