import { testStudio, until } from '../../testing/index.ts';

type Shot = Awaited<ReturnType<ReturnType<typeof testStudio>['openShot']>>;

export const othersIn = (shot: Shot) => shot.editor.live.people.getState().others;

let marks = 0;

/** Waits until `to` has had all that `from` has sent, by following it with a message that changes nothing. */
export async function delivered(from: Shot, to: Shot): Promise<void> {
  const mark = `"strokeId":${1_000_000 + ++marks},`;
  // Past the gaps by which samples and the playhead's place are gathered.
  from.clock.advance(50);
  from.sockets.send({ type: 'strokeCancelled', strokeId: 1_000_000 + marks });
  await until(() => to.sockets.received.some((text) => text.includes(mark)));
}

/** Someone else opens the artist's shot, to watch. */
export async function watch(artist: Shot, email = 'viewer@example.com'): Promise<Shot> {
  const before = othersIn(artist).length;
  const viewer = await artist.openAs(email, { live: true, watch: true });
  // Its first frame is drawn before it knows of anyone else.
  viewer.drawFrame();
  await until(() => othersIn(viewer).length > 0 && othersIn(artist).length > before);
  return viewer;
}
