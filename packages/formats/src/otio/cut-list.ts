export interface CutClip {
  readonly name: string;
  /** Of its movie, from the cut list's own folder. */
  readonly path: string;
  readonly frames: number;
  readonly hasSound: boolean;
}

export interface Cut {
  readonly title: string;
  readonly fps: number;
  readonly clips: readonly CutClip[];
}

const item = (schema: string, name: string) => ({
  OTIO_SCHEMA: schema,
  name,
  metadata: {},
  source_range: null,
  effects: [],
  markers: [],
  enabled: true,
});

/** An OpenTimelineIO timeline: the movies end to end, and their sound on a track of its own. */
export function cutList({ title, fps, clips }: Cut): string {
  const time = (value: number) => ({ OTIO_SCHEMA: 'RationalTime.1', rate: fps, value });
  const range = (frames: number) => ({
    OTIO_SCHEMA: 'TimeRange.1',
    start_time: time(0),
    duration: time(frames),
  });
  // The first version of a clip, which every release of the library reads.
  const clipOf = ({ name, path, frames }: CutClip) => ({
    ...item('Clip.1', name),
    source_range: range(frames),
    media_reference: {
      OTIO_SCHEMA: 'ExternalReference.1',
      name: path.slice(path.lastIndexOf('/') + 1),
      metadata: {},
      available_range: range(frames),
      target_url: path,
    },
  });
  const soundOf = (clip: CutClip) =>
    clip.hasSound ? clipOf(clip) : { ...item('Gap.1', ''), source_range: range(clip.frames) };
  const track = (kind: string, children: readonly object[]) => ({ ...item('Track.1', kind), kind, children });

  const tracks = [track('Video', clips.map(clipOf))];
  if (clips.some(({ hasSound }) => hasSound)) tracks.push(track('Audio', clips.map(soundOf)));
  const timeline = {
    OTIO_SCHEMA: 'Timeline.1',
    name: title,
    metadata: {},
    global_start_time: time(0),
    tracks: { ...item('Stack.1', 'tracks'), children: tracks },
  };
  return `${JSON.stringify(timeline, null, 2)}\n`;
}
