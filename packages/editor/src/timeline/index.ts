export { isOneDrawing } from './import-commands.ts';
export { isKey } from './navigation.ts';
export { repeatedFrames } from './surface/hit-test.ts';
export { openTimelineSurface, type MenuSubject, type TimelineSurface } from './surface/open-surface.ts';
export type { SurfaceInput } from './surface/target.ts';
export { ROW_HEIGHT, RULER_HEIGHT, type ViewportState } from './surface/viewport.ts';
export type { CelChoice } from './repeat-commands.ts';
