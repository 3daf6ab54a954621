import type { StrokeToolName } from '@pegbar/editor';
import { useEditor } from '@/features/editor/editor-context';
import { useSession } from '@/features/sign-in/session';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Import } from '@/ui/icons';
import { importBrushes, importPalette } from './import-library';
import { chooseAndImport } from './run-import';

export function ImportPaletteButton({ label, path }: { label: string; path: string }) {
  const { api } = useSession();
  return (
    <IconButton
      label={label}
      icon={Import}
      onPress={() => chooseAndImport((files) => importPalette(api, files, path))}
    />
  );
}

export function ImportBrushesButton({ tool }: { tool: StrokeToolName }) {
  const { api } = useSession();
  const editor = useEditor();
  const choose = () => chooseAndImport((files) => importBrushes(api, editor, files, tool));
  return <Button label="Import ABR or GBR brushes" icon={Import} onPress={choose} />;
}
