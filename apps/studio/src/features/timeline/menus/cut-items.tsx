import { cutFramesSchema, type MemberFilm } from '@pegbar/model';
import { z } from 'zod';
import { useEditor } from '@/features/editor/editor-context';
import { changeResource } from '@/features/server-data/change-resource';
import { useResource } from '@/features/server-data/resource';
import { Scissors, X } from '@/ui/icons';
import type { MenuItem } from '@/ui/menu';
import { PromptDialog } from '@/ui/prompt-dialog';
import type { Ask } from './menu-props';

const typedCut = z.string().transform(Number).pipe(cutFramesSchema);

/** For admins only. The dialog starts at `offeredFrames`. */
export function useCutItems(ask: Ask, offeredFrames: number): MenuItem[] {
  const { timeline, previews } = useEditor();
  const { filmId, cutFrames } = previews.content;
  const film = useResource<MemberFilm>(`/films/${filmId}`).value;
  if (film?.role !== 'admin') return [];

  const set = () =>
    ask((onClose) => (
      <PromptDialog
        title="Cut length"
        label="Frames"
        submitLabel="Set cut length"
        inputMode="numeric"
        initialText={String(offeredFrames)}
        schema={typedCut}
        onSubmit={timeline.setCutLength}
        onClose={onClose}
      />
    ));
  const remove = () => void changeResource(() => timeline.setCutLength(null));
  return [
    { label: 'Set cut length', icon: Scissors, onPress: set },
    ...(cutFrames ? [{ label: 'Remove cut length', icon: X, onPress: remove }] : []),
  ];
}
