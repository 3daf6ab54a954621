import type { MemberFilm } from '@pegbar/model';
import { changeResource } from '@/features/server-data/change-resource';
import { useSession } from '@/features/sign-in/session';
import { saveFile } from '@/platform/save-file';
import { Sheet } from '@/ui/icons';
import type { MenuItem } from '@/ui/menu';

export function useShotListItem({ id, title }: MemberFilm): MenuItem {
  const { api } = useSession();
  const name = `${title.replace(/[^\p{L}\p{M}\p{N}_-]+/gu, ' ').trim()} shots.csv`.trim();
  const save = async () => saveFile(name, await api.download(`/films/${id}/shots.csv`), 'text/csv');
  return { label: 'Shot list as CSV', icon: Sheet, onPress: () => void changeResource(save) };
}
