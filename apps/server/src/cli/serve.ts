import { Command } from 'commander';
import { renderUnicodeCompact } from 'uqr';
import { readSettings, type SettingFlags, type Settings } from '../platform/settings/settings.ts';
import type { RunningServer } from '../server.ts';
import { dataOption } from './data-option.ts';
import { stopSignal } from './stop-signal.ts';

/** The code's light squares are the blocks, so it needs light on dark, whatever the terminal's own colours. */
function qrCode(url: string): string {
  const code = renderUnicodeCompact(url, { border: 2 });
  return process.stdout.isTTY && process.stdout.hasColors()
    ? code.replace(/.+/g, '\x1b[97;40m$&\x1b[0m')
    : code;
}

function otherDevicesAdvice({ lan }: Settings, { sharedUrl }: RunningServer): string {
  if (!sharedUrl) {
    return lan
      ? 'This machine is on no network, so no other device can reach it.'
      : 'To draw on a tablet on this network, start with "npm start -- --lan" (or "pegbar serve --lan").';
  }
  return lan
    ? `On a tablet, scan this code or open ${sharedUrl}\n\n${qrCode(sharedUrl)}`
    : `Links lead to ${sharedUrl}`;
}

async function serve(flags: SettingFlags): Promise<void> {
  const settings = readSettings(process.env, flags);
  // Loaded here, so that other commands start without the HTTP stack.
  const { startServer } = await import('../server.ts');
  const { signInAdvice } = await import('../features/auth/start-up-advice.ts');
  const server = await startServer(settings, {
    print: console.log,
    clock: Date.now,
    log: (line) => console.error(line.trimEnd()),
  });
  const stopped = stopSignal();
  const advice = await signInAdvice(server.services);
  console.log(
    [
      `Pegbar is running at http://localhost:${server.port}`,
      ...advice,
      otherDevicesAdvice(settings, server),
      `Your work is kept in ${settings.cluster ? 'PostgreSQL and S3' : settings.dataDir}. Press Ctrl+C to stop.`,
    ].join('\n\n'),
  );
  await stopped;
  await server.stop();
}

export const serveCommand = new Command('serve')
  .description('serve the API and the web app')
  .option('--port <port>', 'the port to listen on; 0 picks a free one (default: 4024)')
  .addOption(dataOption)
  .option('--lan', 'let other devices on this network in, and print the address as a QR code')
  .action(serve);
