import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentProps,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import type { View } from 'react-native';
import { IconButton } from '@/ui/icon-button';
import type { Anchor } from '@/ui/overlay/anchored';

const OpenPanel = createContext<readonly [string | undefined, Dispatch<SetStateAction<string | undefined>>]>([
  undefined,
  () => undefined,
]);

export function OnePanelAtATime({ children }: { children: ReactNode }) {
  return <OpenPanel value={useState<string>()}>{children}</OpenPanel>;
}

/** For a panel that is opened by more than its button. It closes any other, and is closed by the next. */
export function useOnlyPanel(label: string, onClose: () => void): void {
  const [openLabel, setOpenLabel] = use(OpenPanel);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    setOpenLabel(label);
    return () => setOpenLabel((current) => (current === label ? undefined : current));
  }, [setOpenLabel, label]);
  const isOwn = openLabel === label;
  const wasOwn = useRef(false);
  useEffect(() => {
    if (wasOwn.current && !isOwn) close();
    wasOwn.current = isOwn;
  }, [isOwn]);
}

export interface OpenPanelProps {
  readonly anchor: Anchor;
  readonly onClose: () => void;
}

interface PanelButtonProps extends Pick<ComponentProps<typeof IconButton>, 'label' | 'icon' | 'children'> {
  /** Rendered only while it is open. */
  panel: (props: OpenPanelProps) => ReactNode;
}

/** A button that opens its panel, and closes any other. */
export function PanelButton({ panel: PanelContent, ...button }: PanelButtonProps) {
  const [openLabel, setOpenLabel] = use(OpenPanel);
  const anchor = useRef<View>(null);
  const { label } = button;
  const open = openLabel === label;
  // A button that goes away, with its tool say, does not come back open.
  useEffect(
    () => () => setOpenLabel((current) => (current === label ? undefined : current)),
    [setOpenLabel, label],
  );
  return (
    <>
      <IconButton
        {...button}
        ref={anchor}
        open={open}
        onPress={() => setOpenLabel(open ? undefined : button.label)}
      />
      {open && <PanelContent anchor={anchor} onClose={() => setOpenLabel(undefined)} />}
    </>
  );
}
