import { quoted, requireImportableSize } from '@pegbar/formats/archive';
import { FormatError } from '@pegbar/formats';
import { isTimesheet } from '@pegbar/formats/timesheet';
import { open, stat } from 'node:fs/promises';
import { basename, extname } from 'node:path';

export type FileKind = 'psd' | 'zip' | 'image' | 'animation' | 'video' | 'sound' | 'timesheet' | 'json';

const START_BYTES = 4_096;

const ENDINGS: Readonly<Record<FileKind, string>> = {
  psd: 'psd psb',
  zip: 'zip pegbar ora',
  image: 'png jpg jpeg webp gif bmp tif tiff avif heic heif tga',
  animation: 'apng',
  video: 'mp4 m4v mov mkv webm avi mpg mpeg ts mts m2ts ogv flv wmv mxf 3gp',
  sound: 'wav mp3 m4a flac ogg oga opus',
  timesheet: 'xdts',
  json: 'json',
};

/** By a file's first bytes, in hex. The first match counts. */
const SIGNATURES: readonly (readonly [RegExp, FileKind])[] = [
  [/^38425053/, 'psd'],
  [/^504b0[35]0[46]/, 'zip'],
  [/^(89504e47|ffd8ff|49492a00|4d4d002a|52494646.{8}57454250|424d.{8}00000000)/, 'image'],
  [/^47494638/, 'animation'],
  [/^(52494646.{8}57415645|664c6143|494433)/, 'sound'],
  [/^(1a45dfa3|52494646.{8}41564920|000001ba|464c5601|3026b275|060e2b34)/, 'video'],
];

export function kindByName(path: string): FileKind | undefined {
  const ending = extname(path).slice(1).toLowerCase();
  return (Object.keys(ENDINGS) as FileKind[]).find((kind) => ENDINGS[kind].split(' ').includes(ending));
}

export function isAnimatedPng(file: Buffer): boolean {
  const text = file.toString('latin1', 0, START_BYTES);
  return text.startsWith('\x89PNG') && text.split('IDAT')[0]!.includes('\0\0\0\bacTL');
}

function kindByContent(start: Buffer): FileKind | undefined {
  const text = start.toString('latin1');
  if (isAnimatedPng(start)) return 'animation';
  if (/^.{4}ftyp(hei|hev|mif1|msf1|avi)/s.test(text)) return 'image';
  if (/^.{4}(ftyp|moov|mdat|wide)/s.test(text)) return text.startsWith('M4A', 8) ? 'sound' : 'video';
  const hex = start.toString('hex', 0, 12);
  return (
    SIGNATURES.find(([signature]) => signature.test(hex))?.[1] ??
    (isTimesheet(start) ? 'timesheet' : undefined)
  );
}

/** By its content, and failing that by its name, so that a damaged file still reaches the reader that can say so. */
export async function kindOfFile(path: string): Promise<FileKind | undefined> {
  const [name, facts] = [basename(path), await stat(path)];
  if (!facts.isFile()) return undefined;
  requireImportableSize(name, facts.size);
  if (facts.size === 0) throw new FormatError(`${quoted(name)} is empty.`);
  await using file = await open(path);
  const { buffer, bytesRead } = await file.read(Buffer.alloc(START_BYTES));
  return kindByContent(buffer.subarray(0, bytesRead)) ?? kindByName(name);
}

export function stemOf(path: string): string {
  return basename(path, extname(path));
}
