import { parseHex } from 'culori';
import { quoted } from '../archive/index.ts';
import { FormatError } from '../shot-document.ts';
import { swatchOf, type Swatch } from './swatch.ts';

interface Line {
  readonly text: string;
  readonly number: number;
}

const GPL_START = /^GIMP\s+Palette\b/i;
const GPL_REMARK = /^(#|(name|columns|channels)\s*:)/i;
const GPL_COLOR = /^(\d+)\s+(\d+)\s+(\d+)(?:\s+|$)/;
/** Aseprite's addition. */
const GPL_HAS_ALPHA = /^channels\s*:\s*rgba$/i;

const HEX_REMARK = /^(;|\/\/|#(\s|#|$))/;
const HEX_COLOR = /^(#|0x)?([\da-f]{8}|[\da-f]{6}|[\da-f]{3})$/i;

function notAColor({ text, number }: Line, fileName: string, form: string): FormatError {
  return new FormatError(`Line ${number} of ${quoted(fileName)}, ${quoted(text)}, is not ${form}.`);
}

function readGpl(lines: readonly Line[], fileName: string): Swatch[] {
  const hasAlpha = lines.some(({ text }) => GPL_HAS_ALPHA.test(text));
  return lines
    .filter(({ text }) => !GPL_REMARK.test(text))
    .map((line) => {
      const [start = '', ...channels] = GPL_COLOR.exec(line.text) ?? [];
      const rest = line.text.slice(start.length);
      const [fourth = '', opacity = '255'] = (hasAlpha && /^(\d+)(?:\s+|$)/.exec(rest)) || [];
      const values = [...channels, opacity].map((value) => Number(value) / 255);
      if (!start || values.some((value) => value > 1))
        throw notAColor(line, fileName, 'three numbers from 0 to 255');
      const [r = 0, g = 0, b = 0, alpha = 1] = values;
      const name = rest.slice(fourth.length);
      return swatchOf({ mode: 'rgb', r, g, b, alpha }, /^untitled$/i.test(name) ? '' : name);
    });
}

/** Eight digits after a # end in their alpha, as on the web. Without one they start with it, as in Paint.NET. */
function hexColor(word: string, mayBeShort: boolean) {
  const [, mark, digits] = HEX_COLOR.exec(word) ?? [];
  if (!digits || (digits.length === 3 && !mark && !mayBeShort)) return undefined;
  return parseHex(digits.length === 8 && mark !== '#' ? digits.slice(2) + digits.slice(0, 2) : digits);
}

/** A line is a row of colours, or one colour and its name. */
function readHexList(lines: readonly Line[], fileName: string): Swatch[] {
  return lines
    .filter(({ text }) => !HEX_REMARK.test(text))
    .flatMap((line) => {
      const words = line.text.split(/[\s,;"']+/).filter(Boolean);
      const colors = words.flatMap((word) => hexColor(word, words.length === 1) ?? []);
      if (colors.length === words.length) return colors.map((color) => swatchOf(color));
      const first = hexColor(words[0]!, false);
      if (!first || colors.length > 1) throw notAColor(line, fileName, 'a colour such as #3A7BD5');
      return swatchOf(first, words.slice(1).join(' '));
    });
}

/** GIMP's palettes, hex lists and Paint.NET's. */
export function readTextPalette(text: string, fileName: string): Swatch[] {
  const lines = text
    .split(/\r\n|[\r\n]/)
    .map((line, i) => ({ text: line.trim(), number: i + 1 }))
    .filter((line) => line.text !== '');
  return GPL_START.test(lines[0]?.text ?? '')
    ? readGpl(lines.slice(1), fileName)
    : readHexList(lines, fileName);
}
