import { reasonClaimed } from '@pegbar/model';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { Button } from '@/ui/button';
import { Brush } from '@/ui/icons';
import { Notice } from '@/ui/notice';

/** Offers a layer of one's own while the current one is someone else's. */
export function ClaimNotice({ style }: { style: StyleProp<ViewStyle> }) {
  const { claims, cursor, playback, layers, replica } = useEditor();
  const others = useStore(claims.state);
  const isPlaying = useStore(playback.state, ({ direction }) => direction !== undefined);
  const isWatching = useStore(replica.lock.state, ({ standing }) => standing === 'watching');
  // A text, so that moving the playhead renders nothing until it reaches a layer that is held.
  const reason = useStore(cursor.state, ({ layer }) => {
    const claim = !isPlaying && others.find(({ layerId }) => layerId === layer?.id);
    return claim && reasonClaimed(claim, layer!.name);
  });
  if (!reason || isWatching) return null;
  return (
    <Notice icon={Brush} message={reason} style={style}>
      <Button label="New layer above" onPress={() => layers.add()} />
    </Notice>
  );
}
