import type { MemberFilm } from '@pegbar/model';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '@/features/sign-in/session';
import { Text } from '@/ui/text';
import { counted } from '@/ui/wording';
import { deleteAccount } from './leave';
import { LeaveDialog } from './leave-dialog';

const MOST_NAMED = 3;

function namesOf(films: readonly MemberFilm[]): string {
  const named = films.slice(0, MOST_NAMED).map(({ title }) => `“${title}”`);
  return named.join(', ') + (films.length > MOST_NAMED ? ` and ${films.length - MOST_NAMED} more` : '');
}

export function DeletionDialog({ onClose }: { onClose: () => void }) {
  const { api } = useSession();
  // Never the device's copy, which may be out of date.
  const films = useQuery({
    queryKey: ['films to lose'],
    queryFn: () => api.json<MemberFilm[]>('GET', '/films'),
    gcTime: 0,
  });
  const ownFilms = films.data?.filter(({ memberCount }) => memberCount === 1);
  return (
    <LeaveDialog
      action="Delete account"
      message="Your brushes, your palette and every film that has no other member are deleted. What you drew in shared films stays there. This cannot be undone."
      ifWaiting="Some of your work has not reached the server. It will be lost."
      leave={deleteAccount}
      onClose={onClose}
    >
      {ownFilms && ownFilms.length > 0 && (
        <Text>
          You will lose {counted(ownFilms.length, 'film')}: {namesOf(ownFilms)}.
        </Text>
      )}
    </LeaveDialog>
  );
}
