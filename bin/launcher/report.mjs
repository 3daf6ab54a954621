/** Something that the user can put right. It is shown as its one sentence, without a stack. */
export class Failure extends Error {}

export class Interruption extends Failure {}

/** Standard output is kept for results. */
export function say(line) {
  process.stderr.write(`${line}\n`);
}

export function secondsSince(startMs) {
  return Math.round((performance.now() - startMs) / 1000);
}

const REMINDER_MS = 15_000;

/** Announces slow work, and shows that it is still going. */
export async function withProgress(activity, work) {
  const startMs = performance.now();
  say(`${activity}…`);
  const reminder = setInterval(() => say(`  still working (${secondsSince(startMs)} s)`), REMINDER_MS);
  try {
    await work();
    say(`  done in ${secondsSince(startMs)} s`);
  } finally {
    clearInterval(reminder);
  }
}

export async function exitWith(task) {
  try {
    process.exitCode = await task();
  } catch (error) {
    // A system error, such as a full disk or a read-only folder, names its cause and its path.
    if (!(error instanceof Failure || error.syscall)) throw error;
    say(error.message);
    process.exitCode = 1;
  }
}
