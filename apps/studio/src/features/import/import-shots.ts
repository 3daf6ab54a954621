import type { ImportedShots } from '@pegbar/model';
import type { ServerApi } from '@pegbar/sync';
import { router } from 'expo-router';
import { refreshResources } from '@/features/server-data/query-client';
import { revealShot } from '@/features/shots/shot-to-reveal';
import type { ChosenFile } from '@/platform/chosen-file';
import { counted } from '@/ui/wording';
import { areLayeredPanels, areSeveralImages } from './file-kinds';
import { askHowToImport, runImport } from './run-import';

/** As new shots of a film, or without one, as a new film. */
export function importShots(api: ServerApi, files: readonly ChosenFile[], intoFilmId?: string): void {
  const start = (panels: boolean) =>
    void runImport<ImportedShots>(api, files, {
      path: `${intoFilmId ? `/films/${intoFilmId}/shots` : '/films'}/import?panels=${panels}`,
      async use({ filmId, shots }) {
        revealShot(shots[0]?.id);
        await refreshResources();
        const count = counted(shots.length, 'shot');
        if (intoFilmId) return { summary: `Added ${count}` };
        return { summary: `Created a film with ${count}`, next: () => router.navigate(`/film/${filmId}`) };
      },
    });
  if (!areSeveralImages(files)) return start(areLayeredPanels(files));
  askHowToImport(files, [
    {
      label: 'As frames',
      detail: 'One shot that plays them in order. Equal frames become holds.',
      onPress: () => start(false),
    },
    { label: 'As storyboard panels', detail: 'One shot for each image.', onPress: () => start(true) },
  ]);
}
