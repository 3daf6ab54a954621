import { useState, type ReactNode } from 'react';
import type { Ask } from './menu-props';

/** Render `asked` beside the menu that is given `ask`. */
export function useAsk(): { ask: Ask; asked: ReactNode } {
  const [asked, setAsked] = useState<ReactNode>();
  return { asked, ask: (dialog) => setAsked(dialog(() => setAsked(undefined))) };
}
