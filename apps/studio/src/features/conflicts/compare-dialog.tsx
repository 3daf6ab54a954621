import { layersAfter, type Choice, type Conflict, type Option } from '@pegbar/editor/conflicts';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Thumbnail } from '@/features/canvas/thumbnail';
import { useEditor } from '@/features/editor/editor-context';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

function Version({ conflict, choice, caption }: { conflict: Conflict; choice: Choice; caption: string }) {
  const { replica } = useEditor();
  const content = useStore(replica.state, (state) => state.content);
  const aspectRatio = useStore(replica.state, ({ shot }) => shot.width / shot.height);
  const layers = useMemo(() => layersAfter(content, conflict, choice), [content, conflict, choice]);
  return (
    <View role="img" aria-label={caption} style={styles.version}>
      <Text size="small" secondary>
        {caption}
      </Text>
      <Thumbnail layers={layers} size="large" style={{ aspectRatio }} />
    </View>
  );
}

interface CompareProps {
  conflict: Conflict;
  options: readonly Option[];
  /** The buttons that settle it, if this person may. */
  children: ReactNode;
  onClose: () => void;
}

/** The whole drawing as each choice would leave it. */
export function CompareDialog({ conflict, options, children, onClose }: CompareProps) {
  return (
    <Dialog
      title={conflict.kind === 'recovered' ? 'Recovered paint' : 'Both versions'}
      onClose={onClose}
      actions={
        <>
          {children}
          <Button kind="quiet" label="Close" onPress={onClose} />
        </>
      }
    >
      {options.map(
        ({ choice, caption }) =>
          caption !== undefined && (
            <Version key={choice} conflict={conflict} choice={choice} caption={caption} />
          ),
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ version: { gap: space.xs } });
