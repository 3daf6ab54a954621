import { placeAt } from '@pegbar/editor/reel';
import { sizeToFit, type Size } from '@pegbar/render';
import type { ShownNote } from '@pegbar/sync';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { shotAddress } from '@/features/editor/shot-address';
import { Byline } from '@/features/notes/byline';
import { FrameDrawOvers } from '@/features/notes/frame-draw-overs';
import { NoteText } from '@/features/notes/note-text';
import { useAuthorName } from '@/features/notes/use-author-name';
import { useTeam } from '@/features/production/film-team';
import { IconButton } from '@/ui/icon-button';
import { X } from '@/ui/icons';
import { useIsShort } from '@/ui/layout-class';
import { Text } from '@/ui/text';
import { colors, floatingSurface, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { counted } from '@/ui/wording';
import { useCurrentShot, type Reel, type ShotClip } from './film-lane';
import { frameOfNote, useOpenNotes, type NoteCounts } from './open-notes';

function LastReply({ replies }: Pick<ShownNote, 'replies'>) {
  const { author, text } = replies.at(-1)!;
  return (
    <Text size="small" secondary numberOfLines={2}>
      {replies.length > 1 && `${replies.length} replies · `}
      {useAuthorName(author)}: {text}
    </Text>
  );
}

/** It may cover the very thing that it speaks of, so it can be put away. The editor's panel has the other notes. */
function NoteCard({ shot, note, others }: { shot: ShotClip; note: ShownNote; others: number }) {
  const team = useTeam(shot.filmId);
  const [isHidden, setHidden] = useState(false);
  const isShort = useIsShort();
  if (isHidden) return null;
  return (
    <View style={[styles.card, isShort && styles.narrow]}>
      <Touchable
        aria-label={`Open the note${note.text && `: ${note.text.slice(0, 80)}`}`}
        onPress={() => router.push(shotAddress(shot.id, { noteId: note.id }))}
        style={styles.note}
      >
        <Byline writing={note} />
        {note.text !== '' && <NoteText text={note.text} team={team} lines={3} />}
        {note.replies.length > 0 && <LastReply replies={note.replies} />}
        {note.unsent && (
          <Text size="small" color={note.unsent.refusal ? colors.danger : colors.information}>
            {note.unsent.refusal ? 'Not sent' : 'Waiting to send'}
          </Text>
        )}
        {others > 0 && (
          <Text size="small" secondary>
            {counted(others, 'earlier note')} on this frame
          </Text>
        )}
      </Touchable>
      <IconButton label="Hide the note" icon={X} onPress={() => setHidden(true)} style={styles.hide} />
    </View>
  );
}

function NotesOfShot({ player, lane, shot, room }: Reel & { shot: ShotClip; room: Size }) {
  const frame = useStore(player.state, (state) =>
    state.isPlaying || state.isWaiting ? undefined : placeAt(lane, state.frame).frame,
  );
  const notes = useOpenNotes(shot).filter((note) => frameOfNote(note, shot) === frame);
  const newest = notes.at(-1);
  if (frame === undefined || !newest) return null;
  return (
    <>
      <View style={styles.room}>
        <View style={sizeToFit(shot, room)}>
          <FrameDrawOvers shotId={shot.id} frame={frame} notes={notes} />
        </View>
      </View>
      <NoteCard key={newest.id} shot={shot} note={newest} others={notes.length - 1} />
    </>
  );
}

/** The open notes of the frame on which the film has stopped. It lies over the picture, whose `room` it shares. */
export function FrameNotes({ counts, room, ...reel }: Reel & { counts: NoteCounts; room: Size }) {
  const shot = useCurrentShot(reel);
  return counts.has(shot.id) && <NotesOfShot key={shot.id} {...reel} {...{ shot, room }} />;
}

const styles = StyleSheet.create({
  room: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  card: {
    ...floatingSurface,
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.md,
    maxWidth: 400,
    flexDirection: 'row',
  },
  narrow: { maxWidth: 250 },
  note: { flex: 1, padding: space.md, paddingRight: 0, gap: space.sm },
  hide: { margin: 2 },
});
