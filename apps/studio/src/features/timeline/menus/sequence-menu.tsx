import { findSequence, nameSchema } from '@pegbar/model';
import { useEditor } from '@/features/editor/editor-context';
import { useMayEdit } from '@/features/locks/use-may-edit';
import {
  ArrowDown,
  ArrowUp,
  Blend,
  ClipboardPaste,
  CopyPlus,
  Eye,
  EyeOff,
  ListChecks,
  Lock,
  LockOpen,
  Pencil,
  PencilRuler,
  Repeat,
  Spline,
  Trash2,
} from '@/ui/icons';
import { Menu, type MenuItem } from '@/ui/menu';
import { PromptDialog } from '@/ui/prompt-dialog';
import type { TimelineMenuProps } from './menu-props';
import { OpacityPanel } from './opacity-panel';

export function SequenceMenu({ sequenceId, ask, ...menu }: TimelineMenuProps & { sequenceId: string }) {
  const { timeline, previews, cursor, motion } = useEditor();
  const mayEdit = useMayEdit();
  const { sequences } = previews.content;
  const sequence = findSequence(previews.content, sequenceId);
  if (!sequence) return null;
  const { name, loop, hidden, locked, guide, drawings } = sequence;
  const row = sequences.length - 1 - sequences.indexOf(sequence);
  const update = (set: Parameters<typeof timeline.updateSequence>[1]) =>
    timeline.updateSequence(sequenceId, set);
  const inIt = (run: () => void) => () => {
    timeline.seek(cursor.current.frame, sequenceId);
    run();
  };

  const rename = () =>
    ask((onClose) => (
      <PromptDialog
        title="Rename sequence"
        label="Name"
        submitLabel="Rename"
        initialText={name}
        schema={nameSchema}
        onSubmit={(typed) => typed !== name && update({ name: typed })}
        onClose={onClose}
      />
    ));
  const fade = () =>
    ask((onClose) => <OpacityPanel sequenceId={sequenceId} anchor={menu.anchor} onClose={onClose} />);

  const selectAll = { label: 'Select all drawings', icon: ListChecks, onPress: inIt(timeline.selection.all) };
  const items: (MenuItem | false)[] = [
    { label: 'Rename', icon: Pencil, onPress: rename },
    { label: 'Opacity', icon: Blend, onPress: fade },
    { label: 'Animate', icon: Spline, onPress: () => motion.animate(sequenceId) },
    { label: 'Loop', icon: Repeat, checked: loop, onPress: () => update({ loop: !loop }) },
    {
      label: 'Guide, not exported',
      icon: PencilRuler,
      checked: guide,
      onPress: () => update({ guide: !guide }),
    },
    {
      label: locked ? 'Unlock' : 'Lock',
      icon: locked ? LockOpen : Lock,
      onPress: () => update({ locked: !locked }),
    },
    {
      label: hidden ? 'Show' : 'Hide',
      icon: hidden ? Eye : EyeOff,
      onPress: () => update({ hidden: !hidden }),
    },
    row > 0 && { label: 'Move up', icon: ArrowUp, onPress: () => timeline.moveSequence(sequenceId, row - 1) },
    row < sequences.length - 1 && {
      label: 'Move down',
      icon: ArrowDown,
      onPress: () => timeline.moveSequence(sequenceId, row + 1),
    },
    drawings.length > 0 && selectAll,
    timeline.session.getState().copied !== undefined && {
      label: 'Paste at the end',
      icon: ClipboardPaste,
      onPress: inIt(() => timeline.pasteDrawings(drawings.at(-1)?.id)),
    },
    { label: 'Duplicate', icon: CopyPlus, onPress: () => timeline.duplicateSequence(sequenceId) },
    { label: 'Delete', icon: Trash2, danger: true, onPress: () => timeline.deleteSequence(sequenceId) },
  ];
  const offered = mayEdit ? items.filter((item) => item !== false) : [selectAll];
  return <Menu {...menu} label={name} caption={name} items={offered} />;
}
