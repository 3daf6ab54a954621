export { loadFrameDrawOvers } from './frame-draw-overs.ts';
export { openNoteDraft, type NoteDraft, type NoteSpot } from './note-draft.ts';
export { NOTE_INKS } from './note-pen.ts';
export type { PlacedNote } from './placed-notes.ts';
