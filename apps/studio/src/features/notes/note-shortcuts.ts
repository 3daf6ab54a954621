import type { Shortcut } from '@/features/editor/shortcut';

export const NOTE_SHORTCUTS = {
  'New note': { combos: ['c'], run: ({ notes }) => notes.startWriting() },
  Notes: { combos: ['shift+c'], run: ({ notes }) => notes.setReading(!notes.state.getState().isReading) },
} satisfies Record<string, Shortcut>;
