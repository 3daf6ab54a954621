import { exportRequestSchema, type ExportFormat, type ExportRequest, type FrameRange } from '@pegbar/model';
import { z } from 'zod';
import type { Subject } from './subject';

const scopeSchema = z.enum(['Shot', 'Range', 'Frame', 'Drawing', 'Film']);
export type Scope = z.infer<typeof scopeSchema>;

export const SWITCHES = {
  bySequence: 'One folder for each sequence',
  proRes: 'ProRes movies, not MP4',
  transparent: 'Transparent, with no paper',
  burnIn: 'Burn in the shot’s name and frame',
  guides: 'Include guide sequences',
} as const;
type Switch = keyof typeof SWITCHES;

const OF_PICTURES = ['transparent', 'burnIn', 'guides'] as const;

export const FORMATS: Record<ExportFormat, { name: string; detail: string; switches: readonly Switch[] }> = {
  mp4: { name: 'MP4', detail: 'A movie with sound, which plays anywhere.', switches: ['burnIn', 'guides'] },
  mov: {
    name: 'ProRes',
    detail: 'A large ProRes 4444 movie with sound, for finishing.',
    switches: OF_PICTURES,
  },
  gif: { name: 'GIF', detail: 'A silent loop of up to 256 colours.', switches: OF_PICTURES },
  png: { name: 'PNG', detail: 'One flattened picture.', switches: OF_PICTURES },
  pngs: {
    name: 'PNGs',
    detail: 'A numbered picture for each frame, in a zip.',
    switches: ['bySequence', ...OF_PICTURES],
  },
  psd: { name: 'PSD', detail: 'With its layers, for Photoshop and Clip Studio.', switches: ['guides'] },
  ora: { name: 'OpenRaster', detail: 'With its layers, for Krita, GIMP and MyPaint.', switches: ['guides'] },
  compositing: {
    name: 'For compositing',
    detail: 'Each drawing once as a PNG, an XDTS timesheet and the sound as WAV, in a zip.',
    switches: ['guides'],
  },
  editing: {
    name: 'For editing',
    detail: 'One movie for each shot and an OpenTimelineIO cut list, in a zip.',
    switches: ['proRes', ...OF_PICTURES],
  },
  pegbar: {
    name: 'Pegbar file',
    detail: 'Imports back into Pegbar with all its layers and sound.',
    switches: [],
  },
};

const MOVING = ['mp4', 'mov', 'gif', 'pngs'] as const;

/** The first of each is its default. */
export const FORMATS_OF: Record<Scope, readonly ExportFormat[]> = {
  Shot: [...MOVING, 'compositing', 'pegbar'],
  Range: [...MOVING, 'compositing'],
  Frame: ['png', 'psd', 'ora'],
  Drawing: ['psd', 'ora'],
  Film: [...MOVING, 'editing', 'pegbar'],
};

/** What a device remembers of the last export. */
export const choicesSchema = z.object({
  scope: scopeSchema.catch('Shot'),
  formats: z.partialRecord(scopeSchema, exportRequestSchema.shape.format).catch({}),
  switches: z.record(z.string(), z.boolean()).catch({}),
});
export type Choices = z.infer<typeof choicesSchema>;

export function scopesOf({ shot, place }: Subject): readonly Scope[] {
  if (!shot) return ['Film'];
  return place?.drawingId ? ['Shot', 'Range', 'Frame', 'Drawing'] : ['Shot', 'Range', 'Frame'];
}

export const switchesOf = (scope: Scope, format: ExportFormat) =>
  scope === 'Drawing' ? [] : FORMATS[format].switches;

/** The choices as they apply to this subject: one that does not fit it gives way, but is not forgotten. */
export function chosenFor(subject: Subject, choices: Choices) {
  const scopes = scopesOf(subject);
  const scope = scopes.includes(choices.scope) ? choices.scope : scopes[0]!;
  const format = FORMATS_OF[scope].find((each) => each === choices.formats[scope]) ?? FORMATS_OF[scope][0]!;
  const hasNoAlpha = format === 'editing' && !choices.switches['proRes'];
  const switches = switchesOf(scope, format).filter((name) => !(name === 'transparent' && hasNoAlpha));
  return { scope, format, switches };
}

export function requestFor(
  subject: Subject,
  choices: Choices,
  frames: FrameRange | undefined,
): ExportRequest {
  const { scope, format, switches } = chosenFor(subject, choices);
  const { proRes, ...rest } = Object.fromEntries(switches.map((name) => [name, choices.switches[name]]));
  return exportRequestSchema.parse({
    ...rest,
    format,
    frames,
    movies: proRes ? 'mov' : 'mp4',
    drawingId: scope === 'Drawing' ? subject.place?.drawingId : undefined,
  });
}
