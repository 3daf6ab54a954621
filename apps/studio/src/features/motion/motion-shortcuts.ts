import type { Shortcut } from '@/features/editor/shortcut';

export const MOTION_SHORTCUTS = {
  Animate: {
    combos: ['a'],
    run: ({ motion, cursor }) => motion.animate(cursor.current.sequence?.id ?? null),
  },
  'Animate camera': { combos: ['shift+a'], run: ({ motion }) => motion.animate(null) },
  'Add motion key': { combos: ['j'], run: ({ motion }) => motion.addKey() },
  'Delete motion key': { combos: ['shift+j'], run: ({ motion }) => motion.deleteKey() },
  'Previous motion key': { combos: ['('], run: ({ motion }) => motion.step(-1) },
  'Next motion key': { combos: [')'], run: ({ motion }) => motion.step(1) },
} satisfies Record<string, Shortcut>;
