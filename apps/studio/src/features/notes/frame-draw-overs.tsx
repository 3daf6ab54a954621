import type { Display } from '@pegbar/editor';
import { loadFrameDrawOvers } from '@pegbar/editor/notes';
import type { Note } from '@pegbar/model';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { workspaceFor } from '@/features/saving/workspace';
import { useSession } from '@/features/sign-in/session';
import { DisplayView } from '@/platform/display/display-view';

interface FrameDrawOversProps {
  shotId: string;
  frame: number;
  notes: readonly Note[];
}

function Sheet({ shotId, frame, notes }: FrameDrawOversProps) {
  const session = useSession();
  const [width, setWidth] = useState(0);
  // In a box, since the same display is given again whenever it must be drawn anew.
  const [shown, setShown] = useState<{ display: Display | undefined }>();
  const [onDisplay] = useState(() => (display: Display | undefined) => setShown({ display }));
  const load = useEffectEvent(async () =>
    loadFrameDrawOvers(await workspaceFor(session), { shotId, frame, notes, width }),
  );
  const noteIds = notes.map(({ id }) => id).join();
  useEffect(() => {
    const display = shown?.display;
    if (!display || width === 0) return undefined;
    let isWanted = true;
    // The notes' text still shows, and opening one says what is wrong.
    const showing = load().then(
      (show) => (isWanted ? show(display) : undefined),
      () => undefined,
    );
    return () => {
      isWanted = false;
      void showing.then((stop) => stop?.());
    };
  }, [shown, width, shotId, frame, noteIds]);
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.sheet}>
      <DisplayView onDisplay={onDisplay} />
    </View>
  );
}

/** The notes' draw-overs, for a screen that has no editor. It fills its parent, which must lie exactly over the frame. */
export function FrameDrawOvers({ notes, ...spot }: FrameDrawOversProps) {
  const drawn = notes.filter(({ drawOver }) => drawOver !== null);
  return drawn.length > 0 && <Sheet {...spot} notes={drawn} />;
}

const styles = StyleSheet.create({ sheet: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
