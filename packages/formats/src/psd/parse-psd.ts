import { open } from 'node:fs/promises';
import { basename } from 'node:path';
import { initializeCanvas, readPsd, type Psd } from 'ag-psd';
import { requireImportableSize } from '../archive/file-tree.ts';
import { checkCanvas } from '../layered/stack-limits.ts';
import { FormatError } from '../shot-document.ts';

const HEADER_BYTES = 26;
const COLOUR_MODES = new Map([
  [0, { name: 'bitmap', channels: 1 }],
  [1, { name: 'greyscale', channels: 1 }],
  [2, { name: 'indexed', channels: 1 }],
  [3, { name: 'RGB', channels: 3 }],
  [4, { name: 'CMYK', channels: 4 }],
]);
const REFUSED_MODES = new Map([
  [7, 'Multichannel'],
  [8, 'Duotone'],
  [9, 'Lab'],
]);
const CUT_SHORT = 'The Photoshop file is damaged or cut short.';

// ag-psd takes its pixel buffers from a canvas unless it is told otherwise, and a canvas would premultiply them.
initializeCanvas(
  () => {
    throw new Error('ag-psd must be asked for image data, not a canvas.');
  },
  (width, height) => ({ width, height, colorSpace: 'srgb', data: new Uint8ClampedArray(width * height * 4) }),
);

export function colourModeOf({ colorMode }: Psd) {
  return COLOUR_MODES.get(colorMode ?? 3)!;
}

function checkHeader(header: Buffer): void {
  if (header.toString('latin1', 0, 4) !== '8BPS') throw new FormatError('This is not a Photoshop file.');
  if (header.length < HEADER_BYTES) throw new FormatError(CUT_SHORT);
  checkCanvas({ height: header.readUInt32BE(14), width: header.readUInt32BE(18) });
  const mode = REFUSED_MODES.get(header.readUInt16BE(24));
  if (mode) throw new FormatError(`${mode} colour cannot be imported; convert the file to RGB first.`);
}

/** The merged picture comes last, and ag-psd would quietly draw as much of it as there is. */
function hasWholeMergedPicture(psd: Psd): boolean {
  const { rawCompositeData: data, width, height, channels = 3, bitsPerChannel = 8 } = psd;
  if (!data?.length) return Boolean(psd.children?.length);
  const bytes = Buffer.from(data.buffer, data.byteOffset, data.length);
  const [compression, rows] = [bytes.readUInt16BE(0), colourModeOf(psd).channels * height];
  if (compression === 0) return bytes.length >= 2 + rows * Math.ceil((width * bitsPerChannel) / 8);
  if (compression !== 1) return true;
  const lengthBytes = psd.rawCompositeDataInfo?.large ? 4 : 2;
  let end = 2 + channels * height * lengthBytes;
  for (let row = 0; row < rows; row++) end += bytes.readUIntBE(2 + row * lengthBytes, lengthBytes);
  return bytes.length >= end;
}

async function readChecked(path: string): Promise<Buffer> {
  await using file = await open(path);
  requireImportableSize(basename(path), (await file.stat()).size);
  const { buffer, bytesRead } = await file.read(Buffer.alloc(HEADER_BYTES), { position: 0 });
  checkHeader(buffer.subarray(0, bytesRead));
  return await file.readFile();
}

/** A PSD's or PSB's structure, with its pixels still packed. */
export async function parsePsd(path: string): Promise<Psd> {
  const bytes = await readChecked(path);
  let cause: unknown;
  try {
    const psd = readPsd(bytes, {
      useRawData: true,
      useImageData: true,
      skipLinkedFilesData: true,
      imageResourcesWhitelist: ['iccProfile', 'animations', 'pixelAspectRatio'],
      // Patterns are the only pixels that are unpacked here.
      totalMemoryLimit: 2 ** 28,
    });
    if (hasWholeMergedPicture(psd)) return psd;
  } catch (error) {
    cause = error;
  }
  throw new FormatError(CUT_SHORT, { cause });
}
