import { brushSchema, hexColorSchema } from '@pegbar/model';
import { DEFAULT_BRUSH } from '@pegbar/paint';
import { z } from 'zod';
import type { Platform } from '../platform.ts';
import { storedState } from '../stored-state.ts';

export const NOTE_INKS = {
  Red: '#E5322D',
  Blue: '#1F6FEB',
  Green: '#12A150',
  Black: '#1E1B20',
  White: '#FFFFFF',
};

const notePenSchema = z.object({
  brushName: z.string().catch('Ink'),
  brush: brushSchema.catch(DEFAULT_BRUSH),
  hex: hexColorSchema.catch(NOTE_INKS.Red),
});

/** What draw-overs are drawn with. It is apart from the editor's brush, so that a note leaves that as it was. */
export function loadNotePen(platform: Platform) {
  return storedState(platform, 'note-pen', notePenSchema);
}
