export interface SoundRecipe {
  readonly seconds: number;
  /** From -1 to 1. */
  readonly valueAt: (sample: number, channel: number) => number;
  readonly channels?: number;
  readonly sampleRate?: number;
}

/** A 16-bit WAV file. */
export function makeWav({
  seconds,
  valueAt,
  channels = 1,
  sampleRate = 48_000,
}: SoundRecipe): Buffer<ArrayBuffer> {
  const values = Math.round(seconds * sampleRate) * channels;
  const wav = Buffer.alloc(44 + 2 * values);
  wav.write('RIFF....WAVEfmt ');
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20);
  wav.writeUInt16LE(channels, 22);
  wav.writeUInt32LE(sampleRate, 24);
  wav.writeUInt32LE(sampleRate * channels * 2, 28);
  wav.writeUInt16LE(channels * 2, 32);
  wav.writeUInt16LE(16, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(2 * values, 40);
  for (let i = 0; i < values; i++) {
    wav.writeInt16LE(Math.round(valueAt(Math.floor(i / channels), i % channels) * 2 ** 15), 44 + 2 * i);
  }
  return wav;
}
