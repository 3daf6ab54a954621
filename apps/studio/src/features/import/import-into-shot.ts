import { isOneDrawing, type Editor } from '@pegbar/editor';
import type { ImportedContent } from '@pegbar/model';
import type { ServerApi } from '@pegbar/sync';
import { importImages } from '@/features/image-import/import-images';
import type { ChosenFile } from '@/platform/chosen-file';
import type { ImageSource } from '@/platform/image-source';
import { showToast } from '@/ui/toast';
import { counted } from '@/ui/wording';
import { areBrushes, arePalettes, holdShot, mayBeFrames } from './file-kinds';
import { importBrushes, importPalette } from './import-library';
import { closeImport, isImportShowing } from './import-state';
import { askHowToImport, runImport } from './run-import';

/** As a drawing, or as sequences. */
export function importIntoShot(
  api: ServerApi,
  { replica, timeline }: Editor,
  files: readonly ChosenFile[],
): void {
  if (replica.reasonReadOnly !== undefined) {
    closeImport();
    return showToast(replica.reasonReadOnly);
  }
  void runImport<ImportedContent>(api, files, {
    path: `/shots/${replica.state.getState().shot.id}/prepare-import`,
    async use(content) {
      if (!(await timeline.addImported(content))) return undefined;
      return {
        summary: `Added ${isOneDrawing(content) ? 'a drawing' : counted(content.sequences.length, 'sequence')}`,
      };
    },
  });
}

/** Images become layers, and all else goes where its kind belongs. */
export function importDropped(
  api: ServerApi,
  editor: Editor,
  files: readonly (ImageSource & ChosenFile)[],
): void {
  if (isImportShowing()) return;
  if (areBrushes(files)) return importBrushes(api, editor, files, 'brush');
  if (arePalettes(files)) {
    const { filmId } = editor.replica.state.getState().shot;
    return askHowToImport(files, [
      {
        label: 'To my palette',
        detail: 'You have it in all your films.',
        onPress: () => importPalette(api, files, '/palette-colors'),
      },
      {
        label: 'To the film palette',
        detail: 'The whole team has it, with its names.',
        onPress: () => importPalette(api, files, `/films/${filmId}/colors`),
      },
    ]);
  }
  if (holdShot(files)) return importIntoShot(api, editor, files);
  if (!mayBeFrames(files)) return importImages(editor, files);
  function asLayers(): void {
    closeImport();
    importImages(editor, files);
  }
  askHowToImport(files, [
    {
      label: 'As a sequence',
      detail: 'It plays the frames in order. Equal frames become holds.',
      onPress: () => importIntoShot(api, editor, files),
    },
    {
      label: files.length === 1 ? 'As a layer' : 'As layers',
      detail: 'Still, on the current drawing.',
      onPress: asLayers,
    },
  ]);
}
