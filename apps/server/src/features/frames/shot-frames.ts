import { LIMITS, shotLength, type ShotContent } from '@pegbar/model';
import { frameSteps, unfadedSteps, withoutGuides } from '@pegbar/render';
import { z } from 'zod';
import { HttpProblem } from '../../platform/http/problem.ts';
import { idParamsSchema } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { createFrameRenderer } from './frame-renderer.ts';

const FRAME_RANGE = 'Frames are whole numbers, counted from 1.';
const WIDTH_RANGE = `Use a whole number of pixels from 1 to ${LIMITS.shotSidePx}.`;

export const frameParamsSchema = idParamsSchema.extend({
  n: z.coerce.number(FRAME_RANGE).int(FRAME_RANGE).min(1, FRAME_RANGE),
});

const switchSchema = z
  .stringbool({ truthy: ['true', '1', ''], falsy: ['false', '0'], error: 'Use true or false.' })
  .optional();

export const frameQuerySchema = z.object({
  width: z.coerce
    .number(WIDTH_RANGE)
    .int(WIDTH_RANGE)
    .min(1, WIDTH_RANGE)
    .max(LIMITS.shotSidePx, WIDTH_RANGE)
    .optional()
    .describe('Scales the frame down to this many pixels wide. It is never enlarged.'),
  transparent: switchSchema.describe('Leaves out the white paper.'),
  guides: switchSchema.describe('Includes guide sequences.'),
  unfaded: switchSchema.describe('Leaves out the camera’s fade.'),
});

interface ShotToDraw {
  readonly width: number;
  readonly height: number;
  readonly content: ShotContent;
}

/** Gives the PNG that a request for frame `n` asks for. */
export function createShotFrames({ files, jobs }: Pick<Services, 'files' | 'jobs'>) {
  const render = createFrameRenderer(files, jobs);
  return ({ width, height, content }: ShotToDraw, n: number, query: z.infer<typeof frameQuerySchema>) => {
    // A shot with no drawings still has a blank first frame, for its card.
    const lastFrame = Math.max(1, shotLength(content));
    if (n > lastFrame)
      throw new HttpProblem(404, `There is no frame ${n}: the shot ends at frame ${lastFrame}.`);
    const stepsOf = query.unfaded ? unfadedSteps : frameSteps;
    return render({
      steps: stepsOf(query.guides ? content : withoutGuides(content), n, { width, height }),
      size: { width, height },
      widthPx: Math.min(width, query.width ?? width),
      transparent: query.transparent ?? false,
      format: 'png',
    });
  };
}
