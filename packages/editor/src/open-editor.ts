import type { Point } from '@pegbar/render';
import { acrossDrawings } from './across/across.ts';
import { guardApproval } from './approval/approval-guard.ts';
import { EditQueue } from './editing/edit-queue.ts';
import type { Editing } from './editing/editing.ts';
import { History } from './editing/history.ts';
import { Previews } from './editing/previews.ts';
import { fillTool } from './fill/index.ts';
import { createGestureRecogniser } from './gestures/index.ts';
import { fullSizeImport, imageImport } from './images/index.ts';
import { layerCommands } from './layers/index.ts';
import { openLightTable } from './light-table/index.ts';
import { openLive } from './live/index.ts';
import { modelSheets } from './model-sheets/index.ts';
import { animateTool } from './motion/animate-tool.ts';
import { keyCommands } from './motion/key-commands.ts';
import { moveTool } from './move/move-tool.ts';
import { Mover } from './move/mover.ts';
import { openNotes } from './notes/open-notes.ts';
import { showFrameGuides } from './screen/frame-guides.ts';
import { Screen } from './screen/screen.ts';
import { Thumbnails } from './screen/thumbnails.ts';
import { View } from './screen/view.ts';
import { clipboardCommands } from './selection/clipboard.ts';
import { lassoTool } from './selection/lasso-tool.ts';
import { createSelection } from './selection/selection.ts';
import { openSound } from './sound/index.ts';
import { Cursor } from './timeline/cursor.ts';
import { Playback } from './timeline/playback.ts';
import { timelineCommands } from './timeline/timeline-commands.ts';
import { LayerClaims } from './together/layer-claims.ts';
import { BrushOutline } from './tools/brush-outline.ts';
import { eyedropperTool } from './tools/eyedropper-tool.ts';
import { mindingPlacement } from './tools/placement-guard.ts';
import { routeGestures } from './tools/route-gestures.ts';
import { strokeTool } from './tools/stroke-tool.ts';
import { ToolMode } from './tools/tool-mode.ts';
import type { Tool } from './tools/tool.ts';
import type { Workspace } from './workspace.ts';

/** An open shot. Screens show the state of its parts, and forward input to them. */
export type Editor = Awaited<ReturnType<typeof openEditor>>;

/** Only wiring: each part is given the few others that it uses. */
export async function openEditor(workspace: Workspace, shotId: string, options: { watch?: boolean } = {}) {
  const { platform, settings, brushes, fillSettings, preferences, images, strokes, shots } = workspace;
  const { graphics, clock, requestFrame, newId, random, notify } = platform;
  const held = await shots.hold(shotId, options);
  const { replica } = held;
  const { width, height, fps } = replica.state.getState().shot;
  const canvasSize = { width, height };

  const previews = new Previews(replica);
  const cursor = new Cursor(previews);
  const queue = new EditQueue(images, clock, notify);
  const selection = createSelection();
  const playback = new Playback({ cursor, previews, clock, fps });
  const claims = new LayerClaims({ replica, cursor, clock, onAnswer: () => queue.wake() });
  const history = new History({ replica, cursor, queue, playback, claims, notify });
  const approval = guardApproval({ replica, history, queue });
  const releaseUndoFiles = replica.keepFilesOf(() => history.ops);
  const editing: Editing = {
    canvasSize,
    graphics,
    images,
    previews,
    cursor,
    selection,
    queue,
    history,
    claims,
    newId,
    random,
    notify,
  };

  const view = new View(canvasSize);
  const screen = new Screen({ ...editing, view, playback, clock, requestFrame });
  const guides = showFrameGuides({ ...editing, screen, view, preferences });
  const thumbnails = new Thumbnails({ ...editing, clock });

  const lightTable = openLightTable({ shotId, editing, screen, view, playback, platform });
  const sound = openSound({ editing, playback, replica, workspace });
  const notes = openNotes({ shotId, editing, screen, view, playback, workspace });
  const live = openLive({ editing, notes: notes.list, replica, screen, playback, workspace });

  const toolMode = new ToolMode();
  const mover = new Mover(editing, toolMode, screen.redraw);
  const clipboard = clipboardCommands(editing, workspace.clipboard, mover, toolMode);
  const across = acrossDrawings({ editing, view, mover, toolMode, settings, fillSettings });
  const outline = new BrushOutline({ skia: graphics.skia, screen, view, toolMode, settings });
  const motion = keyCommands(editing, playback, toolMode);
  const strokeParts = { editing, strokes, settings, mover, view, stream: live.stream, platform };
  const painting = (tool: Tool) => mindingPlacement(editing, view, tool);
  const tools = {
    brush: painting(strokeTool('brush', strokeParts)),
    eraser: painting(strokeTool('eraser', strokeParts)),
    shape: painting(strokeTool('shape', strokeParts)),
    fill: painting(fillTool(editing, view, settings, fillSettings)),
    lasso: lassoTool({ ...editing, screen, view }),
    move: moveTool({ ...editing, mover, screen, view, playback }),
    animate: animateTool({ ...editing, screen, view, playback, toolMode, commands: motion }),
    eyedropper: eyedropperTool({ ...editing, screen, view, toolMode, settings }),
  };
  const openClipboardMenu = (at: Point) => clipboard.menu.setState({ at });
  const emit = routeGestures({
    tools,
    toolMode,
    mover,
    view,
    history,
    playback,
    outline,
    preferences,
    lightTable,
    across,
    openClipboardMenu,
  });
  const input = createGestureRecogniser({ clock, emit, penOnly: () => preferences.getState().penOnly });
  const timeline = timelineCommands(editing, playback, { replica, workspace });
  // Lip sync steps on past the end, and the next tap holds the last mouth up to there.
  timeline.repeating.subscribe(({ isOpen }) => screen.holdLastFrame(isOpen));

  return {
    canvasSize,
    replica,
    previews,
    cursor,
    queue,
    history,
    claims,
    approval,
    playback,
    timeline,
    layers: layerCommands(editing),
    importImage: imageImport(editing, platform.api),
    keepFullSize: fullSizeImport(editing, platform.api),
    modelSheets: modelSheets(platform, previews.content.filmId, { toolMode, settings, input }),
    brushes,
    fillSettings,
    across,
    lightTable,
    sound,
    notes,
    live,
    view,
    screen,
    thumbnails,
    toolMode,
    selection,
    mover,
    motion,
    clipboard,
    settings,
    preferences,
    input,
    /** A stroke that is under way is kept, and saving goes on. */
    close(): void {
      input.reset();
      queue.close();
      playback.pause();
      for (const part of [
        live,
        notes,
        claims,
        approval,
        across,
        sound,
        lightTable,
        mover,
        outline,
        guides,
        thumbnails,
        screen,
        cursor,
        previews,
      ])
        part.dispose();
      releaseUndoFiles();
      held.release();
    },
  };
}
