import type { Editor, StrokeToolName } from '@pegbar/editor';
import { LIMITS, type ImportedEntries } from '@pegbar/model';
import type { ServerApi } from '@pegbar/sync';
import { refreshResources } from '@/features/server-data/query-client';
import type { ChosenFile } from '@/platform/chosen-file';
import { counted } from '@/ui/wording';
import { runImport } from './run-import';

/** `palettePath` is the address of the personal palette, or of a film's. */
export function importPalette(api: ServerApi, files: readonly ChosenFile[], palettePath: string): void {
  void runImport<ImportedEntries>(api, files, {
    path: `${palettePath}/import`,
    mostFileBytes: LIMITS.paletteFileBytes,
    async use({ added }) {
      await refreshResources();
      return {
        summary: added > 0 ? `Added ${counted(added, 'colour')}` : 'The palette has those colours already',
      };
    },
  });
}

export function importBrushes(
  api: ServerApi,
  { brushes }: Editor,
  files: readonly ChosenFile[],
  tool: StrokeToolName,
): void {
  void runImport<ImportedEntries>(api, files, {
    path: `/brush-presets/import?tool=${tool}`,
    mostFileBytes: LIMITS.brushFileBytes,
    async use({ added }) {
      await refreshResources();
      brushes.tips.forgetList();
      // For offline use. A tip that does not come now is fetched when it is first shown.
      brushes.tips.fetchMissing().catch(() => false);
      return {
        summary:
          added === 0
            ? 'You have those brushes already'
            : added === 1
              ? 'Added 1 brush'
              : `Added ${added} brushes`,
      };
    },
  });
}
