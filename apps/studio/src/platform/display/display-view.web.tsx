import { useEffect, useRef, useState } from 'react';
import { showIn } from './canvas-display';
import type { DisplayViewProps } from './display-props';

const FILL = { position: 'absolute', inset: 0, pointerEvents: 'none' } as const;

/** A transparent GPU canvas that fills its parent, and is drawn on without React. */
export function DisplayView({ onDisplay }: DisplayViewProps) {
  const host = useRef<HTMLDivElement>(null);
  // A browser may take the GPU away, from a tab in the background say. A new canvas then takes over.
  const [losses, setLosses] = useState(0);
  useEffect(() => showIn(host.current!, onDisplay, () => setLosses(losses + 1)), [onDisplay, losses]);
  return <div ref={host} style={FILL} />;
}
