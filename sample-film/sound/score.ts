import { SAMPLE_RATE, samplesInFrames } from '@pegbar/model';

const FPS = 24;
const hertzOf = (midi: number) => 440 * 2 ** ((midi - 69) / 12);

/** A tone whose pitch and loudness follow its share of the time. */
function glide(frames: number, hertz: (share: number) => number, loudness: (share: number) => number) {
  const count = samplesInFrames(frames, FPS);
  let phase = 0;
  return Float32Array.from({ length: count }, (_, i) => {
    phase += (2 * Math.PI * hertz(i / count)) / SAMPLE_RATE;
    const withoutClicks = Math.min(1, i / 200, (count - i) / 600);
    return withoutClicks * loudness(i / count) * (Math.sin(phase) + 0.18 * Math.sin(2 * phase));
  });
}

const EFFECTS = {
  Hop: glide(
    6,
    (t) => 170 + 420 * t + 30 * Math.sin(34 * t),
    (t) => 0.22 * (1 - t),
  ),
  Plop: glide(
    3,
    (t) => 330 * 3 ** t,
    (t) => 0.26 * (1 - t) ** 2,
  ),
  Tongue: glide(
    5,
    (t) => 400 + 1_300 * Math.sin(Math.PI * t),
    (t) => 0.16 * Math.sin(Math.PI * t),
  ),
  Gulp: glide(
    5,
    (t) => 130 + 900 * (t - 0.6) ** 2,
    (t) => 0.32 * Math.abs(Math.sin(2 * Math.PI * t)),
  ),
  Hiccup: glide(
    3,
    (t) => 420 + 900 * t ** 2,
    (t) => 0.28 * Math.sin(Math.PI * t),
  ),
};

/** By the frames of the film, as the tune is. */
const CUES: Record<keyof typeof EFFECTS, number[]> = {
  Hop: [59, 79, 97, 115, 133],
  Plop: [73, 91, 109, 127, 145],
  Tongue: [166],
  Gulp: [173],
  Hiccup: [222],
};

/** Each is a frame of the film and a MIDI note. A beat lasts 18 frames, as a hop does. */
const TUNE = [
  '1:53 1:69 10:72 19:74 28:72 33:81 37:50 46:77 55:48 55:76',
  '73:53 73:77 82:72 91:57 91:81 100:77 109:58 109:79 118:74 127:60 127:76 136:79',
  '145:50 145:77 154:76 160:76',
  '189:77 190:81 191:84 207:60 209:62 211:64 213:67',
  '223:53 223:72 227:77 231:81 235:84 241:89 241:65',
].flatMap((bar) => bar.split(' ').map((note) => note.split(':').map(Number) as [number, number]));

export function playSoundtrack(frames: number): Float32Array {
  const mix = new Float32Array(samplesInFrames(frames, FPS));
  function play(frame: number, sound: Float32Array): void {
    const start = samplesInFrames(frame - 1, FPS);
    for (const [i, value] of sound.entries()) mix[start + i]! += value;
  }
  for (const [frame, midi] of TUNE) {
    // A thumb piano: a round tone, and a high one that dies at once.
    play(
      frame,
      glide(
        22,
        () => hertzOf(midi),
        (t) => 0.15 * Math.exp(-4.5 * t) * (1 - t),
      ),
    );
    play(
      frame,
      glide(
        2,
        () => 4 * hertzOf(midi),
        (t) => 0.025 * (1 - t) ** 3,
      ),
    );
  }
  for (const [name, sound] of Object.entries(EFFECTS)) {
    for (const frame of CUES[name as keyof typeof EFFECTS]) play(frame, sound);
  }
  return mix;
}
