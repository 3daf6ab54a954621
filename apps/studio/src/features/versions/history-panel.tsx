import { versionCommands, type VersionPlayer } from '@pegbar/editor/versions';
import type { Version } from '@pegbar/model';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { ComparePanel } from '@/features/compare/compare-panel';
import { useEditor } from '@/features/editor/editor-context';
import { useResource } from '@/features/server-data/resource';
import { useSession } from '@/features/sign-in/session';
import { LargePanel } from '@/ui/large-panel';
import { colors } from '@/ui/tokens';
import { useVersionPlayer } from './use-version-player';
import { VersionActions } from './version-actions';
import { VersionList } from './version-list';
import { VersionViewer } from './version-viewer';

function History({ player, onClose }: { player: VersionPlayer; onClose: () => void }) {
  const editor = useEditor();
  const commands = versionCommands(editor, useSession().api);
  const shotId = useStore(editor.replica.state, ({ shot }) => shot.id);
  const [comparedFrame, setComparedFrame] = useState<number>();
  const versions = useResource<Version[]>(commands.path);
  const selectedId = useStore(player.state, ({ versionId }) => versionId);
  const selected = versions.value?.find(({ id }) => id === selectedId);
  const { width, height } = useWindowDimensions();
  const isWide = width > height;
  function compare(): void {
    player.playback.pause();
    setComparedFrame(player.cursor.current.frame);
  }
  return (
    <>
      <View style={[styles.fill, isWide && styles.row]}>
        <View style={styles.fill}>
          <VersionViewer player={player} onRetry={() => void player.show(selected)} />
        </View>
        <View style={isWide ? styles.beside : styles.below}>
          <VersionList
            versions={versions}
            selectedId={selectedId}
            onSelect={(next) => void player.show(next)}
          />
        </View>
      </View>
      <VersionActions
        key={selectedId}
        commands={commands}
        version={selected}
        onCompare={compare}
        onDone={onClose}
      />
      {comparedFrame !== undefined && (
        <ComparePanel
          shotId={shotId}
          versionId={selectedId}
          frame={comparedFrame}
          onClose={() => setComparedFrame(undefined)}
        />
      )}
    </>
  );
}

/** A shot's versions beside a player. It covers the editor, whose canvas would be mistaken for the version's. */
export function HistoryPanel({ onClose }: { onClose: () => void }) {
  const player = useVersionPlayer();
  const name = useStore(useEditor().replica.state, ({ shot }) => shot.name);
  return (
    <LargePanel title="Version history" subtitle={name} onClose={onClose}>
      {player && <History player={player} onClose={onClose} />}
    </LargePanel>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  beside: { width: 320, maxWidth: '42%', borderLeftWidth: 1, borderLeftColor: colors.border },
  below: { flex: 1.25, borderTopWidth: 1, borderTopColor: colors.border },
});
