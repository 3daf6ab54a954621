import type { FilmPart, FilmPresence, FromFilm, Shot } from '@pegbar/model';
import type { Clock } from '../clock.ts';
import type { Realtime } from './realtime-channel.ts';
import { throttle } from './throttle.ts';

const FETCH_GAP_MS = 500;
/** An artist saves every second or so, and each new revision of a shot costs a thumbnail. */
const SHOTS_GAP_MS = 3_000;
const EVERY_PART: readonly FilmPart[] = ['film', 'shots', 'team', 'notes'];

export interface FilmFollower {
  /** These are out of date. */
  refetch(parts: ReadonlySet<FilmPart>): void;
  /** The newest records of the shots that were saved or renamed, by id. */
  reviseShots(shots: ReadonlyMap<string, Shot>): void;
  showPeople(people: readonly FilmPresence[]): void;
}

/** Passes on a film's changes, gathered so that a busy film does not flood a device. Returns the way to stop. */
export function followFilm(
  { realtime, clock }: { realtime: Realtime; clock: Clock },
  filmId: string,
  follower: FilmFollower,
): () => void {
  const people = new Map<string, FilmPresence>();
  const parts = new Set<FilmPart>();
  const shots = new Map<string, Shot>();
  const fetching = throttle(clock, FETCH_GAP_MS, () => {
    follower.refetch(new Set(parts));
    parts.clear();
  });
  const revising = throttle(clock, SHOTS_GAP_MS, () => {
    follower.reviseShots(new Map(shots));
    shots.clear();
  });

  function startAfresh(stale: readonly FilmPart[]): void {
    people.clear();
    follower.showPeople([]);
    for (const part of stale) parts.add(part);
    if (stale.length > 0) fetching.request();
  }

  function onMessage(message: FromFilm): void {
    switch (message.type) {
      case 'welcome':
        return startAfresh(EVERY_PART);
      case 'changed':
        parts.add(message.part);
        return fetching.request();
      case 'shot':
        shots.set(message.shot.id, message.shot);
        return revising.request();
      case 'presence':
        people.set(message.peerId, message);
        return follower.showPeople([...people.values()]);
      case 'left':
        people.delete(message.peerId);
        return follower.showPeople([...people.values()]);
      case 'pong':
    }
  }

  const channel = realtime.film(filmId, {
    onMessage,
    onDown: (isGone) => startAfresh(isGone ? EVERY_PART : []),
  });
  return () => {
    channel.close();
    fetching.cancel();
    revising.cancel();
    follower.showPeople([]);
  };
}
