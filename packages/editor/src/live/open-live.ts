import type { FromShot, HeldLock } from '@pegbar/model';
import { NO_REALTIME, type ShotNotes, type ShotReplica } from '@pegbar/sync';
import type { Editing } from '../editing/editing.ts';
import type { Screen } from '../screen/screen.ts';
import type { Playback } from '../timeline/playback.ts';
import type { Workspace } from '../workspace.ts';
import { catchUp } from './catch-up.ts';
import { Following } from './following.ts';
import { GuestInk } from './guest-ink.ts';
import { reportOwnPlace } from './own-place.ts';
import { penFirst } from './pen-first.ts';
import { People } from './people.ts';
import { StrokeStream } from './stroke-stream.ts';

interface LiveParts {
  readonly editing: Editing;
  readonly replica: ShotReplica;
  readonly notes: ShotNotes;
  readonly screen: Screen;
  readonly playback: Playback;
  readonly workspace: Pick<Workspace, 'platform' | 'strokes'>;
}

/** The others in the shot: where they are, their strokes and their saves. It hands each message to its part. */
export function openLive({ editing, replica, notes, screen, playback, workspace }: LiveParts) {
  const { clock, realtime = NO_REALTIME } = workspace.platform;
  const channel = realtime.shot(replica.state.getState().shot.id, { onMessage, onDown });
  const people = new People();
  const hasCompany = () => people.peers.size > 0;
  const guests = new GuestInk({ ...editing, strokes: workspace.strokes, screen, clock, hasCompany });
  const stream = new StrokeStream({
    replica,
    clock,
    send: (message) => hasCompany() && channel.send(message),
  });
  const following = new Following({ ...editing, people, playback });
  const saves = catchUp(replica, clock);
  const updates = penFirst(replica, editing.previews, clock, (update) => saves.onUpdate(update));
  const place = reportOwnPlace({
    ...editing,
    playback,
    clock,
    send: (where) => channel.send({ type: 'presence', ...where }),
  });

  function onLock(lock: HeldLock | null): void {
    replica.lock.receive(lock);
    if (!lock || lock.together) return;
    guests.strokes.abandon((peerId) => people.peers.get(peerId)?.userId !== lock.userId);
  }

  function onMessage(message: FromShot): void {
    switch (message.type) {
      case 'welcome':
        guests.strokes.abandon(() => true);
        people.startAfresh(message);
        place.repeat();
        editing.claims.connect({ peerId: message.peerId, send: (request) => channel.send(request) });
        saves.onWelcome(message);
        void notes.refresh();
        return onLock(message.lock);
      case 'presence':
        return people.see(message) ? stream.repeat() : undefined;
      case 'left':
        people.forget(message.peerId);
        return guests.strokes.abandon((peerId) => peerId === message.peerId);
      case 'update':
        return updates.receive(message);
      case 'revised':
        return saves.onRevised(message.revision);
      case 'lock':
        return onLock(message.lock);
      case 'claims':
        return editing.claims.receive(message);
      case 'noted':
        return void notes.refresh(message.noteId);
      case 'layerSaved':
      case 'pong':
        return;
      default:
        guests.strokes.receive(message.peerId, message);
    }
  }

  function onDown(isGone: boolean): void {
    guests.strokes.abandon(() => true);
    people.startAfresh(undefined);
    editing.claims.connect(undefined);
    saves.onDown(isGone);
    // Where sockets never get through, notes still do.
    if (!isGone) void notes.refresh();
  }

  return {
    people: people.state,
    pens: guests.pens,
    following,
    stream,
    dispose(): void {
      channel.close();
      for (const part of [place, saves, updates, following, stream, guests]) part.dispose();
    },
  };
}
