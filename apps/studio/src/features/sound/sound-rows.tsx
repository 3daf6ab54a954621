import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { AudioLines, Music } from '@/ui/icons';
import type { MenuItem } from '@/ui/menu';
import { importClip, importSoundtrack } from './import-sound';
import { SoundHeader } from './sound-header';
import { SoundTrackRow } from './sound-track';

const useTracks = () => useStore(useEditor().sound.state, ({ tracks }) => tracks);

/** The names of the sound rows, under the sequences' names. */
export function SoundHeaders() {
  return useTracks().map((track) => <SoundHeader key={track.id} track={track} />);
}

/** The clips, under the sequences' drawings, in the same scrolling frames. */
export function SoundTracks() {
  return useTracks().map((track) => <SoundTrackRow key={track.id} track={track} />);
}

/** For the timeline's Add menu. A soundtrack that the film already has is replaced from its own row. */
export function useSoundMenuItems(): MenuItem[] {
  const editor = useEditor();
  const maySet = useStore(
    editor.sound.soundtrack.state,
    (film) => film?.mayChange === true && !film.soundtrack,
  );
  const soundtrack = {
    label: 'Set film soundtrack',
    icon: Music,
    onPress: () => void importSoundtrack(editor),
  };
  return [
    { label: 'Import sound', icon: AudioLines, onPress: () => void importClip(editor) },
    ...(maySet ? [soundtrack] : []),
  ];
}
