import type { Editor } from '@pegbar/editor';
import { useHardwareKeys } from '@/platform/hardware-keys';
import { useEditor } from './editor-context';

const ZOOM_STEP = Math.SQRT2;
const WIDTH_STEP = 1.2;

function scaleWidth({ settings, toolMode }: Editor, factor: number): void {
  const { width } = settings.state.getState()[toolMode.tool];
  settings.setWidth(toolMode.tool, factor > 1 ? Math.ceil(width * factor) : Math.floor(width * factor));
}

interface Shortcut {
  /** The first is the one that people are shown. */
  readonly combos: readonly [string, ...string[]];
  readonly run: (editor: Editor) => void;
}

const SHORTCUTS = {
  Brush: { combos: ['b'], run: ({ toolMode }) => toolMode.choose('brush') },
  Eraser: { combos: ['e'], run: ({ toolMode }) => toolMode.choose('eraser') },
  'Thinner brush': { combos: ['['], run: (editor) => scaleWidth(editor, 1 / WIDTH_STEP) },
  'Wider brush': { combos: [']'], run: (editor) => scaleWidth(editor, WIDTH_STEP) },
  Undo: { combos: ['mod+z'], run: ({ history }) => history.undo() },
  Redo: { combos: ['mod+shift+z', 'mod+y'], run: ({ history }) => history.redo() },
  'Zoom in': { combos: ['+', '='], run: ({ view }) => view.zoomBy(ZOOM_STEP) },
  'Zoom out': { combos: ['-'], run: ({ view }) => view.zoomBy(1 / ZOOM_STEP) },
  'Reset view': { combos: ['0'], run: ({ view }) => view.reset() },
  'Play forward': { combos: ['enter'], run: ({ playback }) => playback.toggle('forward') },
  'Play backward': { combos: ['shift+enter'], run: ({ playback }) => playback.toggle('backward') },
  'Previous drawing': { combos: [','], run: ({ timeline }) => timeline.previousDrawing() },
  'Next drawing': { combos: ['.'], run: ({ timeline }) => timeline.nextDrawing() },
  'Previous frame': {
    combos: ['arrowleft'],
    run: ({ timeline, cursor }) => timeline.seek(cursor.current.frame - 1),
  },
  'Next frame': {
    combos: ['arrowright'],
    run: ({ timeline, cursor }) => timeline.seek(cursor.current.frame + 1),
  },
  'Add drawing': { combos: ['n'], run: ({ timeline }) => timeline.addDrawing() },
} satisfies Record<string, Shortcut>;

export type Command = keyof typeof SHORTCUTS;

const KEY_NAMES: Record<string, string> = { mod: 'Ctrl', arrowleft: '←', arrowright: '→' };

function keysFor(command: Command): string {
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
    const shortcut = Object.values<Shortcut>(SHORTCUTS).find(({ combos }) => combos.includes(combo));
    if (down) shortcut?.run(editor);
    return shortcut !== undefined;
  });
}
