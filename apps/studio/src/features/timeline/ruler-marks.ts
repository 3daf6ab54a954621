const LEAST_TICK_GAP = 5;
const LEAST_LABEL_GAP = 56;
const ROUND_SECONDS = [1, 2, 5, 10, 30, 60];

/** The ticks between two frames, thinned out to suit the zoom. Each stands at the left edge of its frame. */
export function rulerMarks(first: number, last: number, frameWidth: number, fps: number) {
  const seconds = ROUND_SECONDS.map((count) => count * fps);
  const labelStep = seconds.find((frames) => frames * frameWidth >= LEAST_LABEL_GAP) ?? seconds.at(-1)!;
  const tickStep =
    [1, 2, fps / 4, fps / 2, ...seconds].find(
      (frames) => Number.isInteger(frames) && frames * frameWidth >= LEAST_TICK_GAP,
    ) ?? labelStep;
  const multiples = (step: number) => {
    const from = Math.floor((first - 1) / step);
    return Array.from({ length: Math.floor((last - 1) / step) - from + 1 }, (_, i) => (from + i) * step);
  };
  const tallStep = tickStep < fps / 2 ? fps / 2 : Math.max(fps, labelStep / 2);
  return {
    ticks: multiples(tickStep).map((elapsed) => ({
      frame: elapsed + 1,
      height: elapsed % tallStep === 0 ? 9 : 4,
    })),
    labels: multiples(labelStep).map((elapsed) => ({ frame: elapsed + 1, text: `${elapsed / fps}s` })),
  };
}
