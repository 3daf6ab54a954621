import type { PlacedNote } from '@pegbar/editor/notes';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useOnlyPanel, type OpenPanelProps } from '@/features/editor/panel-button';
import { useCommand } from '@/features/editor/shortcuts';
import { useTeam } from '@/features/production/film-team';
import { IconButton } from '@/ui/icon-button';
import { ArrowLeft, ChevronDown, ChevronUp, Plus } from '@/ui/icons';
import { Panel } from '@/ui/panel';
import { Tabs } from '@/ui/tabs';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { NoteList } from './note-list';
import { NoteThread } from './note-thread';
import { PANEL_WIDTH, useCanvasBesidePanel } from './use-canvas-beside-panel';

const FILTERS = ['Open', 'Resolved'] as const;
const WHEN_EMPTY = {
  Open: 'No open notes. Go to a frame, and press + to write or draw one.',
  Resolved: 'Notes come here when they are resolved.',
};

function StepButtons({ before, after }: Record<'before' | 'after', PlacedNote | undefined>) {
  const { notes } = useEditor();
  return (
    <>
      <IconButton
        label="Previous note"
        icon={ChevronUp}
        disabled={!before}
        onPress={() => notes.select(before?.note.id)}
      />
      <IconButton
        label="Next note"
        icon={ChevronDown}
        disabled={!after}
        onPress={() => notes.select(after?.note.id)}
      />
    </>
  );
}

export function NotesPanel({ anchor, onClose }: OpenPanelProps) {
  const { notes, replica } = useEditor();
  const team = useTeam(useStore(replica.state, ({ shot }) => shot.filmId));
  const { inOrder, byId } = useStore(notes.placed);
  const selected = byId.get(useStore(notes.state, ({ selectedId }) => selectedId) ?? '');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('Open');
  // The note that is being read stays among its neighbours when it is resolved.
  const shown = useMemo(
    () => inOrder.filter((each) => each === selected || each.note.resolved === (filter === 'Resolved')),
    [inOrder, selected, filter],
  );
  const newNote = useCommand('New note');
  useOnlyPanel('Notes', onClose);
  useCanvasBesidePanel();
  useEffect(() => void notes.list.refresh(), [notes]);

  const panel = { title: 'Notes', anchor, onClose, bare: true, width: PANEL_WIDTH };
  if (!selected) {
    const tabs = (
      <View style={styles.tabs}>
        <Tabs tabs={FILTERS} selected={filter} onSelect={setFilter} />
      </View>
    );
    return (
      <Panel {...panel} actions={<IconButton {...newNote} icon={Plus} />} pinned={tabs}>
        <NoteList shown={shown} team={team} whenEmpty={WHEN_EMPTY[filter]} />
      </Panel>
    );
  }

  const index = shown.indexOf(selected);
  const heading = (
    <View style={styles.heading}>
      <IconButton label="All notes" icon={ArrowLeft} onPress={() => notes.select(undefined)} />
      <Text strong tabular role="heading" numberOfLines={1}>
        Frame {selected.frame}
      </Text>
    </View>
  );
  return (
    <Panel
      {...panel}
      heading={heading}
      actions={<StepButtons before={shown[index - 1]} after={shown[index + 1]} />}
    >
      <NoteThread key={selected.note.id} placed={selected} team={team} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.lg },
  heading: { flexDirection: 'row', alignItems: 'center', marginLeft: -space.md },
});
