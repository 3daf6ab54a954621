import type { ShotReplica } from '@pegbar/sync';
import type { Editing } from '../editing/editing.ts';
import type { Workspace } from '../workspace.ts';
import { drawingClipboard } from './drawing-clipboard.ts';
import { drawingCommands } from './drawing-commands.ts';
import { drawingSelection } from './drawing-selection.ts';
import { importCommands } from './import-commands.ts';
import { navigation } from './navigation.ts';
import type { Playback } from './playback.ts';
import { rangeCommands } from './range-commands.ts';
import { repeatCommands } from './repeat-commands.ts';
import { sequenceCommands } from './sequence-commands.ts';
import { Viewport } from './surface/viewport.ts';
import { timelineEdit } from './timeline-edit.ts';
import { timelineSession } from './timeline-session.ts';

export type TimelineCommands = ReturnType<typeof timelineCommands>;

export function timelineCommands(
  editing: Editing,
  playback: Playback,
  { replica, workspace }: { replica: ShotReplica; workspace: Workspace },
) {
  const { id, fps } = replica.state.getState().shot;
  const { platform } = workspace;
  const session = timelineSession(workspace);
  const edits = timelineEdit(editing, playback);
  const sequences = sequenceCommands(editing, edits);

  return {
    session,
    viewport: new Viewport({
      ...editing,
      playback,
      clock: platform.clock,
      requestFrame: platform.requestFrame,
    }),
    selection: drawingSelection(editing),
    ...navigation(editing, playback),
    ...rangeCommands(editing, playback, fps),
    ...sequences,
    ...drawingCommands(editing, edits, session, sequences.addSequence),
    ...repeatCommands(editing, edits),
    ...drawingClipboard(editing, edits, { replica, workspace, session }),
    ...importCommands(editing, edits, session),

    /** For admins, and only with a connection. `null` lets the longest sequence decide again. */
    setCutLength: async (cutFrames: number | null): Promise<void> => {
      await platform.api.json('PATCH', `/shots/${id}`, { cutFrames });
      await replica.refresh();
    },
  };
}
