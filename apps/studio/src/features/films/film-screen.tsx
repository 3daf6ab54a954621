import { durationLabel, type MemberFilm, type Shot } from '@pegbar/model';
import { isGone } from '@pegbar/sync';
import { router } from 'expo-router';
import { useState } from 'react';
import { ImportShotsButton } from '@/features/import/import-shots-button';
import { InboxButton } from '@/features/inbox/inbox-button';
import { useFilmChannel } from '@/features/live/film-channel';
import { ShotFilters, type ShotFilter } from '@/features/production/shot-filter';
import { PlayFilmButton } from '@/features/reel/play-film-button';
import { StrandedNotices } from '@/features/saving/stranded-notice';
import { useResource } from '@/features/server-data/resource';
import { NewShotButton } from '@/features/shots/new-shot-button';
import { ShotsTab } from '@/features/shots/shots-tab';
import { TeamTab } from '@/features/team/team-tab';
import { Button } from '@/ui/button';
import { SearchX, Share } from '@/ui/icons';
import { useIsShort, useLayoutClass } from '@/ui/layout-class';
import { Page, PageSection } from '@/ui/page';
import { EmptyState, ErrorState, LoadingState } from '@/ui/states';
import { Tabs } from '@/ui/tabs';
import { counted } from '@/ui/wording';
import { exportFilm, FilmMenuButton } from './film-menu-button';

const TABS = ['Shots', 'Team'] as const;

/** "7 shots · 24s · 2 approved" */
function summary(shots: readonly Shot[]): string {
  const [first] = shots;
  if (!first) return 'No shots';
  const frames = shots.reduce((total, shot) => total + shot.frameCount, 0);
  const approved = shots.filter(({ status }) => status === 'approved').length;
  const parts = [counted(shots.length, 'shot'), durationLabel(frames, first.fps)];
  return [...parts, ...(approved > 0 ? [`${approved} approved`] : [])].join(' · ');
}

const backToFilms = () => router.dismissTo('/');

function FilmIsGone() {
  return (
    <EmptyState
      icon={SearchX}
      title="Not found"
      message="This film has been deleted, or you are not on its team. Its admins can invite you."
    >
      <Button label="Go to Films" kind="primary" onPress={backToFilms} />
    </EmptyState>
  );
}

export function FilmScreen({ filmId }: { filmId: string }) {
  const path = `/films/${encodeURIComponent(filmId)}`;
  const { value: film, error, retry } = useResource<MemberFilm>(path);
  const shots = useResource<Shot[]>(`${path}/shots`);
  const [tab, setTab] = useState<(typeof TABS)[number]>('Shots');
  const [filter, setFilter] = useState<ShotFilter>({});
  const [isPhone, isShort] = [useLayoutClass() === 'phone', useIsShort()];
  useFilmChannel(filmId);

  if (!film) {
    return (
      <Page title="" onBack={backToFilms}>
        <StrandedNotices filmId={filmId} />
        {!error && <LoadingState label="Loading the film" />}
        {error && (isGone(error) ? <FilmIsGone /> : <ErrorState error={error} onRetry={retry} />)}
      </Page>
    );
  }
  const canAddShot = film.role === 'admin' && tab === 'Shots';
  const hasShots = Boolean(shots.value?.length);
  const play = hasShots && <PlayFilmButton filmId={film.id} />;
  // An upright phone's title has no room to give.
  const playsFromProgress = isPhone && !isShort;
  return (
    <Page
      title={film.title}
      subtitle={shots.value && summary(shots.value)}
      onBack={backToFilms}
      actions={
        <>
          <InboxButton />
          {!playsFromProgress && play}
          {hasShots && !isPhone && <Button label="Export" icon={Share} onPress={() => exportFilm(film)} />}
          {film.role === 'admin' && <ImportShotsButton filmId={film.id} isInMenu={hasShots || isPhone} />}
          {canAddShot && shots.value && (
            <NewShotButton filmId={film.id} shots={shots.value} onAdded={() => setFilter({})} />
          )}
          <FilmMenuButton film={film} onGone={backToFilms} />
        </>
      }
    >
      <StrandedNotices filmId={film.id} />
      <PageSection>
        <Tabs tabs={TABS} selected={tab} onSelect={setTab}>
          {tab === 'Shots' && hasShots && (
            <ShotFilters filmId={film.id} filter={filter} onChange={setFilter} />
          )}
        </Tabs>
      </PageSection>
      {tab === 'Shots' ? (
        <ShotsTab
          film={film}
          shots={shots}
          beforeProgress={playsFromProgress && play}
          filter={filter}
          onClearFilter={() => setFilter({})}
        />
      ) : (
        <TeamTab film={film} />
      )}
    </Page>
  );
}
