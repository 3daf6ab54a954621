import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import type { Role } from './people.ts';

/** In the order that a shot passes through them. */
export const STAGES = ['boards', 'rough', 'cleanUp', 'colour'] as const;
export type Stage = (typeof STAGES)[number];

export const STATUSES = ['todo', 'inProgress', 'inReview', 'retake', 'approved'] as const;
export type Status = (typeof STATUSES)[number];

export const STAGE_NAMES: Readonly<Record<Stage, string>> = {
  boards: 'Boards',
  rough: 'Rough',
  cleanUp: 'Clean-up',
  colour: 'Colour',
};

export const STATUS_NAMES: Readonly<Record<Status, string>> = {
  todo: 'To do',
  inProgress: 'In progress',
  inReview: 'In review',
  retake: 'Retake',
  approved: 'Approved',
};

/** Where a shot stands. It has no defaults, so that a partial update stays partial. */
export const productionSchema = z.object({
  stage: z.enum(STAGES),
  /** Within the stage. */
  status: z.enum(STATUSES),
  assigneeId: z.string().max(64).nullable(),
  /** A day on the calendar, the same in every time zone. */
  dueDate: z.iso.date('Use a date in the form 2027-03-31.').nullable(),
  brief: z
    .string()
    .trim()
    .max(LIMITS.briefCharacters, `Use at most ${LIMITS.briefCharacters} characters.`)
    .refine((text) => !/(?![\t\n\r])[\p{Cc}\p{Cs}]/u.test(text), 'Use text without control characters.'),
});
export type Production = z.infer<typeof productionSchema>;

/** What goes into a file. An assignee means nothing on another server. */
export type PortableProduction = Omit<Production, 'assigneeId'>;

export const NEW_PRODUCTION: Production = {
  stage: 'boards',
  status: 'todo',
  assigneeId: null,
  dueDate: null,
  brief: '',
};

export function maySetStatus(role: Role, status: Status): boolean {
  return role === 'admin' || (status !== 'retake' && status !== 'approved');
}

/** Those that judge the artwork as it stands, so a named version is kept of it. */
export function isMilestone(status: string): status is 'inReview' | 'retake' | 'approved' {
  return status === 'inReview' || status === 'retake' || status === 'approved';
}

export function stageAfter(stage: Stage): Stage | undefined {
  return STAGES[STAGES.indexOf(stage) + 1];
}

export interface StageProgress {
  readonly stage: Stage;
  /** The frames of the shots that are approved in this stage, or have moved past it. */
  readonly doneFrames: number;
  /** Of those that are in it, by status. */
  readonly frames: Readonly<Record<Status, number>>;
}

const noFrames = () => Object.fromEntries(STATUSES.map((status) => [status, 0])) as Record<Status, number>;

/** Counts film, not shots: a ten-second shot is more work than a cutaway. */
export function progressByStage(
  shots: readonly (Pick<Production, 'stage' | 'status'> & { frameCount: number })[],
): StageProgress[] {
  const stages = STAGES.map((stage) => ({ stage, doneFrames: 0, frames: noFrames() }));
  for (const { stage, status, frameCount } of shots) {
    const index = STAGES.indexOf(stage);
    stages[index]!.frames[status] += frameCount;
    for (const done of stages.slice(0, status === 'approved' ? index + 1 : index))
      done.doneFrames += frameCount;
  }
  return stages;
}
