import {
  isMilestone,
  maySetStatus,
  STAGE_NAMES,
  STATUS_NAMES,
  type Production,
  type ShotPatch,
  type Stage,
  type Status,
} from '@pegbar/model';
import type { Queries } from '../../platform/database/database.ts';
import { fieldProblem, HttpProblem, notFound } from '../../platform/http/problem.ts';
import { notify } from '../inbox/notify.ts';
import { withdrawUnread } from '../inbox/withdraw.ts';
import { reviseRecord, type Edit, type ShotRow } from '../shots/shot-rows.ts';
import { listTeam, roleIn } from '../team/members.ts';
import { keepVersion } from '../versions/keep-version.ts';
import { authorIdsOf, versionsOfShot } from '../versions/version-rows.ts';

const versionName = (stage: Stage, status: Status) => `${STAGE_NAMES[stage]}: ${STATUS_NAMES[status]}`;

/** An artist may set a status, as far as In review, and nothing else. */
export async function requireMayPatch(
  db: Queries,
  filmId: string,
  userId: string,
  { status, revision: _revision, ...others }: ShotPatch,
): Promise<void> {
  const role = await roleIn(db, filmId, userId);
  if (!role) throw notFound('shot');
  if (role !== 'admin' && Object.keys(others).length > 0)
    throw new HttpProblem(403, "Only the film's admins can do that.");
  if (status && !maySetStatus(role, status))
    throw new HttpProblem(403, `Only the film's admins can set a shot to ${STATUS_NAMES[status]}.`);
}

/** A new stage starts at To do, unless the patch says otherwise. */
export async function patchedProduction(
  db: Queries,
  row: ShotRow,
  patch: Partial<Production>,
): Promise<Production> {
  const {
    stage = row.stage,
    status = stage === row.stage ? row.status : 'todo',
    assigneeId = row.assigneeId,
    dueDate = row.dueDate,
    brief = row.brief,
  } = patch;
  if (assigneeId !== null && !(await roleIn(db, row.filmId, assigneeId)))
    throw fieldProblem(422, 'assigneeId', 'Choose a member of the film.');
  return { stage, status, assigneeId, dueDate, brief };
}

/** What a retake is about: the first open note since the shot was submitted, or failing that the first of all. */
async function firstNoteOfReview(db: Queries, { id, stage }: ShotRow) {
  const submitted = await versionsOfShot(db, id)
    .where('name', '=', versionName(stage, 'inReview'))
    .executeTakeFirst();
  const open = db
    .selectFrom('notes')
    .select(['id as noteId', 'frame', 'text'])
    .where('shotId', '=', id)
    .where('resolvedAt', 'is', null)
    .orderBy('number')
    .limit(1);
  const since = submitted && (await open.where('createdAt', '>=', submitted.keptAt).executeTakeFirst());
  return since ?? open.executeTakeFirst();
}

async function markMilestone(db: Queries, row: ShotRow, edit: Edit): Promise<void> {
  const { stage, status, assigneeId } = row;
  if (!isMilestone(status)) return;
  const name = versionName(stage, status);
  const version = await keepVersion(db, row, { reason: 'named', name, keptAt: edit.at });
  const admins = (await listTeam(db, row.filmId)).filter(({ role }) => role === 'admin');
  const artistIds = assigneeId ? [assigneeId] : authorIdsOf(version);
  const to = status === 'inReview' ? admins.map(({ userId }) => userId) : artistIds;
  const note = status === 'retake' ? await firstNoteOfReview(db, row) : undefined;
  await notify(db, row, { kind: status, to, ...note }, edit);
}

/** Keeps the version that a change of status calls for, and tells those whom the change concerns. */
export async function followProduction(
  db: Queries,
  before: ShotRow,
  after: ShotRow,
  edit: Edit,
): Promise<void> {
  const isNewStage = after.stage !== before.stage;
  if (isNewStage || after.assigneeId !== before.assigneeId) {
    await withdrawUnread(db, after.id, ['assigned']);
    if (after.assigneeId)
      await notify(db, after, { kind: 'assigned', to: [after.assigneeId], text: after.brief }, edit);
  }
  if (isNewStage || after.status !== before.status) {
    // A verdict stays while the artist acts on it, and goes when another replaces it.
    const isJudged = isMilestone(after.status);
    await withdrawUnread(db, after.id, isJudged ? ['inReview', 'retake', 'approved'] : ['inReview']);
    await markMilestone(db, after, edit);
  }
}

export async function unassignShotsOf(
  db: Queries,
  filmId: string,
  userId: string,
  edit: Edit,
): Promise<void> {
  const rows = await db
    .selectFrom('shots')
    .selectAll()
    .where('filmId', '=', filmId)
    .where('assigneeId', '=', userId)
    .execute();
  for (const row of rows) await reviseRecord(db, row, { assigneeId: null }, edit);
}
