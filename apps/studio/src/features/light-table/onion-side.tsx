import { LIMITS, onionEntryAt } from '@pegbar/model';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Swatch } from '@/features/color/swatch';
import { useEditor } from '@/features/editor/editor-context';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Minus, Plus } from '@/ui/icons';
import { PanelSection } from '@/ui/panel-section';
import { Slider } from '@/ui/slider';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { signedOffset, spokenOffset } from './offset-names';
import { TintChooser } from './tint-chooser';

type Side = 'before' | 'after';

const offsetsTo = (side: Side, count: number) =>
  Array.from({ length: count }, (_, i) => (side === 'before' ? -1 - i : 1 + i));

function Count({ side, count }: { side: Side; count: number }) {
  const { onion } = useEditor().lightTable;
  return (
    <>
      <IconButton
        label={`Fewer ${side}`}
        icon={Minus}
        disabled={count === 0}
        onPress={() => onion.setCount(side, count - 1)}
      />
      <Text role="status" strong tabular style={styles.count}>
        {count}
      </Text>
      <IconButton
        label={`More ${side}`}
        icon={Plus}
        disabled={count === LIMITS.onionSkinsASide}
        onPress={() => onion.setCount(side, count + 1)}
      />
    </>
  );
}

function SkinRow({
  side,
  offset,
  open,
  onOpen,
}: {
  side: Side;
  offset: number;
  open: boolean;
  onOpen: (offset?: number) => void;
}) {
  const { onion } = useEditor().lightTable;
  const { colorHex, opacity } = useStore(onion.state, (settings) => onionEntryAt(settings, offset));
  const percent = Math.round(100 * opacity);
  return (
    <>
      <View style={styles.row}>
        <Text size="small" secondary tabular aria-hidden style={styles.offset}>
          {signedOffset(offset)}
        </Text>
        <IconButton
          label={`Colour, ${spokenOffset(offset)}`}
          open={open}
          onPress={() => onOpen(open ? undefined : offset)}
        >
          <Swatch color={{ hex: colorHex, alpha: 1 }} style={styles.swatch} />
        </IconButton>
        <Slider
          label={`Opacity, ${spokenOffset(offset)}`}
          max={100}
          step={1}
          value={percent}
          onChange={(next) => onion.setLook([offset], { opacity: next / 100 })}
          style={styles.slider}
        />
        <Text tabular aria-hidden numberOfLines={1} style={styles.percent}>
          {percent}%
        </Text>
      </View>
      {open && (
        <View style={styles.chooser}>
          <TintChooser hex={colorHex} onChange={(hex) => onion.setLook([offset], { colorHex: hex })} />
          <Button
            label={`Use for all ${side}`}
            onPress={() => {
              onion.setLook(offsetsTo(side, LIMITS.onionSkinsASide), { colorHex });
              onOpen(undefined);
            }}
          />
        </View>
      )}
    </>
  );
}

/** How many skins show to one side of the current drawing, and how each looks. */
export function OnionSide({ side }: { side: Side }) {
  const count = useStore(useEditor().lightTable.onion.state, (settings) => settings[side]);
  const [openOffset, setOpenOffset] = useState<number>();
  return (
    <PanelSection
      title={side === 'before' ? 'Before' : 'After'}
      actions={<Count side={side} count={count} />}
    >
      {offsetsTo(side, count).map((offset) => (
        <SkinRow
          key={offset}
          side={side}
          offset={offset}
          open={offset === openOffset}
          onOpen={setOpenOffset}
        />
      ))}
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: space.xl, textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  offset: { minWidth: 20 },
  swatch: { width: 22, height: 22 },
  slider: { flex: 1 },
  percent: { minWidth: 46, textAlign: 'right' },
  chooser: { paddingTop: space.xs, paddingBottom: space.md },
});
