import { useEffect, useEffectEvent } from 'react';

/** Calls `step` before each frame is shown, while `isOn`. */
export function useEachFrame(isOn: boolean, step: (elapsedMs: number) => void): void {
  const latestStep = useEffectEvent(step);
  useEffect(() => {
    if (!isOn) return undefined;
    let lastMs: number | undefined;
    let frame = requestAnimationFrame(function next(nowMs) {
      latestStep(nowMs - (lastMs ?? nowMs));
      lastMs = nowMs;
      frame = requestAnimationFrame(next);
    });
    return () => cancelAnimationFrame(frame);
  }, [isOn]);
}
