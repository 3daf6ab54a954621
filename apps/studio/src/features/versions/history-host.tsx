import { createContext, use, useState, type ReactNode } from 'react';
import { HistoryPanel } from './history-panel';

const SetOpen = createContext<(isOpen: boolean) => void>(() => undefined);

/** Holds the panel above the top bar, whose buttons are made anew when a phone is turned to watch a version. */
export function HistoryHost({ children }: { children: ReactNode }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <SetOpen value={setOpen}>
      {children}
      {isOpen && <HistoryPanel onClose={() => setOpen(false)} />}
    </SetOpen>
  );
}

export function useOpenHistory(): () => void {
  const setOpen = use(SetOpen);
  return () => setOpen(true);
}
