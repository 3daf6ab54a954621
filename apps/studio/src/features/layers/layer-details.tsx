import { BLEND_MODES, type LayerNode } from '@pegbar/model';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditor } from '@/features/editor/editor-context';
import { useMayEdit } from '@/features/locks/use-may-edit';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { ChevronDown, Ellipsis, Lock, LockOpen } from '@/ui/icons';
import { Menu } from '@/ui/menu';
import type { Anchor } from '@/ui/overlay/anchored';
import { Slider } from '@/ui/slider';
import { Text } from '@/ui/text';
import { ToggleButton } from '@/ui/toggle-button';
import { colors, sizes, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { BLEND_NAMES, blendNameOf, PASS_THROUGH } from './blend-names';
import { DETAILS_HEIGHT } from './list-layout';

function BlendButton({ layer, disabled }: { layer: LayerNode; disabled: boolean }) {
  const { layers } = useEditor();
  const anchor = useRef<View>(null);
  const [open, setOpen] = useState(false);
  const isGroup = layer.kind === 'group';
  const choices = [
    ...(isGroup ? [{ label: PASS_THROUGH, set: { passThrough: true } }] : []),
    ...BLEND_MODES.map((blendMode) => ({
      label: BLEND_NAMES[blendMode],
      set: { blendMode, ...(isGroup && { passThrough: false }) },
    })),
  ];
  const current = blendNameOf(layer);
  const items = choices.map(({ label, set }) => ({
    label,
    checked: label === current,
    onPress: () => layers.update(layer.id, set),
  }));
  return (
    <>
      <Touchable
        ref={anchor}
        aria-label={`Blend mode: ${current}`}
        aria-expanded={open}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={styles.blend}
      >
        <Text numberOfLines={1} style={styles.grows}>
          {current}
        </Text>
        <Icon icon={ChevronDown} size={sizes.smallIcon} />
      </Touchable>
      {open && <Menu label="Blend mode" anchor={anchor} items={items} onClose={() => setOpen(false)} />}
    </>
  );
}

/** The settings under the current row. */
export function LayerDetails({ layer, onMenu }: { layer: LayerNode; onMenu: (anchor: Anchor) => void }) {
  const { layers } = useEditor();
  const { id, opacity, clipped, alphaLocked } = layer;
  const isGroup = layer.kind === 'group';
  const isMask = layer.maskOf !== null;
  const more = useRef<View>(null);
  const disabled = !useMayEdit();
  useEffect(() => layers.endOpacityPreview, [layers]);

  return (
    <View style={styles.details}>
      <View style={styles.line}>
        <Text size="small" secondary aria-hidden>
          Opacity
        </Text>
        <Slider
          label="Layer opacity"
          value={opacity}
          step={0.01}
          disabled={disabled}
          onChange={(value) => layers.previewOpacity(id, value)}
          onCommit={(value) => layers.setOpacity(id, value)}
          style={styles.slider}
        />
        <IconButton
          ref={more}
          label="Layer menu"
          icon={Ellipsis}
          disabled={disabled}
          onPress={() => onMenu(more)}
        />
      </View>
      <View style={[styles.line, styles.buttons]}>
        {isMask ? (
          <Text size="small" secondary numberOfLines={2} style={styles.grows}>
            Erase to hide the layer below, and paint to show it.
          </Text>
        ) : (
          <>
            <BlendButton layer={layer} disabled={disabled} />
            <ToggleButton
              label="Clip"
              on={clipped}
              disabled={disabled}
              onChange={(on) => layers.update(id, { clipped: on })}
            />
          </>
        )}
        {!isGroup && (
          <>
            <ToggleButton
              label="Mask"
              on={isMask}
              disabled={disabled}
              onChange={(on) => layers.setMask(id, on)}
            />
            <IconButton
              label="Alpha lock"
              icon={alphaLocked ? Lock : LockOpen}
              selected={alphaLocked}
              disabled={disabled}
              onPress={() => layers.update(id, { alphaLocked: !alphaLocked })}
              style={!alphaLocked && styles.control}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { height: DETAILS_HEIGHT, paddingLeft: space.lg, paddingRight: space.xs },
  line: { height: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  buttons: { gap: 6, paddingRight: space.xs },
  grows: { flex: 1 },
  slider: { flex: 1, marginLeft: space.xs },
  control: { backgroundColor: colors.control },
  blend: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.sm,
    backgroundColor: colors.control,
  },
});
