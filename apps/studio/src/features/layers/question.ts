import type { Ask } from '@pegbar/editor';

/** An edit that would change the picture, and waits for a yes. */
export interface Question {
  readonly verb: 'Merge' | 'Ungroup';
  readonly reason: string;
  readonly proceed: () => void;
}

export type AskTo = (verb: Question['verb']) => Ask;
