import { RULER_HEIGHT } from '@pegbar/editor';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/tokens';
import { CurrentBlock, CurrentRow } from './current-marks';
import { ScrolledFrames, ScrolledRows } from './scrolled';
import { SequenceName, SequenceToggles, TOGGLES_WIDTH } from './sequence-header';
import { SequenceTrack } from './sequence-track';
import { CLIPPED, FAINT_LINE } from './timeline-styles';
import { ROW_HEIGHT, useRowsInSight, useViewport } from './timeline-view';

interface RowsProps {
  namesWidth: number;
  height: number;
}

const SHORTEST_THUMB = 16;

function ScrollThumb({ rows, height }: { rows: number; height: number }) {
  const hidden = rows * ROW_HEIGHT - height;
  const scrollY = useViewport((view) => view.scrollY);
  if (hidden <= 0) return null;
  const length = Math.max(SHORTEST_THUMB, (height * height) / (height + hidden));
  return <View style={[styles.thumb, { height: length, top: (scrollY / hidden) * (height - length) }]} />;
}

export function SequenceRows({ namesWidth, height }: RowsProps) {
  const count = useStore(useEditor().previews.state, ({ content }) => content.sequences.length);
  const rows = useRowsInSight();
  return (
    <View style={[CLIPPED, { height }]}>
      <ScrolledRows>
        <CurrentRow />
        <View style={{ width: namesWidth }}>
          {rows.map((row) => (
            <SequenceName key={row.sequence.id} {...row} />
          ))}
        </View>
        <View style={[styles.tracks, CLIPPED]}>
          <ScrolledFrames>
            {rows.map((row) => (
              <SequenceTrack key={row.sequence.id} {...row} />
            ))}
            <CurrentBlock />
          </ScrolledFrames>
        </View>
      </ScrolledRows>
      <ScrollThumb rows={count} height={height} />
      {count === 0 && (
        <Text secondary style={styles.empty}>
          This shot has no sequences. Add one, or just start drawing.
        </Text>
      )}
    </View>
  );
}

/** Ordinary buttons, which lie over the surface so that it does not take their presses. */
export function RowToggles({ namesWidth, height }: RowsProps) {
  const rows = useRowsInSight();
  return (
    <View style={[styles.toggles, CLIPPED, { left: namesWidth - TOGGLES_WIDTH, height }]}>
      <ScrolledRows>
        {rows.map((row) => (
          <SequenceToggles key={row.sequence.id} {...row} />
        ))}
      </ScrolledRows>
    </View>
  );
}

const styles = StyleSheet.create({
  tracks: { flex: 1 },
  toggles: { position: 'absolute', top: RULER_HEIGHT, width: TOGGLES_WIDTH, pointerEvents: 'box-none' },
  thumb: { position: 'absolute', left: 2, width: 3, borderRadius: radius.round, backgroundColor: FAINT_LINE },
  empty: { position: 'absolute', top: space.lg, left: space.md, right: space.md },
});
