import type { KeyPlace } from '@pegbar/editor';
import { findSequence, keyAt, type Track } from '@pegbar/model';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useMayEdit } from '@/features/locks/use-may-edit';

export const useIsAnimating = () => useStore(useEditor().toolMode.state, ({ tool }) => tool === 'animate');

/** What the Animate tool moves: a sequence's id, or null for the camera. */
export function useChosenTrack(): Track {
  const { motion, cursor } = useEditor();
  const sequenceId = useStore(cursor.state, ({ sequence }) => sequence?.id ?? null);
  return useStore(motion.state, ({ ofCamera }) => ofCamera) ? null : sequenceId;
}

/** It renders at every frame that plays. */
export function useChosenPlace(): KeyPlace {
  return { track: useChosenTrack(), frame: useStore(useEditor().cursor.state, ({ frame }) => frame) };
}

export function useTrackName(track: Track): string {
  return useStore(useEditor().previews.state, ({ content }) =>
    track === null ? 'Camera' : (findSequence(content, track)?.name ?? ''),
  );
}

export function useMayChange(track: Track): boolean {
  const isLocked = useStore(
    useEditor().previews.state,
    ({ content }) => track !== null && findSequence(content, track)?.locked,
  );
  return useMayEdit() && !isLocked;
}

/** The cursor is told of every change to the shot too. */
export function useIsOnKey(track: Track): boolean {
  const { cursor, previews } = useEditor();
  return useSyncExternalStore(
    cursor.state.subscribe,
    () => keyAt(previews.content, track, cursor.current.frame) !== undefined,
  );
}
