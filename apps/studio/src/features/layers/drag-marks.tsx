import type { LayerRow } from '@pegbar/editor';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/text';
import { colors, floatingSurface, radius, space } from '@/ui/tokens';
import { LayerPicture } from './layer-picture';
import { indentOf, ROW_HEIGHT, type ListLayout } from './list-layout';
import type { RowDrag } from './row-drag';

const KNOB = 10;

interface DragMarksProps {
  drag: RowDrag;
  rows: readonly LayerRow[];
  layout: ListLayout;
}

/** The lifted row, a line that starts at the depth where it will land, and a ring around the group that takes it. */
export function DragMarks({ drag: { row, ids, top, drop }, rows, layout }: DragMarksProps) {
  const groupIndex = rows.findIndex(({ layer }) => layer.id === drop?.parentGroupId);
  const lineY = drop && Math.max(KNOB / 2, Math.min(layout.topOf(drop.gap), layout.height - KNOB / 2));
  return (
    <View aria-hidden style={styles.marks}>
      {groupIndex >= 0 && <View style={[styles.ring, { top: layout.topOf(groupIndex) }]} />}
      {drop && (
        <View testID="drop-line" style={[styles.line, { top: lineY, left: space.lg + indentOf(drop.depth) }]}>
          <View style={styles.knob} />
        </View>
      )}
      <View style={[styles.lifted, { top }]}>
        <LayerPicture layer={row.layer} />
        <Text strong numberOfLines={1} style={styles.name}>
          {ids.length > 1 ? `${ids.length} layers` : row.layer.name}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  ring: {
    position: 'absolute',
    left: space.xs,
    right: space.xs,
    height: ROW_HEIGHT,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radius.control,
  },
  line: { position: 'absolute', right: space.sm, height: 2, marginTop: -1, backgroundColor: colors.accent },
  knob: {
    width: KNOB,
    height: KNOB,
    marginTop: 1 - KNOB / 2,
    marginLeft: -KNOB / 2,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  // At the right, so that it leaves the start of the line in sight.
  lifted: {
    ...floatingSurface,
    position: 'absolute',
    right: space.sm,
    width: 168,
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.control,
  },
  name: { flex: 1 },
});
