import { readPsd, writePsdUint8Array } from 'ag-psd';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder } from '../layered/testing/imports.ts';
import { ChannelStore } from './channel-store.ts';

function packed(width: number, height: number) {
  const data = new Uint8Array(4 * width * height).map((_, i) => (i * i) >> 5);
  const imageData = { width, height, data };
  const file = writePsdUint8Array({ width: 1, height: 1, children: [{ imageData, mask: { imageData } }] });
  return readPsd(file, { useRawData: true }).children![0]!;
}

test.for([1, 2, 3, 4, 5, 6, 7, 1_100])(
  'layers of side %i that wait on disk give the same file',
  async (side) => {
    async function fileWith(take) {
      const group = { ...(await take(packed(3, side))), children: [await take(packed(side, side)), {}] };
      return writePsdUint8Array({ width: 2, height: 2, children: [await take(packed(side, 1)), group] });
    }
    const folder = scratchFolder();
    const store = await ChannelStore.at(join(folder, 'channels'));
    await store.write(await fileWith((layer) => store.take(layer)), join(folder, 'a.psd'));
    await store.close();
    expect(readFileSync(join(folder, 'a.psd')).equals(await fileWith((layer) => layer))).toBe(true);
    expect(readdirSync(folder)).toEqual(['a.psd']);
  },
);
