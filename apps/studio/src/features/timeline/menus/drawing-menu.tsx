import { celOf, findDrawing } from '@pegbar/model';
import { useEditor } from '@/features/editor/editor-context';
import { useMayEdit } from '@/features/locks/use-may-edit';
import {
  ArrowLeft,
  ArrowLeftRight,
  ArrowRight,
  BetweenVerticalStart,
  Circle,
  ClipboardPaste,
  Copy,
  CopyPlus,
  Diamond,
  Eye,
  EyeOff,
  ListChecks,
  Repeat2,
  SquareCheck,
  Timer,
  Trash2,
  Unlink,
} from '@/ui/icons';
import { Menu, type MenuItem } from '@/ui/menu';
import { counted } from '@/ui/wording';
import { HoldDialog } from './hold-dialog';
import type { TimelineMenuProps } from './menu-props';

/** For one drawing, or if it is selected, for the whole selection. */
export function DrawingMenu({ drawingId, ask, ...menu }: TimelineMenuProps & { drawingId: string }) {
  const { timeline, previews, cursor } = useEditor();
  const mayEdit = useMayEdit();
  const found = findDrawing(previews.content, drawingId);
  if (!found) return null;
  const { selection, session } = timeline;
  const { selectedDrawings } = cursor.current;
  const isSelected = selectedDrawings.some(({ id }) => id === drawingId);
  const drawings = isSelected ? selectedDrawings : [found.drawing];
  const ids = drawings.map(({ id }) => id);
  const hidden = drawings.every((each) => each.hidden);

  function markItem(label: string, mark: 'key' | 'breakdown', icon: MenuItem['icon']): MenuItem {
    const checked = drawings.every((each) => each.mark === mark);
    return { label, icon, checked, onPress: () => timeline.markDrawings(ids, checked ? null : mark) };
  }

  const selecting: MenuItem = isSelected
    ? { label: 'Select all', icon: ListChecks, onPress: selection.all }
    : selectedDrawings.length > 0 && cursor.current.sequence?.id === found.sequence.id
      ? { label: 'Select to here', icon: ListChecks, onPress: () => selection.extendTo(drawingId) }
      : { label: 'Select', icon: SquareCheck, onPress: () => selection.pick(drawingId) };
  const loop = { label: 'Loop these frames', icon: Repeat2, onPress: timeline.loopAtHand };
  const copy = { label: 'Copy', icon: Copy, onPress: () => timeline.copyDrawings(ids) };
  const ofSelection: MenuItem[] = [
    { label: 'Move earlier', icon: ArrowLeft, onPress: () => timeline.nudgeDrawings(ids, -1) },
    { label: 'Move later', icon: ArrowRight, onPress: () => timeline.nudgeDrawings(ids, 1) },
    {
      label: 'Reverse',
      icon: ArrowLeftRight,
      disabled: ids.length < 2,
      onPress: () => timeline.reverseDrawings(ids),
    },
    loop,
  ];
  const inBetween = {
    label: 'Insert in-between',
    icon: BetweenVerticalStart,
    onPress: () => timeline.insertInBetween(drawingId),
  };
  const paste = {
    label: 'Paste after',
    icon: ClipboardPaste,
    onPress: () => timeline.pasteDrawings(ids.at(-1)),
  };

  const unlink = { label: 'Unlink', icon: Unlink, onPress: () => timeline.unlinkDrawings(ids) };

  const items: MenuItem[] = [
    selecting,
    {
      label: 'Set hold',
      icon: Timer,
      onPress: () => ask((onClose) => <HoldDialog drawings={drawings} onClose={onClose} />),
    },
    ...(isSelected ? ofSelection : [inBetween]),
    markItem('Key', 'key', Diamond),
    markItem('Breakdown', 'breakdown', Circle),
    { label: 'Duplicate', icon: CopyPlus, onPress: () => timeline.duplicateDrawing(ids) },
    ...(drawings.some((each) => timeline.linkedCels().has(celOf(each))) ? [unlink] : []),
    copy,
    ...(session.getState().copied ? [paste] : []),
    {
      label: hidden ? 'Show' : 'Hide',
      icon: hidden ? Eye : EyeOff,
      onPress: () => timeline.setDrawingHidden(ids, !hidden),
    },
    { label: 'Delete', icon: Trash2, danger: true, onPress: () => timeline.deleteDrawing(ids) },
  ];
  const forViewer = [selecting, ...(isSelected ? [loop] : []), copy];
  const label =
    ids.length > 1
      ? counted(ids.length, 'drawing')
      : `Drawing ${found.sequence.drawings.indexOf(found.drawing) + 1}`;
  return <Menu {...menu} label={label} caption={label} items={mayEdit ? items : forViewer} />;
}
