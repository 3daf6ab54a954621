import { assignedShotSchema, type AssignedShot } from '@pegbar/model';
import type { Queries } from '../../platform/database/database.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { fileAnswer, idParamsSchema, UNCHECKED_ANSWERS } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { membersOf } from '../access/access.ts';
import { callerOf } from '../access/guard.ts';
import { listShots, shotOf } from '../shots/shot-rows.ts';
import { listTeam } from '../team/members.ts';
import { shotListCsv } from './shot-list-csv.ts';

const NEVER = '9999-12-31';

async function shotsAssignedTo(db: Queries, userId: string): Promise<AssignedShot[]> {
  const rows = await db
    .selectFrom('shots')
    .innerJoin('films', 'films.id', 'shots.filmId')
    .selectAll('shots')
    .select('films.title as filmTitle')
    .where('assigneeId', '=', userId)
    .where('status', '!=', 'approved')
    .orderBy('films.createdAt')
    .orderBy('films.id')
    .orderBy('position')
    .execute();
  // Engines differ on where nulls sort.
  return rows
    .map((row) => ({ ...shotOf(row), filmTitle: row.filmTitle }))
    .toSorted((a, b) => (a.dueDate ?? NEVER).localeCompare(b.dueDate ?? NEVER));
}

/** A shot's own fields are set by `PATCH /shots/{id}`. */
export function productionRoutes(app: Routes, { database }: Pick<Services, 'database'>): void {
  app.get(
    '/me/shots',
    {
      ...UNCHECKED_ANSWERS,
      config: { access: 'signed-in' },
      schema: {
        summary: 'The shots that are assigned to you and not approved, in all films, soonest due first',
        response: { 200: assignedShotSchema.array() },
      },
    },
    (request) => database.read((db) => shotsAssignedTo(db, callerOf(request).id)),
  );

  app.get(
    '/films/:id/shots.csv',
    {
      config: { access: membersOf('film') },
      schema: {
        summary: "A film's shots, for a spreadsheet",
        params: idParamsSchema,
        response: { 200: fileAnswer('text/csv', 'A row for each shot.') },
      },
    },
    async ({ params: { id } }, reply) => {
      const csv = await database.read(async (db) =>
        shotListCsv(await listShots(db, id), await listTeam(db, id)),
      );
      reply.type('text/csv; charset=utf-8').header('content-disposition', 'attachment; filename="shots.csv"');
      return Buffer.from(csv);
    },
  );
}
