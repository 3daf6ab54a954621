export { conflictsIn, mySide, type Conflict, type Side } from './find-conflicts.ts';
export { goToConflict, layersAfter, settleConflict, type Choice } from './settle.ts';
