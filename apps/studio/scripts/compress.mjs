import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE = /\.(js|wasm|ttf|html|svg|webmanifest)$/;

/** Browsers ask for Brotli only over HTTPS, so a tablet on the studio's network needs gzip. */
const ENCODERS = {
  // Quality 11 saves another tenth, and takes twenty times as long.
  br: (bytes) => promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  gz: (bytes) => promisify(gzip)(bytes, { level: 9 }),
};

/** The server sends these as they are, and so spends no time on compressing. */
export async function addCompressedCopies(folder) {
  const names = (await readdir(folder, { recursive: true })).filter((name) => COMPRESSIBLE.test(name));
  const copies = names.flatMap((name) =>
    Object.entries(ENCODERS).map(async ([ending, encode]) =>
      writeFile(join(folder, `${name}.${ending}`), await encode(await readFile(join(folder, name)))),
    ),
  );
  await Promise.all(copies);
}
