import { useEditor } from '@/features/editor/editor-context';
import { IconButton } from '@/ui/icon-button';
import { ImagePlus } from '@/ui/icons';
import { importImages } from './import-images';
import { chooseImages } from './pick-image';

export function ImportImageButton() {
  const editor = useEditor();
  const choose = async () => importImages(editor, await chooseImages('several'));
  return <IconButton label="Import image" icon={ImagePlus} onPress={() => void choose()} />;
}
