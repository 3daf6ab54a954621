import { useEditor } from '@/features/editor/editor-context';
import { ArrowLeftToLine, ArrowRightToLine, X } from '@/ui/icons';
import { Menu } from '@/ui/menu';
import { useCutItems } from './cut-items';
import type { TimelineMenuProps } from './menu-props';

export function RulerMenu({ frame, ask, ...menu }: TimelineMenuProps & { frame: number }) {
  const { timeline, playback } = useEditor();
  const hasRange = playback.state.getState().range !== undefined;
  const items = [
    { label: 'Start range here', icon: ArrowLeftToLine, onPress: () => timeline.setRangeEnd('first', frame) },
    { label: 'End range here', icon: ArrowRightToLine, onPress: () => timeline.setRangeEnd('last', frame) },
    ...(hasRange ? [{ label: 'Remove range', icon: X, onPress: timeline.toggleRange }] : []),
    ...useCutItems(ask, frame),
  ];
  return <Menu {...menu} label={`Frame ${frame}`} caption={`Frame ${frame}`} items={items} />;
}
