import type { FromFilm, FromInbox, FromShot, ToFilm, ToShot } from '@pegbar/model';

/** A line to the others in a film or a shot. Nothing that is saved depends on it. */
export interface RealtimeChannel<Outgoing> {
  /** While the channel is down, the message is dropped. */
  send(message: Outgoing): void;
  close(): void;
}

export interface ChannelListener<Incoming> {
  /** Each spell of being connected starts with a `welcome`. */
  onMessage(message: Incoming): void;
  /** `isGone` if the film or shot was deleted, or this person is no longer a member. */
  onDown(isGone: boolean): void;
}

/** Opens channels, which keep themselves connected until they are closed. */
export interface Realtime {
  film(filmId: string, listener: ChannelListener<FromFilm>): RealtimeChannel<ToFilm>;
  shot(shotId: string, listener: ChannelListener<FromShot>): RealtimeChannel<ToShot>;
  inbox(userId: string, listener: ChannelListener<FromInbox>): RealtimeChannel<never>;
}

const NO_CHANNEL: RealtimeChannel<unknown> = { send: () => undefined, close: () => undefined };

/** Never connects: nobody else is shown, and everything else works. */
export const NO_REALTIME: Realtime = {
  film: () => NO_CHANNEL,
  shot: () => NO_CHANNEL,
  inbox: () => NO_CHANNEL,
};
