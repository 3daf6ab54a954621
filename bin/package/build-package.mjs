import { cpSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { PACKED_MAIN, PACKED_WEB_APP, ROOT } from '../launcher/places.mjs';
import { bundleServer } from './bundle-server.mjs';
import { licencesOf } from './licences.mjs';

/** Fills dist/, which is what an installed Pegbar runs. The web app has been built. */
const dist = join(ROOT, 'dist');
rmSync(dist, { recursive: true, force: true });
const bundled = await bundleServer(dirname(PACKED_MAIN));
cpSync(join(ROOT, 'apps/studio/dist'), PACKED_WEB_APP, { recursive: true });
writeFileSync(join(dist, 'licences.txt'), licencesOf(bundled));
