import { strokeToolOf, type Editor } from '@pegbar/editor';
import { pasteOwnCopy, systemClipboardMayBeOlder } from '@/features/image-import/latest-copy';
import { LIGHT_TABLE_SHORTCUTS } from '@/features/light-table/light-table-shortcuts';
import { toggleSheetWindow } from '@/features/model-sheets/window-state';
import { NOTE_SHORTCUTS } from '@/features/notes/note-shortcuts';
import { MOTION_SHORTCUTS } from '@/features/motion/motion-shortcuts';
import { TIMELINE_SHORTCUT_GROUPS, TIMELINE_SHORTCUTS } from '@/features/timeline/timeline-shortcuts';
import { useHardwareKeys } from '@/platform/hardware-keys';
import { useEditor } from './editor-context';
import type { Shortcut } from './shortcut';

const ZOOM_STEP = Math.SQRT2;
const TURN_STEP = Math.PI / 12;
const WIDTH_STEP = 1.2;

function scaleWidth({ settings, toolMode }: Editor, factor: number): void {
  const tool = strokeToolOf(toolMode.tool);
  const { width } = settings.state.getState()[tool];
  settings.setWidth(tool, factor > 1 ? Math.ceil(width * factor) : Math.floor(width * factor));
}

const TOOL_SHORTCUTS = {
  Brush: { combos: ['b'], run: ({ toolMode }) => toolMode.choose('brush') },
  Eraser: { combos: ['e'], run: ({ toolMode }) => toolMode.choose('eraser') },
  Fill: { combos: ['g'], run: ({ toolMode }) => toolMode.choose('fill') },
  Lasso: { combos: ['l'], run: ({ toolMode }) => toolMode.choose('lasso') },
  Move: { combos: ['v'], run: ({ toolMode }) => toolMode.choose('move') },
  Shape: { combos: ['u'], run: ({ toolMode }) => toolMode.choose('shape') },
  Eyedropper: { combos: ['i'], run: ({ toolMode }) => toolMode.choose('eyedropper') },
  'Thinner brush': { combos: ['['], run: (editor) => scaleWidth(editor, 1 / WIDTH_STEP) },
  'Wider brush': { combos: [']'], run: (editor) => scaleWidth(editor, WIDTH_STEP) },
} satisfies Record<string, Shortcut>;

const EDIT_SHORTCUTS = {
  Undo: { combos: ['mod+z'], run: ({ history }) => history.undo() },
  Redo: { combos: ['mod+shift+z', 'mod+y'], run: ({ history }) => history.redo() },
  Copy: { combos: ['mod+c'], run: ({ clipboard }) => clipboard.copy() },
  Cut: { combos: ['mod+x'], run: ({ clipboard }) => clipboard.cut() },
  Paste: {
    combos: ['mod+v'],
    // Otherwise the browser pastes: an image from another program if that was copied last, and else Pegbar's copy.
    applies: systemClipboardMayBeOlder,
    run: pasteOwnCopy,
  },
  Clear: {
    combos: ['delete', 'backspace'],
    run: ({ clipboard, toolMode, motion }) =>
      toolMode.tool === 'animate' ? motion.deleteKey() : clipboard.clear(),
  },
  Deselect: { combos: ['mod+d', 'escape'], run: ({ clipboard }) => clipboard.deselect() },
} satisfies Record<string, Shortcut>;

const VIEW_SHORTCUTS = {
  'Zoom in': { combos: ['+', '='], run: ({ view }) => view.zoomBy(ZOOM_STEP) },
  'Zoom out': { combos: ['-'], run: ({ view }) => view.zoomBy(1 / ZOOM_STEP) },
  'Reset view': { combos: ['0'], run: ({ view }) => view.reset() },
  'Actual size': { combos: ['1'], run: ({ view }) => view.showActualSize() },
  'Turn view left': { combos: ['4'], run: ({ view }) => view.rotateBy(-TURN_STEP) },
  'Turn view right': { combos: ['6'], run: ({ view }) => view.rotateBy(TURN_STEP) },
  'Whole stage': { combos: ['s'], run: ({ view }) => view.showStage(!view.showsStage) },
  'Model sheets': { combos: ['shift+i'], run: toggleSheetWindow },
  'Mirror view': { combos: ['m'], run: ({ view }) => view.toggleMirror() },
} satisfies Record<string, Shortcut>;

/** By the headings that they are listed under. */
export const SHORTCUT_GROUPS = {
  Tools: TOOL_SHORTCUTS,
  Edit: EDIT_SHORTCUTS,
  View: VIEW_SHORTCUTS,
  ...TIMELINE_SHORTCUT_GROUPS,
  'Keys and camera': MOTION_SHORTCUTS,
  'Light table': LIGHT_TABLE_SHORTCUTS,
  Review: NOTE_SHORTCUTS,
};

const SHORTCUTS = {
  ...TOOL_SHORTCUTS,
  ...EDIT_SHORTCUTS,
  ...VIEW_SHORTCUTS,
  ...TIMELINE_SHORTCUTS,
  ...MOTION_SHORTCUTS,
  ...LIGHT_TABLE_SHORTCUTS,
  ...NOTE_SHORTCUTS,
};

export type Command = keyof typeof SHORTCUTS;

const KEY_NAMES: Record<string, string> = {
  mod: 'Ctrl',
  arrowleft: '←',
  arrowright: '→',
  arrowup: '↑',
  arrowdown: '↓',
  ',': 'Comma',
  '.': 'Full stop',
};

export function keysFor(command: Command): string {
  const keys = SHORTCUTS[command].combos[0].split(/\+(?!$)/);
  return keys.map((key) => KEY_NAMES[key] ?? key.charAt(0).toUpperCase() + key.slice(1)).join('+');
}

/** The props of a button that does what a shortcut does. */
export function useCommand(command: Command) {
  const editor = useEditor();
  return { label: command, shortcut: keysFor(command), onPress: () => SHORTCUTS[command].run(editor) };
}

export function useShortcuts(): void {
  const editor = useEditor();
  useHardwareKeys(({ combo, down }) => {
    if (combo === 'space') {
      editor.input.setPanKeyHeld(down);
      return true;
    }
    const shortcut = Object.values<Shortcut>(SHORTCUTS).find(
      ({ combos, applies }) => combos.includes(combo) && applies?.(editor) !== false,
    );
    (down ? shortcut?.run : shortcut?.release)?.(editor);
    return shortcut !== undefined;
  });
}
