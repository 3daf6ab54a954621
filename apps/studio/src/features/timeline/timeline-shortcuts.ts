import type { Editor } from '@pegbar/editor';
import { shotLength } from '@pegbar/model';
import type { Shortcut } from '@/features/editor/shortcut';

const ZOOM_STEP = 1.5;

/** The selected drawings, or else the current one. */
const atHand = ({ timeline }: Editor) => timeline.selection.idsAtHand();

function changeHold(editor: Editor, by: 1 | -1): void {
  const { selectedDrawings, drawing } = editor.cursor.current;
  const leading = selectedDrawings[0] ?? drawing;
  if (leading) editor.timeline.setHold(atHand(editor), leading.holdFrames + by);
}

function toggleMark(editor: Editor, mark: 'key' | 'breakdown'): void {
  const { selectedDrawings, drawing } = editor.cursor.current;
  editor.timeline.markDrawings(atHand(editor), (selectedDrawings[0] ?? drawing)?.mark === mark ? null : mark);
}

const PLAYHEAD_SHORTCUTS = {
  'Play forward': { combos: ['enter'], run: ({ playback }) => playback.toggle('forward') },
  'Play backward': { combos: ['shift+enter'], run: ({ playback }) => playback.toggle('backward') },
  'Previous drawing': { combos: [','], run: ({ timeline }) => timeline.previousDrawing() },
  'Next drawing': { combos: ['.'], run: ({ timeline }) => timeline.nextDrawing() },
  'Previous key': { combos: ['<'], run: ({ timeline }) => timeline.previousKey() },
  'Next key': { combos: ['>'], run: ({ timeline }) => timeline.nextKey() },
  'Previous frame': {
    combos: ['arrowleft'],
    run: ({ timeline, cursor }) => timeline.seek(cursor.current.frame - 1),
  },
  'Next frame': {
    combos: ['arrowright'],
    run: ({ timeline, cursor }) => timeline.seek(cursor.current.frame + 1),
  },
  'First frame': { combos: ['home'], run: ({ timeline }) => timeline.seek(1) },
  'Last frame': {
    combos: ['end'],
    run: ({ timeline, previews }) => timeline.seek(shotLength(previews.content)),
  },
  'Sequence above': { combos: ['arrowup'], run: ({ timeline }) => timeline.stepSequence(1) },
  'Sequence below': { combos: ['arrowdown'], run: ({ timeline }) => timeline.stepSequence(-1) },
} satisfies Record<string, Shortcut>;

const DRAWING_SHORTCUTS = {
  'Add drawing': { combos: ['n'], run: ({ timeline }) => timeline.addDrawing() },
  'Insert in-between': {
    combos: ['shift+n'],
    run: ({ timeline, cursor }) =>
      cursor.current.drawing && timeline.insertInBetween(cursor.current.drawing.id),
  },
  'Duplicate drawing': { combos: ['d'], run: (editor) => editor.timeline.duplicateDrawing(atHand(editor)) },
  'Repeat drawing': { combos: ['shift+d'], run: ({ timeline }) => timeline.toggleRepeating() },
  'Delete drawing': {
    combos: ['shift+delete', 'shift+backspace'],
    run: (editor) => editor.timeline.deleteDrawing(atHand(editor)),
  },
  'Shorter hold': { combos: ['shift+arrowleft'], run: (editor) => changeHold(editor, -1) },
  'Longer hold': { combos: ['shift+arrowright'], run: (editor) => changeHold(editor, 1) },
  'Move earlier': {
    combos: ['mod+arrowleft'],
    run: (editor) => editor.timeline.nudgeDrawings(atHand(editor), -1),
  },
  'Move later': {
    combos: ['mod+arrowright'],
    run: (editor) => editor.timeline.nudgeDrawings(atHand(editor), 1),
  },
  'Mark as key': { combos: ['k'], run: (editor) => toggleMark(editor, 'key') },
  'Mark as breakdown': { combos: ['shift+k'], run: (editor) => toggleMark(editor, 'breakdown') },
  'Select all drawings': { combos: ['mod+a'], run: ({ timeline }) => timeline.selection.all() },
  'Add sequence': { combos: ['shift+s'], run: ({ timeline }) => timeline.addSequence() },
  'Keep timing': {
    combos: ['shift+t'],
    run: ({ timeline }) => timeline.session.setState(({ keepTiming }) => ({ keepTiming: !keepTiming })),
  },
} satisfies Record<string, Shortcut>;

const RANGE_AND_ZOOM_SHORTCUTS = {
  'Playback range': { combos: ['r'], run: ({ timeline }) => timeline.toggleRange() },
  'Start range here': {
    combos: ['{'],
    run: ({ timeline, cursor }) => timeline.setRangeEnd('first', cursor.current.frame),
  },
  'End range here': {
    combos: ['}'],
    run: ({ timeline, cursor }) => timeline.setRangeEnd('last', cursor.current.frame),
  },

  'Zoom timeline in': { combos: ['z'], run: ({ timeline }) => timeline.viewport.zoomBy(ZOOM_STEP) },
  'Zoom timeline out': {
    combos: ['shift+z'],
    run: ({ timeline }) => timeline.viewport.zoomBy(1 / ZOOM_STEP),
  },
  'Reset timeline zoom': { combos: ['9'], run: ({ timeline }) => timeline.viewport.resetZoom() },
  'Fit shot in timeline': { combos: ['8'], run: ({ timeline }) => timeline.viewport.fitShot() },
  'Collapse timeline': {
    combos: ['\\'],
    run: ({ timeline }) => timeline.session.setState(({ collapsed }) => ({ collapsed: !collapsed })),
  },
} satisfies Record<string, Shortcut>;

export const TIMELINE_SHORTCUT_GROUPS = {
  'Playing and stepping': PLAYHEAD_SHORTCUTS,
  'Drawings and timing': DRAWING_SHORTCUTS,
  Timeline: RANGE_AND_ZOOM_SHORTCUTS,
};

export const TIMELINE_SHORTCUTS = {
  ...PLAYHEAD_SHORTCUTS,
  ...DRAWING_SHORTCUTS,
  ...RANGE_AND_ZOOM_SHORTCUTS,
};
