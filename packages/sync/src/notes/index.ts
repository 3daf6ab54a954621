export { workIn, type ShownNote, type WaitingChange } from './note-changes.ts';
export { NoteOutbox } from './note-outbox.ts';
export { openShotNotes, type ShotNotes } from './shot-notes.ts';
