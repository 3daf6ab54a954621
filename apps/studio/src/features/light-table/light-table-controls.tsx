import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RAIL_ROOM } from '@/features/canvas/width-rail';
import { useEditor } from '@/features/editor/editor-context';
import { useCommand } from '@/features/editor/shortcuts';
import { IconButton } from '@/ui/icon-button';
import { Crosshair, RotateCcw, Settings2 } from '@/ui/icons';
import { useIsShort, useLayoutClass } from '@/ui/layout-class';
import { colors, radius, sizes, space } from '@/ui/tokens';
import { FlipStrip } from './flip-strip';
import { ONION_PANEL_LABEL, OnionPanel } from './onion-panel';
import { ShiftBar } from './shift-bar';

/** The bottom corner belongs to the stage's notices. */
const ABOVE_NOTICES = sizes.target + 2 * space.sm;

function ShiftButtons() {
  const { shifter } = useEditor().lightTable;
  const isShifting = useStore(shifter.state, ({ chosenId }) => chosenId !== undefined);
  const hasShifts = useStore(shifter.state, ({ shifts }) => shifts.size > 0);
  return (
    <>
      <IconButton {...useCommand('Shift and trace')} icon={Crosshair} selected={isShifting} />
      {hasShifts && (
        <IconButton
          label="Put skins back on the pegs"
          icon={RotateCcw}
          tint={colors.accent}
          onPress={() => shifter.reset()}
        />
      )}
    </>
  );
}

/** Floats over the stage, on the side of the hand that holds no pen. */
export function LightTableControls({ side }: { side: 'left' | 'right' }) {
  const { onion, flipper, shifter } = useEditor().lightTable;
  const isPhone = useLayoutClass() === 'phone';
  const isShort = useIsShort();
  const isUpright = !isPhone && !isShort;
  const place = isUpright ? styles.column : (isShort ? short : phone)[side];
  const enabled = useStore(onion.state, (settings) => settings.enabled);
  const canFlip = useStore(flipper.state, ({ before, after }) => before + after > 0);
  const chosenId = useStore(shifter.state, (state) => state.chosenId);
  const anchor = useRef<View>(null);
  const [open, setOpen] = useState(false);
  const isReadingNotes = useStore(useEditor().notes.state, ({ isReading }) => isReading);
  // A phone has little room above its notes, and the frame needs it.
  if (isPhone && isReadingNotes) return null;
  return (
    <>
      <View style={[styles.place, place, { [side]: space.sm }]}>
        {canFlip && (
          <View style={[styles.rail, styles.yielding]}>
            <FlipStrip vertical={isUpright} />
          </View>
        )}
        <View style={isUpright ? styles.buttonRoom : styles.rowRoom}>
          {enabled && (
            <View style={[styles.rail, !isUpright && styles.row]}>
              {isPhone && (
                <IconButton
                  ref={anchor}
                  label={ONION_PANEL_LABEL}
                  icon={Settings2}
                  open={open}
                  onPress={() => setOpen(!open)}
                />
              )}
              <ShiftButtons />
            </View>
          )}
        </View>
      </View>
      {isPhone && open && <OnionPanel anchor={anchor} onClose={() => setOpen(false)} />}
      {chosenId !== undefined && (
        <View style={[styles.place, styles.top]}>
          <ShiftBar chosenId={chosenId} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', gap: space.sm, pointerEvents: 'box-none' },
  column: { top: space.sm, bottom: ABOVE_NOTICES, justifyContent: 'center' },
  top: { top: space.sm, left: space.sm, right: space.sm, alignItems: 'center' },
  rail: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.panel,
    backgroundColor: colors.panel,
  },
  yielding: { flexShrink: 1 },
  // The strip stays under the thumb while these buttons come and go.
  buttonRoom: { height: 2 * sizes.target + 2, pointerEvents: 'box-none' },
  rowRoom: { height: sizes.target + 2, pointerEvents: 'box-none' },
  row: { flexDirection: 'row' },
});

const phone = StyleSheet.create({
  left: { bottom: ABOVE_NOTICES, right: RAIL_ROOM, flexDirection: 'row' },
  right: { bottom: ABOVE_NOTICES, left: RAIL_ROOM, flexDirection: 'row-reverse' },
});

/** The strip lies below the buttons, clear of a bar at the top. */
const short = StyleSheet.create({
  left: { top: space.sm, flexDirection: 'column-reverse', alignItems: 'flex-start' },
  right: { top: space.sm, flexDirection: 'column-reverse', alignItems: 'flex-end' },
});
