import type { MemberFilm, Shot } from '@pegbar/model';
import type { Resource } from '@/features/server-data/resource';
import { ResourceView } from '@/features/server-data/resource-view';
import { CardGrid } from '@/ui/card-grid';
import { Clapperboard } from '@/ui/icons';
import { EmptyState } from '@/ui/states';
import { ShotCard } from './shot-card';

export function ShotsTab({ film, shots }: { film: MemberFilm; shots: Resource<Shot[]> }) {
  const isAdmin = film.role === 'admin';
  return (
    <ResourceView resource={shots} loadingLabel="Loading shots">
      {(list) =>
        list.length > 0 ? (
          <CardGrid items={list} renderCard={(shot) => <ShotCard shot={shot} canManage={isAdmin} />} />
        ) : (
          <EmptyState
            icon={Clapperboard}
            title="No shots yet"
            message={
              isAdmin
                ? 'A film is a row of shots. Add the first with “New shot”, then open it and draw.'
                : 'Ask an admin of this film to add the first one.'
            }
          />
        )
      }
    </ResourceView>
  );
}
