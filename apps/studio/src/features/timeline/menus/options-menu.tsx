import { isKey } from '@pegbar/editor';
import { shotLength } from '@pegbar/model';
import { useEditor } from '@/features/editor/editor-context';
import { useMayEdit } from '@/features/locks/use-may-edit';
import {
  BetweenVerticalStart,
  ChevronDown,
  ChevronsLeft,
  ChevronsRight,
  ChevronUp,
  ClipboardPaste,
  Link,
  ListPlus,
  Magnet,
  Maximize2,
  Repeat2,
  Ruler,
  SquareCheck,
  Video,
} from '@/ui/icons';
import { useLayoutClass } from '@/ui/layout-class';
import { Menu, type MenuItem } from '@/ui/menu';
import { TIMELINE_SHORTCUTS } from '../timeline-shortcuts';
import { useCutItems } from './cut-items';
import type { TimelineMenuProps } from './menu-props';

/** All that the transport has no room for. `soundItems` are made outside it, since they may outlast it. */
export function OptionsMenu({
  ask,
  soundItems,
  ...menu
}: TimelineMenuProps & { soundItems: readonly MenuItem[] }) {
  const editor = useEditor();
  const { timeline, cursor, playback, previews } = editor;
  const { keepTiming, collapsed, copied } = timeline.session.getState();
  const { sequence, drawing } = cursor.current;
  const mayEdit = useMayEdit();
  const stepsByKeys = useLayoutClass() === 'phone' && sequence?.drawings.some(isKey) === true;
  const item = (label: keyof typeof TIMELINE_SHORTCUTS, icon: MenuItem['icon']): MenuItem => ({
    label,
    icon,
    onPress: () => TIMELINE_SHORTCUTS[label].run(editor),
  });

  const items: (MenuItem | false)[] = [
    ...(mayEdit ? [item('Add sequence', ListPlus), ...soundItems] : []),
    mayEdit && { label: 'Animate camera', icon: Video, onPress: () => editor.motion.animate(null) },
    mayEdit && { ...item('Insert in-between', BetweenVerticalStart), disabled: !drawing },
    mayEdit && { ...item('Repeat drawing', Link), checked: timeline.repeating.getState().isOpen },
    {
      label: 'Select drawings',
      icon: SquareCheck,
      disabled: !drawing,
      onPress: () => drawing && timeline.selection.pick(drawing.id),
    },
    mayEdit &&
      copied !== undefined && {
        label: 'Paste drawings',
        icon: ClipboardPaste,
        onPress: () => timeline.pasteDrawings(),
      },
    stepsByKeys && item('Previous key', ChevronsLeft),
    stepsByKeys && item('Next key', ChevronsRight),
    mayEdit && { ...item('Keep timing', Magnet), checked: keepTiming },
    { ...item('Playback range', Repeat2), checked: playback.state.getState().range !== undefined },
    ...useCutItems(ask, Math.max(1, shotLength(previews.content))),
    timeline.viewport.isZoomed ? item('Reset timeline zoom', Ruler) : item('Fit shot in timeline', Maximize2),
    {
      ...item('Collapse timeline', ChevronDown),
      ...(collapsed && { label: 'Expand timeline', icon: ChevronUp }),
    },
  ];
  return <Menu {...menu} label="Timeline options" items={items.filter((each) => each !== false)} />;
}
