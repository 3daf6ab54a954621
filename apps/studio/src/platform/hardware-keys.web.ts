import { useEffect, useEffectEvent } from 'react';
import type { KeyPress, KeyScope } from './hardware-keys';

const PRESSED_BY_KEYS = ['button', 'tab', 'radio', 'switch', 'checkbox'];

function comboOf({ key, ctrlKey, metaKey, shiftKey }: KeyboardEvent): string {
  // A symbol already says whether Shift is held, and which symbols need it depends on the keyboard.
  const shiftCounts = shiftKey && (key.length > 1 || key.toLowerCase() !== key.toUpperCase());
  return `${ctrlKey || metaKey ? 'mod+' : ''}${shiftCounts ? 'shift+' : ''}${key === ' ' ? 'space' : key.toLowerCase()}`;
}

/** Typing belongs to its field, and Enter and Space to a control that was reached by the keyboard. */
function belongsToFocus({ target, key }: KeyboardEvent, focusedByKeys: boolean): boolean {
  if (target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement) return true;
  return focusedByKeys && target !== document.body && (key === 'Enter' || key === ' ');
}

export function useHardwareKeys(onKey: (press: KeyPress) => boolean, scope: KeyScope = 'screen'): void {
  const report = useEffectEvent(onKey);
  useEffect(() => {
    const mounted = new AbortController();
    const { signal } = mounted;
    let focusedByKeys = false;
    /** By the physical key, since Shift or Ctrl may be let go first and change what a key is called. */
    const held = new Map<string, string>();
    const release = (code: string) => {
      const combo = held.get(code);
      held.delete(code);
      return combo !== undefined && report({ combo, down: false });
    };
    const onKeyDown = (event: KeyboardEvent) => {
      if (event.key === 'Tab') focusedByKeys = true;
      if (event.defaultPrevented || belongsToFocus(event, focusedByKeys)) return;
      const combo = comboOf(event);
      held.set(event.code, combo);
      if (report({ combo, down: true })) event.preventDefault();
    };
    // A control that was clicked gives up the focus, or it would take Enter and Space for itself.
    const dropClickedFocus = ({ detail: clickCount }: MouseEvent) => {
      if (clickCount === 0) return;
      const focused = document.activeElement;
      if (focused instanceof HTMLElement && PRESSED_BY_KEYS.includes(focused.role ?? '')) focused.blur();
    };
    // A modal layer stops keys at the document.
    if (scope === 'modal') document.addEventListener('keydown', onKeyDown, { signal });
    else window.addEventListener('keydown', onKeyDown, { signal });
    window.addEventListener('keyup', (event) => release(event.code) && event.preventDefault(), { signal });
    // A key that is let go in another window is never reported.
    window.addEventListener('blur', () => [...held.keys()].forEach(release), { signal });
    window.addEventListener('pointerdown', () => (focusedByKeys = false), { signal, capture: true });
    window.addEventListener('click', dropClickedFocus, { signal, capture: true });
    return () => mounted.abort();
  }, [scope]);
}
