import { expect, test } from 'vitest';
import { cutList } from './index.ts';

const CLIPS = [
  { name: 'Dawn "1"', path: '001 Dawn.mov', frames: 48, hasSound: false },
  { name: 'Noon', path: '002 Noon.mov', frames: 7, hasSound: true },
];
const lasting = (value: number) => ({ start_time: { value: 0, rate: 24 }, duration: { value, rate: 24 } });

test('a cut list has each movie whole, and a gap in the sound where a shot has none', () => {
  const { tracks } = JSON.parse(cutList({ title: 'Film', fps: 24, clips: CLIPS }));
  const noon = {
    source_range: lasting(7),
    media_reference: { target_url: '002 Noon.mov', available_range: lasting(7) },
  };
  expect(tracks.children).toMatchObject([
    {
      kind: 'Video',
      children: [{ OTIO_SCHEMA: 'Clip.1', name: 'Dawn "1"', source_range: lasting(48) }, noon],
    },
    { kind: 'Audio', children: [{ OTIO_SCHEMA: 'Gap.1', source_range: lasting(48) }, noon] },
  ]);
});

test('a silent film has no sound track', () => {
  expect(
    JSON.parse(cutList({ title: 'Film', fps: 24, clips: CLIPS.slice(0, 1) })).tracks.children,
  ).toHaveLength(1);
});
