import { goToConflict, settleConflict, wordsFor, type Choice, type Conflict } from '@pegbar/editor/conflicts';
import type { TeamMember } from '@pegbar/model';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useMayEdit } from '@/features/locks/use-may-edit';
import { useResource } from '@/features/server-data/resource';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Eye, GitCompareArrows, LifeBuoy, X } from '@/ui/icons';
import { useLayoutClass } from '@/ui/layout-class';
import { Notice } from '@/ui/notice';
import { hideToast } from '@/ui/toast';
import { floatingSurface, space } from '@/ui/tokens';
import { CompareDialog } from './compare-dialog';

interface BannerProps {
  conflicts: readonly Conflict[];
  onPutAway: () => void;
}

/** One conflict at a time. Only its buttons take a press, so a stroke that starts under it reaches the canvas. */
export function ConflictBanner({ conflicts, onPutAway }: BannerProps) {
  const editor = useEditor();
  const { replica } = editor;
  const isPhone = useLayoutClass() === 'phone';
  const filmId = useStore(replica.state, ({ shot }) => shot.filmId);
  const mayEdit = useMayEdit();
  const members = useResource<TeamMember[]>(`/films/${filmId}/members`).value ?? [];
  // By id, so that a conflict which arrives meanwhile cannot slip under the pointer.
  const [chosenId, setChosenId] = useState(conflicts[0]!.copy.id);
  const [comparedId, setComparedId] = useState<string>();
  const index = Math.max(
    0,
    conflicts.findIndex(({ copy }) => copy.id === chosenId),
  );
  const conflict = conflicts[index]!;
  if (conflict.copy.id !== chosenId) setChosenId(conflict.copy.id);
  const { message, options } = wordsFor(conflict, replica.painter, members);

  function look(): void {
    hideToast();
    goToConflict(editor, conflict);
    setComparedId(conflict.copy.id);
  }

  function next(): void {
    const following = conflicts[(index + 1) % conflicts.length]!;
    goToConflict(editor, following);
    setChosenId(following.copy.id);
  }

  function choose(choice: Choice): void {
    setComparedId(undefined);
    settleConflict(editor, conflict, choice);
  }

  const choices = mayEdit && (
    <View style={styles.row}>
      {options.map(({ choice, label }) => (
        <Button key={choice} label={label} onPress={() => choose(choice)} style={styles.choice} />
      ))}
    </View>
  );
  const isRecovered = conflict.kind === 'recovered';
  const looking = { label: isRecovered ? 'Look' : 'Compare', onPress: look };
  return (
    <View role="region" aria-label="Conflict" style={styles.banner}>
      <Notice icon={isRecovered ? LifeBuoy : GitCompareArrows} message={message} style={styles.notice}>
        <View>
          <IconButton label="Decide later" icon={X} onPress={onPutAway} />
          {isPhone && <IconButton {...looking} icon={Eye} />}
        </View>
      </Notice>
      <View style={[styles.row, styles.buttons]}>
        {conflicts.length > 1 && (
          <Button
            kind="quiet"
            label={`Next (${index + 1} of ${conflicts.length})`}
            onPress={next}
            style={styles.choice}
          />
        )}
        {!isPhone && <Button kind="quiet" {...looking} style={styles.choice} />}
        {choices}
      </View>
      {comparedId === conflict.copy.id && (
        <CompareDialog conflict={conflict} options={options} onClose={() => setComparedId(undefined)}>
          {choices}
        </CompareDialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { ...floatingSurface, width: '100%', maxWidth: 560, pointerEvents: 'box-none' },
  notice: { paddingBottom: 0, backgroundColor: 'transparent', pointerEvents: 'box-none' },
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  buttons: { padding: space.sm, paddingTop: 0 },
  choice: { maxWidth: 200, paddingHorizontal: space.sm },
});
