import { frameSteps } from '@pegbar/render';
import type { FastifyInstance } from 'fastify';
import { posix } from 'node:path';
import { notFound } from '../../platform/http/problem.ts';
import type { Services } from '../../services.ts';
import { createFrameRenderer } from '../frames/frame-renderer.ts';
import type { PlannedShot, ShotPlan } from './shot-plan.ts';

// These files have no rows. So backups leave them out, and the collector takes them as strays after 30 days.

const LONGEST_SIDE_PX = 1_280;
const SMALL_QUALITY = 70;

export const reelFolderOf = ({ id, filmId }: Pick<PlannedShot, 'id' | 'filmId'>) =>
  `films/${filmId}/reel/${id}`;

/** For a slow link. It takes far less than drawing the picture again, so it is not stored. */
export async function halfSize(jpeg: Buffer): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const side = LONGEST_SIDE_PX / 2;
  return sharp(jpeg)
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: SMALL_QUALITY })
    .toBuffer();
}

/** The rendered pictures of shots. It is only a cache, so a store that cannot be written to fails no request. */
export function createPictureStore({ files, jobs }: Pick<Services, 'files' | 'jobs'>, app: FastifyInstance) {
  const render = createFrameRenderer(files, jobs);
  const warn = (err: unknown) => app.log.warn({ err }, 'The reel’s pictures could not be kept up.');

  let removing = Promise.resolve();
  app.addHook('onClose', () => removing);

  async function removeOthers({ shot, frames }: ShotPlan): Promise<void> {
    for await (const key of files.keysIn(reelFolderOf(shot))) {
      if (!frames.has(posix.basename(key, '.jpg'))) await files.remove(key);
    }
  }

  return {
    async jpegOf({ shot, content, frames }: ShotPlan, picture: string): Promise<Buffer> {
      const frame = frames.get(picture);
      if (frame === undefined) throw notFound('picture');
      const key = `${reelFolderOf(shot)}/${picture}.jpg`;
      const stored = await files.read(key);
      if (stored) return stored;
      const { width, height } = shot;
      const jpeg = await render({
        steps: frameSteps(content, frame, shot),
        size: { width, height },
        widthPx: Math.ceil(width * Math.min(1, LONGEST_SIDE_PX / Math.max(width, height))),
        transparent: false,
        format: 'jpeg',
      });
      await files.putOnce(key, jpeg).catch(warn);
      return jpeg;
    },

    /** Drops the shot's other pictures, and keeps nobody waiting for that. */
    keepOnly(plan: ShotPlan): void {
      removing = removing.then(() => removeOthers(plan)).catch(warn);
    },
  };
}
