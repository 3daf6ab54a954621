import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';

/** How many changes to the open shot's notes are only on this device, and why if they are held up. */
export function useWaitingNotes(): { count: number; reason: string | undefined } {
  const { notes, replica } = useEditor();
  const shotId = useStore(replica.state, ({ shot }) => shot.id);
  const { waiting, failure } = useStore(notes.outbox);
  const own = waiting.filter((each) => each.shotId === shotId);
  const refusal = own.find((each) => each.refusal !== undefined)?.refusal;
  return { count: own.length, reason: own.length > 0 ? (refusal ?? failure) : undefined };
}
