import type { Editor } from '@pegbar/editor';

export interface Shortcut {
  /** The first is the one that people are shown. */
  readonly combos: readonly [string, ...string[]];
  readonly applies?: (editor: Editor) => boolean;
  readonly run: (editor: Editor) => void;
  /** For a key that acts while it is held. */
  readonly release?: (editor: Editor) => void;
}
