import type { MemberFilm, Shot } from '@pegbar/model';
import type { Resource } from '@/features/server-data/resource';
import { ResourceView } from '@/features/server-data/resource-view';
import { Clapperboard } from '@/ui/icons';
import { EmptyState } from '@/ui/states';
import { ShotGrid } from './shot-grid';

export function ShotsTab({ film, shots }: { film: MemberFilm; shots: Resource<Shot[]> }) {
  const isAdmin = film.role === 'admin';
  return (
    <ResourceView resource={shots} loadingLabel="Loading shots">
      {(list) =>
        list.length > 0 ? (
          <ShotGrid confirmed={list} canManage={isAdmin} />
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
