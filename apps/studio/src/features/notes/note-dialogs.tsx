import { useStore } from 'zustand';
import { ComparePanel } from '@/features/compare/compare-panel';
import { useEditor } from '@/features/editor/editor-context';
import { NoteComposer } from './note-composer';

/** These stand outside the top bar, which is made anew when a phone is turned. */
export function NoteDialogs() {
  const { notes, replica } = useEditor();
  const shotId = useStore(replica.state, ({ shot }) => shot.id);
  const writingAt = useStore(notes.state, (state) => state.writingAt);
  const compared = useStore(notes.state, (state) => state.compared);
  return (
    <>
      {writingAt && (
        <NoteComposer
          shotId={shotId}
          {...writingAt}
          onClose={notes.stopWriting}
          onAdded={() => notes.read(undefined)}
        />
      )}
      {compared && <ComparePanel shotId={shotId} {...compared} onClose={() => notes.compare(undefined)} />}
    </>
  );
}
