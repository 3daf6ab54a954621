import type { Shortcut } from '@/features/editor/shortcut';

export const LIGHT_TABLE_SHORTCUTS = {
  'Onion skin': {
    combos: ['o'],
    run: ({ lightTable: { onion } }) => onion.setEnabled(!onion.state.getState().enabled),
  },
  'Hold to flip back': {
    combos: ['q'],
    run: ({ lightTable }) => lightTable.flipper.hold('back', -1),
    release: ({ lightTable }) => lightTable.flipper.release('back'),
  },
  'Hold to flip forward': {
    combos: ['w'],
    run: ({ lightTable }) => lightTable.flipper.hold('forward', 1),
    release: ({ lightTable }) => lightTable.flipper.release('forward'),
  },
  'Hold to roll through five drawings': {
    combos: ['f'],
    run: ({ lightTable }) => lightTable.flipper.roll(),
    release: ({ lightTable }) => lightTable.flipper.release('roll'),
  },
  'Shift and trace': { combos: ['t'], run: ({ lightTable }) => lightTable.shifter.toggle() },
} satisfies Record<string, Shortcut>;
