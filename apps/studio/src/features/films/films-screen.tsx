import type { AssignedShot, FilmInput, MemberFilm, NamedInvitation } from '@pegbar/model';
import { router } from 'expo-router';
import { useState } from 'react';
import { AccountButton } from '@/features/account/account-button';
import { NameOffer } from '@/features/account/name-offer';
import { SampleFilmButton } from '@/features/first-visit/sample-film-button';
import { ImportShotsButton } from '@/features/import/import-shots-button';
import { InboxButton } from '@/features/inbox/inbox-button';
import { MyShots } from '@/features/production/my-shots';
import { RefusedNotes } from '@/features/notes/refused-notes';
import { StrandedNotices } from '@/features/saving/stranded-notice';
import { useResource } from '@/features/server-data/resource';
import { ResourceView } from '@/features/server-data/resource-view';
import { useSession } from '@/features/sign-in/session';
import { Button } from '@/ui/button';
import { CardGrid } from '@/ui/card-grid';
import { Film, Plus } from '@/ui/icons';
import { Page } from '@/ui/page';
import { EmptyState } from '@/ui/states';
import { counted } from '@/ui/wording';
import { FilmCard } from './film-card';
import { NewFilmDialog } from './new-film-dialog';
import { useRefreshEvery } from './use-refresh-every';
import { YourInvitations } from './your-invitations';

const REFRESH_MS = 15_000;

const openFilm = (filmId: string) => router.navigate(`/film/${filmId}`);

const filmCard = (film: MemberFilm) => <FilmCard film={film} onOpen={() => openFilm(film.id)} />;

export function FilmsScreen() {
  const { api } = useSession();
  const films = useResource<MemberFilm[]>('/films');
  const invitations = useResource<NamedInvitation[]>('/invitations');
  const myShots = useResource<AssignedShot[]>('/me/shots');
  useRefreshEvery(REFRESH_MS, myShots);
  useRefreshEvery(REFRESH_MS, films);
  useRefreshEvery(REFRESH_MS, invitations);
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
          <ImportShotsButton />
          {count > 0 && newFilm}
          <InboxButton />
          <AccountButton />
        </>
      }
    >
      <NameOffer />
      <StrandedNotices />
      <RefusedNotes />
      <YourInvitations invitations={invitations.value ?? []} />
      <MyShots shots={myShots.value ?? []} />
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
              <SampleFilmButton />
            </EmptyState>
          )
        }
      </ResourceView>
      {naming && <NewFilmDialog onCreate={create} onClose={() => setNaming(false)} />}
    </Page>
  );
}
