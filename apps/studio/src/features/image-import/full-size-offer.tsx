import { samePicture } from '@pegbar/model';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { X } from '@/ui/icons';
import { Text } from '@/ui/text';
import { floatingSurface, space } from '@/ui/tokens';
import { keepFullSize, useShrunkImports } from './import-images';

/** Shows while the current layer is an image that was just shrunk to fit, and has not been changed since. */
export function FullSizeOffer() {
  const editor = useEditor();
  const { imports } = useShrunkImports();
  const offered = useStore(editor.cursor.state, ({ layer }) =>
    imports.find(({ shrunk }) => layer?.id === shrunk.at.layerId && samePicture(layer, shrunk.picture)),
  );
  if (!offered) return null;
  const dismiss = () => useShrunkImports.setState({ imports: imports.filter((each) => each !== offered) });
  function accept(): void {
    dismiss();
    keepFullSize(editor, offered!);
  }
  return (
    <View style={styles.offer}>
      <Text role="status" size="small" secondary style={styles.message}>
        Scaled to fit
      </Text>
      <Button label="Keep full size" onPress={accept} />
      <IconButton label="Leave it fitted" icon={X} onPress={dismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { ...floatingSurface, flexDirection: 'row', alignItems: 'center', padding: space.xs },
  message: { flexShrink: 1, paddingHorizontal: space.md },
});
