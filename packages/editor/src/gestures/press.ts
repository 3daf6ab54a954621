import { translation } from '@pegbar/render';
import type { Contact } from './contact.ts';
import { startDrag } from './drag.ts';
import type { DragPurpose, EmitGesture } from './gesture.ts';

/** What a pen or a mouse does between landing and lifting. Its button and keys decide that at once. */
export interface Press {
  follow(contact: Contact): void;
  /** Keeps what was done, even if the system took the pointer away: no stroke is ever lost. */
  end(): void;
}

export function startPress(down: Contact, panKeyHeld: boolean, emit: EmitGesture): Press {
  if (down.button === 'secondary') return startMenuClick(down, emit);
  if (down.button === 'middle' || panKeyHeld) return startPan(down, emit);
  return startDrag(down, purposeOf(down), emit);
}

function purposeOf({ alt, button }: Contact): DragPurpose {
  if (alt) return 'sample';
  return button === 'eraser' ? 'erase' : 'tool';
}

function startPan(down: Contact, emit: EmitGesture): Press {
  let last = down.latest;
  emit({ type: 'transformStart', source: 'mouse' });
  return {
    follow({ phase, latest }) {
      if (phase === 'cancel' || (latest.x === last.x && latest.y === last.y)) return;
      emit({ type: 'transformChange', change: translation(latest.x - last.x, latest.y - last.y) });
      last = latest;
    },
    end: () => emit({ type: 'transformEnd' }),
  };
}

/** The menu opens at the release, which would otherwise land on one of its items. */
function startMenuClick({ latest: { x, y } }: Contact, emit: EmitGesture): Press {
  let clicked = false;
  return {
    follow({ phase }) {
      clicked = phase === 'up';
    },
    end() {
      if (clicked) emit({ type: 'clipboardMenu', at: { x, y } });
    },
  };
}
