/** What the app has given the speakers. */
export const played: { readonly atSeconds: number; readonly channels: Float32Array[] }[] = [];

// The objects that react-native-audio-api's C++ half hands to its JavaScript, as far as the app reaches them.

const param = () => ({
  defaultValue: 1,
  setValueAtTime() {},
  linearRampToValueAtTime() {},
  checkCurveExclusion: () => ({ status: 'success' }),
});
const node = () => ({ connect() {} });

function createAudioBuffer(numberOfChannels: number, length: number, sampleRate: number) {
  const channels = Array.from({ length: numberOfChannels }, () => new Float32Array(length));
  return {
    numberOfChannels,
    length,
    sampleRate,
    channels,
    getChannelData: (channel: number) => channels[channel],
    copyToChannel: (samples: Float32Array, channel: number) => channels[channel]?.set(samples),
  };
}

function createBufferSource() {
  let channels: Float32Array[] = [];
  return {
    ...node(),
    detune: param(),
    playbackRate: param(),
    setBuffer: (buffer: { channels: Float32Array[] }) => (channels = buffer.channels),
    start: (atSeconds: number) => played.push({ atSeconds, channels }),
    stop() {},
  };
}

function createAudioContext(sampleRate: number) {
  const startMs = performance.now();
  return {
    sampleRate,
    state: 'running',
    destination: node(),
    get currentTime() {
      return (performance.now() - startMs) / 1000;
    },
    createBufferSource,
    createGain: () => ({ ...node(), gain: param() }),
    suspend: async () => undefined,
  };
}

export const NativeAudioAPIModule = {
  install: () => Object.assign(globalThis, { createAudioContext, createAudioBuffer, AudioEventEmitter: {} }),
  setAudioSessionOptions() {},
};
