import { keyOrPoseAt, type KeyPlace } from '@pegbar/editor';
import { EASINGS, keyAt, keysOf } from '@pegbar/model';
import { useEditor } from '@/features/editor/editor-context';
import { ClipboardPaste, Copy, DiamondMinus, DiamondPlus, Trash2 } from '@/ui/icons';
import { Menu, type MenuItem } from '@/ui/menu';
import type { Anchor } from '@/ui/overlay/anchored';
import { EASING_NAMES } from './easings';
import { useMayChange, useTrackName } from './use-keys';

export function KeyMenu({ place, ...menu }: { place: KeyPlace; anchor: Anchor; onClose: () => void }) {
  const { motion, previews } = useEditor();
  const { track, frame } = place;
  const { content } = previews;
  const mayChange = useMayChange(track);
  const caption = `Frame ${frame} · ${useTrackName(track)}`;
  const hasKeys = keysOf(content, track).length > 0;
  const easings = EASINGS.map((easing) => ({
    label: EASING_NAMES[easing],
    checked: easing === keyOrPoseAt(content, place).easing,
    onPress: () => motion.setEasing(easing, place),
  }));
  const items: MenuItem[] = [
    ...(keyAt(content, track, frame)
      ? [...easings, { label: 'Delete key', icon: DiamondMinus, onPress: () => motion.deleteKey(place) }]
      : [{ label: 'Add key', icon: DiamondPlus, onPress: () => motion.addKey(place) }]),
    { label: 'Copy all keys', icon: Copy, disabled: !hasKeys, onPress: () => motion.copyKeys(track) },
    {
      label: 'Paste keys',
      icon: ClipboardPaste,
      disabled: !motion.hasCopy(),
      onPress: () => motion.pasteKeys(track),
    },
    {
      label: 'Delete all keys',
      icon: Trash2,
      danger: true,
      disabled: !hasKeys,
      onPress: () => motion.deleteAllKeys(track),
    },
  ];
  return (
    <Menu
      {...menu}
      label={caption}
      caption={caption}
      items={mayChange ? items : items.map((item) => ({ ...item, disabled: true }))}
    />
  );
}
