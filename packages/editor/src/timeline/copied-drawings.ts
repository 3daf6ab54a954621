import type { DrawingNode, Op } from '@pegbar/model';
import type { ShotReplica } from '@pegbar/sync';
import type { Clipboard } from '../selection/clipboard.ts';
import { drawingsOf, type Chosen } from './ops/drawing-ops.ts';

/**
 * Drawings as they were when they were copied. Their files may exist only on this device, where the shot
 * that made them removes them once they are painted over, so the copy has that shot keep them.
 */
export class CopiedDrawings {
  readonly drawings: readonly DrawingNode[];
  readonly filmId: string;
  /** Whether no pixels have been copied since, which decides what the Paste key pastes. */
  readonly isLatestCopy: () => boolean;

  readonly #shotId: string;
  readonly #releaseFiles: () => void;
  #isNamedElsewhere = false;

  constructor(chosen: Chosen, replica: ShotReplica, pixels: Clipboard) {
    const { shot } = replica.state.getState();
    this.drawings = drawingsOf(chosen);
    this.filmId = shot.filmId;
    this.#shotId = shot.id;
    const pixelsThen = pixels.getState().copied;
    this.isLatestCopy = () => pixels.getState().copied === pixelsThen;
    const sequence = { ...chosen.sequence, drawings: this.drawings };
    const naming: Op[] = [{ type: 'addSequence', place: { after: null }, sequence }];
    this.#releaseFiles = replica.keepFilesOf(() => naming);
  }

  /** A shot cannot see another's outbox, so files that one of those may name are kept for good. */
  notePasteIn(shotId: string): void {
    this.#isNamedElsewhere ||= shotId !== this.#shotId;
  }

  discard(): void {
    if (!this.#isNamedElsewhere) this.#releaseFiles();
  }
}
