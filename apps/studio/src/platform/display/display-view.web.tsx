import { useEffect, useRef, useState } from 'react';
import { showOnCanvas } from './canvas-display';
import type { DisplayViewProps } from './display-props';

const FILL = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
} as const;

/** A transparent GPU canvas that fills its parent, and is drawn on without React. */
export function DisplayView({ onDisplay }: DisplayViewProps) {
  const host = useRef<HTMLDivElement>(null);
  // A browser may take the GPU away, from a tab in the background say. A new canvas then takes over.
  const [losses, setLosses] = useState(0);
  useEffect(() => {
    const element = document.createElement('canvas');
    Object.assign(element.style, FILL);
    host.current?.append(element);
    const stop = showOnCanvas(element, onDisplay, () => setLosses(losses + 1));
    return () => {
      stop();
      element.remove();
    };
  }, [onDisplay, losses]);
  return <div ref={host} style={FILL} />;
}
