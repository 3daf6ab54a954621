import type { FromFilm, FromShot } from '@pegbar/model';

export const filmTopic = (filmId: string) => `film:${filmId}`;
export const shotTopic = (shotId: string) => `shot:${shotId}`;
export const userTopic = (userId: string) => `user:${userId}`;

/** What crosses the bus on a film's or a shot's topic, as JSON. All but the last two go on to sockets as they are. */
export type RoomMessage =
  | FromFilm
  | FromShot
  | { readonly type: 'deleted' }
  /** A process that has just opened the room asks the others who is in it. */
  | { readonly type: 'rollCall' };
