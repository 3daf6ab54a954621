export { keyOrPoseAt, type KeyChange, type KeyPlace } from './key-edits.ts';
export { KEY_ROW_HEIGHT, openKeySurface, type KeySurface } from './key-surface.ts';
