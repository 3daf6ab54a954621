import type { NoteDraft, NoteSpot } from '@pegbar/editor/notes';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useTeam } from '@/features/production/film-team';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { errorMessage } from '@/ui/error-message';
import { IconButton } from '@/ui/icon-button';
import { X } from '@/ui/icons';
import { useIsShort } from '@/ui/layout-class';
import { ModalLayer } from '@/ui/overlay/modal-layer';
import { Overlay } from '@/ui/overlay/overlay';
import { Select } from '@/ui/select-field';
import { ErrorState, LoadingState } from '@/ui/states';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import { DraftCanvas } from './draft-canvas';
import { DraftTools } from './draft-tools';
import { MentionField } from './mention-field';
import { useNoteDraft } from './use-note-draft';

interface NoteComposerProps extends NoteSpot {
  onClose: () => void;
  /** Called before `onClose`, once the note is safe on the device. */
  onAdded?: (noteId: string) => void;
}

interface SheetProps {
  frame: number;
  draft?: NoteDraft;
  action?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

function Sheet({ frame, draft, action, onClose, children }: SheetProps) {
  // A modal layer keeps keys from the window, where shortcuts otherwise listen.
  const keys = {
    onKeyDown(event: KeyboardEvent) {
      if (event.key.toLowerCase() !== 'z' || !(event.ctrlKey || event.metaKey)) return;
      // Otherwise the browser would undo the last typing too.
      event.preventDefault();
      draft?.pad[event.shiftKey ? 'redo' : 'undo']();
    },
  };
  return (
    <ModalLayer onClose={onClose} closesFromOutside={false}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, styles.ground]}>
        <SafeAreaView style={styles.fill}>
          <View role="dialog" aria-modal aria-label="New note" tabIndex={-1} {...keys} style={styles.dialog}>
            <View style={styles.header}>
              <IconButton label="Cancel" icon={X} onPress={onClose} />
              <View style={styles.fill}>
                <Text strong role="heading" numberOfLines={1}>
                  Note on frame {frame}
                </Text>
                <Text size="small" secondary numberOfLines={1}>
                  {draft?.shot.name ?? ' '}
                </Text>
              </View>
              {action}
            </View>
            {children}
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

function SequenceChoice({ draft: { sequences, state } }: { draft: NoteDraft }) {
  const chosenId = useStore(state, ({ sequenceId }) => sequenceId);
  if (sequences.length < 2) return null;
  const choices = sequences.map(({ id, name }, i) => ({
    label: sequences.findIndex((each) => each.name === name) === i ? name : `${name} (${i + 1})`,
    value: id,
  }));
  return (
    <View style={styles.choice}>
      <Text size="small" secondary>
        Follows the drawing in
      </Text>
      <View style={styles.fill}>
        <Select
          label="Sequence"
          value={chosenId}
          choices={choices}
          onChange={(sequenceId) => state.setState({ sequenceId })}
        />
      </View>
    </View>
  );
}

function Writing({
  draft,
  onAdded,
  onClose,
}: { draft: NoteDraft } & Pick<NoteComposerProps, 'onAdded' | 'onClose'>) {
  const team = useTeam(draft.shot.filmId);
  const text = useStore(draft.state, (state) => state.text);
  const [isAsking, setAsking] = useState(false);
  const hasContent = useStore(draft.pad.state, ({ hasInk }) => hasInk) || text.trim() !== '';
  const adding = useMutation({
    mutationFn: () => draft.post(),
    onSuccess(noteId) {
      onAdded?.(noteId);
      onClose();
    },
  });
  const add = () => hasContent && !adding.isPending && adding.mutate();
  function discard(): void {
    draft.discard();
    onClose();
  }
  const { width, height } = useWindowDimensions();
  const [isWide, isShort] = [width > height, useIsShort()];

  const action = (
    <Button label="Add note" kind="primary" disabled={!hasContent} busy={adding.isPending} onPress={add} />
  );
  return (
    <Sheet
      frame={draft.frame}
      draft={draft}
      action={action}
      onClose={() => (hasContent ? setAsking(true) : discard())}
    >
      <View style={[styles.fill, isWide && styles.row]}>
        <DraftCanvas draft={draft} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={isWide ? styles.beside : styles.below}
          contentContainerStyle={styles.form}
        >
          {draft.isResumed && (
            <Text role="status" size="small" color={colors.information}>
              You left this note unfinished. Add it, or cancel to discard it.
            </Text>
          )}
          <DraftTools draft={draft} />
          <MentionField
            label="Note"
            placeholder="What should change? Type @ to tell someone."
            team={team}
            lines={isWide && !isShort ? 6 : 2}
            text={text}
            error={adding.error ? errorMessage(adding.error) : undefined}
            onChange={(typed) => draft.state.setState({ text: typed })}
            onSubmit={add}
          />
          <SequenceChoice draft={draft} />
        </ScrollView>
      </View>
      {isAsking && (
        <ConfirmDialog
          danger
          title="Discard this note?"
          message="It has not been added, so what you wrote and drew will be lost."
          confirmLabel="Discard"
          onConfirm={discard}
          onClose={() => setAsking(false)}
        />
      )}
    </Sheet>
  );
}

/** Fills the window with one frame of a shot, to write and draw a note on. It needs no editor and no lock. */
export function NoteComposer({ onClose, onAdded = () => undefined, ...spot }: NoteComposerProps) {
  const [attempt, setAttempt] = useState(0);
  const opening = useNoteDraft(spot, attempt);
  return (
    <Overlay modal>
      {opening && 'draft' in opening ? (
        <Writing draft={opening.draft} onAdded={onAdded} onClose={onClose} />
      ) : (
        <Sheet frame={spot.frame} onClose={onClose}>
          {opening ? (
            <ErrorState error={opening.error} onRetry={() => setAttempt(attempt + 1)} />
          ) : (
            <LoadingState label="Opening the frame" />
          )}
        </Sheet>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: { flex: 1, outlineWidth: 0, userSelect: 'none' },
  ground: { backgroundColor: colors.bar },
  row: { flexDirection: 'row' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs + 1,
    paddingRight: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  beside: { flexGrow: 0, width: 378, maxWidth: '45%', borderLeftWidth: 1, borderLeftColor: colors.border },
  below: { flexGrow: 0, maxHeight: '70%', borderTopWidth: 1, borderTopColor: colors.border },
  form: { padding: space.md, gap: space.md },
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
