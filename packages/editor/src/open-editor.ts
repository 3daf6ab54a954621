import { EditQueue } from './editing/edit-queue.ts';
import type { Editing } from './editing/editing.ts';
import { History } from './editing/history.ts';
import { Previews } from './editing/previews.ts';
import { createGestureRecogniser } from './gestures/index.ts';
import { Screen } from './screen/screen.ts';
import { Thumbnails } from './screen/thumbnails.ts';
import { View } from './screen/view.ts';
import { Cursor } from './timeline/cursor.ts';
import { Playback } from './timeline/playback.ts';
import { timelineCommands } from './timeline/timeline-commands.ts';
import { BrushOutline } from './tools/brush-outline.ts';
import { routeGestures } from './tools/route-gestures.ts';
import { strokeTool } from './tools/stroke-tool.ts';
import { ToolMode } from './tools/tool-mode.ts';
import type { Workspace } from './workspace.ts';

/** An open shot. Screens show the state of its parts, and forward input to them. */
export type Editor = Awaited<ReturnType<typeof openEditor>>;

/** Only wiring: each part is given the few others that it uses. */
export async function openEditor({ platform, settings, images, strokes, shots }: Workspace, shotId: string) {
  const { graphics, clock, requestFrame, newId, random, notify } = platform;
  const held = await shots.hold(shotId);
  const { replica } = held;
  const { width, height, fps } = replica.state.getState().shot;
  const canvasSize = { width, height };

  const previews = new Previews(replica);
  const cursor = new Cursor(previews);
  const queue = new EditQueue(images, clock);
  const playback = new Playback({ cursor, previews, clock, fps });
  const history = new History({ replica, cursor, queue, playback, notify });
  const releaseUndoFiles = replica.keepFilesOf(() => history.ops);
  const editing: Editing = {
    canvasSize,
    graphics,
    images,
    previews,
    cursor,
    queue,
    history,
    newId,
    random,
    notify,
  };

  const view = new View(canvasSize);
  const screen = new Screen({ ...editing, view, playback, clock, requestFrame });
  const isBusy = () => playback.direction !== undefined || previews.state.getState().inks.length > 0;
  const thumbnails = new Thumbnails({ ...editing, clock, isBusy });

  const toolMode = new ToolMode();
  const outline = new BrushOutline({ skia: graphics.skia, screen, view, toolMode, settings });
  const tools = {
    brush: strokeTool('brush', editing, strokes, settings),
    eraser: strokeTool('eraser', editing, strokes, settings),
  };
  const emit = routeGestures({ tools, toolMode, view, history, playback, outline });
  const input = createGestureRecogniser({ clock, emit, penOnly: () => false });

  return {
    replica,
    previews,
    cursor,
    queue,
    history,
    playback,
    timeline: timelineCommands(editing, playback),
    view,
    screen,
    thumbnails,
    toolMode,
    settings,
    input,
    /** A stroke that is under way is kept, and saving goes on. */
    close(): void {
      input.reset();
      queue.close();
      playback.pause();
      for (const part of [outline, thumbnails, screen, cursor, previews]) part.dispose();
      releaseUndoFiles();
      held.release();
    },
  };
}
