import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import { ffmpegSetting } from '../launcher/ffmpeg.mjs';
import { prepareCheckout } from '../launcher/pegbar-command.mjs';
import { IS_WINDOWS, SERVER_MAIN } from '../launcher/places.mjs';
import { exitCodeOf, start, STOP_SIGNALS } from '../launcher/processes.mjs';
import { Failure, say } from '../launcher/report.mjs';

function readOptions(args) {
  try {
    return parseArgs({
      args,
      options: {
        port: { type: 'string', default: process.env.PEGBAR_PORT ?? '4024' },
        'app-port': { type: 'string', default: '8081' },
        data: { type: 'string' },
      },
    }).values;
  } catch {
    throw new Failure('Use: npm run dev -- [--port 4024] [--app-port 8081] [--data DIR]');
  }
}

/** npm and Metro start processes of their own, so the whole family is stopped. */
function stopFamily(child) {
  try {
    if (IS_WINDOWS) spawnSync('taskkill', ['/pid', String(child.pid), '/t', '/f']);
    else process.kill(-child.pid, 'SIGTERM');
  } catch (error) {
    if (error.code !== 'ESRCH') throw error;
  }
}

/** Runs the server and Metro, each of which reloads on a change. When one ends, so does the other. */
export async function develop(args, cwd) {
  const { port, 'app-port': appPort, data } = readOptions(args);
  const [serverUrl, appUrl] = [`http://localhost:${port}`, `http://localhost:${appPort}`];
  const toolchain = await prepareCheckout();
  const ffmpeg = await ffmpegSetting(process.env);

  const ownFamily = { detached: !IS_WINDOWS, stdio: ['ignore', 'inherit', 'inherit'] };
  const serve = [SERVER_MAIN, 'serve', '--port', port, ...(data ? ['--data', data] : [])];
  const children = [
    start(toolchain.node('--watch', '--watch-preserve-output', ...serve), {
      ...ownFamily,
      cwd,
      env: { ...ffmpeg, PEGBAR_ALLOWED_ORIGINS: appUrl, PEGBAR_PUBLIC_URL: appUrl },
    }),
    start(toolchain.npm('run', 'dev', '--workspace=apps/studio', '--', '--port', appPort), {
      ...ownFamily,
      // Metro does not watch for changes where CI is set.
      env: { EXPO_PUBLIC_SERVER_URL: serverUrl, CI: undefined },
    }),
  ];
  say(`Open ${appUrl}. The app and the server reload when you save a file; Ctrl-C stops both.`);

  const exits = children.map(exitCodeOf);
  const asked = new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, () => resolve(0));
  });
  const code = await Promise.race([asked, ...exits]);
  children.forEach(stopFamily);
  await Promise.all(exits);
  return code;
}
