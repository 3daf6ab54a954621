import { teamMemberSchema } from '@pegbar/model';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { idParamsSchema } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { membersOf } from '../access/access.ts';
import { listTeam } from './members.ts';

export function teamRoutes(app: Routes, { database }: Pick<Services, 'database'>): void {
  app.get(
    '/films/:id/members',
    {
      config: { access: membersOf('film') },
      schema: {
        summary: "A film's team, in order of joining",
        params: idParamsSchema,
        response: { 200: teamMemberSchema.array() },
      },
    },
    ({ params }) => database.read((db) => listTeam(db, params.id)),
  );
}
