import { SAMPLE_RATE, SAMPLES_IN_PIECE, WAV_HEADER_BYTES } from '@pegbar/model';

/** Values are rounded to steps of this, 66 dB under full scale, which halves the zipped size. */
const STEP = 32;

function wavOf(samples: Float32Array): Buffer {
  const wav = Buffer.alloc(WAV_HEADER_BYTES + 2 * samples.length);
  wav.write('RIFF....WAVEfmt ');
  wav.write('data', 36);
  const [pcmInMono, sixteenBits] = [0x1_0001, 0x10_0002];
  const fields = {
    4: wav.length - 8,
    16: 16,
    20: pcmInMono,
    24: SAMPLE_RATE,
    28: 2 * SAMPLE_RATE,
    32: sixteenBits,
    40: 2 * samples.length,
  };
  for (const [at, value] of Object.entries(fields)) wav.writeUInt32LE(value, Number(at));
  for (const [i, value] of samples.entries())
    wav.writeInt16LE(STEP * Math.round((value * 2 ** 15) / STEP), WAV_HEADER_BYTES + 2 * i);
  return wav;
}

export function wavPiecesOf(samples: Float32Array): Buffer[] {
  return Array.from({ length: Math.ceil(samples.length / SAMPLES_IN_PIECE) }, (_, i) =>
    wavOf(samples.subarray(i * SAMPLES_IN_PIECE, (i + 1) * SAMPLES_IN_PIECE)),
  );
}
