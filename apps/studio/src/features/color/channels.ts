import { BLACK, withHsl, withHsv, withHue, withRgb, type Rgb, type Shade } from './shade';

/** One number of a colour model, in the units that people read. It starts at 0. */
export interface Channel {
  readonly name: string;
  readonly max: number;
  readonly unit: string;
  read(shade: Shade): number;
  write(shade: Shade, value: number): Shade;
  /** The colours along its track. */
  stops(shade: Shade): readonly string[];
}

export function pureHue(hue: number): string {
  return withHsv({ ...BLACK, hue }, { s: 1, v: 1 }).hex;
}

const RAINBOW = [0, 60, 120, 180, 240, 300, 360].map(pureHue);

export const HUE: Channel = {
  name: 'Hue',
  max: 360,
  unit: '°',
  read: ({ hue }) => hue,
  write: withHue,
  stops: () => RAINBOW,
};

function fractionChannel(
  name: string,
  max: number,
  read: (shade: Shade) => number,
  write: (shade: Shade, fraction: number) => Shade,
): Channel {
  return {
    name,
    max,
    unit: max === 100 ? '%' : '',
    read: (shade) => read(shade) * max,
    write: (shade, value) => write(shade, value / max),
    stops: (shade) => [0, 0.5, 1].map((fraction) => write(shade, fraction).hex),
  };
}

const rgbChannel = (name: string, key: keyof Rgb) =>
  fractionChannel(
    name,
    255,
    ({ rgb }) => rgb[key],
    (shade, value) => withRgb(shade, { ...shade.rgb, [key]: value }),
  );

const hsvChannel = (name: string, key: keyof Shade['hsv']) =>
  fractionChannel(
    name,
    100,
    ({ hsv }) => hsv[key],
    (shade, value) => withHsv(shade, { [key]: value }),
  );

const hslChannel = (name: string, key: keyof Shade['hsl']) =>
  fractionChannel(
    name,
    100,
    ({ hsl }) => hsl[key],
    (shade, value) => withHsl(shade, { [key]: value }),
  );

export const CHANNELS = {
  RGB: [rgbChannel('Red', 'r'), rgbChannel('Green', 'g'), rgbChannel('Blue', 'b')],
  HSV: [HUE, hsvChannel('Saturation', 's'), hsvChannel('Value', 'v')],
  HSL: [HUE, hslChannel('Saturation', 's'), hslChannel('Lightness', 'l')],
};
