import type { Peer } from '@pegbar/model';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';

/** The others in the shot. Their moving about in it renders nothing. */
export function useOthers(): Peer[] {
  const text = useStore(useEditor().live.people, ({ others }) =>
    JSON.stringify(others.map(({ peerId, userId, name }) => ({ peerId, userId, name }))),
  );
  return useMemo(() => JSON.parse(text) as Peer[], [text]);
}

export function useFollowing() {
  const { following } = useEditor().live;
  const followedId = useStore(following.state, ({ userId }) => userId);
  const toggle = (userId: string) => (userId === followedId ? following.stop() : following.start(userId));
  return { followedId, toggle };
}

export const followLabel = ({ name }: Peer) => `Follow ${name}`;
