import { versionCommands, type VersionPlayer } from '@pegbar/editor/versions';
import type { Version } from '@pegbar/model';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useResource } from '@/features/server-data/resource';
import { useSession } from '@/features/sign-in/session';
import { IconButton } from '@/ui/icon-button';
import { X } from '@/ui/icons';
import { useIsShort, useLayoutClass } from '@/ui/layout-class';
import { ModalLayer } from '@/ui/overlay/modal-layer';
import { Overlay } from '@/ui/overlay/overlay';
import { Text } from '@/ui/text';
import { colors, floatingSurface, space } from '@/ui/tokens';
import { useVersionPlayer } from './use-version-player';
import { VersionActions } from './version-actions';
import { VersionList } from './version-list';
import { VersionViewer } from './version-viewer';

const TITLE = 'Version history';

function History({ player, onClose }: { player: VersionPlayer; onClose: () => void }) {
  const commands = versionCommands(useEditor(), useSession().api);
  const versions = useResource<Version[]>(commands.path);
  const selectedId = useStore(player.state, ({ versionId }) => versionId);
  const selected = versions.value?.find(({ id }) => id === selectedId);
  const { width, height } = useWindowDimensions();
  const isWide = width > height;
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
      <VersionActions key={selectedId} commands={commands} version={selected} onDone={onClose} />
    </>
  );
}

/** A shot's versions beside a player. It covers the editor, whose canvas would be mistaken for the version's. */
export function HistoryPanel({ onClose }: { onClose: () => void }) {
  const player = useVersionPlayer();
  const name = useStore(useEditor().replica.state, ({ shot }) => shot.name);
  const [isPhone, isShort] = [useLayoutClass() === 'phone', useIsShort()];
  const fillsWindow = isPhone || isShort;
  return (
    <Overlay modal>
      <ModalLayer dimmed onClose={onClose}>
        <SafeAreaView style={[styles.fill, fillsWindow ? styles.ground : styles.margin]}>
          <View
            role="dialog"
            aria-modal
            aria-label={TITLE}
            style={[styles.fill, !fillsWindow && styles.panel]}
          >
            <View style={styles.header}>
              <Text strong role="heading">
                {TITLE}
              </Text>
              <Text secondary numberOfLines={1} style={styles.fill}>
                {name}
              </Text>
              <IconButton label="Close" icon={X} onPress={onClose} />
            </View>
            {player && <History player={player} onClose={onClose} />}
          </View>
        </SafeAreaView>
      </ModalLayer>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  ground: { backgroundColor: colors.panel },
  margin: { padding: space.xxl, pointerEvents: 'box-none' },
  panel: { ...floatingSurface, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    paddingLeft: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  beside: { width: 320, maxWidth: '42%', borderLeftWidth: 1, borderLeftColor: colors.border },
  below: { flex: 1.25, borderTopWidth: 1, borderTopColor: colors.border },
});
