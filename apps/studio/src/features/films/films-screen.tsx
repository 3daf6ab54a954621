import type { FilmInput, MemberFilm } from '@pegbar/model';
import { router } from 'expo-router';
import { useState } from 'react';
import { AccountButton } from '@/features/account/account-button';
import { NameOffer } from '@/features/account/name-offer';
import { useResource } from '@/features/server-data/resource';
import { ResourceView } from '@/features/server-data/resource-view';
import { ShotPicture } from '@/features/shots/shot-picture';
import { useSession } from '@/features/sign-in/session';
import { ROLE_NAMES } from '@/features/team/role-names';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { CardGrid } from '@/ui/card-grid';
import { Film, Plus } from '@/ui/icons';
import { Page } from '@/ui/page';
import { EmptyState } from '@/ui/states';
import { counted, timeAgo } from '@/ui/wording';
import { NewFilmDialog } from './new-film-dialog';

const openFilm = (filmId: string) => router.navigate(`/film/${filmId}`);

function filmCard(film: MemberFilm) {
  return (
    <Card
      title={film.title}
      detail={`${ROLE_NAMES[film.role]} · Changed ${timeAgo(film.updatedAt)}`}
      picture={film.cover && <ShotPicture {...film.cover} />}
      badge={counted(film.shotCount, 'shot')}
      onOpen={() => openFilm(film.id)}
    />
  );
}

export function FilmsScreen() {
  const { api } = useSession();
  const films = useResource<MemberFilm[]>('/films');
  const [naming, setNaming] = useState(false);
  const count = films.value?.length ?? 0;
  const newFilm = <Button label="New film" kind="primary" icon={Plus} onPress={() => setNaming(true)} />;

  async function create(input: FilmInput) {
    const film = await api.json<MemberFilm>('POST', '/films', input);
    openFilm(film.id);
  }

  return (
    <Page
      title="Films"
      subtitle={count > 0 ? counted(count, 'film') : undefined}
      actions={
        <>
          {count > 0 && newFilm}
          <AccountButton />
        </>
      }
    >
      <NameOffer />
      <ResourceView resource={films} loadingLabel="Loading your films">
        {(list) =>
          list.length > 0 ? (
            <CardGrid items={list} renderCard={filmCard} />
          ) : (
            <EmptyState
              icon={Film}
              title="Create your first film"
              message="A film holds your shots and your team. Give it a title, add a shot, and start drawing."
            >
              {newFilm}
            </EmptyState>
          )
        }
      </ResourceView>
      {naming && <NewFilmDialog onCreate={create} onClose={() => setNaming(false)} />}
    </Page>
  );
}
