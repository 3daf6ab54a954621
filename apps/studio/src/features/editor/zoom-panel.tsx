import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/icon-button';
import { RotateCcw, RotateCw, ZoomIn, ZoomOut, type LucideIcon } from '@/ui/icons';
import { Panel } from '@/ui/panel';
import { Text } from '@/ui/text';
import type { OpenPanelProps } from './panel-button';
import { useCommand, type Command } from './shortcuts';

function CommandButton({ command, icon }: { command: Command; icon: LucideIcon }) {
  return <IconButton {...useCommand(command)} icon={icon} />;
}

/** What a pinch does, for someone who has only a pen or one finger. It stays open, since each press is a small step. */
export function ZoomPanel(panel: OpenPanelProps) {
  return (
    <Panel {...panel} title="Zoom and turn">
      <View style={styles.row}>
        <Text style={styles.name}>Canvas</Text>
        <CommandButton command="Turn view left" icon={RotateCcw} />
        <CommandButton command="Turn view right" icon={RotateCw} />
        <CommandButton command="Zoom out" icon={ZoomOut} />
        <CommandButton command="Zoom in" icon={ZoomIn} />
      </View>
      <View style={styles.row}>
        <Text style={styles.name}>Timeline</Text>
        <CommandButton command="Zoom timeline out" icon={ZoomOut} />
        <CommandButton command="Zoom timeline in" icon={ZoomIn} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
