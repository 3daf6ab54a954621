import { assign, fromPromise, setup, type SnapshotFrom } from 'xstate';
import { LeaseLostError } from './lease.ts';
import { GONE, obstacleIn, type Obstacle } from './refusals.ts';
import { ProblemError } from './server-api.ts';

/** Quick strokes gather for this long from the first, so they share a file and still upload within 2 s. */
const GATHER_MS = 400;
const RETRIES = 3;
const FIRST_BACK_OFF_MS = 500;
const LONGEST_BACK_OFF_MS = 15_000;

/** What the cloud icon shows. */
export interface SaveState {
  readonly status: 'saved' | 'saving' | 'failed';
  readonly pendingOps: number;
  /** Why it failed, for a person. */
  readonly reason?: string | undefined;
  readonly obstacle?: Obstacle | undefined;
}

interface Saver {
  /** Sends some of what is waiting. */
  save(): Promise<void>;
  hasWaitingWork(): boolean;
}

/** A busy server or another tab is worth a quiet retry. No connection, a refusal or a full disk is shown at once. */
function mayPassSoon(error: unknown): boolean {
  if (!(error instanceof ProblemError)) return error instanceof LeaseLostError;
  const { status } = error.problem;
  return status === 429 || (status >= 500 && status !== 507);
}

const noteFailure = {
  type: 'noteFailure',
  params: ({ event }: { event: { error: unknown } }) => event.error,
} as const;

export const saveMachine = setup({
  types: {
    input: {} as Saver,
    context: {} as { saver: Saver; failures: number; error?: unknown },
    events: {} as { type: 'edited' | 'retry' | 'emptied' } | { type: 'storeFailed'; error: unknown },
  },
  actors: { save: fromPromise<void, Saver>(({ input }) => input.save()) },
  actions: {
    noteFailure: assign(({ context }, error: unknown) => ({ failures: context.failures + 1, error })),
  },
  guards: { hasWaitingWork: ({ context }) => context.saver.hasWaitingWork() },
  delays: {
    backOff: ({ context }) => Math.min(FIRST_BACK_OFF_MS * 2 ** (context.failures - 1), LONGEST_BACK_OFF_MS),
  },
}).createMachine({
  id: 'save',
  context: ({ input }) => ({ saver: input, failures: 0 }),
  initial: 'settling',
  on: { emptied: '.settling' },
  states: {
    settling: {
      entry: assign({ failures: 0, error: undefined }),
      always: [{ guard: 'hasWaitingWork', target: 'saving' }, { target: 'saved' }],
    },
    saved: { on: { edited: 'saving' } },
    saving: {
      initial: 'gathering',
      states: {
        gathering: {
          after: { [GATHER_MS]: 'sending' },
          on: {
            retry: 'sending',
            storeFailed: {
              target: '#save.failed',
              actions: noteFailure,
            },
          },
        },
        sending: {
          invoke: {
            src: 'save',
            input: ({ context }) => context.saver,
            onDone: '#save.settling',
            onError: [
              {
                guard: ({ context, event }) => context.failures < RETRIES && mayPassSoon(event.error),
                target: 'pausing',
                actions: noteFailure,
              },
              {
                target: '#save.failed',
                actions: noteFailure,
              },
            ],
          },
        },
        pausing: { after: { backOff: 'sending' }, on: { retry: 'sending' } },
      },
    },
    // It keeps trying, but says "failed" until a try succeeds.
    failed: {
      initial: 'pausing',
      states: {
        pausing: { after: { backOff: 'sending' }, on: { retry: 'sending' } },
        sending: {
          invoke: {
            src: 'save',
            input: ({ context }) => context.saver,
            onDone: '#save.settling',
            onError: {
              target: 'pausing',
              actions: noteFailure,
            },
          },
        },
      },
    },
  },
});

export function saveStateOf(snapshot: SnapshotFrom<typeof saveMachine>, pendingOps: number): SaveState {
  if (!snapshot.matches('failed'))
    return { status: snapshot.matches('saved') ? 'saved' : 'saving', pendingOps };
  const { error } = snapshot.context;
  const obstacle = obstacleIn(error);
  const reason = obstacle === 'gone' ? GONE : error instanceof Error ? error.message : String(error);
  return { status: 'failed', pendingOps, reason, obstacle };
}
