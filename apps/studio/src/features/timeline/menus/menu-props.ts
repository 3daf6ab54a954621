import type { ReactNode } from 'react';
import type { Anchor } from '@/ui/overlay/anchored';

/** Shows a dialog or a panel, which outlasts the menu that asked for it. */
export type Ask = (dialog: (onClose: () => void) => ReactNode) => void;

export interface TimelineMenuProps {
  readonly anchor: Anchor;
  readonly onClose: () => void;
  readonly ask: Ask;
}
