// `npm run prove -- webkit`: the main job in the engine of an iPad's browser. It needs webkit2gtk-driver and xvfb-run.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ROOT } from '../../bin/launcher/places.mjs';
import { ServerProcess } from '../browser/support/server-process.ts';
import { openWebKit } from './browser.ts';
import { mainJob } from './main-job.ts';
import { pageOf } from './page.ts';

const TABLET = { width: 1194, height: 834 };
const PICTURES = join(ROOT, 'test-results', 'webkit');

const webKit = await openWebKit(TABLET);
const server = await ServerProcess.create();
try {
  await server.start();
  await mkdir(PICTURES, { recursive: true });
  console.log(`WebKitGTK ${webKit.version}. A picture of each step goes to ${PICTURES}.`);
  const page = pageOf(webKit);
  for (const [index, [name, step]] of Object.entries(mainJob(page, server)).entries()) {
    await step().finally(async () => writeFile(join(PICTURES, `${index + 1}.png`), await page.screenshot()));
    console.log(`passed  ${name}`);
  }
} finally {
  await server.dispose();
  await webKit.close();
}
