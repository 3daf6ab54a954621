import { readFileSync } from 'node:fs';
import { FormatError } from '@pegbar/formats';
import { brokenInvariants } from '@pegbar/model/testing';
import { getCompositeImageData, readPsd } from 'ag-psd';
import { unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { differenceOn, readAs, rendered, rgbaOf, type Format } from './documents.ts';
import { scratchFolder } from '../../packages/formats/src/layered/testing/imports.ts';

// The compositor against Photoshop, Clip Studio, Krita and others: each stored its own flattening in the file.

const folder = process.env['PEGBAR_TEST_FILES'];
const WHITE = 255;
const LIMIT = 3;
/** Linear Dodge is not quite Plus, GIMP blends in linear light, and MyPaint mixes pigments. */
const EXEMPT = ['psd/blend-linear-dodge.psd', 'ora/gimp-layered_image.ora', 'ora/mypaint-fill_outlines.ora'];

const rows = (folder ? readFileSync(`${folder}/MANIFEST.tsv`, 'utf8') : '')
  .split('\n')
  .map((line) => line.split('\t'))
  .map((cells) => ({ path: cells[0]!, expected: cells.at(-1)! }))
  .filter(({ path }) => /^(psd|ora)\//.test(path));

const open = (path: string) => readAs(path.slice(0, 3) as Format, `${folder}/${path}`, scratchFolder());

async function storedPicture(path: string): Promise<ArrayLike<number>> {
  const file = readFileSync(`${folder}/${path}`);
  if (path.endsWith('.ora'))
    return rgbaOf(unzipSync(file, { filter: ({ name }) => name === 'mergedimage.png' })['mergedimage.png']!);
  const { data } = getCompositeImageData(readPsd(file, { useRawData: true, skipThumbnail: true }))!;
  return data instanceof Uint16Array ? data.map((value) => Math.round(value / 257)) : data;
}

describe.skipIf(!folder)('outside layered files (skipped unless PEGBAR_TEST_FILES is set)', () => {
  const imported = rows.filter(({ expected }) => !expected.startsWith('REFUSE'));

  const hasOracle = ({ path, expected }: (typeof rows)[number]) =>
    /^ORACLE|import the composite|mergedimage.png present/.test(expected) && !EXEMPT.includes(path);

  test.for(imported.filter(hasOracle))(
    '$path looks as its own program drew it',
    async ({ path, expected }) => {
      const { document, layers } = await open(path);
      const hidden = /with folder (\S+) hidden/.exec(expected)?.[1];
      const shown = layers.map((layer) =>
        layer.kind === 'group' && layer.name === hidden ? { ...layer, visible: false } : layer,
      );
      const ours = await rendered({ document, layers: shown });
      expect(brokenInvariants(document.content)).toEqual([]);
      expect(differenceOn(WHITE, ours, await storedPicture(path))).toBeLessThanOrEqual(LIMIT);
    },
  );

  test.for(imported.filter((row) => !hasOracle(row)))(
    '$path imports at its size',
    async ({ path, expected }) => {
      const { document } = await open(path);
      expect(brokenInvariants(document.content)).toEqual([]);
      expect(expected).toContain(`${document.width}x${document.height}, `);
    },
  );

  test.for(imported.filter(({ expected }) => expected.includes('bottom item "')))(
    '$path keeps its layers and groups',
    async ({ path, expected }) => {
      const { layers } = await open(path);
      const groups = layers.filter(({ kind }) => kind === 'group').length;
      const painted = layers.filter(({ kind, maskOf }) => kind === 'paint' && maskOf === null).length;
      expect(expected).toContain(`${painted} layers, ${groups} groups; bottom item "${layers[0]!.name}"`);
    },
  );

  test('a Lab file is refused', async () => {
    await expect(open('psd/4x4_8bit_lab.psd')).rejects.toEqual(
      new FormatError('Lab colour cannot be imported; convert the file to RGB first.'),
    );
  });

  test.for([
    ['psd/blend-color-burn.psd', /color burn/],
    ['psd/effects.psd', /layer effects were left out: .*drop shadow/],
    ['psd/cmyk8bit.psd', /CMYK/],
    ['ora/no-mergedimage.ora', /svg:color-dodge/],
    ['ora/drawpile-timeline.ora', /timeline/],
  ] as const)('%s lists what it loses', async ([path, loss]) => {
    expect((await open(path)).losses.map(({ message }) => message).join('\n')).toMatch(loss);
  });
});
