import { setTimeout as sleep } from 'node:timers/promises';

/** Less than the 30 s that deploy/compose.yaml allows. */
const LONGEST_STOP_MS = 20_000;

function leaveAnyway(): never {
  console.error('Pegbar stopped without an answer from its storage. All that it had acknowledged is kept.');
  process.exit(1);
}

/**
 * Resolves at Ctrl+C or SIGTERM, after which the process has only so long: an engine that hangs must not hold it.
 * The listeners stay, because one Ctrl+C often arrives twice: from the terminal, and passed on by npm.
 */
export async function stopSignal(): Promise<void> {
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  void sleep(LONGEST_STOP_MS, undefined, { ref: false }).then(leaveAnyway);
}
