import { distanceBetween } from '@pegbar/render';
import type { Contact } from './contact.ts';
import type { DragPurpose, EmitGesture } from './gesture.ts';

export interface Drag {
  follow(contact: Contact): void;
  end(): void;
  cancel(): void;
}

export function startDrag(down: Contact, purpose: DragPurpose, emit: EmitGesture): Drag {
  const [sample = down.latest, ...rest] = down.samples;
  let last = down.latest;
  let { timeMs } = last;
  emit({ type: 'dragStart', purpose, kind: down.kind, sample, shift: down.shift ?? false });
  if (rest.length > 0) emit({ type: 'dragMove', samples: rest });

  return {
    follow({ phase, samples, latest }) {
      timeMs = latest.timeMs;
      // A lift usually repeats the last position, and a cancel's position means nothing.
      const addsInk = phase === 'move' || (phase === 'up' && distanceBetween(last, latest) > 0);
      if (!addsInk) return;
      last = latest;
      emit({ type: 'dragMove', samples });
    },
    end: () => emit({ type: 'dragEnd', timeMs }),
    cancel: () => emit({ type: 'dragCancel' }),
  };
}
