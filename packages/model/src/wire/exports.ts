import { z } from 'zod';
import { idSchema } from '../fields.ts';

/** What each format is written as. One with no ending is a folder. */
export const EXPORT_ENDINGS = {
  mp4: '.mp4',
  /** ProRes 4444. */
  mov: '.mov',
  gif: '.gif',
  /** The first of the frames. */
  png: '.png',
  /** Numbered PNGs. */
  pngs: undefined,
  psd: '.psd',
  ora: '.ora',
  /** Each drawing once as a PNG, an XDTS timesheet, and the sound as WAV. */
  compositing: undefined,
  /** One movie a shot, and an OpenTimelineIO cut list. */
  editing: undefined,
  pegbar: '.pegbar',
} as const;
export type ExportFormat = keyof typeof EXPORT_ENDINGS;

const FORMATS = Object.keys(EXPORT_ENDINGS) as [ExportFormat, ...ExportFormat[]];
const FRAME_RANGE = 'Frames are whole numbers, counted from 1.';
const frameSchema = z.int(FRAME_RANGE).min(1, FRAME_RANGE);

export const exportRequestSchema = z.object({
  format: z.enum(FORMATS, `Use one of ${FORMATS.join(', ')}.`),
  frames: z
    .object({ first: frameSchema, last: frameSchema })
    .refine(({ first, last }) => first <= last, 'The last frame comes before the first.')
    .optional()
    .describe('Both ends are included. A film’s frames are counted through its shots. Without it: all.'),
  transparent: z.boolean().default(false).describe('Leaves out the white paper. An MP4 always has it.'),
  burnIn: z.boolean().default(false).describe('Writes the shot’s name and the frame on each frame.'),
  guides: z.boolean().default(false).describe('Includes guide sequences.'),
  bySequence: z.boolean().default(false).describe('For pngs: one folder a sequence, not flattened.'),
  drawingId: idSchema
    .optional()
    .describe('For psd and ora. Without it: all that shows on the first of the frames, a group a sequence.'),
  movies: z.enum(['mp4', 'mov']).default('mp4').describe('For editing: the format of each shot’s movie.'),
});
export type ExportRequest = z.infer<typeof exportRequestSchema>;
