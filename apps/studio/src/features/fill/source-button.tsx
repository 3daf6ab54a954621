import type { FillSource } from '@pegbar/editor';
import { descendantsOf } from '@pegbar/model';
import { useRef, useState } from 'react';
import { StyleSheet, type View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { Icon } from '@/ui/icon';
import { Check, ChevronDown, Eye, Film, Layers, Square } from '@/ui/icons';
import { Menu } from '@/ui/menu';
import type { Anchor } from '@/ui/overlay/anchored';
import { Text } from '@/ui/text';
import { colors, sizes, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const ICONS = { drawing: Eye, currentLayer: Square, layer: Layers, sequence: Film };

function nameOf(source: FillSource): string {
  if ('name' in source) return `${source.kind === 'layer' ? 'Layer' : 'Sequence'} “${source.name}”`;
  return source.kind === 'drawing' ? 'Visible drawing' : 'Current layer';
}

/** Each name once, from the top of the stack down. */
function named(kind: 'layer' | 'sequence', bottomFirst: readonly { name: string }[]): FillSource[] {
  return [...new Set(bottomFirst.map(({ name }) => name).reverse())].map((name) => ({ kind, name }));
}

function SourceMenu({ anchor, chosen, onClose }: { anchor: Anchor; chosen: string; onClose: () => void }) {
  const { cursor, previews, fillSettings } = useEditor();
  const { drawing, sequence } = useStore(cursor.state);
  const sequences = useStore(previews.state, ({ content }) => content.sequences);
  const sources: FillSource[] = [
    { kind: 'drawing' },
    { kind: 'currentLayer' },
    ...named('layer', descendantsOf(drawing?.layers ?? [], null)),
    ...named(
      'sequence',
      sequences.filter(({ id }) => id !== sequence?.id),
    ),
  ];
  const items = sources.map((source) => ({
    label: nameOf(source),
    icon: nameOf(source) === chosen ? Check : ICONS[source.kind],
    onPress: () => fillSettings.setState({ source }),
  }));
  return (
    <Menu label="Fill reads" caption="Find the lines in" anchor={anchor} items={items} onClose={onClose} />
  );
}

/** Shows where Fill looks for lines, and offers the other places. */
export function SourceButton() {
  const name = useStore(useEditor().fillSettings, ({ source }) => nameOf(source));
  const anchor = useRef<View>(null);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        ref={anchor}
        aria-label={`Fill reads: ${name}`}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Text size="small" secondary>
          Reads
        </Text>
        <Text numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Icon icon={ChevronDown} size={sizes.smallIcon} color={colors.icon} />
      </Touchable>
      {open && <SourceMenu anchor={anchor} chosen={name} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  name: { flexShrink: 1 },
});
