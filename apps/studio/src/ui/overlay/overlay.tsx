import { createContext, use, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Entry {
  readonly content: ReactNode;
  readonly modal: boolean;
}
type Entries = ReadonlyMap<string, Entry>;

const SetEntries = createContext<((change: (entries: Entries) => Entries) => void) | undefined>(undefined);

/** False under a later modal overlay: two that each hid their siblings would hide each other from a screen reader. */
export const IsTopModal = createContext(true);

/**
 * Shows the overlays of its children above them, and must fill the window. Every screen has one.
 * An overlay sees the React contexts around its host: to give it a screen's own, nest a host inside them.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [entries, setEntries] = useState<Entries>(new Map());
  const topModalId = [...entries].findLast(([, { modal }]) => modal)?.[0];
  return (
    <SetEntries value={setEntries}>
      <View style={styles.screen} aria-hidden={topModalId !== undefined} collapsable={false}>
        {children}
      </View>
      {[...entries].map(([id, { content }]) => (
        <IsTopModal key={id} value={id === topModalId}>
          {content}
        </IsTopModal>
      ))}
    </SetEntries>
  );
}

/** React Native has no portals, and its Modal takes every touch, which would stop people drawing. */
export function Overlay({ children, modal = false }: { children: ReactNode; modal?: boolean }) {
  const setEntries = use(SetEntries);
  if (!setEntries) throw new Error('An overlay needs an OverlayHost around it.');
  const id = useId();
  useLayoutEffect(
    () => setEntries((entries) => new Map(entries).set(id, { content: children, modal })),
    [setEntries, id, children, modal],
  );
  useLayoutEffect(
    () => () => setEntries((entries) => new Map([...entries].filter(([key]) => key !== id))),
    [setEntries, id],
  );
  return null;
}

const styles = StyleSheet.create({ screen: { flex: 1, zIndex: 0 } });
