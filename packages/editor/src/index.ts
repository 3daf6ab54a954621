export * from './gestures/index.ts';
export * from './open-editor.ts';
export type { Display } from './screen/screen.ts';
export { FRAMES_PAST_THE_END } from './timeline/cursor.ts';
export type { ToolName } from './tools/tool-mode.ts';
export * from './workspace.ts';
