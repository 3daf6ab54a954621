import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { counted } from '@/ui/wording';

function ProgressDialog() {
  const { across } = useEditor();
  const { task, progress } = useStore(across.state);
  if (!progress) return null;
  const { done, total } = progress;
  return (
    <Dialog
      title={task === 'fill' ? 'Filling' : 'Replacing the colour'}
      closesFromOutside={false}
      onClose={across.cancel}
      actions={<Button label="Cancel" onPress={across.cancel} />}
    >
      <ProgressBar label="Drawings done" done={done} total={total} />
      <Text secondary tabular>
        {done} of {counted(total, 'drawing')}
      </Text>
    </Dialog>
  );
}

/** Says, in the bar over the canvas, that the next drag or tap acts on all the selected drawings. */
export function AcrossTask() {
  const { across, cursor } = useEditor();
  const task = useStore(across.state, (state) => state.task);
  const drawings = useStore(cursor.state, ({ selectedDrawings }) =>
    counted(selectedDrawings.length, 'drawing'),
  );
  const layerName = useStore(cursor.state, ({ layer }) => layer?.name ?? '');
  if (!task) return null;
  const prompts = {
    move: `Moving ${drawings}`,
    fill: `Tap to fill “${layerName}” in ${drawings}`,
    recolor: `Tap a colour to replace it with yours in ${drawings}`,
  };
  return (
    <>
      <Text role="status" style={styles.prompt}>
        {prompts[task]}
      </Text>
      <Button kind="quiet" label="Done" onPress={across.end} />
      <ProgressDialog />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { flexShrink: 1, paddingLeft: space.lg, paddingVertical: space.xs },
});
