import type { PlacedClip } from '@pegbar/editor/reel';
import { memo, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MessageSquare } from '@/ui/icons';
import { colors } from '@/ui/tokens';
import type { ShotClip } from './film-lane';
import { frameOfNote, useOpenNotes } from './open-notes';
import { BLOCK_HEIGHT, POINTS_A_FRAME } from './shot-block';

const MARK_SIZE = 13;

interface NoteMarksProps extends PlacedClip<ShotClip> {
  /** Is told the film's frames that have a mark, and gives the way to take them back. */
  onMarks: (frames: readonly number[]) => () => void;
}

/** A mark over each frame of a shot that has an open note. */
export const NoteMarks = memo(function NoteMarks({ clip: shot, framesBefore, onMarks }: NoteMarksProps) {
  const notes = useOpenNotes(shot);
  const frames = useMemo(() => [...new Set(notes.map((note) => frameOfNote(note, shot)))], [notes, shot]);
  useEffect(() => onMarks(frames.map((frame) => framesBefore + frame)), [frames, framesBefore, onMarks]);
  return frames.map((frame) => (
    <View
      key={frame}
      accessible
      role="img"
      aria-label={`Note on frame ${frame} of ${shot.name}`}
      style={[styles.mark, { left: (framesBefore + frame - 0.5) * POINTS_A_FRAME - MARK_SIZE / 2 }]}
    >
      <MessageSquare size={MARK_SIZE} color={colors.information} fill={colors.information} />
    </View>
  ));
});

const styles = StyleSheet.create({ mark: { position: 'absolute', bottom: BLOCK_HEIGHT + 1 } });
