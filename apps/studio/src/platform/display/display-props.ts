import type { Display } from '@pegbar/editor';

export interface DisplayViewProps {
  /** Called with a display to draw on, again whenever it must be drawn anew, and with none at the end. */
  readonly onDisplay: (display: Display | undefined) => void;
}
