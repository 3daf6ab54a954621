import type { MemberFilm, Shot } from '@pegbar/model';
import type { ReactNode } from 'react';
import { FilmProgress } from '@/features/production/film-progress';
import { matches, type ShotFilter } from '@/features/production/shot-filter';
import type { Resource } from '@/features/server-data/resource';
import { ResourceView } from '@/features/server-data/resource-view';
import { Button } from '@/ui/button';
import { Clapperboard, ListFilter } from '@/ui/icons';
import { useIsShort } from '@/ui/layout-class';
import { PageSection } from '@/ui/page';
import { EmptyState } from '@/ui/states';
import { ShotGrid } from './shot-grid';

interface ShotsTabProps {
  film: MemberFilm;
  shots: Resource<Shot[]>;
  beforeProgress: ReactNode;
  filter: ShotFilter;
  onClearFilter: () => void;
}

function NoShots({ isAdmin }: { isAdmin: boolean }) {
  return (
    <EmptyState
      icon={Clapperboard}
      title="No shots yet"
      message={
        isAdmin
          ? 'A film is a row of shots. Add the first with “New shot”, then open it and draw.'
          : 'Ask an admin of this film to add the first one.'
      }
    />
  );
}

export function ShotsTab({ film, shots, beforeProgress, filter, onClearFilter }: ShotsTabProps) {
  const isShort = useIsShort();
  return (
    <ResourceView resource={shots} loadingLabel="Loading shots">
      {(list) =>
        list.length === 0 ? (
          <NoShots isAdmin={film.role === 'admin'} />
        ) : (
          <>
            {!isShort && (
              <PageSection>
                <FilmProgress shots={list} leading={beforeProgress} />
              </PageSection>
            )}
            {list.some((shot) => matches(filter, shot)) ? (
              <ShotGrid key={JSON.stringify(filter)} film={film} confirmed={list} filter={filter} />
            ) : (
              <EmptyState icon={ListFilter} title="No shots match" message="Choose another status or person.">
                <Button label="Show all shots" onPress={onClearFilter} />
              </EmptyState>
            )}
          </>
        )
      }
    </ResourceView>
  );
}
