import { useEditor } from '@/features/editor/editor-context';
import { useSession } from '@/features/sign-in/session';
import { Import } from '@/ui/icons';
import type { MenuItem } from '@/ui/menu';
import { importIntoShot } from './import-into-shot';
import { chooseAndImport } from './run-import';

export function useImportItem(): MenuItem {
  const { api } = useSession();
  const editor = useEditor();
  return {
    label: 'Import drawing or sequence',
    icon: Import,
    onPress: () => chooseAndImport((files) => importIntoShot(api, editor, files)),
  };
}
