export { wordsFor, type Option } from './conflict-words.ts';
export { conflictsIn, type Conflict } from './find-conflicts.ts';
export { goToConflict, layersAfter, settleConflict, type Choice } from './settle.ts';
