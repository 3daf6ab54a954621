import { useEffect, useEffectEvent, useLayoutEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';

const openOverlays: symbol[] = [];
/** A dialog may open above another, and then only the last keeps the focus. */
const trappingLayers: HTMLElement[] = [];

export function useDismissKey(onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const overlay = Symbol('overlay');
    const onKeyDown = (event: KeyboardEvent) => {
      if (event.key !== 'Escape' || event.isComposing || openOverlays.at(-1) !== overlay) return;
      event.stopImmediatePropagation();
      dismiss();
    };
    openOverlays.push(overlay);
    window.addEventListener('keydown', onKeyDown, true);
    return () => {
      openOverlays.splice(openOverlays.indexOf(overlay), 1);
      window.removeEventListener('keydown', onKeyDown, true);
    };
  }, []);
}

const FOCUSABLE = 'input, textarea, [tabindex="0"]';

/** Tab moves the focus in any layer, and so do the arrow keys in a menu. */
function focusStep({ key, shiftKey }: KeyboardEvent, layer: HTMLElement): number {
  if (key === 'Tab') return shiftKey ? -1 : 1;
  if (!layer.querySelector('[role="menu"]')) return 0;
  return { ArrowDown: 1, ArrowUp: -1 }[key] ?? 0;
}

export function useFocusTrap(layerRef: RefObject<View | null>): void {
  // Read while rendering, before a field in the layer takes the focus.
  const [opener] = useState(document.activeElement);
  useLayoutEffect(() => {
    const layer: unknown = layerRef.current;
    if (!(layer instanceof HTMLElement)) return undefined;
    const controls = () => [...layer.querySelectorAll<HTMLElement>(FOCUSABLE)];
    if (!layer.contains(document.activeElement)) controls()[0]?.focus({ preventScroll: true });

    const onKeyDown = (event: KeyboardEvent) => {
      const step = focusStep(event, layer);
      if (step === 0 || trappingLayers.at(-1) !== layer) return;
      event.preventDefault();
      const all = controls();
      const index = all.findIndex((control) => control === document.activeElement);
      all.at((index + step) % all.length)?.focus();
    };
    // The screen's own shortcuts listen on the window, and must not act behind the layer.
    const keepFromScreen = (event: KeyboardEvent) => event.stopPropagation();
    trappingLayers.push(layer);
    document.addEventListener('keydown', onKeyDown, true);
    document.addEventListener('keydown', keepFromScreen);
    return () => {
      trappingLayers.splice(trappingLayers.indexOf(layer), 1);
      document.removeEventListener('keydown', onKeyDown, true);
      document.removeEventListener('keydown', keepFromScreen);
    };
  }, [layerRef]);

  useEffect(
    () => () => {
      // The dialog that a menu item opened keeps the focus that it took.
      if (document.activeElement === document.body && opener instanceof HTMLElement) opener.focus();
    },
    [opener],
  );
}
