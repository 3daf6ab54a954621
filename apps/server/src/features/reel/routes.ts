import { idSchema, pictureNameSchema, shotReelSchema, type ShotReel } from '@pegbar/model';
import { z } from 'zod';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { fileAnswer, idParamsSchema, UNCHECKED_ANSWERS } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { membersOf } from '../access/access.ts';
import { requireShot } from '../shots/shot-rows.ts';
import { contentOfVersion } from '../versions/past-records.ts';
import { requireVersion } from '../versions/version-rows.ts';
import { createPictureStore, halfSize } from './picture-store.ts';
import { createPlanCache, planShot, type ShotPlan } from './shot-plan.ts';

const SUBJECTS = [
  { path: '/shots/:id', params: idParamsSchema, words: 'a shot as last saved' },
  {
    path: '/shots/:id/versions/:versionId',
    params: idParamsSchema.extend({ versionId: idSchema }),
    words: 'a version',
  },
];

type Needs = Pick<Services, 'database' | 'contents' | 'files' | 'jobs'>;

export function reelRoutes(app: Routes, { database, contents, files, jobs }: Needs): void {
  const config = { access: membersOf('shot') };
  const cachedPlan = createPlanCache();
  const pictures = createPictureStore({ files, jobs }, app);

  async function planOfShot(id: string): Promise<ShotPlan> {
    const { row, content } = await database.read(async (db) => {
      const found = await requireShot(db, id);
      return { row: found, content: await contents.load(db, found) };
    });
    return cachedPlan(`${id} ${row.contentStamp} ${row.cutFrames}`, async () => {
      const plan = await planShot(row, content);
      pictures.keepOnly(plan);
      return plan;
    });
  }

  async function planOfVersion(id: string, versionId: string): Promise<ShotPlan> {
    await database.read((db) => requireVersion(db, id, versionId));
    return cachedPlan(versionId, async () => {
      const { row, content } = await database.read(async (db) => {
        const [found, version] = [await requireShot(db, id), await requireVersion(db, id, versionId)];
        return { row: found, content: await contentOfVersion(db, version, await contents.load(db, found)) };
      });
      return planShot(row, content);
    });
  }

  const planOf = ({ id, versionId }: { id: string; versionId?: string }) =>
    versionId ? planOfVersion(id, versionId) : planOfShot(id);

  for (const { path, params, words } of SUBJECTS) {
    app.get(
      `${path}/reel`,
      {
        ...UNCHECKED_ANSWERS,
        config,
        schema: { summary: `The pictures and sounds of ${words}`, params, response: { 200: shotReelSchema } },
      },
      async (request): Promise<ShotReel> => {
        const { shot, content, holds } = await planOf(request.params);
        const { soundClips, soundtrackUse } = content;
        return { width: shot.width, height: shot.height, holds, soundClips, soundtrackUse };
      },
    );

    app.get(
      `${path}/reel/pictures/:picture.jpg`,
      {
        config,
        schema: {
          summary: `One picture of ${words}, with its guides`,
          params: params.extend({ picture: pictureNameSchema }),
          querystring: z.object({ size: z.enum(['whole', 'small']).default('whole') }),
          response: { 200: fileAnswer('image/jpeg', 'The picture.') },
        },
      },
      async (request, reply) => {
        const jpeg = await pictures.jpegOf(await planOf(request.params), request.params.picture);
        reply.type('image/jpeg');
        return request.query.size === 'small' ? halfSize(jpeg) : jpeg;
      },
    );
  }
}
